import type { SqliteDriver } from '../../src/services/sqlite';

/** Returns a driver that passes each statement to `intercept`, which runs it through `execute`. */
export function interceptStatements(
  driver: SqliteDriver,
  intercept: (
    execute: () => Promise<unknown[]>,
    sql: string,
    fileName: string,
  ) => Promise<unknown[]>,
): SqliteDriver {
  return {
    ...driver,
    async openConnection(fileName) {
      const connection = await driver.openConnection(fileName);
      return {
        ...connection,
        execute: (sql, parameters) =>
          intercept(() => connection.execute(sql, parameters), sql, fileName),
      };
    },
  };
}

import type { SqliteDriver } from '../../src/services/sqlite';

const UNLIMITED_PAGE_COUNT = 2 ** 30;

/** While the disk is full, no file of the returned driver grows: SQLite returns SQLITE_FULL. */
export function createLimitedDisk(baseDriver: SqliteDriver) {
  let isFull = false;
  const driver: SqliteDriver = {
    ...baseDriver,
    async openConnection(fileName) {
      const connection = await baseDriver.openConnection(fileName);
      return {
        ...connection,
        async execute(sql, parameters) {
          // SQLite raises the limit to the current size of the file. A corrupt file rejects it.
          await connection
            .execute(`PRAGMA max_page_count = ${isFull ? 1 : UNLIMITED_PAGE_COUNT}`, [])
            .catch(() => undefined);
          return connection.execute(sql, parameters);
        },
      };
    },
  };
  return { driver, setIsFull: (value: boolean) => void (isFull = value) };
}

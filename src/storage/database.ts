import { Mutex } from 'async-mutex';

import type { SqliteConnection, SqliteDriver, SqlValue } from '../services/sqlite';

export interface SqlExecutor {
  /** Runs one statement and returns its rows. The caller states the row type. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs one statement that returns no rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `operation` resolves and rolls back when it rejects. `operation` must use only
   * its `transaction` argument: a call on the database waits for the transaction and deadlocks.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const CONNECTION_PRAGMAS = ['busy_timeout = 5000', 'foreign_keys = ON', 'journal_mode = WAL'];

function createDatabase(connection: SqliteConnection): Database {
  // All callers share one connection. Without the mutex, a statement issued during another
  // caller's transaction would read its uncommitted rows and be rolled back with it.
  const mutex = new Mutex();
  const executor: SqlExecutor = {
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      return (await connection.execute(sql, parameters)) as Row[];
    },
    async execute(sql, parameters = []) {
      await connection.execute(sql, parameters);
    },
  };

  return {
    query: (sql, parameters) => mutex.runExclusive(() => executor.query(sql, parameters)),
    execute: (sql, parameters) => mutex.runExclusive(() => executor.execute(sql, parameters)),
    runTransaction: (operation) =>
      mutex.runExclusive(async () => {
        await executor.execute('BEGIN IMMEDIATE');
        try {
          const result = await operation(executor);
          await executor.execute('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK fails.
          await executor.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

/**
 * Opens `fileName`. Rejects, with the connection closed, when it is not a SQLite database.
 * `initialPragmas` run before the switch to WAL, as `page_size` requires.
 */
export async function openDatabase(
  driver: SqliteDriver,
  fileName: string,
  initialPragmas: readonly string[] = [],
): Promise<Database> {
  const database = createDatabase(await driver.openConnection(fileName));
  try {
    for (const pragma of [...initialPragmas, ...CONNECTION_PRAGMAS]) {
      await database.execute(`PRAGMA ${pragma}`);
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

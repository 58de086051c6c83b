import { Mutex } from 'async-mutex';

import { isStorageError } from '../domain/sqliteErrors';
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

/** A second attempt distinguishes a transient I/O error from a full disk. */
const SHARED_OPEN_ATTEMPT_COUNT = 2;

export function createExecutor(connection: SqliteConnection): SqlExecutor {
  return {
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      return (await connection.execute(sql, parameters)) as Row[];
    },
    async execute(sql, parameters = []) {
      await connection.execute(sql, parameters);
    },
  };
}

function createDatabase(
  connection: SqliteConnection,
  transactionMode: 'DEFERRED' | 'IMMEDIATE',
): Database {
  // All callers share one connection. Without the mutex, a statement issued during another
  // caller's transaction would read its uncommitted rows and be rolled back with it.
  const mutex = new Mutex();
  const executor = createExecutor(connection);

  return {
    query: (sql, parameters) => mutex.runExclusive(() => executor.query(sql, parameters)),
    execute: (sql, parameters) => mutex.runExclusive(() => executor.execute(sql, parameters)),
    runTransaction: (operation) =>
      mutex.runExclusive(async () => {
        await executor.execute(`BEGIN ${transactionMode}`);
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
 * Reading a file in WAL mode allocates its `-shm` file, which fails on a full disk. An exclusive
 * connection needs no such file. It locks out all others, so it is only the fallback.
 */
export async function openReadableConnection(
  driver: SqliteDriver,
  fileName: string,
): Promise<SqliteConnection> {
  for (let attemptIndex = 0; attemptIndex < SHARED_OPEN_ATTEMPT_COUNT; attemptIndex += 1) {
    const connection = await driver.openConnection(fileName);
    const hasStorageError = await connection
      .execute('PRAGMA user_version', [])
      .then(() => false, isStorageError);
    if (!hasStorageError) return connection;
    await connection.close();
  }
  const connection = await driver.openConnection(fileName);
  await connection.execute('PRAGMA locking_mode = EXCLUSIVE', []);
  return connection;
}

export async function openMemoryDatabase(driver: SqliteDriver): Promise<Database> {
  // With `query_only`, BEGIN IMMEDIATE would also reject a transaction that only reads.
  const database = createDatabase(await driver.openMemoryConnection(), 'DEFERRED');
  await database.execute('PRAGMA foreign_keys = ON');
  return database;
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
  const database = createDatabase(await openReadableConnection(driver, fileName), 'IMMEDIATE');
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

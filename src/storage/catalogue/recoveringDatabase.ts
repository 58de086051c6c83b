import type { Database } from '../database';

/** op-sqlite passes on SQLite's error message, but not its result code. */
const CORRUPTION_MESSAGE_PATTERN =
  /malformed|corrupt|not a database|vtable constructor failed|invalid fts5 file format|fts5: missing row/i;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_MESSAGE_PATTERN.test(String(error));
}

/**
 * SQLite detects a corrupt page only when it reads it. When a call fails for that reason, the
 * returned database closes `initialDatabase`, calls `rebuildDatabase` and repeats the call once.
 */
export function createRecoveringDatabase(
  initialDatabase: Database,
  rebuildDatabase: (corruptionError: unknown) => Promise<Database>,
): Database {
  // Set at most once, so that concurrent failures share a rebuild and a lasting fault cannot loop.
  let rebuiltDatabase: Promise<Database> | null = null;

  async function runWithRecovery<Result>(
    operation: (database: Database) => Promise<Result>,
  ): Promise<Result> {
    if (rebuiltDatabase) return operation(await rebuiltDatabase);
    try {
      return await operation(initialDatabase);
    } catch (error) {
      if (!isCorruptionError(error)) throw error;
      rebuiltDatabase ??= initialDatabase.close().then(() => rebuildDatabase(error));
      return operation(await rebuiltDatabase);
    }
  }

  return {
    query: (sql, parameters) => runWithRecovery((database) => database.query(sql, parameters)),
    execute: (sql, parameters) => runWithRecovery((database) => database.execute(sql, parameters)),
    runTransaction: (operation) =>
      runWithRecovery((database) => database.runTransaction(operation)),
    close: async () => (await (rebuiltDatabase ?? initialDatabase)).close(),
  };
}

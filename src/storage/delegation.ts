import type { Database } from './database';

type RunOperation = <Result>(operation: (database: Database) => Promise<Result>) => Promise<Result>;

/** Passes every call to `runOperation`, which selects the database that it runs on. */
export function delegateStatements(runOperation: RunOperation): Omit<Database, 'close'> {
  return {
    query: (sql, parameters) => runOperation((database) => database.query(sql, parameters)),
    execute: (sql, parameters) => runOperation((database) => database.execute(sql, parameters)),
    runTransaction: (operation) => runOperation((database) => database.runTransaction(operation)),
  };
}

/** Returns a function that opens the database on its first call, and again after a failure. */
export function memoizeOpening(openFile: () => Promise<Database>): () => Promise<Database> {
  let databasePromise: Promise<Database> | undefined;
  return () => {
    databasePromise ??= openFile().catch((error: unknown) => {
      databasePromise = undefined;
      throw error;
    });
    return databasePromise;
  };
}

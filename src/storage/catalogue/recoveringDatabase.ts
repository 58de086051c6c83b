import { isCorruptionError } from '../../domain/sqliteErrors';
import type { Database } from '../database';
import { delegateStatements, memoizeOpening } from '../delegation';

/**
 * SQLite detects a corrupt page only when it reads it. When a call fails for that reason, the
 * returned database closes `initialDatabase`, calls `rebuildDatabase` and repeats the call once.
 * After a failed rebuild, the next call starts another.
 */
export function createRecoveringDatabase(
  initialDatabase: Database,
  rebuildDatabase: (corruptionError: unknown) => Promise<Database>,
): Database {
  let openDatabase: Database | null = initialDatabase;
  // Set at most once, so that concurrent failures share a rebuild and a lasting fault cannot loop.
  let getRebuiltDatabase: (() => Promise<Database>) | null = null;

  async function closeDatabase(): Promise<void> {
    await openDatabase?.close();
    openDatabase = null;
  }

  async function runWithRecovery<Result>(
    operation: (database: Database) => Promise<Result>,
  ): Promise<Result> {
    if (getRebuiltDatabase) return operation(await getRebuiltDatabase());
    try {
      return await operation(initialDatabase);
    } catch (error) {
      if (!isCorruptionError(error)) throw error;
      getRebuiltDatabase ??= memoizeOpening(async () => {
        await closeDatabase();
        openDatabase = await rebuildDatabase(error);
        return openDatabase;
      });
      return operation(await getRebuiltDatabase());
    }
  }

  return { ...delegateStatements(runWithRecovery), close: closeDatabase };
}

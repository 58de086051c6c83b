import type { Database } from '../../database';
import { delegateStatements, memoizeOpening } from '../../delegation';

const READ_ONLY_PATTERN = /readonly database/;

/**
 * Reads from `readOnlyCopy` while the file cannot be written. Each write calls `openFile` and
 * rejects with its error; once that succeeds, every call runs on the file.
 */
export function createFallbackDatabase(
  readOnlyCopy: Database,
  openFile: () => Promise<Database>,
): Database {
  const getFileDatabase = memoizeOpening(openFile);
  let fileDatabase: Database | null = null;

  async function runOperation<Result>(
    operation: (database: Database) => Promise<Result>,
  ): Promise<Result> {
    if (fileDatabase) return operation(fileDatabase);
    try {
      return await operation(readOnlyCopy);
    } catch (error) {
      if (!READ_ONLY_PATTERN.test(String(error))) throw error;
      fileDatabase = await getFileDatabase();
      return operation(fileDatabase);
    }
  }

  return {
    ...delegateStatements(runOperation),
    async close() {
      await readOnlyCopy.close();
      await fileDatabase?.close();
    },
  };
}

import { LibraryUnavailableError } from '../../domain/library/errors';
import type { SqliteDriver } from '../../services/sqlite';
import { type Database, openDatabase } from '../database';
import { applyMigrations, LIBRARY_MIGRATIONS } from './migrations';

export const LIBRARY_FILE_NAME = 'library.db';

interface FileStatus {
  version: number;
  schemaObjectCount: number;
  integrity: string;
}

const SELECT_FILE_STATUS = `SELECT
  (SELECT user_version FROM pragma_user_version) AS version,
  (SELECT count(*) FROM sqlite_schema) AS schemaObjectCount,
  (SELECT quick_check FROM pragma_quick_check) AS integrity`;

/** Uses a connection of its own, because `openDatabase` writes the journal mode to the file. */
async function readFileStatus(driver: SqliteDriver): Promise<FileStatus> {
  const connection = await driver.openConnection(LIBRARY_FILE_NAME);
  try {
    const [status] = await connection.execute(SELECT_FILE_STATUS, []);
    return status as FileStatus;
  } finally {
    await connection.close();
  }
}

function assertUsableFile({ version, schemaObjectCount, integrity }: FileStatus): void {
  if (version > LIBRARY_MIGRATIONS.length) {
    const detail = `user_version is ${version}, expected at most ${LIBRARY_MIGRATIONS.length}`;
    throw new LibraryUnavailableError('newerVersion', detail);
  }
  if (version < 1 && schemaObjectCount > 0) {
    const detail = `user_version is ${version}, but the schema has ${schemaObjectCount} objects`;
    throw new LibraryUnavailableError('unreadable', detail);
  }
  if (integrity !== 'ok') {
    throw new LibraryUnavailableError('unreadable', `quick_check returned ${integrity}`);
  }
}

/** Opens, creates or upgrades `library.db`. Rejects only with `LibraryUnavailableError`. */
export async function openLibrary(driver: SqliteDriver): Promise<Database> {
  let database: Database | undefined;
  try {
    const status = await readFileStatus(driver);
    assertUsableFile(status);
    database = await openDatabase(driver, LIBRARY_FILE_NAME);
    // A commit must survive a power loss. On iOS, plain fsync does not flush the drive's cache.
    await database.execute('PRAGMA synchronous = FULL');
    await database.execute('PRAGMA fullfsync = ON');
    await applyMigrations(database, LIBRARY_MIGRATIONS, status.version);
    return database;
  } catch (error) {
    await database?.close();
    if (error instanceof LibraryUnavailableError) throw error;
    throw new LibraryUnavailableError('unreadable', String(error));
  }
}

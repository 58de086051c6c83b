import { LibraryUnavailableError } from '../../domain/library/errors';
import type { SqliteConnection, SqliteDriver } from '../../services/sqlite';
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

/**
 * The connection to a rejected file stays open for the next attempt. Closing it would copy the
 * write-ahead log into that file and delete the log, even one that SQLite could not read.
 */
const statusConnections = new WeakMap<SqliteDriver, SqliteConnection>();

function assertUsableFile(
  { version, schemaObjectCount, integrity }: FileStatus,
  maxVersion: number,
): void {
  if (version > maxVersion) {
    const detail = `user_version is ${version}, expected at most ${maxVersion}`;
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

/** Uses a connection of its own, because `openDatabase` writes the journal mode to the file. */
async function readUsableVersion(driver: SqliteDriver, maxVersion: number): Promise<number> {
  const connection =
    statusConnections.get(driver) ?? (await driver.openConnection(LIBRARY_FILE_NAME));
  statusConnections.set(driver, connection);
  const [status] = (await connection.execute(SELECT_FILE_STATUS, [])) as [FileStatus];
  assertUsableFile(status, maxVersion);
  statusConnections.delete(driver);
  await connection.close();
  return status.version;
}

/** Opens, creates or upgrades `library.db`. Rejects only with `LibraryUnavailableError`. */
export async function openLibrary(
  driver: SqliteDriver,
  migrations = LIBRARY_MIGRATIONS,
): Promise<Database> {
  let database: Database | undefined;
  try {
    const version = await readUsableVersion(driver, migrations.length);
    database = await openDatabase(driver, LIBRARY_FILE_NAME);
    // A commit must survive a power loss. On iOS, plain fsync does not flush the drive's cache.
    await database.execute('PRAGMA synchronous = FULL');
    await database.execute('PRAGMA fullfsync = ON');
    await applyMigrations(database, migrations, version);
    return database;
  } catch (error) {
    await database?.close();
    if (error instanceof LibraryUnavailableError) throw error;
    throw new LibraryUnavailableError('unreadable', String(error));
  }
}

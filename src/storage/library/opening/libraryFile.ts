import { LibraryUnavailableError } from '../../../domain/library/errors';
import type { SqliteConnection, SqliteDriver } from '../../../services/sqlite';
import { createExecutor, openMemoryDatabase, openReadableConnection } from '../../database';
import type { Migration } from '../migrations';
import { getSetting, type SettingKey } from '../settingsRepository';
import { queryUnlessCorrupt, readLeniently } from './lenientReads';

export interface LibraryFile {
  /** 1 for `library.db`. Each recovery writes the next generation and leaves the corrupt one. */
  generation: number;
  /** The number of applied migrations: 0 for an empty file. */
  version: number;
  isCorrupt: boolean;
  /** Only for reading. Unlike `openDatabase`, opening it has written nothing to the file. */
  connection: SqliteConnection;
}

export function getLibraryFileName(generation: number): string {
  return generation === 1 ? 'library.db' : `library-${generation}.db`;
}

/** Unlike `quick_check`, `integrity_check` detects an index that lacks rows of its table. */
const SELECT_STATUS = `SELECT
  (SELECT count(*) FROM sqlite_schema) AS schemaObjectCount,
  (SELECT integrity_check FROM pragma_integrity_check) AS integrity`;

const SELECT_COLUMNS = `SELECT 1 FROM sqlite_schema, pragma_table_info(sqlite_schema.name)
  WHERE sqlite_schema.type = 'table'`;

/**
 * The connection to a corrupt or newer file stays open, by file name. Closing it would copy the
 * write-ahead log into that file and delete the log, even one that SQLite could not read.
 */
const connectionsByDriver = new WeakMap<SqliteDriver, Map<string, SqliteConnection>>();

async function getConnection(driver: SqliteDriver, fileName: string): Promise<SqliteConnection> {
  const connections = connectionsByDriver.get(driver) ?? new Map<string, SqliteConnection>();
  const connection = connections.get(fileName) ?? (await openReadableConnection(driver, fileName));
  connectionsByDriver.set(driver, connections.set(fileName, connection));
  return connection;
}

/** Closes `file.connection`, unless the file is corrupt. */
export async function releaseFile(driver: SqliteDriver, file: LibraryFile): Promise<void> {
  if (file.isCorrupt) return;
  connectionsByDriver.get(driver)?.delete(getLibraryFileName(file.generation));
  await file.connection.close();
}

/** Returns 0 when the header is unreadable. */
async function readVersion(connection: SqliteConnection): Promise<number> {
  const rows = await readLeniently(connection, () =>
    queryUnlessCorrupt<{ user_version: number }>(connection, 'PRAGMA user_version'),
  );
  return rows?.[0]?.user_version ?? 0;
}

/** Returns the first version that has as many columns as the file, or else the latest. */
async function inferVersion(
  driver: SqliteDriver,
  connection: SqliteConnection,
  migrations: readonly Migration[],
): Promise<number> {
  const columnCount = (await queryUnlessCorrupt(connection, SELECT_COLUMNS))?.length ?? 0;
  const database = await openMemoryDatabase(driver);
  let version = 0;
  for (const statements of migrations) {
    for (const statement of statements) await database.execute(statement);
    version += 1;
    if ((await database.query(SELECT_COLUMNS)).length >= columnCount) break;
  }
  await database.close();
  return version;
}

async function isIntact(connection: SqliteConnection, version: number): Promise<boolean> {
  const rows = await queryUnlessCorrupt<{ schemaObjectCount: number; integrity: string }>(
    connection,
    SELECT_STATUS,
  );
  const status = rows?.[0];
  if (status?.integrity !== 'ok') return false;
  return status.schemaObjectCount > 0 ? version > 0 : version === 0;
}

async function inspectFile(
  driver: SqliteDriver,
  generation: number,
  migrations: readonly Migration[],
): Promise<LibraryFile> {
  const connection = await getConnection(driver, getLibraryFileName(generation));
  const version = await readVersion(connection);
  if (version > migrations.length) {
    const detail = `user_version is ${version}, expected at most ${migrations.length}`;
    throw new LibraryUnavailableError('newerVersion', detail);
  }
  if (await isIntact(connection, version)) {
    return { generation, version, isCorrupt: false, connection };
  }
  const validVersion = version > 0 ? version : await inferVersion(driver, connection, migrations);
  return { generation, version: validVersion, isCorrupt: true, connection };
}

async function getLatestGeneration(driver: SqliteDriver): Promise<number> {
  let generation = 1;
  while (await driver.hasDatabase(getLibraryFileName(generation + 1))) generation += 1;
  return generation;
}

/**
 * Reads a setting before `openLibrary`, without its `integrity_check`. It writes nothing, and
 * `openLibrary` takes over its connection. Rejects when the file is new or cannot be read.
 */
export async function peekSetting(driver: SqliteDriver, key: SettingKey): Promise<string | null> {
  const fileName = getLibraryFileName(await getLatestGeneration(driver));
  const connection = await getConnection(driver, fileName);
  return getSetting(createExecutor(connection), key);
}

/** Returns the latest generation. Rejects when its version is newer than `migrations`. */
export async function inspectCurrentFile(
  driver: SqliteDriver,
  migrations: readonly Migration[],
): Promise<LibraryFile> {
  const generation = await getLatestGeneration(driver);
  const file = await inspectFile(driver, generation, migrations);
  const isInterruptedRecovery = generation > 1 && file.version === 0;
  if (!isInterruptedRecovery) return file;
  await releaseFile(driver, file);
  return inspectFile(driver, generation - 1, migrations);
}

import { HOLDERS_FILE_NAME } from '../../domain/catalogue/snapshot';
import { isCorruptionError, isStorageError } from '../../domain/sqliteErrors';
import type { CatalogueSnapshot } from '../../services/catalogueSnapshot';
import type { LogError } from '../../services/errorLog';
import type { SqliteDriver } from '../../services/sqlite';
import { type Database, openDatabase } from '../database';
import { CATALOGUE_SCHEMA_STATEMENTS } from './import/catalogueSchema';
import { importSnapshotPlaces } from './import/placeImport';
import { replaceArtists, replaceWorkIndex, replaceWorkRecords } from './import/snapshotImport';
import { createRecoveringDatabase } from './recoveringDatabase';
import { replaceHolders } from './search/searchHolders';

export const CATALOGUE_FILE_NAME = 'catalogue.db';

/** The statements are their own version, so no schema change can forget to increase a number. */
const SCHEMA_VERSION = CATALOGUE_SCHEMA_STATEMENTS.join(';');

/** Large pages take fewer writes to import, and the cache holds everything that a search reads. */
const CATALOGUE_PRAGMAS = ['page_size = 32768', 'cache_size = -8000'];

const SCHEMA_MISMATCH_PATTERN = /no such (column|table)/;

/** Called during an import, as soon as `database` can answer `searchWorks`. */
type WorksSearchableListener = (database: Database) => void;

function openFile(driver: SqliteDriver): Promise<Database> {
  return openDatabase(driver, CATALOGUE_FILE_NAME, CATALOGUE_PRAGMAS);
}

/** Returns the schema version of the file, after creating the schema when the file is new. */
function initializeSchema(database: Database): Promise<string> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(
      'CREATE TABLE IF NOT EXISTS versions (schema_version TEXT NOT NULL, snapshot_version TEXT)',
    );
    const [row] = await transaction.query<{ schemaVersion: string }>(
      'SELECT schema_version AS schemaVersion FROM versions',
    );
    if (row) return row.schemaVersion;

    for (const statement of CATALOGUE_SCHEMA_STATEMENTS) await transaction.execute(statement);
    await transaction.execute('INSERT INTO versions (schema_version) VALUES (?)', [SCHEMA_VERSION]);
    return SCHEMA_VERSION;
  });
}

async function importSnapshotIfChanged(
  database: Database,
  snapshot: CatalogueSnapshot,
  onWorksSearchable?: WorksSearchableListener,
): Promise<void> {
  const { version } = snapshot.manifest;
  const rows = await database.query('SELECT 1 FROM versions WHERE snapshot_version = ?', [version]);
  if (rows.length > 0) return;

  await database.runTransaction(async (transaction) => {
    await transaction.execute('UPDATE versions SET snapshot_version = NULL');
    await replaceWorkIndex(transaction, snapshot);
  });
  onWorksSearchable?.(database);
  // Outside a transaction, so that searches can run between the files.
  await replaceWorkRecords(database, snapshot);
  await database.runTransaction(async (transaction) => {
    await replaceArtists(transaction, snapshot);
    await replaceHolders(transaction, await snapshot.readFile(HOLDERS_FILE_NAME));
  });
  await importSnapshotPlaces(database, snapshot);
  // Written last, so that the next launch repeats an interrupted import.
  await database.execute('UPDATE versions SET snapshot_version = ?', [version]);
}

async function hasCompleteImport(database: Database): Promise<boolean> {
  const rows = await database.query('SELECT 1 FROM versions WHERE snapshot_version IS NOT NULL');
  return rows.length > 0;
}

/** Returns null, with the connection closed, when the file is corrupt or has another schema. */
async function openCurrentFile(
  driver: SqliteDriver,
  updateContent: (database: Database) => Promise<void>,
  onError: (error: unknown) => void,
): Promise<Database | null> {
  let database: Database | undefined;
  try {
    database = await openFile(driver);
    if ((await initializeSchema(database)) !== SCHEMA_VERSION) {
      await database.close();
      return null;
    }
    await updateContent(database);
    return database;
  } catch (error) {
    await database?.close();
    if (!isCorruptionError(error) && !SCHEMA_MISMATCH_PATTERN.test(String(error))) throw error;
    onError(error);
    return null;
  }
}

async function rebuildFile(driver: SqliteDriver, snapshot: CatalogueSnapshot): Promise<Database> {
  await driver.deleteDatabase(CATALOGUE_FILE_NAME);
  const database = await openFile(driver);
  try {
    await initializeSchema(database);
    await importSnapshotIfChanged(database, snapshot);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Opens the catalogue with the content of `snapshot`. The file is derived, so it can be rebuilt. */
export async function openCatalogue(
  driver: SqliteDriver,
  snapshot: CatalogueSnapshot,
  logError?: LogError,
  onWorksSearchable?: WorksSearchableListener,
): Promise<Database> {
  const onError = (error: unknown): void => logError?.('readCatalogue', error);
  const importSnapshot = (database: Database): Promise<void> =>
    importSnapshotIfChanged(database, snapshot, onWorksSearchable);

  /** The previous snapshot stays in use when the storage refuses the import of a new one. */
  async function importOrKeepSnapshot(database: Database): Promise<void> {
    try {
      await importSnapshot(database);
    } catch (error) {
      if (!isStorageError(error) || !(await hasCompleteImport(database))) throw error;
      onError(error);
    }
  }

  function retryAfterStorageError(error: unknown): Promise<Database | null> {
    if (!isStorageError(error)) throw error;
    onError(error);
    return openCurrentFile(driver, importOrKeepSnapshot, onError);
  }

  const database =
    (await openCurrentFile(driver, importSnapshot, onError).catch(retryAfterStorageError)) ??
    (await rebuildFile(driver, snapshot));
  return createRecoveringDatabase(database, (corruptionError) => {
    onError(corruptionError);
    return rebuildFile(driver, snapshot);
  });
}

import type { CatalogueSnapshot } from '../../services/catalogueSnapshot';
import type { LogError } from '../../services/errorLog';
import type { SqliteDriver } from '../../services/sqlite';
import { type Database, openDatabase } from '../database';
import { CATALOGUE_SCHEMA_STATEMENTS } from './import/catalogueSchema';
import { importSnapshotPlaces } from './import/placeImport';
import { replaceArtists, replaceWorks } from './import/snapshotImport';
import { createRecoveringDatabase, isCorruptionError } from './recoveringDatabase';

export const CATALOGUE_FILE_NAME = 'catalogue.db';

/** The statements are their own version, so no schema change can forget to increase a number. */
const SCHEMA_VERSION = CATALOGUE_SCHEMA_STATEMENTS.join(';');

/** Large pages take fewer writes to import, and the cache holds everything that a search reads. */
const CATALOGUE_PRAGMAS = ['page_size = 32768', 'cache_size = -8000'];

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
): Promise<void> {
  const { version } = snapshot.manifest;
  const rows = await database.query('SELECT 1 FROM versions WHERE snapshot_version = ?', [version]);
  if (rows.length > 0) return;

  await database.runTransaction(async (transaction) => {
    await transaction.execute('UPDATE versions SET snapshot_version = NULL');
    await replaceWorks(transaction, snapshot);
    await replaceArtists(transaction, snapshot);
  });
  await importSnapshotPlaces(database, snapshot);
  // Written last, so that the next launch repeats an interrupted import.
  await database.execute('UPDATE versions SET snapshot_version = ?', [version]);
}

/** Returns null, with the connection closed, when the file is unreadable or has another schema. */
async function openCurrentFile(
  driver: SqliteDriver,
  snapshot: CatalogueSnapshot,
  onError: (error: unknown) => void,
): Promise<Database | null> {
  const database = await openFile(driver).catch(onError);
  if (!database) return null;

  const schemaVersion = await initializeSchema(database).catch(onError);
  if (schemaVersion !== SCHEMA_VERSION) {
    await database.close();
    return null;
  }
  try {
    await importSnapshotIfChanged(database, snapshot);
    return database;
  } catch (error) {
    await database.close();
    if (!isCorruptionError(error)) throw error;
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
): Promise<Database> {
  const logRebuildCause = (error: unknown): void => logError?.('readCatalogue', error);
  const database =
    (await openCurrentFile(driver, snapshot, logRebuildCause)) ??
    (await rebuildFile(driver, snapshot));
  return createRecoveringDatabase(database, (corruptionError) => {
    logRebuildCause(corruptionError);
    return rebuildFile(driver, snapshot);
  });
}

import { LibraryUnavailableError } from '../../domain/library/errors';
import { isStorageError } from '../../domain/sqliteErrors';
import type { LogError } from '../../services/errorLog';
import type { SqliteDriver } from '../../services/sqlite';
import { type Database, openDatabase, openMemoryDatabase } from '../database';
import { applyMigrations, LIBRARY_MIGRATIONS, type Migration } from './migrations';
import { copyRows } from './opening/copyRows';
import { createFallbackDatabase } from './opening/fallbackDatabase';
import { getLibraryFileName, inspectCurrentFile, releaseFile } from './opening/libraryFile';
import { saveRecoveryReport } from './opening/recoveryReport';

export const LIBRARY_FILE_NAME = getLibraryFileName(1);

async function openWritableFile(
  driver: SqliteDriver,
  migrations: readonly Migration[],
): Promise<Database> {
  const file = await inspectCurrentFile(driver, migrations);
  await releaseFile(driver, file);
  const generation = file.isCorrupt ? file.generation + 1 : file.generation;
  const database = await openDatabase(driver, getLibraryFileName(generation));
  try {
    // A commit must survive a power loss. On iOS, plain fsync does not flush the drive's cache.
    await database.execute('PRAGMA synchronous = FULL');
    await database.execute('PRAGMA fullfsync = ON');
    if (file.isCorrupt) {
      // One transaction: an interruption leaves the new file empty, and the next launch repeats it.
      await database.runTransaction(async (transaction) =>
        saveRecoveryReport(transaction, await copyRows(file, transaction, migrations)),
      );
    }
    await applyMigrations(database, migrations, file.version);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Recovers and migrates in memory, which needs no free storage. */
async function openReadOnlyCopy(
  driver: SqliteDriver,
  migrations: readonly Migration[],
): Promise<Database> {
  const file = await inspectCurrentFile(driver, migrations);
  const database = await openMemoryDatabase(driver);
  try {
    await copyRows(file, database, migrations);
    await applyMigrations(database, migrations, file.version);
    await database.execute('PRAGMA query_only = ON');
    return database;
  } catch (error) {
    await database.close();
    throw error;
  } finally {
    await releaseFile(driver, file);
  }
}

/**
 * Opens, creates, upgrades or recovers the library. When that fails with a storage error, the
 * result reads from a copy in memory. Rejects only with `LibraryUnavailableError`.
 */
export async function openLibrary(
  driver: SqliteDriver,
  migrations = LIBRARY_MIGRATIONS,
  logError?: LogError,
): Promise<Database> {
  const openFile = (): Promise<Database> => openWritableFile(driver, migrations);
  try {
    return await openFile().catch(async (error: unknown) => {
      if (!isStorageError(error)) throw error;
      logError?.('openLibrary', error);
      return createFallbackDatabase(await openReadOnlyCopy(driver, migrations), openFile);
    });
  } catch (error) {
    if (error instanceof LibraryUnavailableError) throw error;
    const reason = isStorageError(error) ? 'storage' : 'unreadable';
    throw new LibraryUnavailableError(reason, String(error));
  }
}

import { assertBackupSize, parseBackup, serializeBackup } from '../../domain/library/backupFormat';
import type { LibraryContent } from '../../domain/library/libraryContent';
import { type LibraryChanges, mergeLibraries } from '../../domain/library/merge/mergeLibraries';
import { validateContent } from '../../domain/library/validateContent';
import type { ProgressListener } from '../../domain/progress';
import type { BackupFile, PickedFile } from '../../services/backupFiles';
import type { Database, SqlExecutor } from '../database';
import { listCollections } from './collectionRepository';
import { listDayPlans } from './dayPlanRepository';
import { listExhibitions } from './exhibitionRepository';
import { listFavourites } from './favouriteRepository';
import { listHistoryEntries } from './historyRepository';
import { listJournalEntries } from './journalRepository';
import { listQuizResults } from './quizRepository';
import type { RowRange } from './rowRange';
import { listWishlistItems } from './wishlistRepository';
import { writeChanges } from './writeChanges';

/** Bounds the memory of the rows that have been read but not yet parsed. */
const READ_PAGE_SIZE = 2000;

async function readInPages<LibraryRecord>(
  transaction: SqlExecutor,
  listRecords: (transaction: SqlExecutor, range: RowRange) => Promise<LibraryRecord[]>,
): Promise<LibraryRecord[]> {
  const records: LibraryRecord[] = [];
  for (let offset = 0; offset === records.length; offset += READ_PAGE_SIZE) {
    records.push(...(await listRecords(transaction, { limit: READ_PAGE_SIZE, offset })));
  }
  return records;
}

export async function readLibraryContent(transaction: SqlExecutor): Promise<LibraryContent> {
  return {
    favourites: await listFavourites(transaction),
    collections: await readInPages(transaction, listCollections),
    exhibitions: await readInPages(transaction, listExhibitions),
    journalEntries: await readInPages(transaction, listJournalEntries),
    wishlistItems: await readInPages(transaction, listWishlistItems),
    dayPlans: await readInPages(transaction, listDayPlans),
    quizResults: await listQuizResults(transaction),
    historyEntries: await listHistoryEntries(transaction),
  };
}

/** Returns the listener of a phase that spans `start` to `end` of the whole operation. */
function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}

/** Rejects with `BackupError` instead of returning a file that an import would reject. */
export async function exportBackup(
  database: Database,
  now: Date,
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  const content = await validateContent(
    await database.runTransaction(readLibraryContent),
    onProgress,
  );
  // The name includes the seconds, because iOS cannot create a file whose name is in use.
  const utcTime = now.toISOString().replace(/:|\.\d+/g, '');
  return { name: `swiss-art-backup-${utcTime}.json`, text: await serializeBackup(content, now) };
}

/** A separate function, so that the file's text can be garbage-collected before the merge. */
async function readBackupFile(
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<LibraryContent> {
  assertBackupSize(file.sizeBytes);
  const text = await file.readText();
  // `sizeBytes` can be unknown. A text has no more UTF-16 code units than UTF-8 bytes.
  assertBackupSize(text.length);
  return parseBackup(text, onProgress);
}

/** Merges `file` into the library, all or nothing. An invalid file rejects with `BackupError`. */
export async function importBackup(
  database: Database,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<LibraryChanges> {
  const imported = await readBackupFile(file, scaleProgress(onProgress, 0, 0.4));
  return database.runTransaction(async (transaction) => {
    const local = await readLibraryContent(transaction);
    const changes = await mergeLibraries(local, imported, scaleProgress(onProgress, 0.4, 0.6));
    await writeChanges(transaction, changes, scaleProgress(onProgress, 0.6, 1));
    return changes;
  });
}

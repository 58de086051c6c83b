import { assertBackupSize, parseBackup, serializeBackup } from '../../domain/library/backupFormat';
import type { LibraryContent } from '../../domain/library/libraryContent';
import {
  type LibraryChanges,
  mergeLibraries,
  type SectionChanges,
} from '../../domain/library/mergeLibraries';
import type { HistoryEntry } from '../../domain/library/records';
import type { BackupFile, PickedFile } from '../../services/backupFiles';
import type { Database, SqlExecutor } from '../database';
import { listCollections, upsertCollections } from './collectionRepository';
import { listDayPlans, upsertDayPlans } from './dayPlanRepository';
import { listExhibitions, upsertExhibitions } from './exhibitionRepository';
import { insertFavourites, listFavourites } from './favouriteRepository';
import { listHistoryEntries, upsertHistoryEntries } from './historyRepository';
import { listJournalEntries, upsertJournalEntries } from './journalRepository';
import { insertQuizResults, listQuizResults } from './quizRepository';
import { listWishlistItems, upsertWishlistItems } from './wishlistRepository';

export async function readLibraryContent(transaction: SqlExecutor): Promise<LibraryContent> {
  return {
    favourites: await listFavourites(transaction),
    collections: await listCollections(transaction),
    exhibitions: await listExhibitions(transaction),
    journalEntries: await listJournalEntries(transaction),
    wishlistItems: await listWishlistItems(transaction),
    dayPlans: await listDayPlans(transaction),
    quizResults: await listQuizResults(transaction),
    historyEntries: await listHistoryEntries(transaction),
  };
}

/** Returns the oldest first, because insertion order decides between equal timestamps. */
function listChangedRecords<Item>({ added, updated }: SectionChanges<Item>): Item[] {
  return [...added, ...updated].reverse();
}

/** History is listed in insertion order, so it is rewritten to interleave the imported views. */
async function writeHistoryChanges(
  transaction: SqlExecutor,
  changedEntries: HistoryEntry[],
): Promise<void> {
  if (changedEntries.length === 0) return;
  await upsertHistoryEntries(transaction, changedEntries);
  const entries = await listHistoryEntries(transaction);
  entries.sort((left, right) => Date.parse(right.viewedAt) - Date.parse(left.viewedAt));
  await upsertHistoryEntries(transaction, entries.reverse());
}

async function writeChanges(transaction: SqlExecutor, changes: LibraryChanges): Promise<void> {
  await insertFavourites(transaction, listChangedRecords(changes.favourites));
  await upsertCollections(transaction, listChangedRecords(changes.collections));
  await upsertExhibitions(transaction, listChangedRecords(changes.exhibitions));
  await upsertJournalEntries(transaction, listChangedRecords(changes.journalEntries));
  await upsertWishlistItems(transaction, listChangedRecords(changes.wishlistItems));
  await upsertDayPlans(transaction, listChangedRecords(changes.dayPlans));
  await insertQuizResults(transaction, listChangedRecords(changes.quizResults));
  await writeHistoryChanges(transaction, listChangedRecords(changes.historyEntries));
}

export async function exportBackup(database: Database, now: Date): Promise<BackupFile> {
  const content = await database.runTransaction(readLibraryContent);
  // The name includes the seconds, because iOS cannot create a file whose name is in use.
  const utcTime = now.toISOString().replace(/:|\.\d+/g, '');
  return { name: `swiss-art-backup-${utcTime}.json`, text: serializeBackup(content, now) };
}

/** Merges `file` into the library, all or nothing. An invalid file rejects with `BackupError`. */
export async function importBackup(database: Database, file: PickedFile): Promise<LibraryChanges> {
  assertBackupSize(file.sizeBytes);
  const text = await file.readText();
  // `sizeBytes` can be unknown. A text has no more UTF-16 code units than UTF-8 bytes.
  assertBackupSize(text.length);
  const importedContent = parseBackup(text);
  return database.runTransaction(async (transaction) => {
    const changes = mergeLibraries(await readLibraryContent(transaction), importedContent);
    await writeChanges(transaction, changes);
    return changes;
  });
}

import { LIBRARY_SECTIONS } from '../../domain/library/libraryContent';
import type { LibraryChanges } from '../../domain/library/merge/mergeLibraries';
import type { SectionChanges } from '../../domain/library/merge/mergeSection';
import type { HistoryEntry } from '../../domain/library/records';
import { createProgressTracker, type ProgressListener } from '../../domain/progress';
import type { SqlExecutor } from '../database';
import { upsertCollections } from './collectionRepository';
import { upsertDayPlans } from './dayPlanRepository';
import { upsertExhibitions } from './exhibitionRepository';
import { insertFavourites } from './favouriteRepository';
import { listHistoryEntries, upsertHistoryEntries } from './historyRepository';
import { upsertJournalEntries } from './journalRepository';
import { insertQuizResults } from './quizRepository';
import { upsertWishlistItems } from './wishlistRepository';

/** Bounds the memory and the JavaScript time of one statement. */
const WRITE_BATCH_SIZE = 200;

/** History is listed in insertion order, so it is rewritten to interleave the imported views. */
async function writeHistoryChanges(
  transaction: SqlExecutor,
  changedEntries: HistoryEntry[],
): Promise<void> {
  await upsertHistoryEntries(transaction, changedEntries);
  const entries = await listHistoryEntries(transaction);
  entries.sort((left, right) => Date.parse(right.viewedAt) - Date.parse(left.viewedAt));
  await upsertHistoryEntries(transaction, entries.reverse());
}

export async function writeChanges(
  transaction: SqlExecutor,
  changes: LibraryChanges,
  onProgress: ProgressListener,
): Promise<void> {
  const changeCount = LIBRARY_SECTIONS.reduce(
    (count, section) => count + changes[section].added.length + changes[section].updated.length,
    0,
  );
  const trackProgress = createProgressTracker(changeCount, onProgress);

  async function writeSection<LibraryRecord>(
    { added, updated }: SectionChanges<LibraryRecord>,
    writeRecords: (transaction: SqlExecutor, records: LibraryRecord[]) => Promise<void>,
  ): Promise<void> {
    const batch: LibraryRecord[] = [];
    // The oldest comes first, because insertion order decides between equal timestamps.
    for (const record of trackProgress([...added, ...updated].reverse())) {
      batch.push(record);
      if (batch.length === WRITE_BATCH_SIZE) await writeRecords(transaction, batch.splice(0));
    }
    if (batch.length > 0) await writeRecords(transaction, batch);
  }

  await writeSection(changes.favourites, insertFavourites);
  await writeSection(changes.collections, upsertCollections);
  await writeSection(changes.exhibitions, upsertExhibitions);
  await writeSection(changes.journalEntries, upsertJournalEntries);
  await writeSection(changes.wishlistItems, upsertWishlistItems);
  await writeSection(changes.dayPlans, upsertDayPlans);
  await writeSection(changes.quizResults, insertQuizResults);
  await writeSection(changes.historyEntries, writeHistoryChanges);
}

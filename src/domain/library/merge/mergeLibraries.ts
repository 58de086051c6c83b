import { createProgressTracker, type ProgressListener } from '../../progress';
import {
  countRecords,
  getRecordKey,
  type LibraryContent,
  type LibrarySection,
  type SectionRecord,
} from '../libraryContent';
import { COUNT_LIMITS } from '../limits';
import type { HistoryEntry } from '../records';
import { mergeDayPlan, subtractDayPlan } from './mergeDayPlan';
import { mergeJournalEntry, mergeWishlistItem, subtractJournalEntry } from './mergeNotes';
import {
  addOverflowRecords,
  mergeSection,
  type MergedSection,
  type SectionChanges,
} from './mergeSection';
import {
  mergeCollection,
  mergeExhibition,
  subtractCollection,
  subtractExhibition,
} from './mergeWorkGroups';
import type { Resolution } from './resolution';

export type LibraryChanges = {
  [Section in LibrarySection]: SectionChanges<SectionRecord<Section>>;
};

function keepLocalRecord<LibraryRecord>(local: LibraryRecord): Resolution<LibraryRecord> {
  return { record: local };
}

function keepLaterView(local: HistoryEntry, imported: HistoryEntry): Resolution<HistoryEntry> {
  return { record: imported.viewedAt > local.viewedAt ? imported : local };
}

/**
 * Returns the records to write so that `local` includes every text, work and stop of `imported`.
 * After writing them, merging `imported` again returns none.
 */
export async function mergeLibraries(
  local: LibraryContent,
  imported: LibraryContent,
  onProgress?: ProgressListener,
): Promise<LibraryChanges> {
  const trackProgress = createProgressTracker(countRecords(imported), onProgress);

  function mergeRecords<Section extends LibrarySection, Overflow>(
    section: Section,
    mergeRecord: (
      local: SectionRecord<Section>,
      imported: SectionRecord<Section>,
    ) => Resolution<SectionRecord<Section>, Overflow>,
  ): Promise<MergedSection<SectionRecord<Section>, Overflow>> {
    const importedRecords = trackProgress<SectionRecord<Section>>(imported[section]);
    return mergeSection(
      local[section],
      importedRecords,
      (record) => getRecordKey(section, record),
      mergeRecord,
    );
  }

  const journal = await mergeRecords('journalEntries', mergeJournalEntry);
  const wishlist = await mergeRecords('wishlistItems', mergeWishlistItem);
  const { changes: history } = await mergeRecords('historyEntries', keepLaterView);
  // Imported views use only the free capacity, so that they evict no local view.
  const freeHistoryCount = COUNT_LIMITS.historyEntries - local.historyEntries.length;

  return {
    favourites: (await mergeRecords('favourites', keepLocalRecord)).changes,
    collections: addOverflowRecords(
      await mergeRecords('collections', mergeCollection),
      subtractCollection,
    ),
    exhibitions: addOverflowRecords(
      await mergeRecords('exhibitions', mergeExhibition),
      subtractExhibition,
    ),
    journalEntries: addOverflowRecords(
      { ...journal, overflows: [...journal.overflows, ...wishlist.overflows] },
      subtractJournalEntry,
    ),
    wishlistItems: wishlist.changes,
    dayPlans: addOverflowRecords(await mergeRecords('dayPlans', mergeDayPlan), subtractDayPlan),
    quizResults: (await mergeRecords('quizResults', keepLocalRecord)).changes,
    historyEntries: { ...history, added: history.added.slice(0, freeHistoryCount) },
  };
}

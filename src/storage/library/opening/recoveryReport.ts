import { LIBRARY_SECTIONS, type LibrarySection } from '../../../domain/library/libraryContent';
import type { SqlExecutor } from '../../database';
import { deleteSetting, getSetting, setSetting } from '../settingsRepository';
import type { RowCounts } from './copyRows';

/** The sections of which a recovery copied at least one record. */
export type RecoveryReport = { section: LibrarySection; count: number }[];

const TABLE_NAMES: Record<LibrarySection, string> = {
  favourites: 'favourites',
  collections: 'collections',
  exhibitions: 'exhibitions',
  journalEntries: 'journal_entries',
  wishlistItems: 'wishlist_items',
  dayPlans: 'day_plans',
  quizResults: 'quiz_results',
  historyEntries: 'history_entries',
};

export function saveRecoveryReport(database: SqlExecutor, rowCounts: RowCounts): Promise<void> {
  return setSetting(database, 'recoveredRowCounts', JSON.stringify(rowCounts));
}

/** Returns null unless a recovery has taken place since the last `deleteRecoveryReport`. */
export async function getRecoveryReport(database: SqlExecutor): Promise<RecoveryReport | null> {
  const rowCountsJson = await getSetting(database, 'recoveredRowCounts');
  if (!rowCountsJson) return null;
  const rowCounts = JSON.parse(rowCountsJson) as RowCounts;
  return LIBRARY_SECTIONS.map((section) => ({
    section,
    count: rowCounts[TABLE_NAMES[section]] ?? 0,
  })).filter(({ count }) => count > 0);
}

export function deleteRecoveryReport(database: SqlExecutor): Promise<void> {
  return deleteSetting(database, 'recoveredRowCounts');
}

import type { LibrarySection } from '../../domain/library/libraryContent';
import type { SqlExecutor } from '../database';

export type LibraryCounts = Record<LibrarySection, number>;

export async function getLibraryCounts(database: SqlExecutor): Promise<LibraryCounts> {
  const [counts] = await database.query(
    `SELECT
       (SELECT count(*) FROM favourites) AS favourites,
       (SELECT count(*) FROM collections) AS collections,
       (SELECT count(*) FROM exhibitions) AS exhibitions,
       (SELECT count(*) FROM journal_entries) AS journalEntries,
       (SELECT count(*) FROM wishlist_items) AS wishlistItems,
       (SELECT count(*) FROM history_entries) AS historyEntries,
       (SELECT count(*) FROM day_plans) AS dayPlans,
       (SELECT count(*) FROM quiz_results) AS quizResults`,
  );
  return counts as LibraryCounts;
}

export const SAVED_WORK_SECTIONS = ['favourites', 'collections', 'exhibitions'] as const;

type SavedWorkSection = (typeof SAVED_WORK_SECTIONS)[number];

/** Returns the distinct ids of the works in `section`, in no particular order. */
export async function listSavedWorkIds(
  database: SqlExecutor,
  section: SavedWorkSection,
): Promise<string[]> {
  // One JSON array is cheaper to convert than thousands of rows.
  const [row] = await database.query<{ workIdsJson: string }>(
    section === 'favourites'
      ? 'SELECT json_group_array(work_id) AS workIdsJson FROM favourites'
      : `SELECT json_group_array(value) AS workIdsJson FROM ${section}, json_each(work_ids)`,
  );
  return [...new Set(JSON.parse(row?.workIdsJson ?? '[]') as string[])];
}

import type { LibrarySection } from '../../domain/library/libraryContent';
import type { SqlExecutor } from '../database';
import { queryJsonArray } from '../queryJsonArray';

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
export function listSavedWorkIds(
  database: SqlExecutor,
  section: SavedWorkSection,
): Promise<string[]> {
  const tableName = section === 'favourites' ? section : `${section}_works`;
  return queryJsonArray(
    database,
    `SELECT json_group_array(work_id) AS jsonArray FROM ${tableName}`,
  );
}

/** Returns the distinct ids of the places in the day plans that are saved for offline use. */
export async function listOfflinePlaceIds(database: SqlExecutor): Promise<string[]> {
  const rows = await database.query<{ placeId: string }>(
    `SELECT DISTINCT value ->> 'placeId' AS placeId FROM day_plans, json_each(stops)
     WHERE is_saved_offline AND placeId IS NOT NULL`,
  );
  return rows.map(({ placeId }) => placeId);
}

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

/** Returns the sorted, distinct ids of the works in favourites, collections and exhibitions. */
export async function listSavedWorkIds(database: SqlExecutor): Promise<string[]> {
  const rows = await database.query<{ workId: string }>(
    `SELECT work_id AS workId FROM favourites
     UNION SELECT value FROM collections, json_each(work_ids)
     UNION SELECT value FROM exhibitions, json_each(work_ids)
     ORDER BY workId`,
  );
  return rows.map((row) => row.workId);
}

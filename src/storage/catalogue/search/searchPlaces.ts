import type { SearchTerm } from '../../../domain/search/searchTerms';
import type { SqlExecutor } from '../../database';
import { buildMatchExpression, buildMatchTier } from './matchExpression';
import { selectWithCorrection } from './spellingCorrection';

export interface PlaceSearchResult {
  placeIds: string[];
  /** The text that was searched for, when the typed text matched nothing and was corrected. */
  correctedText: string | null;
}

function selectPlaces(
  database: SqlExecutor,
  terms: readonly SearchTerm[],
): Promise<{ id: string }[]> {
  if (terms.length === 0) {
    return database.query('SELECT id FROM places ORDER BY sort_key, id');
  }
  const tier = buildMatchTier('place_search', terms);
  return database.query(
    `SELECT place_id AS id FROM place_search WHERE place_search MATCH ?
     ORDER BY ${tier.sql}, length(name), place_id`,
    [buildMatchExpression(terms), ...tier.parameters],
  );
}

/** Returns all matches, the best first. Blank text matches every place. */
export async function searchPlaces(
  database: SqlExecutor,
  text: string,
): Promise<PlaceSearchResult> {
  const { rows, correctedText } = await selectWithCorrection(
    database,
    'place_search',
    text,
    (terms) => selectPlaces(database, terms),
  );
  return { placeIds: rows.map((row) => row.id), correctedText };
}

import type { SearchTerm } from '../../../domain/search/searchTerms';
import type { SqlExecutor } from '../../database';
import { queryJsonArray } from '../../queryJsonArray';
import { buildMatchExpression, buildMatchTier } from './matchExpression';
import { getNameTexts } from './nameLookup';
import { selectWithCorrection } from './spellingCorrection';

const LAST_WHOLE_NAME_TIER = 1;
/** Of 100. `Zür` finds Zürich, by its prefix, before a little-known `Haus zur Sonne`. */
const PROMINENCE_PER_TIER = 12;

export interface PlaceSearchResult {
  placeIds: string[];
  /** When true, `placeIds` has every place, in the order of `listPlaces`. */
  isTextBlank: boolean;
  /** The text that was searched for, when it differs from the typed text. */
  correctedText: string | null;
}

/** Returns a named town first, then the places by match quality and prominence. */
export async function selectPlaceIds(
  database: SqlExecutor,
  terms: readonly SearchTerm[],
  matchExpression = buildMatchExpression(terms),
): Promise<string[]> {
  const nameTexts = await getNameTexts(
    database,
    'place_search',
    terms.map((term) => term.word),
  );
  const tier = buildMatchTier('place_search', terms);
  const rows = await database.query<{ id: string }>(
    `SELECT id, ${tier.sql} AS tier
     FROM place_search CROSS JOIN places ON id = place_id WHERE place_search MATCH ?
     ORDER BY NOT (? AND category = 'townscape' AND tier <= ${LAST_WHOLE_NAME_TIER}),
       coalesce(tier, 0) * ${PROMINENCE_PER_TIER} - prominence, sort_key, id`,
    [...tier.parameters, matchExpression, Number(nameTexts.size > 0)],
  );
  return rows.map((row) => row.id);
}

function selectAllPlaceIds(database: SqlExecutor): Promise<string[]> {
  return queryJsonArray(
    database,
    'SELECT json_group_array(id) AS jsonArray FROM (SELECT id FROM places ORDER BY sort_key, id)',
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
    (terms) => (terms.length > 0 ? selectPlaceIds(database, terms) : selectAllPlaceIds(database)),
  );
  return { placeIds: rows, isTextBlank: text.trim() === '', correctedText };
}

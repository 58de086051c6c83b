import type { ArtistSummary } from '../../../domain/catalogue/artist';
import type { PlaceSummary } from '../../../domain/catalogue/place';
import { parseSearchTerms, type SearchTerm } from '../../../domain/search/searchTerms';
import type { SqlExecutor } from '../../database';
import { ARTIST_REFERENCE_COLUMNS } from '../artistRepository';
import { getPlacesByIds } from '../places/placeRepository';
import { buildNamePrefixExpression, buildWholeNameExpression } from './matchExpression';
import { selectPlaceIds } from './searchPlaces';

/** Fewer letters begin too many names for any of them to be the intended one. */
const MIN_WORD_LENGTH = 3;
/** Relatives share a surname. */
const MAX_ARTIST_COUNT = 2;
const MAX_PLACE_COUNT = 1;

export interface NameMatches {
  artists: ArtistSummary[];
  places: PlaceSummary[];
}

async function selectMatches(
  database: SqlExecutor,
  terms: readonly SearchTerm[],
  matchExpression: string,
): Promise<NameMatches> {
  const artists = await database.query<ArtistSummary>(
    `SELECT ${ARTIST_REFERENCE_COLUMNS}, work_count AS workCount
     FROM artists WHERE position IN (SELECT rowid FROM artist_search WHERE artist_search MATCH ?)
     ORDER BY position LIMIT ?`,
    [matchExpression, MAX_ARTIST_COUNT],
  );
  const placeIds = await selectPlaceIds(database, terms, matchExpression);
  return { artists, places: await getPlacesByIds(database, placeIds.slice(0, MAX_PLACE_COUNT)) };
}

/** Returns the best matches of the first of `texts` that has any. Whole words exclude prefixes. */
export async function searchByName(
  database: SqlExecutor,
  texts: readonly string[],
): Promise<NameMatches> {
  for (const buildExpression of [buildWholeNameExpression, buildNamePrefixExpression]) {
    for (const terms of texts.map(parseSearchTerms)) {
      if (terms.every(({ word }) => word.length < MIN_WORD_LENGTH)) continue;
      const matches = await selectMatches(database, terms, buildExpression(terms));
      if (matches.artists.length > 0 || matches.places.length > 0) return matches;
    }
  }
  return { artists: [], places: [] };
}

import type { ArtistSummary } from '../../../domain/catalogue/artist';
import type { SearchTerm } from '../../../domain/search/searchTerms';
import type { ResultPage } from '../../../domain/search/workQuery';
import type { SqlExecutor } from '../../database';
import { ARTIST_REFERENCE_COLUMNS } from '../artistRepository';
import { buildMatchExpression, buildMatchTier } from './matchExpression';
import { selectPositionPage } from './resultPage';
import type { SqlFragment } from './sqlFragment';

function buildArtistMatches(terms: readonly SearchTerm[]): SqlFragment {
  if (terms.length === 0) {
    return { sql: 'SELECT position FROM artists ORDER BY position', parameters: [] };
  }
  const tier = buildMatchTier('artist_search', terms);
  return {
    sql: `SELECT rowid AS position FROM artist_search WHERE artist_search MATCH ?
          ORDER BY ${tier.sql}, position`,
    parameters: [buildMatchExpression(terms), ...tier.parameters],
  };
}

/** Returns the best matches first, and equal ones by their number of works, then by name. */
export async function searchArtists(
  database: SqlExecutor,
  text: string,
  pageIndex: number,
): Promise<ResultPage<ArtistSummary>> {
  const page = await selectPositionPage(database, {
    indexName: 'artist_search',
    text,
    pageIndex,
    buildMatches: buildArtistMatches,
  });
  const items = await database.query<ArtistSummary>(
    `SELECT ${ARTIST_REFERENCE_COLUMNS}, work_count AS workCount
     FROM json_each(?) CROSS JOIN artists ON position = value ORDER BY key`,
    [JSON.stringify(page.items)],
  );
  return { ...page, items };
}

import type { ArtistSummary } from '../../../domain/catalogue/artist';
import type { ResultPage } from '../../../domain/search/workQuery';
import type { SqlExecutor } from '../../database';
import { ARTIST_REFERENCE_COLUMNS } from '../artistRepository';
import { buildMatchExpression, listTierExpressions } from './matchExpression';
import { selectPositionPage } from './resultPage';
import type { SqlFragment } from './sqlFragment';

const ALL_ARTISTS = { sql: 'SELECT position FROM artists ORDER BY position', parameters: [] };

function buildArtistMatches(matchExpression: string): SqlFragment {
  return {
    sql: 'SELECT rowid AS position FROM artist_search WHERE artist_search MATCH ? ORDER BY rowid',
    parameters: [matchExpression],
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
    buildMatches: (terms) =>
      terms.length > 0 ? buildArtistMatches(buildMatchExpression(terms)) : ALL_ARTISTS,
    listTiers: (terms) => listTierExpressions(terms).map(buildArtistMatches),
  });
  const items = await database.query<ArtistSummary>(
    `SELECT ${ARTIST_REFERENCE_COLUMNS}, work_count AS workCount
     FROM json_each(?) CROSS JOIN artists ON position = value ORDER BY key`,
    [JSON.stringify(page.items)],
  );
  return { ...page, items };
}

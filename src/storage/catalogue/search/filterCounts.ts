import type { ArtistSummary } from '../../../domain/catalogue/artist';
import { THEME_IDS } from '../../../domain/catalogue/theme';
import { buildCenturyMask, buildThemeMask, CENTURIES } from '../../../domain/search/filterMasks';
import type { WorkFilters, WorkQuery } from '../../../domain/search/workQuery';
import type { SqlExecutor } from '../../database';
import { ARTIST_REFERENCE_COLUMNS } from '../artistRepository';
import { buildNamePrefixExpression } from './matchExpression';
import { type CorrectedRows, selectWithCorrection } from './spellingCorrection';
import type { SqlFragment } from './sqlFragment';
import { buildWorkFilterSql } from './workFilterSql';

export type CountedFilterName = Exclude<
  keyof WorkFilters,
  'artistId' | 'placeId' | 'holderPlaceId'
>;

const DECADES = Array.from({ length: CENTURIES.length * 10 }, (_, index) => index * 10);

/** For the filters of which a work can have several values: the bit of each option. */
const OPTION_MASKS = {
  century: Object.fromEntries(CENTURIES.map((century) => [century, buildCenturyMask([century])])),
  theme: Object.fromEntries(THEME_IDS.map((theme) => [theme, buildThemeMask([theme])])),
};

/** Runs the statement of `buildStatement` on the works that match `query` without `filterName`. */
async function selectWithoutFilter<Row>(
  database: SqlExecutor,
  query: WorkQuery,
  filterName: keyof WorkFilters,
  buildStatement: (filter: SqlFragment) => SqlFragment,
): Promise<Row[]> {
  const filters = { ...query.filters, [filterName]: undefined };
  const { rows } = await selectWithCorrection(database, 'work_search', query.text, (terms) => {
    const { sql, parameters } = buildStatement(buildWorkFilterSql(terms, { ...query, filters }));
    return database.query<Row>(sql, parameters);
  });
  return rows;
}

function buildCountStatement(filterName: CountedFilterName, filter: SqlFragment): SqlFragment {
  switch (filterName) {
    case 'canton':
    case 'colour':
    case 'country':
    case 'journey':
      return {
        sql: `SELECT ${filterName} AS option, count(*) AS workCount
              ${filter.sql} AND option IS NOT NULL GROUP BY option`,
        parameters: filter.parameters,
      };
    case 'century':
    case 'theme':
      return {
        sql: `SELECT key AS option, sum(work_count) AS workCount
              FROM (SELECT ${filterName}_mask AS mask, count(*) AS work_count
                    ${filter.sql} AND mask != 0 GROUP BY mask)
              JOIN json_each(?) ON mask & value GROUP BY option`,
        parameters: [...filter.parameters, JSON.stringify(OPTION_MASKS[filterName])],
      };
    case 'decade':
      return {
        sql: `SELECT value AS option, sum(work_count) AS workCount
              FROM (SELECT first_year / 10 * 10 AS first_decade, last_year / 10 * 10 AS last_decade,
                      count(*) AS work_count
                    ${filter.sql} GROUP BY first_decade, last_decade)
              JOIN json_each(?) ON value BETWEEN first_decade AND last_decade GROUP BY option`,
        parameters: [...filter.parameters, JSON.stringify(DECADES)],
      };
    case 'holderId':
      return {
        sql: `SELECT value AS option, sum(work_count) AS workCount
              FROM (SELECT json_array(institution_id, source) AS holder_ids, count(*) AS work_count
                    ${filter.sql} GROUP BY institution_id, source)
              JOIN json_each(holder_ids) ON value IS NOT NULL GROUP BY option`,
        parameters: filter.parameters,
      };
  }
}

/** Counts works by option, under the text and the other filters. Empty options are absent. */
export async function countFilterOptions(
  database: SqlExecutor,
  query: WorkQuery,
  filterName: CountedFilterName,
): Promise<Record<string, number>> {
  const rows = await selectWithoutFilter<{ option: string; workCount: number }>(
    database,
    query,
    filterName,
    (filter) => buildCountStatement(filterName, filter),
  );
  return Object.fromEntries(rows.map((row) => [row.option, row.workCount]));
}

/** Lists the artists that match `artistText` and have works under `query`, the most works first. */
export function listArtistFilterOptions(
  database: SqlExecutor,
  query: WorkQuery,
  artistText = '',
): Promise<CorrectedRows<ArtistSummary>> {
  return selectWithCorrection(database, 'artist_search', artistText, (artistTerms) => {
    const nameMatch: SqlFragment =
      artistTerms.length === 0
        ? { sql: 'TRUE', parameters: [] }
        : {
            sql: 'artists.position IN (SELECT rowid FROM artist_search WHERE artist_search MATCH ?)',
            parameters: [buildNamePrefixExpression(artistTerms)],
          };
    return selectWithoutFilter<ArtistSummary>(database, query, 'artistId', (filter) => ({
      sql: `SELECT ${ARTIST_REFERENCE_COLUMNS}, workCount
            FROM (SELECT artist_id, count(*) AS workCount FROM work_artists
                  WHERE work_position IN (SELECT position ${filter.sql}) GROUP BY artist_id)
            CROSS JOIN artists ON artists.id = artist_id WHERE ${nameMatch.sql}
            ORDER BY workCount DESC, artists.position`,
      parameters: [...filter.parameters, ...nameMatch.parameters],
    }));
  });
}

/** Lists the centuries that have a work, in ascending order. */
export async function listCenturies(database: SqlExecutor): Promise<number[]> {
  const workCounts = await countFilterOptions(database, { text: '', filters: {} }, 'century');
  return CENTURIES.filter((century) => century in workCounts);
}

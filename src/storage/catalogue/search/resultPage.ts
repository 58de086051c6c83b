import type { SearchTerm } from '../../../domain/search/searchTerms';
import { PAGE_SIZE, type ResultPage } from '../../../domain/search/workQuery';
import type { SqlExecutor } from '../../database';
import { queryJsonArray } from '../../queryJsonArray';
import type { SearchIndexName } from './searchIndexSchema';
import { selectWithCorrection } from './spellingCorrection';
import type { SqlFragment } from './sqlFragment';

interface PageRequest {
  indexName: SearchIndexName;
  text: string;
  pageIndex: number;
  /** Returns a SELECT of the `position` of each match, in a total order. */
  buildMatches(terms: readonly SearchTerm[]): SqlFragment;
  /** Returns such SELECTs for the matches that precede the others, the best first. */
  listTiers(terms: readonly SearchTerm[]): SqlFragment[];
}

function selectPositions(
  database: SqlExecutor,
  { sql, parameters }: SqlFragment,
  maxCount = -1,
): Promise<number[]> {
  // SQLite would compile the statement twice for a bound LIMIT.
  return queryJsonArray(
    database,
    `SELECT json_group_array(position) AS jsonArray FROM (${sql} LIMIT ${maxCount})`,
    parameters,
  );
}

/** Returns one page of record positions. It ranks the matches only as far as the page reaches. */
export async function selectPositionPage(
  database: SqlExecutor,
  { indexName, text, pageIndex, buildMatches, listTiers }: PageRequest,
): Promise<ResultPage<number>> {
  const {
    rows: positions,
    terms,
    correctedText,
  } = await selectWithCorrection(database, indexName, text, (searchedTerms) =>
    selectPositions(database, buildMatches(searchedTerms)),
  );
  const pageEnd = Math.min(positions.length, (pageIndex + 1) * PAGE_SIZE);

  let rankedPositions = new Set<number>();
  for (const tier of positions.length > 1 ? listTiers(terms) : []) {
    if (rankedPositions.size >= pageEnd) break;
    rankedPositions = new Set([
      ...rankedPositions,
      ...(await selectPositions(database, tier, pageEnd)),
    ]);
  }
  const items = [...new Set([...rankedPositions, ...positions.slice(0, pageEnd)])];
  return {
    items: items.slice(pageIndex * PAGE_SIZE, pageEnd),
    totalCount: positions.length,
    correctedText,
  };
}

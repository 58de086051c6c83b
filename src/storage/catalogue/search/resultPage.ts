import type { SearchTerm } from '../../../domain/search/searchTerms';
import { PAGE_SIZE, type ResultPage } from '../../../domain/search/workQuery';
import type { SqlExecutor } from '../../database';
import { countRecordsByWord } from './indexedWords';
import { NAME_PREFIX_TIER } from './matchExpression';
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

async function selectPositions(
  database: SqlExecutor,
  { sql, parameters }: SqlFragment,
  maxCount = -1,
): Promise<number[]> {
  // One JSON array is cheaper than many rows, and it keeps the order of the subquery. SQLite would
  // compile the statement twice for a bound LIMIT.
  const [row] = await database.query<{ positionsJson: string }>(
    `SELECT json_group_array(position) AS positionsJson FROM (${sql} LIMIT ${maxCount})`,
    parameters,
  );
  return JSON.parse(row?.positionsJson ?? '[]') as number[];
}

/** Omits the tiers of whole words while a word is still being typed. */
async function listPossibleTiers(
  database: SqlExecutor,
  { indexName, listTiers }: PageRequest,
  terms: readonly SearchTerm[],
): Promise<SqlFragment[]> {
  const tiers = listTiers(terms);
  if (tiers.length === 0) return [];
  const spellings = terms.map(({ word, transliteration }) => [word, transliteration]);
  const recordCounts = await countRecordsByWord(database, indexName, spellings.flat());
  const areWholeWords = spellings.every((words) => words.some((word) => recordCounts.has(word)));
  return tiers.filter((_, tier) => areWholeWords || tier === NAME_PREFIX_TIER);
}

/** Returns one page of record positions. It ranks the matches only as far as the page reaches. */
export async function selectPositionPage(
  database: SqlExecutor,
  request: PageRequest,
): Promise<ResultPage<number>> {
  const { indexName, text, pageIndex, buildMatches } = request;
  const {
    rows: positions,
    terms,
    correctedText,
  } = await selectWithCorrection(database, indexName, text, (searchedTerms) =>
    selectPositions(database, buildMatches(searchedTerms)),
  );
  const pageEnd = Math.min(positions.length, (pageIndex + 1) * PAGE_SIZE);

  let rankedPositions = new Set<number>();
  const needsRanking = terms.length > 0 && positions.length > 1;
  for (const tier of needsRanking ? await listPossibleTiers(database, request, terms) : []) {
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

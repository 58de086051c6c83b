import type { SearchTerm } from '../../domain/search/searchTerms';
import { PAGE_SIZE, type ResultPage } from '../../domain/search/workQuery';
import type { SqlExecutor } from '../database';
import type { SearchIndexName } from './searchIndexSchema';
import type { SqlFragment } from './sqlFragment';
import { selectWithCorrection } from './typingCorrection';

interface PageRequest {
  indexName: SearchIndexName;
  text: string;
  pageIndex: number;
  /** Returns a SELECT of the `position` and `sort_key` of each match. */
  buildMatches(terms: readonly SearchTerm[]): SqlFragment;
}

/** Returns one page of record positions, ordered by `sort_key` and then by `position`. */
export async function selectPositionPage(
  database: SqlExecutor,
  { indexName, text, pageIndex, buildMatches }: PageRequest,
): Promise<ResultPage<number>> {
  const { rows, correctedText } = await selectWithCorrection(database, indexName, text, (terms) => {
    const matches = buildMatches(terms);
    return database.query<{ totalCount: number; positionsJson: string }>(
      `WITH matches AS (${matches.sql}),
         page AS (SELECT * FROM matches ORDER BY sort_key, position LIMIT ? OFFSET ?)
       SELECT count(*) AS totalCount,
         (SELECT json_group_array(position ORDER BY sort_key, position) FROM page) AS positionsJson
       FROM matches HAVING totalCount > 0`,
      [...matches.parameters, PAGE_SIZE, pageIndex * PAGE_SIZE],
    );
  });
  const [row] = rows;
  if (!row) return { items: [], totalCount: 0, correctedText };
  return {
    items: JSON.parse(row.positionsJson) as number[],
    totalCount: row.totalCount,
    correctedText,
  };
}

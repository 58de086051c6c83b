import type { SearchTerm } from '../../../domain/search/searchTerms';
import { PAGE_SIZE, type ResultPage } from '../../../domain/search/workQuery';
import type { SqlExecutor } from '../../database';
import type { SearchIndexName } from './searchIndexSchema';
import { selectWithCorrection } from './spellingCorrection';
import type { SqlFragment } from './sqlFragment';

interface PageRequest {
  indexName: SearchIndexName;
  text: string;
  pageIndex: number;
  /** Returns a SELECT of the `position` of each match, in a total order. */
  buildMatches(terms: readonly SearchTerm[]): SqlFragment;
}

/** Returns one page of record positions. */
export async function selectPositionPage(
  database: SqlExecutor,
  { indexName, text, pageIndex, buildMatches }: PageRequest,
): Promise<ResultPage<number>> {
  const { rows, correctedText } = await selectWithCorrection(database, indexName, text, (terms) => {
    const matches = buildMatches(terms);
    // One pass gives both the order and the total, and one JSON array is cheaper than many rows.
    // SQLite keeps a subquery's ORDER BY for an aggregate that depends on the order.
    return database.query<{ positionsJson: string }>(
      `SELECT json_group_array(position) AS positionsJson FROM (${matches.sql}) HAVING count(*) > 0`,
      matches.parameters,
    );
  });
  const positions = JSON.parse(rows[0]?.positionsJson ?? '[]') as number[];
  return {
    items: positions.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE),
    totalCount: positions.length,
    correctedText,
  };
}

import type { WorkSummary } from '../../../domain/catalogue/work';
import type { SearchTerm } from '../../../domain/search/searchTerms';
import type { ResultPage, WorkQuery } from '../../../domain/search/workQuery';
import type { SqlExecutor } from '../../database';
import { selectWorkSummaries } from '../workRepository';
import { buildMatchTier } from './matchExpression';
import { selectPositionPage } from './resultPage';
import type { SqlFragment } from './sqlFragment';
import { buildWorkFilterSql } from './workFilterSql';

function buildWorkMatches(terms: readonly SearchTerm[], query: WorkQuery): SqlFragment {
  const filter = buildWorkFilterSql(terms, query);
  if (terms.length === 0 && query.leadingWorkIds?.length) {
    return {
      sql: `SELECT position ${filter.sql}
            ORDER BY works.id NOT IN (SELECT value FROM json_each(?)), position`,
      parameters: [...filter.parameters, JSON.stringify(query.leadingWorkIds)],
    };
  }
  if (terms.length === 0) {
    return {
      sql: `SELECT position ${filter.sql} ORDER BY position`,
      parameters: filter.parameters,
    };
  }
  // Within a tier, bundled works are first, then titles with as many words as the query.
  const tier = buildMatchTier('work_search', terms);
  return {
    sql: `SELECT position ${filter.sql}
          ORDER BY ${tier.sql}, browse_tier, title_word_count != ?, position`,
    parameters: [...filter.parameters, ...tier.parameters, terms.length],
  };
}

/** Returns the best matches first, and equal ones in browse order: bundled first, untitled last. */
export async function searchWorks(
  database: SqlExecutor,
  query: WorkQuery,
  pageIndex: number,
): Promise<ResultPage<WorkSummary>> {
  const page = await selectPositionPage(database, {
    indexName: 'work_search',
    text: query.text,
    pageIndex,
    buildMatches: (terms) => buildWorkMatches(terms, query),
  });
  const items = await selectWorkSummaries(
    database,
    `FROM json_each(?) CROSS JOIN work_records ON position = value ORDER BY key`,
    [JSON.stringify(page.items)],
  );
  return { ...page, items };
}

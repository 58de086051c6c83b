import { JOURNEY_IDS } from '../../../domain/catalogue/annotations/journey';
import type { WorkSummary } from '../../../domain/catalogue/work';
import type { SearchTerm } from '../../../domain/search/searchTerms';
import type { ResultPage, WorkOrder, WorkQuery } from '../../../domain/search/workQuery';
import type { SqlExecutor } from '../../database';
import { selectWorkSummaries } from '../workRepository';
import { buildMatchTier } from './matchExpression';
import { selectPositionPage } from './resultPage';
import type { SqlFragment } from './sqlFragment';
import { buildWorkFilterSql } from './workFilterSql';

const JOURNEY_INDEX = `CASE journey
  ${JOURNEY_IDS.map((id, index) => `WHEN '${id}' THEN ${index}`).join(' ')} END`;

/** The sort keys that precede relevance. Works without the sorted value are last. */
const SORT_KEYS: Record<WorkOrder, string[]> = {
  relevance: [],
  oldest: ['first_year NULLS LAST', 'month', 'day', 'last_year'],
  newest: ['first_year DESC', 'month DESC', 'day DESC', 'last_year DESC'],
  journey: [`${JOURNEY_INDEX} NULLS LAST`, 'first_year NULLS LAST', 'month', 'day', 'works.id'],
};

function buildWorkMatches(terms: readonly SearchTerm[], query: WorkQuery): SqlFragment {
  const { sql, parameters } = buildWorkFilterSql(terms, query);
  const sortKeys = [...SORT_KEYS[query.order ?? 'relevance']];
  if (terms.length > 0) {
    // Within a tier, bundled works are first, then titles with as many words as the query.
    const tier = buildMatchTier('work_search', terms);
    sortKeys.push(tier.sql, 'browse_tier', 'title_word_count != ?');
    parameters.push(...tier.parameters, terms.length);
  } else if (query.leadingWorkIds?.length) {
    sortKeys.unshift('works.id NOT IN (SELECT value FROM json_each(?))');
    parameters.push(JSON.stringify(query.leadingWorkIds));
  }
  sortKeys.push('position');
  return { sql: `SELECT position ${sql} ORDER BY ${sortKeys.join(', ')}`, parameters };
}

/** Sorts by `query.order`, then by match quality, then in browse order: bundled first, untitled last. */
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

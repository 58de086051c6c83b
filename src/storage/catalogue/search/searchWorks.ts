import { JOURNEY_IDS } from '../../../domain/catalogue/annotations/journey';
import type { WorkSummary } from '../../../domain/catalogue/work';
import type { SearchTerm } from '../../../domain/search/searchTerms';
import type { ResultPage, WorkOrder, WorkQuery } from '../../../domain/search/workQuery';
import type { SqlExecutor } from '../../database';
import { selectWorkSummaries } from '../workRepository';
import { listTierExpressions } from './matchExpression';
import { selectPositionPage } from './resultPage';
import type { SqlFragment } from './sqlFragment';
import { buildWorkFilterSql } from './workFilterSql';

const JOURNEY_INDEX = `CASE journey
  ${JOURNEY_IDS.map((id, index) => `WHEN '${id}' THEN ${index}`).join(' ')} END`;

/** Works without the sorted value are last. */
const SORT_KEYS: Record<WorkOrder, string[]> = {
  relevance: [],
  oldest: ['first_year NULLS LAST', 'month', 'day', 'last_year'],
  newest: ['first_year DESC', 'month DESC', 'day DESC', 'last_year DESC'],
  journey: [`${JOURNEY_INDEX} NULLS LAST`, 'first_year NULLS LAST', 'month', 'day', 'works.id'],
};

/**
 * Bundled works are first, then those in the canton of a named town (old titles call Saint-Maurice
 * `St. Moritz`), then titles with as many words as the query.
 */
const BEST_TIER_SORT_KEYS = `browse_tier,
  works.canton = (SELECT names.canton FROM names WHERE spelling = ?) DESC,
  title_word_count != ?, position`;

function buildWorkMatches(
  terms: readonly SearchTerm[],
  query: WorkQuery,
  sortKeys: string[] = [],
  sortParameters: string[] = [],
): SqlFragment {
  const { sql, parameters } = buildWorkFilterSql(terms, query);
  // The full-text index returns its rows in the order of their `rowid`, which is the position.
  const positionKey = terms.length > 0 ? 'work_search.rowid' : 'position';
  return {
    sql: `SELECT position ${sql} ORDER BY ${[...sortKeys, positionKey].join(', ')}`,
    parameters: [...parameters, ...sortParameters],
  };
}

/** Any order but relevance is one tier of all matches, which SQLite sorts only up to its LIMIT. */
function listWorkTiers(terms: readonly SearchTerm[], query: WorkQuery): SqlFragment[] {
  const sortKeys = SORT_KEYS[query.order ?? 'relevance'];
  if (terms.length === 0 && query.leadingWorkIds?.length) {
    const leadingKey = 'works.id NOT IN (SELECT value FROM json_each(?))';
    const leadingIdsJson = JSON.stringify(query.leadingWorkIds);
    return [buildWorkMatches(terms, query, [leadingKey, ...sortKeys], [leadingIdsJson])];
  }
  if (sortKeys.length > 0) return [buildWorkMatches(terms, query, sortKeys)];

  const joinedWords = terms.map((term) => term.word).join('');
  return listTierExpressions(terms).map((expression, tier) => {
    const { sql, parameters } = buildWorkFilterSql(terms, query, expression);
    if (tier > 0) return { sql: `SELECT position ${sql} ORDER BY work_search.rowid`, parameters };
    return {
      sql: `SELECT position ${sql} ORDER BY ${BEST_TIER_SORT_KEYS}`,
      parameters: [...parameters, joinedWords, terms.length],
    };
  });
}

/** Sorts by `query.order` or by match quality, then in browse order: bundled first, untitled last. */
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
    listTiers: (terms) => listWorkTiers(terms, query),
  });
  const items = await selectWorkSummaries(
    database,
    `FROM json_each(?) CROSS JOIN work_summaries ON position = value ORDER BY key`,
    [JSON.stringify(page.items)],
  );
  return { ...page, items };
}

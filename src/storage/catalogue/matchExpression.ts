import type { SearchTerm } from '../../domain/search/searchTerms';
import type { SearchIndexName } from './searchIndexSchema';
import type { SqlFragment } from './sqlFragment';

/** A normalised word has only letters and digits, so quoting it needs no escape. */
function joinTerms(terms: readonly SearchTerm[], suffix: '' | '*'): string {
  return terms
    .map(({ word, transliteration }) =>
      word === transliteration
        ? `"${word}"${suffix}`
        : `("${word}"${suffix} OR "${transliteration}"${suffix})`,
    )
    .join(' AND ');
}

/** Returns the FTS5 query for records in which each of `terms` begins a word of any column. */
export function buildMatchExpression(terms: readonly SearchTerm[]): string {
  return joinTerms(terms, '*');
}

/** Returns an expression over a row of `indexName` whose value is lower for a better match. */
export function buildMatchTier(
  indexName: SearchIndexName,
  terms: readonly SearchTerm[],
): SqlFragment {
  const wholeWords = joinTerms(terms, '');
  const tierExpressions = [
    `name: (${wholeWords})`,
    `{name aliases}: (${wholeWords})`,
    `name: (${buildMatchExpression(terms)})`,
    wholeWords,
  ];
  const cases = tierExpressions.map(
    (_, tier) =>
      `WHEN ${indexName}.rowid IN (SELECT rowid FROM ${indexName} WHERE ${indexName} MATCH ?)
       THEN ${tier}`,
  );
  return { sql: `CASE ${cases.join(' ')} ELSE ${cases.length} END`, parameters: tierExpressions };
}

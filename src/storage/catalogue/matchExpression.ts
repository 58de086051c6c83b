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

/** The first keystroke begins a word of most records, so it searches only names, unranked. */
function isSingleCharacter(terms: readonly SearchTerm[]): boolean {
  return terms.length === 1 && terms[0]?.word.length === 1;
}

/** Returns the FTS5 query for records in which each of `terms` begins a word of any column. */
export function buildMatchExpression(terms: readonly SearchTerm[]): string {
  const prefixes = joinTerms(terms, '*');
  return isSingleCharacter(terms) ? `name: (${prefixes})` : prefixes;
}

/** Returns an expression over a row of `indexName` whose value is lower for a better match. */
export function buildMatchTier(
  indexName: SearchIndexName,
  terms: readonly SearchTerm[],
): SqlFragment {
  if (isSingleCharacter(terms)) return { sql: 'NULL', parameters: [] };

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

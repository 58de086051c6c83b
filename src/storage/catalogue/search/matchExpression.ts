import type { SearchTerm } from '../../../domain/search/searchTerms';
import { isSwissName } from '../../../domain/search/synonyms';
import type { SearchIndexName } from './searchIndexSchema';
import type { SqlFragment } from './sqlFragment';

/** A normalized word has only letters and digits, so it needs no escape. */
function formatWholeWord(word: string): string {
  return `"${word}"`;
}

function formatPrefix(word: string): string {
  return `"${word}"*`;
}

/** A whole place name is a prefix only in names: `Chur` must not match the synonym `church`. */
function formatQueryWord(word: string): string {
  return isSwissName(word) ? `("${word}" OR name: "${word}"*)` : formatPrefix(word);
}

function joinTerms(terms: readonly SearchTerm[], formatWord: (word: string) => string): string {
  return terms
    .map(({ word, transliteration }) =>
      word === transliteration
        ? formatWord(word)
        : `(${formatWord(word)} OR ${formatWord(transliteration)})`,
    )
    .join(' AND ');
}

/** The first keystroke begins a word of most records, so it searches only names, unranked. */
function isSingleCharacter(terms: readonly SearchTerm[]): boolean {
  return terms.length === 1 && terms[0]?.word.length === 1;
}

/** Returns the FTS5 query for records in whose name each of `terms` begins a word. */
export function buildNamePrefixExpression(terms: readonly SearchTerm[]): string {
  return `name: (${joinTerms(terms, formatPrefix)})`;
}

/** Returns the FTS5 query for records in which each of `terms` begins a word. */
export function buildMatchExpression(terms: readonly SearchTerm[]): string {
  return isSingleCharacter(terms)
    ? buildNamePrefixExpression(terms)
    : joinTerms(terms, formatQueryWord);
}

/** Returns the FTS5 query for records whose name or aliases have each of `terms` as a whole word. */
export function buildWholeNameExpression(terms: readonly SearchTerm[]): string {
  return `{name aliases}: (${joinTerms(terms, formatWholeWord)})`;
}

/** Returns the FTS5 queries for the matches of `terms` that rank first, from the best down. */
export function listTierExpressions(terms: readonly SearchTerm[]): string[] {
  if (terms.length === 0 || isSingleCharacter(terms)) return [];
  const wholeWords = joinTerms(terms, formatWholeWord);
  return [
    `name: (${wholeWords})`,
    buildWholeNameExpression(terms),
    buildNamePrefixExpression(terms),
    wholeWords,
  ];
}

/** Returns an expression over a row of `indexName` whose value is lower for a better match. */
export function buildMatchTier(
  indexName: SearchIndexName,
  terms: readonly SearchTerm[],
): SqlFragment {
  const tierExpressions = listTierExpressions(terms);
  const cases = tierExpressions.map(
    (_, tier) =>
      `WHEN ${indexName}.rowid IN (SELECT rowid FROM ${indexName} WHERE ${indexName} MATCH ?)
       THEN ${tier}`,
  );
  const sql = cases.length > 0 ? `CASE ${cases.join(' ')} ELSE ${cases.length} END` : 'NULL';
  return { sql, parameters: tierExpressions };
}

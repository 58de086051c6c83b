import { parseSearchTerms, type SearchTerm } from '../../domain/search/searchTerms';
import { isCorrectable } from '../../domain/search/typingErrors';
import type { SqlExecutor } from '../database';
import { countRecordsByWord, listSimilarWords } from './indexedWords';
import { buildMatchExpression } from './matchExpression';
import type { SearchIndexName } from './searchIndexSchema';

/** Bounds the number of corrections to try. Longer text is pasted, not typed. */
const MAX_CORRECTED_TERM_COUNT = 5;
const MIN_REMAINING_WORD_LENGTH = 3;

async function hasMatch(
  database: SqlExecutor,
  indexName: SearchIndexName,
  terms: readonly SearchTerm[],
): Promise<boolean> {
  const rows = await database.query(
    `SELECT 1 FROM ${indexName} WHERE ${indexName} MATCH ? LIMIT 1`,
    [buildMatchExpression(terms)],
  );
  return rows.length > 0;
}

/** Lists `terms` with one of `unknownTerms` replaced by an indexed word that is one edit away. */
async function listReplacements(
  database: SqlExecutor,
  indexName: SearchIndexName,
  terms: readonly SearchTerm[],
  unknownTerms: readonly SearchTerm[],
): Promise<SearchTerm[][]> {
  const replacements: SearchTerm[][] = [];
  for (const unknownTerm of unknownTerms.filter(({ word }) => isCorrectable(word))) {
    for (const word of await listSimilarWords(database, indexName, unknownTerm.word)) {
      replacements.push(
        terms.map((term) => (term === unknownTerm ? { word, transliteration: word } : term)),
      );
    }
  }
  return replacements;
}

/** Lists `terms` without one word: first an unknown one, then the most common, which says least. */
function listOmissions(
  terms: readonly SearchTerm[],
  recordCounts: ReadonlyMap<string, number>,
): SearchTerm[][] {
  const getPriority = ({ word }: SearchTerm): number =>
    recordCounts.get(word) ?? Number.MAX_SAFE_INTEGER;
  return [...terms]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .map((omittedTerm) => terms.filter((term) => term !== omittedTerm))
    .filter((remainingTerms) =>
      remainingTerms.some(({ word }) => word.length >= MIN_REMAINING_WORD_LENGTH),
    );
}

/** Returns `terms` with one word replaced or else omitted so that they match a record, or null. */
async function correctTerms(
  database: SqlExecutor,
  indexName: SearchIndexName,
  terms: readonly SearchTerm[],
): Promise<SearchTerm[] | null> {
  if (terms.length > MAX_CORRECTED_TERM_COUNT) return null;

  const words = terms.map((term) => term.word);
  const recordCounts = await countRecordsByWord(database, indexName, words);
  const unknownTerms = terms.filter(({ word }) => !recordCounts.has(word));
  const corrections = [
    ...(await listReplacements(database, indexName, terms, unknownTerms)),
    ...listOmissions(terms, recordCounts),
  ];
  for (const correction of corrections) {
    if (await hasMatch(database, indexName, correction)) return correction;
  }
  return null;
}

/**
 * Returns the rows of `selectRows` for `text`, or for its correction when `text` matches nothing in
 * the whole index. The correction thus depends on neither the filters nor the page.
 */
export async function selectWithCorrection<Row>(
  database: SqlExecutor,
  indexName: SearchIndexName,
  text: string,
  selectRows: (terms: readonly SearchTerm[]) => Promise<Row[]>,
): Promise<{ rows: Row[]; correctedText: string | null }> {
  const terms = parseSearchTerms(text);
  const rows = await selectRows(terms);
  const needsCorrection =
    rows.length === 0 && terms.length > 0 && !(await hasMatch(database, indexName, terms));
  const correctedTerms = needsCorrection ? await correctTerms(database, indexName, terms) : null;
  if (!correctedTerms) return { rows, correctedText: null };

  return {
    rows: await selectRows(correctedTerms),
    correctedText: correctedTerms.map((term) => term.word).join(' '),
  };
}

import { parseSearchTerms, type SearchTerm } from '../../../domain/search/searchTerms';
import { isCorrectable } from '../../../domain/search/singleEdits';
import type { SqlExecutor } from '../../database';
import { countRecordsByWord, isKnownName, listSimilarWords } from './indexedWords';
import { buildMatchExpression } from './matchExpression';
import type { SearchIndexName } from './searchIndexSchema';

/** Bounds the number of corrections to try. Longer text is pasted, not typed. */
const MAX_CORRECTED_TERM_COUNT = 5;
/** A short word, such as `old`, can be rare in the catalogue and still be unspecific. */
const MAX_SHORT_WORD_LENGTH = 3;

interface CountedTerm extends SearchTerm {
  /** The number of records that contain the whole word. */
  recordCount: number;
}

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

/** Returns `terms` with one unknown word replaced by one that is an edit away, if that matches. */
async function replaceMistypedWord(
  database: SqlExecutor,
  indexName: SearchIndexName,
  terms: readonly CountedTerm[],
): Promise<SearchTerm[] | null> {
  const unknownTerms = terms.filter((term) => term.recordCount === 0 && isCorrectable(term.word));
  for (const unknownTerm of unknownTerms) {
    // `Davos` is spelled correctly even when no work shows it, and must not become `davor`.
    if (await isKnownName(database, unknownTerm.word)) continue;
    for (const word of await listSimilarWords(database, indexName, unknownTerm.word)) {
      const correctedTerms = terms.map((term) =>
        term === unknownTerm ? { word, transliteration: word } : term,
      );
      if (await hasMatch(database, indexName, correctedTerms)) return correctedTerms;
    }
  }
  return null;
}

/** Keeps the rarest indexed word, which is the most specific, and each further word that still matches. */
async function omitUnmatchedWords(
  database: SqlExecutor,
  indexName: SearchIndexName,
  terms: readonly CountedTerm[],
): Promise<SearchTerm[] | null> {
  const shortTerms = terms.filter((term) => term.word.length <= MAX_SHORT_WORD_LENGTH);
  const longTermsByRarity = terms
    .filter((term) => !shortTerms.includes(term))
    .sort((first, second) => first.recordCount - second.recordCount);
  const mainTerm = longTermsByRarity.find((term) => term.recordCount > 0);
  if (!mainTerm) return null;

  const keptTerms = [mainTerm];
  for (const term of [...longTermsByRarity, ...shortTerms]) {
    if (term !== mainTerm && (await hasMatch(database, indexName, [...keptTerms, term])))
      keptTerms.push(term);
  }
  return terms.filter((term) => keptTerms.includes(term));
}

async function correctTerms(
  database: SqlExecutor,
  indexName: SearchIndexName,
  terms: readonly SearchTerm[],
): Promise<SearchTerm[] | null> {
  if (terms.length > MAX_CORRECTED_TERM_COUNT) return null;

  const words = terms.map((term) => term.word);
  const recordCounts = await countRecordsByWord(database, indexName, words);
  const countedTerms = terms.map((term) => ({
    ...term,
    recordCount: recordCounts.get(term.word) ?? 0,
  }));
  return (
    (await replaceMistypedWord(database, indexName, countedTerms)) ??
    omitUnmatchedWords(database, indexName, countedTerms)
  );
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

  const correctedRows = await selectRows(correctedTerms);
  const correctedText = correctedTerms.map((term) => term.word).join(' ');
  return { rows: correctedRows, correctedText: correctedRows.length > 0 ? correctedText : null };
}

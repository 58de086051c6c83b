import { parseSearchTerms, type SearchTerm } from '../../../domain/search/searchTerms';
import { isCorrectable } from '../../../domain/search/singleEdits';
import type { SqlExecutor } from '../../database';
import { countRecordsByWord, listSimilarWords } from './indexedWords';
import { buildMatchExpression, buildWholeNameExpression } from './matchExpression';
import { getNameTexts, listSimilarNames } from './nameLookup';
import type { SearchIndexName } from './searchIndexSchema';

const MIN_MISSPELLED_NAME_LENGTH = 3;
/** A word is rare when it begins words of at most this many records. */
const MAX_RARE_RECORD_COUNT = 40;
/** A short word, such as `old`, can be rare in the catalogue and still be unspecific. */
const MAX_SHORT_WORD_LENGTH = 3;

export interface CorrectedRows<Row> {
  rows: Row[];
  /** The terms that gave `rows`. */
  terms: readonly SearchTerm[];
  /** The text that was searched for, when it differs from the typed text. */
  correctedText: string | null;
}

interface SearchIndex {
  database: SqlExecutor;
  indexName: SearchIndexName;
}

interface CountedTerm extends SearchTerm {
  /** The number of records that contain the whole word. */
  recordCount: number;
  /** Set when the word names a place or an artist. */
  nameText: string | undefined;
}

async function countMatches(
  { database, indexName }: SearchIndex,
  matchExpression: string,
  maxCount: number,
): Promise<number> {
  const [row] = await database.query<{ matchCount: number }>(
    `SELECT count(*) AS matchCount FROM (SELECT 1 FROM ${indexName} WHERE ${indexName} MATCH ? LIMIT ${maxCount})`,
    [matchExpression],
  );
  return row?.matchCount ?? 0;
}

async function hasMatch(index: SearchIndex, terms: readonly SearchTerm[]): Promise<boolean> {
  return (await countMatches(index, buildMatchExpression(terms), 1)) > 0;
}

function replaceTerm(
  terms: readonly SearchTerm[],
  oldTerm: SearchTerm,
  text: string,
): SearchTerm[] {
  return terms.flatMap((term) => (term === oldTerm ? parseSearchTerms(text) : [term]));
}

/** Replaces a word that is one edit from a prominent name, even when it begins some rare word. */
async function replaceMisspelledName(
  index: SearchIndex,
  terms: readonly SearchTerm[],
): Promise<readonly SearchTerm[]> {
  for (const term of terms.filter(({ word }) => word.length >= MIN_MISSPELLED_NAME_LENGTH)) {
    const names = await listSimilarNames(index.database, term.word);
    const [bestName] = names;
    // A whole word of a title is spelled correctly, however rare it is.
    if (!bestName || (await countMatches(index, buildWholeNameExpression([term]), 1)) > 0) continue;

    const recordCount = await countMatches(
      index,
      buildMatchExpression([term]),
      MAX_RARE_RECORD_COUNT + 1,
    );
    if (recordCount > MAX_RARE_RECORD_COUNT) continue;
    for (const name of names.filter((candidate) => candidate.recordCount > recordCount)) {
      const correctedTerms = replaceTerm(terms, term, name.text);
      if (await hasMatch(index, correctedTerms)) return correctedTerms;
    }
    // The name is the intended word even when this index has no record of it.
    if (recordCount === 0) return replaceTerm(terms, term, bestName.text);
  }
  return terms;
}

async function listReplacements(
  { database, indexName }: SearchIndex,
  { word, nameText, recordCount }: CountedTerm,
): Promise<string[]> {
  if (nameText) return nameText === word ? [] : [nameText];
  if (!isCorrectable(word)) return [];
  if (recordCount === 0) return listSimilarWords(database, indexName, word);
  return (await listSimilarNames(database, word)).map((name) => name.text);
}

/** Returns `terms` with one word corrected, if that matches. An indexed word can become only a name. */
async function replaceMisspelledWord(
  index: SearchIndex,
  terms: readonly CountedTerm[],
): Promise<SearchTerm[] | null> {
  for (const term of terms) {
    for (const text of await listReplacements(index, term)) {
      const correctedTerms = replaceTerm(terms, term, text);
      if (await hasMatch(index, correctedTerms)) return correctedTerms;
    }
  }
  return null;
}

/**
 * Keeps every name or, without one, the rarest indexed word, which is the most specific. Then adds
 * each further word that still matches.
 */
async function omitUnmatchedWords(
  index: SearchIndex,
  terms: readonly CountedTerm[],
): Promise<SearchTerm[] | null> {
  const shortTerms = terms.filter((term) => term.word.length <= MAX_SHORT_WORD_LENGTH);
  const longTermsByRarity = terms
    .filter((term) => !shortTerms.includes(term))
    .sort((first, second) => first.recordCount - second.recordCount);
  const nameTerms = terms.filter((term) => term.nameText);
  const keptTerms =
    nameTerms.length > 0
      ? nameTerms
      : longTermsByRarity.filter((term) => term.recordCount > 0).slice(0, 1);
  if (keptTerms.length === 0 || !(await hasMatch(index, keptTerms))) return null;

  for (const term of [...longTermsByRarity, ...shortTerms]) {
    if (!keptTerms.includes(term) && (await hasMatch(index, [...keptTerms, term]))) {
      keptTerms.push(term);
    }
  }
  return terms.filter((term) => keptTerms.includes(term));
}

async function correctUnmatchedTerms(
  index: SearchIndex,
  terms: readonly SearchTerm[],
): Promise<SearchTerm[] | null> {
  const words = terms.map((term) => term.word);
  const recordCounts = await countRecordsByWord(index.database, index.indexName, words);
  const nameTexts = await getNameTexts(index.database, index.indexName, words);
  const countedTerms = terms.map((term) => ({
    ...term,
    recordCount: recordCounts.get(term.word) ?? 0,
    nameText: nameTexts.get(term.word),
  }));
  return (
    (await replaceMisspelledWord(index, countedTerms)) ?? omitUnmatchedWords(index, countedTerms)
  );
}

/**
 * Returns the rows of `selectRows` for `text`, or for its correction. A correction is decided on the
 * whole index, so it depends on neither the filters nor the page.
 */
export async function selectWithCorrection<Row>(
  database: SqlExecutor,
  indexName: SearchIndexName,
  text: string,
  selectRows: (terms: readonly SearchTerm[]) => Promise<Row[]>,
): Promise<CorrectedRows<Row>> {
  const terms = parseSearchTerms(text);
  if (terms.length === 0) {
    return { rows: text.trim() === '' ? await selectRows(terms) : [], terms, correctedText: null };
  }

  const index = { database, indexName };
  let searchedTerms = await replaceMisspelledName(index, terms);
  let rows = await selectRows(searchedTerms);
  if (rows.length === 0 && !(await hasMatch(index, searchedTerms))) {
    const correctedTerms = await correctUnmatchedTerms(index, searchedTerms);
    if (correctedTerms) {
      searchedTerms = correctedTerms;
      rows = await selectRows(correctedTerms);
    }
  }
  const searchedText = searchedTerms.map((term) => term.word).join(' ');
  return {
    rows,
    terms: searchedTerms,
    correctedText: searchedTerms === terms ? null : searchedText,
  };
}

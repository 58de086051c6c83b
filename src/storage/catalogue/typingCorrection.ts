import { parseSearchTerms, type SearchTerm } from '../../domain/search/searchTerms';
import { isCorrectable } from '../../domain/search/typingErrors';
import type { SqlExecutor } from '../database';
import { listSimilarWords, listUnknownWords } from './indexedWords';
import { buildMatchExpression } from './matchExpression';
import type { SearchIndexName } from './searchIndexSchema';

/** One mistyped word and one that is still being typed. */
const MAX_UNKNOWN_WORD_COUNT = 2;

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

/** Returns `terms` with one word replaced so that they match a record, or null. */
async function correctTerms(
  database: SqlExecutor,
  indexName: SearchIndexName,
  terms: readonly SearchTerm[],
): Promise<SearchTerm[] | null> {
  const words = terms.map((term) => term.word).filter(isCorrectable);
  const unknownWords = await listUnknownWords(database, indexName, words);
  if (unknownWords.length > MAX_UNKNOWN_WORD_COUNT) return null;

  for (const unknownWord of unknownWords) {
    for (const candidate of await listSimilarWords(database, indexName, unknownWord)) {
      const correctedTerms = terms.map((term) =>
        term.word === unknownWord ? { word: candidate, transliteration: candidate } : term,
      );
      if (await hasMatch(database, indexName, correctedTerms)) return correctedTerms;
    }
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

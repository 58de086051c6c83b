import { listSingleEdits } from '../../../domain/search/singleEdits';
import type { SqlExecutor } from '../../database';
import type { SearchIndexName } from './searchIndexSchema';

const MAX_SIMILAR_WORD_COUNT = 8;
/** An edit of this length may also be the start of a word. A shorter one must be a whole word. */
const MIN_PREFIX_LENGTH = 6;

/**
 * Copies the words of an index, after its rows changed, to an ordinary table. Correcting a word
 * takes hundreds of lookups, and fts5vocab opens every index segment again for each of them.
 */
export async function updateIndexedWords(
  transaction: SqlExecutor,
  indexName: SearchIndexName,
): Promise<void> {
  await transaction.execute(`DELETE FROM ${indexName}_words`);
  await transaction.execute(
    `INSERT INTO ${indexName}_words (word, record_count) SELECT term, doc FROM ${indexName}_vocab`,
  );
}

/** Returns the number of records that contain each of `words`. An unknown word is absent. */
export async function countRecordsByWord(
  database: SqlExecutor,
  indexName: SearchIndexName,
  words: readonly string[],
): Promise<Map<string, number>> {
  const rows = await database.query<{ word: string; recordCount: number }>(
    `SELECT word, record_count AS recordCount FROM ${indexName}_words
     WHERE word IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(words)],
  );
  return new Map(rows.map((row) => [row.word, row.recordCount]));
}

/** Returns indexed words that `word` could be a misspelling of, the most probable first. */
export async function listSimilarWords(
  database: SqlExecutor,
  indexName: SearchIndexName,
  word: string,
): Promise<string[]> {
  // A first letter is rarely mistyped: `Ballenberg` is not meant as `Gallenberg`.
  const edits = listSingleEdits(word).filter((edit) => edit[0] === word[0]);
  // `~` sorts after every ASCII letter and digit, so the range holds the words with that prefix.
  const rows = await database.query<{ word: string }>(
    `SELECT word FROM json_each(?) CROSS JOIN ${indexName}_words
     WHERE word BETWEEN value AND iif(length(value) >= ?, value || '~', value)
     GROUP BY word ORDER BY max(word = value) DESC, record_count DESC, word LIMIT ?`,
    [JSON.stringify(edits), MIN_PREFIX_LENGTH, MAX_SIMILAR_WORD_COUNT],
  );
  return rows.map((row) => row.word);
}

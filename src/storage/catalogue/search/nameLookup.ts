import { isWithinSingleEdit, listDeletions } from '../../../domain/search/singleEdits';
import type { SnapshotName } from '../../../domain/search/snapshotRecords';
import type { SqlExecutor } from '../../database';
import type { SearchIndexName } from './searchIndexSchema';

type Name = Omit<SnapshotName, 'deletions'>;

export const NAME_SCHEMA_STATEMENTS = [
  `CREATE TABLE names (
    spelling TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    canton TEXT,
    record_count INTEGER NOT NULL,
    is_prominent INTEGER NOT NULL
  ) WITHOUT ROWID`,
  // The keys of a prominent name are its spelling and each deletion of one letter.
  'CREATE TABLE name_keys (key TEXT, spelling TEXT, PRIMARY KEY (key, spelling)) WITHOUT ROWID',
];

/** `namesJson` is an array of `SnapshotName`. */
export async function replaceNames(transaction: SqlExecutor, namesJson: string): Promise<void> {
  await transaction.execute('DELETE FROM names');
  await transaction.execute('DELETE FROM name_keys');
  await transaction.execute(
    `INSERT INTO names SELECT value ->> 'spelling', value ->> 'text', value ->> 'canton',
       value ->> 'recordCount', json_array_length(value, '$.deletions') > 0
     FROM jsonb_each(?)`,
    [namesJson],
  );
  await transaction.execute(
    `INSERT INTO name_keys
     SELECT deletion.value, name.value ->> 'spelling'
     FROM jsonb_each(?) AS name, jsonb_each(name.value, '$.deletions') AS deletion
     UNION ALL SELECT spelling, spelling FROM names WHERE is_prominent`,
    [namesJson],
  );
}

/**
 * Returns the search text of each of `words` that is a name. That includes a word of any artist or
 * place, such as `Beyeler`, which `indexName` does not have.
 */
export async function getNameTexts(
  database: SqlExecutor,
  indexName: SearchIndexName,
  words: readonly string[],
): Promise<Map<string, string>> {
  const names = await database.query<Name>(
    `SELECT value AS spelling, coalesce(text, value) AS text
     FROM json_each(?) LEFT JOIN names ON names.spelling = value
     WHERE text IS NOT NULL OR (value NOT IN (SELECT word FROM ${indexName}_words)
       AND (value IN (SELECT word FROM artist_search_words)
         OR value IN (SELECT word FROM place_search_words)))`,
    [JSON.stringify(words)],
  );
  return new Map(names.map(({ spelling, text }) => [spelling, text]));
}

/** Transposing or doubling a letter keeps the set of letters, and is the most frequent error. */
function hasSameLetters(first: string, second: string): boolean {
  return (
    [...first].every((letter) => second.includes(letter)) &&
    [...second].every((letter) => first.includes(letter))
  );
}

/**
 * Returns the prominent names that are one edit from `word`, the most probable first. There are none
 * when `word` is a name itself, or begins a prominent one.
 */
export async function listSimilarNames(database: SqlExecutor, word: string): Promise<Name[]> {
  const names = await database.query<Name>(
    `SELECT DISTINCT spelling, text, record_count AS recordCount
     FROM json_each(?) CROSS JOIN name_keys ON name_keys.key = value JOIN names USING (spelling)
     WHERE NOT EXISTS (
       SELECT 1 FROM names WHERE spelling BETWEEN ? AND ? AND (is_prominent OR spelling = ?))`,
    [JSON.stringify([word, ...listDeletions(word)]), word, `${word}~`, word],
  );
  const getLetterRank = (name: Name): number => (hasSameLetters(word, name.spelling) ? 0 : 1);
  return names
    .filter((name) => isWithinSingleEdit(word, name.spelling))
    .sort(
      (first, second) =>
        getLetterRank(first) - getLetterRank(second) || second.recordCount - first.recordCount,
    );
}

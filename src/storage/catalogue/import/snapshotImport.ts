import { NAMES_FILE_NAME, WORK_INDEX_FILE_NAMES } from '../../../domain/catalogue/snapshot';
import { WORK_COLUMNS } from '../../../domain/search/workIndex';
import type { CatalogueSnapshot } from '../../../services/catalogueSnapshot';
import type { SqlExecutor } from '../../database';
import { updateIndexedWords } from '../search/indexedWords';
import { replaceNames } from '../search/nameLookup';

// Each file is bound as text, so SQLite parses it off the JavaScript thread.

const WORK_COLUMN_NAMES = Object.keys(WORK_COLUMNS);

const WORK_INDEX_STATEMENTS: [fileName: string, sql: string][] = [
  [
    WORK_INDEX_FILE_NAMES.searchTexts,
    `INSERT INTO work_search (rowid, name, aliases, context)
     SELECT key + 1, value ->> '$[0]', value ->> '$[1]', value ->> '$[2]'
     FROM jsonb_each(?)`,
  ],
  [
    WORK_INDEX_FILE_NAMES.artistIds,
    `INSERT OR IGNORE INTO work_artists (artist_id, work_position)
     SELECT artist.value, work.key + 1
     FROM jsonb_each(?) AS work, jsonb_each(work.value) AS artist`,
  ],
  [
    WORK_INDEX_FILE_NAMES.rows,
    `INSERT INTO works (${WORK_COLUMN_NAMES.join(', ')})
     SELECT ${WORK_COLUMN_NAMES.map((_, index) => `value ->> '$[${index}]'`).join(', ')}
     FROM jsonb_each(?)`,
  ],
  [
    WORK_INDEX_FILE_NAMES.summaries,
    'INSERT INTO work_summaries (summary) SELECT value FROM jsonb_each(?)',
  ],
];

/** Imports everything that a search of works reads. */
export async function replaceWorkIndex(
  transaction: SqlExecutor,
  snapshot: CatalogueSnapshot,
): Promise<void> {
  for (const tableName of ['works', 'work_artists', 'work_summaries', 'institutions']) {
    await transaction.execute(`DELETE FROM ${tableName}`);
  }
  await transaction.execute("INSERT INTO work_search (work_search) VALUES ('delete-all')");
  // The default buffer of 1 MB would write many segments, and merge them again.
  await transaction.execute(
    "INSERT INTO work_search (work_search, rank) VALUES ('hashsize', 16000000)",
  );

  for (const [fileName, statement] of WORK_INDEX_STATEMENTS) {
    await transaction.execute(statement, [await snapshot.readFile(fileName)]);
  }
  await transaction.execute(
    `INSERT INTO institutions (id, name, place_id)
     SELECT value ->> '$.id', value ->> '$.name', value ->> '$.placeId' FROM jsonb_each(?)`,
    [JSON.stringify(snapshot.institutions)],
  );
  await updateIndexedWords(transaction, 'work_search');
  await replaceNames(transaction, await snapshot.readFile(NAMES_FILE_NAME));
}

export async function replaceWorkRecords(
  database: SqlExecutor,
  snapshot: CatalogueSnapshot,
): Promise<void> {
  await database.execute('DELETE FROM work_records');
  for (const fileName of snapshot.manifest.workFileNames) {
    await database.execute('INSERT INTO work_records (record) SELECT value FROM jsonb_each(?)', [
      await snapshot.readFile(fileName),
    ]);
  }
}

export async function replaceArtists(
  transaction: SqlExecutor,
  snapshot: CatalogueSnapshot,
): Promise<void> {
  await transaction.execute('DELETE FROM artists');
  await transaction.execute('DELETE FROM merged_artist_ids');
  await transaction.execute("INSERT INTO artist_search (artist_search) VALUES ('delete-all')");

  for (const fileName of snapshot.manifest.artistFileNames) {
    await transaction.execute(
      `INSERT INTO artists (id, name, birth_year, death_year, work_count, record)
       SELECT value ->> '$.id', value ->> '$.name', value ->> '$.birthYear',
         value ->> '$.deathYear', value ->> '$.workCount', value
       FROM jsonb_each(?)`,
      [await snapshot.readFile(fileName)],
    );
  }
  await transaction.execute(
    `INSERT INTO merged_artist_ids (merged_id, artist_id)
     SELECT value, artists.id FROM artists, jsonb_each(record, '$.mergedIds')`,
  );
  await transaction.execute(
    `INSERT INTO artist_search (rowid, name, aliases, context)
     SELECT position, record ->> '$.searchName', record ->> '$.searchAliases',
       record ->> '$.searchContext'
     FROM artists`,
  );
  await updateIndexedWords(transaction, 'artist_search');
}

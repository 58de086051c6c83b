import type { CatalogueSnapshot } from '../../../services/catalogueSnapshot';
import type { SqlExecutor } from '../../database';
import { updateIndexedWords } from '../search/indexedWords';

const SEARCH_TEXT_COLUMNS =
  "record ->> '$.searchName', record ->> '$.searchAliases', record ->> '$.searchContext'";

// Each file is bound as text, so SQLite parses it off the JavaScript thread.

export async function replaceWorks(
  transaction: SqlExecutor,
  snapshot: CatalogueSnapshot,
): Promise<void> {
  await transaction.execute('DELETE FROM work_records');
  await transaction.execute('DELETE FROM works');
  await transaction.execute('DELETE FROM work_artists');
  await transaction.execute('DELETE FROM institutions');
  await transaction.execute("INSERT INTO work_search (work_search) VALUES ('delete-all')");

  for (const fileName of snapshot.manifest.workFileNames) {
    await transaction.execute('INSERT INTO work_records (record) SELECT value FROM jsonb_each(?)', [
      await snapshot.readFile(fileName),
    ]);
  }
  await transaction.execute(
    `INSERT INTO works (position, id, kind, canton, colour, place_id, century_mask, theme_mask,
       browse_tier, title_word_count, source, institution_id, first_year, last_year, month, day,
       country, journey, view_key, series_key, series_index)
     SELECT position, record ->> '$.id', record ->> '$.kind', record ->> '$.canton',
       record ->> '$.colour', record ->> '$.placeId', record ->> '$.centuryMask',
       record ->> '$.themeMask', record ->> '$.browseTier', record ->> '$.titleWordCount',
       record ->> '$.source', record ->> '$.institutionId', record ->> '$.date.year',
       coalesce(record ->> '$.date.end.year', record ->> '$.date.year'),
       record ->> '$.date.month', record ->> '$.date.day', record ->> '$.country',
       record ->> '$.journey', record ->> '$.viewKey', record ->> '$.seriesKey',
       record ->> '$.seriesIndex'
     FROM work_records`,
  );
  await transaction.execute(
    `INSERT INTO institutions (id, name, place_id)
     SELECT value ->> '$.id', value ->> '$.name', value ->> '$.placeId' FROM jsonb_each(?)`,
    [JSON.stringify(snapshot.institutions)],
  );
  await transaction.execute(
    `INSERT OR IGNORE INTO work_artists (artist_id, work_position)
     SELECT value, position FROM work_records, jsonb_each(record, '$.artistIds')`,
  );
  await transaction.execute(
    `INSERT INTO work_search (rowid, name, aliases, context)
     SELECT position, ${SEARCH_TEXT_COLUMNS} FROM work_records`,
  );
  await updateIndexedWords(transaction, 'work_search');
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
     SELECT position, ${SEARCH_TEXT_COLUMNS} FROM artists`,
  );
  await updateIndexedWords(transaction, 'artist_search');
}

import { TRANSPORT_STOPS_FILE_NAME } from '../../../domain/catalogue/snapshot';
import type { NearestStop, TransportStop } from '../../../domain/catalogue/transportStop';
import type { Coordinates } from '../../../domain/map/coordinates';
import { selectNearestStop, STOP_RANGE_DEGREES } from '../../../domain/places/nearestStop';
import { splitWords } from '../../../domain/search/words';
import type { CatalogueSnapshot } from '../../../services/catalogueSnapshot';
import type { SqlExecutor } from '../../database';

const MAX_RESULT_COUNT = 30;
/** No stop's name has more words, and SQLite limits the depth of an expression. */
const MAX_WORD_COUNT = 12;
const SELECT_STOPS = 'SELECT number, name, mode, lat, lon FROM transport_stops';

/** Imports the stops unless they are present. Only their users call it, so no launch waits for it. */
export async function importTransportStops(
  database: SqlExecutor,
  snapshot: Pick<CatalogueSnapshot, 'readFile'>,
): Promise<void> {
  const rows = await database.query('SELECT 1 FROM transport_stops LIMIT 1');
  if (rows.length > 0) return;
  // The file is an array of `SnapshotTransportStop`. A concurrent call inserts the same positions.
  await database.execute(
    `INSERT OR IGNORE INTO transport_stops (position, number, name, mode, lat, lon, search_text)
     SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
       ' ' || (value ->> 5) || ' '
     FROM jsonb_each(?)`,
    [await snapshot.readFile(TRANSPORT_STOPS_FILE_NAME)],
  );
}

/**
 * Returns the stops in whose name each word of `text` begins a word. Names that begin with `text`
 * come first, and among them the railway stations. Blank text matches nothing.
 */
export async function searchTransportStops(
  database: SqlExecutor,
  text: string,
): Promise<TransportStop[]> {
  // The words have only letters and digits, so they contain no LIKE wildcard.
  const words = splitWords(text).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return [];
  return database.query<TransportStop>(
    `${SELECT_STOPS} WHERE ${words.map(() => 'search_text LIKE ?').join(' AND ')}
     ORDER BY search_text LIKE ? DESC, position LIMIT ?`,
    [...words.map((word) => `% ${word}%`), ` ${words.join(' ')}%`, MAX_RESULT_COUNT],
  );
}

export async function findNearestStop(
  database: SqlExecutor,
  location: Coordinates,
): Promise<NearestStop | null> {
  const bounds = (['lat', 'lon'] as const).flatMap((axis) => [
    location[axis] - STOP_RANGE_DEGREES[axis],
    location[axis] + STOP_RANGE_DEGREES[axis],
  ]);
  const stops = await database.query<TransportStop>(
    `${SELECT_STOPS} WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?`,
    bounds,
  );
  return selectNearestStop(location, stops);
}

import { TRANSPORT_STOPS_FILE_NAME } from '../../../domain/catalogue/snapshot';
import type { NearestStop, TransportStop } from '../../../domain/catalogue/transportStop';
import type { Coordinates } from '../../../domain/map/coordinates';
import { selectNearestStop, STOP_RANGE_DEGREES } from '../../../domain/places/nearestStop';
import type { CatalogueSnapshot } from '../../../services/catalogueSnapshot';
import type { Database, SqlExecutor } from '../../database';
import { updateIndexedWords } from '../search/indexedWords';
import { buildMatchExpression, buildMatchTier } from '../search/matchExpression';
import { type CorrectedRows, selectWithCorrection } from '../search/spellingCorrection';

const MAX_RESULT_COUNT = 30;
const STOP_COLUMNS = 'number, transport_stops.name, mode, lat, lon';

/** Imports the stops unless they are present. Only their users call it, so no launch waits for it. */
export function importTransportStops(
  database: Database,
  snapshot: Pick<CatalogueSnapshot, 'readFile'>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const rows = await transaction.query('SELECT 1 FROM transport_stops LIMIT 1');
    if (rows.length > 0) return;
    // The file is an array of `SnapshotTransportStop`.
    const stopsJson = await snapshot.readFile(TRANSPORT_STOPS_FILE_NAME);
    await transaction.execute(
      `INSERT INTO transport_stops (position, number, name, mode, lat, lon)
       SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
       FROM jsonb_each(?)`,
      [stopsJson],
    );
    await transaction.execute("INSERT INTO stop_search (stop_search) VALUES ('delete-all')");
    await transaction.execute(
      `INSERT INTO stop_search (rowid, name, aliases)
       SELECT key, value ->> 5, value ->> 6 FROM jsonb_each(?)`,
      [stopsJson],
    );
    await updateIndexedWords(transaction, 'stop_search');
  });
}

/** Returns the best matches, and of equal ones the railway stations first. Blank text has none. */
export function searchTransportStops(
  database: SqlExecutor,
  text: string,
): Promise<CorrectedRows<TransportStop>> {
  return selectWithCorrection(database, 'stop_search', text, async (terms) => {
    if (terms.length === 0) return [];
    const tier = buildMatchTier('stop_search', terms);
    return database.query<TransportStop>(
      `SELECT ${STOP_COLUMNS}
       FROM stop_search CROSS JOIN transport_stops ON position = +stop_search.rowid
       WHERE stop_search MATCH ? ORDER BY ${tier.sql}, position LIMIT ?`,
      [buildMatchExpression(terms), ...tier.parameters, MAX_RESULT_COUNT],
    );
  });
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
    `SELECT ${STOP_COLUMNS} FROM transport_stops WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?`,
    bounds,
  );
  return selectNearestStop(location, stops);
}

import type {
  Place,
  PlaceSourceId,
  PlaceSourceState,
  PlaceSummary,
} from '../../../domain/catalogue/place';
import type { SnapshotPlace } from '../../../domain/search/snapshotRecords';
import type { Database, SqlExecutor } from '../../database';
import { updateIndexedWords } from '../search/indexedWords';
import { type PlaceSourceVersion, writeSourcePlaces } from './placeWrites';

interface PlaceRow extends Omit<Place, 'curation' | 'isApproximate'> {
  curation: Place['curation'] | null;
  isApproximate: number;
}

const SUMMARY_COLUMNS = 'places.id, category, name, municipality, canton, lat, lon';
const PLACE_COLUMNS = `${SUMMARY_COLUMNS}, is_approximate AS isApproximate, description,
  updated_at AS updatedAt, curation`;

function convertPlaceRow({ curation, ...row }: PlaceRow): Place {
  return { ...row, isApproximate: row.isApproximate === 1, ...(curation && { curation }) };
}

/** Returns all places, ordered by name without regard to case or accents. */
export function listPlaces(database: SqlExecutor): Promise<PlaceSummary[]> {
  return database.query(`SELECT ${SUMMARY_COLUMNS} FROM places ORDER BY sort_key, id`);
}

/** Returns the places in the order of `placeIds`, omitting unknown ids. */
export async function getPlacesByIds(
  database: SqlExecutor,
  placeIds: readonly string[],
): Promise<Place[]> {
  const rows = await database.query<PlaceRow>(
    `SELECT ${PLACE_COLUMNS} FROM json_each(?) AS requested
     JOIN places ON places.id = requested.value ORDER BY requested.key`,
    [JSON.stringify(placeIds)],
  );
  return rows.map(convertPlaceRow);
}

export async function getPlace(database: SqlExecutor, placeId: string): Promise<Place | null> {
  const [place] = await getPlacesByIds(database, [placeId]);
  return place ?? null;
}

export async function listCuratedPlaces(
  database: SqlExecutor,
  sourceId: PlaceSourceId,
): Promise<Place[]> {
  const rows = await database.query<PlaceRow>(
    `SELECT ${PLACE_COLUMNS} FROM places WHERE curation IS NOT NULL AND id LIKE ? || '-%'`,
    [sourceId],
  );
  return rows.map(convertPlaceRow);
}

/** Returns the state of each source that has been imported or refreshed, ordered by source id. */
export function getPlaceSourceStates(database: SqlExecutor): Promise<PlaceSourceState[]> {
  return database.query<PlaceSourceState>(
    `SELECT id AS sourceId, date, etag,
       (SELECT count(*) FROM places WHERE places.id LIKE place_sources.id || '-%') AS placeCount
     FROM place_sources ORDER BY id`,
  );
}

/** Replaces one source's places together with its date and ETag, in one transaction. */
export function replacePlaces(
  database: Database,
  version: PlaceSourceVersion,
  places: readonly SnapshotPlace[],
): Promise<void> {
  const jsonArray = JSON.stringify(places);
  return database.runTransaction(async (transaction) => {
    await writeSourcePlaces(transaction, version, [jsonArray]);
    await updateIndexedWords(transaction, 'place_search');
  });
}

import { getDayHours, type OpeningHours } from '../../../domain/catalogue/openingHours';
import {
  listPlaceIds,
  type Place,
  type PlaceSourceId,
  type PlaceSourceState,
  type PlaceSummary,
} from '../../../domain/catalogue/place';
import { mapInTimeSlices } from '../../../domain/time/mapInTimeSlices';
import type { IsoDate } from '../../../domain/time/zurichTime';
import type { SqlExecutor } from '../../database';
import { queryJsonArray } from '../../queryJsonArray';
import { buildSourceCondition } from './placeWrites';

/** Returns all places, ordered by name without regard to case or accents. */
export function listPlaces(database: SqlExecutor): Promise<PlaceSummary[]> {
  return queryJsonArray(
    database,
    `SELECT '[' || group_concat(summary) || ']' AS jsonArray
     FROM (SELECT summary FROM places ORDER BY sort_key, id)`,
  );
}

/**
 * Returns the places in the order of `placeIds`, omitting unknown ids. A place that is requested by
 * a merged id has that as its `id`, so that callers can match it with their reference.
 */
export async function getPlacesByIds(
  database: SqlExecutor,
  placeIds: readonly string[],
): Promise<Place[]> {
  const rows = await database.query<{ id: string; record: string }>(
    `SELECT place_ids.id, json(record) AS record FROM json_each(?) AS requested
     JOIN place_ids ON place_ids.id = requested.value
     JOIN places ON places.id = place_ids.place_id ORDER BY requested.key`,
    [JSON.stringify(placeIds)],
  );
  return rows.map(({ id, record }) => {
    const place = JSON.parse(record) as Place;
    return { ...place, id, mergedIds: listPlaceIds(place).filter((otherId) => otherId !== id) };
  });
}

/** Returns all places by id. As in `getPlacesByIds`, a merged id yields a place with that `id`. */
export async function getPlaceLookup(database: SqlExecutor): Promise<Map<string, PlaceSummary>> {
  const placesById = new Map((await listPlaces(database)).map((place) => [place.id, place]));
  const rows = await database.query<{ mergedId: string; placeId: string }>(
    'SELECT id AS mergedId, place_id AS placeId FROM place_ids WHERE id != place_id',
  );
  for (const { mergedId, placeId } of rows) {
    const place = placesById.get(placeId);
    if (place) placesById.set(mergedId, { ...place, id: mergedId });
  }
  return placesById;
}

export async function getPlace(database: SqlExecutor, placeId: string): Promise<Place | null> {
  const [place] = await getPlacesByIds(database, [placeId]);
  return place ?? null;
}

/** Returns the places that are known to be open at some time of `date`. */
export async function listOpenPlaceIds(database: SqlExecutor, date: IsoDate): Promise<string[]> {
  const rows = await database.query<{ id: string; schedule: string }>(
    'SELECT id, opening_hours AS schedule FROM places WHERE opening_hours IS NOT NULL',
  );
  return rows
    .filter(
      ({ schedule }) => getDayHours(JSON.parse(schedule) as OpeningHours, date).status === 'open',
    )
    .map((row) => row.id);
}

/** Returns the places that a refresh of `sourceId` replaces. */
export async function listSourcePlaces(
  database: SqlExecutor,
  sourceId: PlaceSourceId,
): Promise<Place[]> {
  const rows = await database.query<{ record: string }>(
    `SELECT json(record) AS record FROM places WHERE ${buildSourceCondition('id', sourceId)}`,
  );
  return mapInTimeSlices(rows, (row) => JSON.parse(row.record) as Place);
}

/** Returns the state of each source that has been imported or refreshed, ordered by source id. */
export function getPlaceSourceStates(database: SqlExecutor): Promise<PlaceSourceState[]> {
  return database.query<PlaceSourceState>(
    `SELECT id AS sourceId, date, etag,
       (SELECT count(*) FROM places WHERE places.id LIKE place_sources.id || '-%') AS placeCount
     FROM place_sources ORDER BY id`,
  );
}

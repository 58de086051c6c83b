import { hasOpenStreetMapData, listPlaceIds, type Place } from '../../../domain/catalogue/place';
import { joinInventory } from '../../../domain/places/joinInventory';
import { buildPlaceSearchText } from '../../../domain/search/placeSearchText';
import { mapInTimeSlices } from '../../../domain/time/mapInTimeSlices';
import type { Database } from '../../database';
import { updateIndexedWords } from '../search/indexedWords';
import { type PlaceSourceVersion, writeSourcePlaces } from './placeWrites';

/**
 * Applies a newer inventory to `places`. Each keeps its id, to which the library can refer. One
 * that the inventory no longer lists is dropped, unless it is required or OpenStreetMap has it.
 */
export async function updatePlaces(
  places: readonly Place[],
  inventoryPlaces: readonly Place[],
): Promise<Place[]> {
  const fixedIds = new Set(places.map((place) => place.id));
  const listedIds = new Set(inventoryPlaces.map((place) => place.id));
  const joinedPlaces = await joinInventory(places, inventoryPlaces, fixedIds);
  return joinedPlaces.filter(
    (place) =>
      listPlaceIds(place).some((id) => listedIds.has(id)) ||
      place.curation === 'required' ||
      hasOpenStreetMapData(place),
  );
}

/** Returns `places` as a JSON array of `SnapshotPlace`. */
export async function serializePlaces(places: readonly Place[]): Promise<string> {
  const records = await mapInTimeSlices(places, (place) =>
    JSON.stringify({ ...place, ...buildPlaceSearchText(place) }),
  );
  return `[${records.join(',')}]`;
}

/** Replaces one source's places together with its date and ETag, in one transaction. */
export async function replacePlaces(
  database: Database,
  version: PlaceSourceVersion,
  places: readonly Place[],
): Promise<void> {
  const jsonArray = await serializePlaces(places);
  await database.runTransaction(async (transaction) => {
    await writeSourcePlaces(transaction, version, [jsonArray]);
    await updateIndexedWords(transaction, 'place_search');
  });
}

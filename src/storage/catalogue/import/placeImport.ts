import {
  createPlace,
  isPlaceFromSource,
  listPlaceIds,
  type Place,
  PLACE_SOURCE_IDS,
  type PlaceSourceId,
} from '../../../domain/catalogue/place';
import type { CatalogueSnapshot } from '../../../services/catalogueSnapshot';
import type { Database, SqlExecutor } from '../../database';
import { getPlaceSourceStates, listSourcePlaces } from '../places/placeRepository';
import { serializePlaces, updatePlaces } from '../places/placeUpdate';
import { writeSourcePlaces } from '../places/placeWrites';
import { updateIndexedWords } from '../search/indexedWords';

/** Returns a place for each saved object of the inventory, without the previous snapshot's additions. */
async function readSavedInventory(
  transaction: SqlExecutor,
  sourceId: PlaceSourceId,
): Promise<Place[]> {
  const savedPlaces = await listSourcePlaces(transaction, sourceId);
  return savedPlaces
    .flatMap((place) =>
      listPlaceIds(place).map((id) => ({
        ...createPlace(place),
        id,
        nearestStop: place.nearestStop,
      })),
    )
    .filter((place) => isPlaceFromSource(place, sourceId));
}

/**
 * Imports the snapshot's places in one transaction. A saved inventory that is newer than the
 * snapshot's is then applied to them, as in a refresh.
 */
export async function importSnapshotPlaces(
  database: Database,
  snapshot: Pick<CatalogueSnapshot, 'manifest' | 'readFile'>,
): Promise<void> {
  const { placeFileNames, placeSourceDates } = snapshot.manifest;
  const jsonArrays = await Promise.all(placeFileNames.map((name) => snapshot.readFile(name)));

  await database.runTransaction(async (transaction) => {
    const savedStates = await getPlaceSourceStates(transaction);
    for (const sourceId of PLACE_SOURCE_IDS) {
      const date = placeSourceDates[sourceId];
      const newerState = savedStates.find(
        (state) => state.sourceId === sourceId && state.date > date,
      );
      const newerInventory = newerState ? await readSavedInventory(transaction, sourceId) : [];
      await writeSourcePlaces(transaction, { sourceId, date, etag: null }, jsonArrays);
      if (newerState) {
        const places = await updatePlaces(
          await listSourcePlaces(transaction, sourceId),
          newerInventory,
        );
        await writeSourcePlaces(transaction, newerState, [await serializePlaces(places)]);
      }
    }
    await updateIndexedWords(transaction, 'place_search');
    // `importTransportStops` fills the table from this snapshot when it is next needed.
    await transaction.execute('DELETE FROM transport_stops');
  });
}

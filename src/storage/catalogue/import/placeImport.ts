import { PLACE_SOURCE_IDS } from '../../../domain/catalogue/place';
import type { CatalogueSnapshot } from '../../../services/catalogueSnapshot';
import type { Database } from '../../database';
import { getPlaceSourceStates } from '../places/placeRepository';
import { writeCuratedPlaces, writeSourcePlaces } from '../places/placeWrites';
import { updateIndexedWords } from '../search/indexedWords';

/**
 * Imports the snapshot's places in one transaction. A source whose saved places are newer keeps
 * them and receives only the curated places, which the snapshot's tours refer to.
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
      if (savedStates.some((state) => state.sourceId === sourceId && state.date > date)) {
        await writeCuratedPlaces(transaction, sourceId, jsonArrays);
      } else {
        await writeSourcePlaces(transaction, { sourceId, date, etag: null }, jsonArrays);
      }
    }
    await updateIndexedWords(transaction, 'place_search');
  });
}

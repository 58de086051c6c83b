import { isPlaceFromSource, type Place, PLACE_SOURCE_IDS } from '../src/domain/catalogue/place';
import type { CatalogueSnapshot } from '../src/services/catalogueSnapshot';
import type { PlacesSource } from '../src/services/placesSource';

async function readSnapshotPlaces(snapshot: CatalogueSnapshot): Promise<Place[]> {
  const jsonArrays = await Promise.all(
    snapshot.manifest.placeFileNames.map((fileName) => snapshot.readFile(fileName)),
  );
  return jsonArrays.flatMap((jsonArray) => JSON.parse(jsonArray) as Place[]);
}

/** Each source serves its places from the snapshot, with the snapshot version as its ETag. */
export function createPreviewPlacesSources(snapshot: CatalogueSnapshot): PlacesSource[] {
  const { version, placeSourceDates } = snapshot.manifest;
  return PLACE_SOURCE_IDS.map((id) => ({
    id,
    async fetchPlaces({ etag }) {
      if (etag === version) return { status: 'not-modified' };
      const places = await readSnapshotPlaces(snapshot);
      const records = places.filter((place) => isPlaceFromSource(place, id));
      return { status: 'modified', records, date: placeSourceDates[id], etag: version };
    },
  }));
}

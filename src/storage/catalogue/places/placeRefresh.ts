import type { PlaceSourceId } from '../../../domain/catalogue/place';
import {
  addMissingTourStops,
  convertInventoryToPlaces,
} from '../../../domain/catalogue/placeInventory';
import { buildPlaceSearchText } from '../../../domain/search/placeSearchText';
import { mapInTimeSlices } from '../../../domain/time/mapInTimeSlices';
import type { FetchPlacesResult, PlacesSource } from '../../../services/placesSource';
import type { Database } from '../../database';
import {
  getPlacesByIds,
  getPlaceSourceStates,
  listCuratedPlaces,
  replacePlaces,
} from './placeRepository';

const REFRESH_TIMEOUT_MS = 15_000;

export type PlaceRefreshOutcome =
  | { sourceId: PlaceSourceId; status: 'updated' | 'not-modified' }
  | { sourceId: PlaceSourceId; status: 'failed'; errorMessage: string };

async function fetchWithTimeout(
  source: PlacesSource,
  etag: string | null,
  timeoutMs: number,
): Promise<FetchPlacesResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await source.fetchPlaces({ etag, signal: controller.signal });
  } catch (error) {
    // Expo's fetch rejects an aborted request with a generic error.
    if (controller.signal.aborted) throw new Error(`Request timed out after ${timeoutMs} ms`);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/** A well-formed file with few records is more likely a faulty export than a real change. */
function assertPlausibleCount(placeCount: number, savedPlaceCount: number): void {
  const minimumCount = Math.max(1, Math.ceil(savedPlaceCount / 2));
  if (placeCount < minimumCount) {
    throw new Error(`Inventory has ${placeCount} places, expected at least ${minimumCount}`);
  }
}

async function refreshSource(
  database: Database,
  source: PlacesSource,
  timeoutMs: number,
): Promise<'updated' | 'not-modified'> {
  const states = await getPlaceSourceStates(database);
  const savedState = states.find((state) => state.sourceId === source.id);
  const result = await fetchWithTimeout(source, savedState?.etag ?? null, timeoutMs);
  if (result.status === 'not-modified') return 'not-modified';

  const curatedPlaces = await listCuratedPlaces(database, source.id);
  const { places, invalidRecords } = await convertInventoryToPlaces(
    source.id,
    result,
    curatedPlaces,
  );
  assertPlausibleCount(places.length, savedState?.placeCount ?? 0);

  // An invalid record keeps its saved place, to which the user's library can refer.
  const invalidIds = invalidRecords.map((record) => record.id);
  places.push(...(await getPlacesByIds(database, invalidIds)));

  const tourStops = curatedPlaces.filter((place) => place.curation === 'tour-stop');
  const indexedPlaces = await mapInTimeSlices(addMissingTourStops(places, tourStops), (place) => ({
    ...place,
    ...buildPlaceSearchText(place),
  }));
  const version = { sourceId: source.id, date: result.date, etag: result.etag };
  await replacePlaces(database, version, indexedPlaces);
  return 'updated';
}

/**
 * Refreshes the sources concurrently and never rejects. A source that fails keeps its saved places,
 * date and ETag, and does not affect the others.
 */
export function refreshPlaces(
  database: Database,
  sources: readonly PlacesSource[],
  timeoutMs = REFRESH_TIMEOUT_MS,
): Promise<PlaceRefreshOutcome[]> {
  return Promise.all(
    sources.map(async (source): Promise<PlaceRefreshOutcome> => {
      try {
        return { sourceId: source.id, status: await refreshSource(database, source, timeoutMs) };
      } catch (error) {
        return { sourceId: source.id, status: 'failed', errorMessage: String(error) };
      }
    }),
  );
}

import pTimeout from 'p-timeout';

import type { Place, PlaceSourceId } from '../../../domain/catalogue/place';
import { convertInventoryToPlaces } from '../../../domain/places/placeInventory';
import type { FetchPlacesResult, PlacesSource } from '../../../services/placesSource';
import type { Database } from '../../database';
import { getPlaceSourceStates, listSourcePlaces } from './placeRepository';
import { replacePlaces, updatePlaces } from './placeUpdate';
import { findNearestStop } from './transportStopRepository';

const IDLE_TIMEOUT_MS = 15_000;
/** Bounds a transfer that is never idle but very slow. */
const TOTAL_TIMEOUT_MS = 600_000;

export type PlaceRefreshOutcome =
  | { sourceId: PlaceSourceId; status: 'updated' | 'not-modified' }
  | { sourceId: PlaceSourceId; status: 'failed'; errorMessage: string };

async function fetchWithTimeout(
  source: PlacesSource,
  etag: string | null,
  idleTimeoutMs: number,
): Promise<FetchPlacesResult> {
  const controller = new AbortController();
  try {
    const result = source.fetchPlaces({ etag, idleTimeoutMs, signal: controller.signal });
    return await pTimeout(result, { milliseconds: TOTAL_TIMEOUT_MS });
  } catch (error) {
    // Stops the transfer of a rejected body, which would otherwise continue natively.
    controller.abort();
    throw error;
  }
}

/** A well-formed file with few records is more likely a faulty export than a real change. */
function assertPlausibleCount(placeCount: number, savedPlaceCount: number): void {
  const minimumCount = Math.max(1, Math.ceil(savedPlaceCount / 2));
  if (placeCount < minimumCount) {
    throw new Error(`Inventory has ${placeCount} places, expected at least ${minimumCount}`);
  }
}

/** Finds the nearest stop of each place that is not in `savedPlaces` at the same position. */
async function updateNearestStops(
  database: Database,
  places: Place[],
  savedPlaces: Place[],
): Promise<Place[]> {
  const savedPlacesById = new Map(savedPlaces.map((place) => [place.id, place]));
  const updatedPlaces: Place[] = [];
  for (const place of places) {
    const savedPlace = savedPlacesById.get(place.id);
    const isUnmoved = savedPlace?.lat === place.lat && savedPlace.lon === place.lon;
    updatedPlaces.push(
      isUnmoved ? place : { ...place, nearestStop: await findNearestStop(database, place) },
    );
  }
  return updatedPlaces;
}

async function refreshSource(
  database: Database,
  source: PlacesSource,
  idleTimeoutMs: number,
): Promise<'updated' | 'not-modified'> {
  const states = await getPlaceSourceStates(database);
  const savedState = states.find((state) => state.sourceId === source.id);
  const result = await fetchWithTimeout(source, savedState?.etag ?? null, idleTimeoutMs);
  if (result.status === 'not-modified') return 'not-modified';

  const savedPlaces = await listSourcePlaces(database, source.id);
  const curatedPlaces = savedPlaces.filter((place) => place.curation !== undefined);
  const inventory = await convertInventoryToPlaces(source.id, result, curatedPlaces);
  assertPlausibleCount(inventory.places.length, savedState?.placeCount ?? 0);

  // An invalid record keeps its saved place, to which the user's library can refer.
  const invalidIds = new Set(inventory.invalidRecords.map((record) => record.id));
  const retainedPlaces = savedPlaces.filter((place) => invalidIds.has(place.id));
  const places = await updatePlaces(savedPlaces, [...inventory.places, ...retainedPlaces]);
  const version = { sourceId: source.id, date: result.date, etag: result.etag };
  await replacePlaces(database, version, await updateNearestStops(database, places, savedPlaces));
  return 'updated';
}

/**
 * Refreshes the sources concurrently and never rejects. A source that fails keeps its saved places,
 * date and ETag, and does not affect the others.
 */
export function refreshPlaces(
  database: Database,
  sources: readonly PlacesSource[],
  idleTimeoutMs = IDLE_TIMEOUT_MS,
): Promise<PlaceRefreshOutcome[]> {
  return Promise.all(
    sources.map(async (source): Promise<PlaceRefreshOutcome> => {
      try {
        return {
          sourceId: source.id,
          status: await refreshSource(database, source, idleTimeoutMs),
        };
      } catch (error) {
        return { sourceId: source.id, status: 'failed', errorMessage: String(error) };
      }
    }),
  );
}

import type { PlaceSourceId } from '../domain/catalogue/place';
import type { PlaceInventory } from '../domain/places/placeInventory';

export interface FetchPlacesOptions {
  /** The ETag of the saved places, or null to fetch unconditionally. */
  etag: string | null;
  /** The longest wait for the response's headers, and for each part of its body. */
  idleTimeoutMs: number;
  signal: AbortSignal;
}

export type FetchPlacesResult =
  { status: 'not-modified' } | ({ status: 'modified'; etag: string | null } & PlaceInventory);

export interface PlacesSource {
  id: PlaceSourceId;
  /** Rejects when the request fails or times out, `signal` aborts it, or the file cannot be parsed. */
  fetchPlaces(options: FetchPlacesOptions): Promise<FetchPlacesResult>;
}

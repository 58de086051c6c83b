import type { PlaceSourceId } from '../domain/catalogue/place';
import type { PlaceInventory } from '../domain/catalogue/placeInventory';

export interface FetchPlacesOptions {
  /** The ETag of the saved places, or null to fetch unconditionally. */
  etag: string | null;
  signal: AbortSignal;
}

export type FetchPlacesResult =
  { status: 'not-modified' } | ({ status: 'modified'; etag: string | null } & PlaceInventory);

export interface PlacesSource {
  id: PlaceSourceId;
  /** Rejects when the request fails, `signal` aborts it, or the file cannot be parsed. */
  fetchPlaces(options: FetchPlacesOptions): Promise<FetchPlacesResult>;
}

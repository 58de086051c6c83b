import type { PlaceCategory, PlaceSourceId } from '../domain/place';
import type { IsoDate } from '../domain/zurichTime';

/** An inventory entry before validation. */
export interface PlaceRecord {
  id: string;
  /** Null when the inventory's types imply no category. Only curation makes it a place. */
  category: PlaceCategory | null;
  name: string;
  municipality?: string;
  canton: string;
  lat: number;
  lon: number;
  isApproximate?: boolean;
  description?: string;
}

export interface PlaceInventory {
  records: PlaceRecord[];
  /** The date of the inventory file. */
  date: IsoDate;
}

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

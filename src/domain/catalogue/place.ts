import type { Coordinates } from '../map/coordinates';
import type { IsoDate } from '../time/zurichTime';
import type { CantonCode } from './canton';

export const PLACE_CATEGORIES = [
  'townscape',
  'museum',
  'castle',
  'monastery',
  'archive',
  'archaeology',
] as const;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const PLACE_SOURCE_IDS = ['kgs', 'isos'] as const;

/** A federal inventory: KGS lists cultural property, ISOS lists townscapes. */
export type PlaceSourceId = (typeof PLACE_SOURCE_IDS)[number];

export interface Place extends Coordinates {
  /** `kgs-<object number>` or `isos-<site number>`. */
  id: string;
  category: PlaceCategory;
  name: string;
  municipality: string;
  canton: CantonCode;
  /** True when the coordinates are not the inventory's own. */
  isApproximate: boolean;
  /** The inventory's description and type labels, in its original language. */
  description: string;
  /** ISO date of the inventory file. */
  updatedAt: string;
  /**
   * Set when the name and category come from `content/`, in which case a refresh keeps both. A
   * tour stop is also kept when its inventory no longer lists it.
   */
  curation?: 'override' | 'tour-stop';
}

/** What a map pin or a list row needs. */
export type PlaceSummary = Omit<Place, 'description' | 'isApproximate' | 'updatedAt' | 'curation'>;

/** Describes the inventory file that a source's saved places come from. */
export interface PlaceSourceState {
  sourceId: PlaceSourceId;
  date: IsoDate;
  /** Null for places from the snapshot. */
  etag: string | null;
  placeCount: number;
}

export function isPlaceFromSource(place: Pick<Place, 'id'>, sourceId: PlaceSourceId): boolean {
  return place.id.startsWith(`${sourceId}-`);
}

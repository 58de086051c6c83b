import type { CantonCode } from './canton';
import type { Coordinates } from './coordinates';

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
  /** The inventory's wording and type labels, in its original language. */
  description: string;
  /** ISO date of the inventory file. */
  updatedAt: string;
}

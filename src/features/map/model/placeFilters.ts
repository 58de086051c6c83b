import type { CantonCode } from '../../../domain/catalogue/canton';
import type { PlaceCategory, PlaceSummary } from '../../../domain/catalogue/place';
import type { Coordinates } from '../../../domain/map/coordinates';
import { findNearbyPlaces } from '../../../domain/places/nearbyPlaces';

export type Area =
  | { kind: 'country' }
  | { kind: 'canton'; canton: CantonCode }
  | { kind: 'nearby'; origin: Coordinates };

export interface PlaceFilters {
  /** An empty list matches every category. */
  categories: PlaceCategory[];
  area: Area;
}

export const EMPTY_FILTERS: PlaceFilters = { categories: [], area: { kind: 'country' } };

export interface FilteredPlaces {
  places: PlaceSummary[];
  /** Set for a nearby area, whose places are sorted by distance. */
  radiusKm?: number;
}

export function hasFilters({ categories, area }: PlaceFilters): boolean {
  return categories.length > 0 || area.kind !== 'country';
}

export function filterPlaces(
  places: readonly PlaceSummary[],
  { categories, area }: PlaceFilters,
): FilteredPlaces {
  const candidates = places.filter(
    (place) => categories.length === 0 || categories.includes(place.category),
  );
  switch (area.kind) {
    case 'country':
      return { places: candidates };
    case 'canton':
      return { places: candidates.filter((place) => place.canton === area.canton) };
    case 'nearby':
      return findNearbyPlaces(candidates, area.origin);
  }
}

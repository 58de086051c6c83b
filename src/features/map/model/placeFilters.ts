import type { CantonCode } from '../../../domain/catalogue/canton';
import type { PlaceCategory, PlaceSummary } from '../../../domain/catalogue/place';
import type { Coordinates } from '../../../domain/map/coordinates';
import { findNearbyPlaces } from '../../../domain/places/nearbyPlaces';
import type { PlaceSearchResult } from '../../../storage/catalogue/search/searchPlaces';

export type Area =
  | { kind: 'country' }
  | { kind: 'canton'; canton: CantonCode }
  | { kind: 'nearby'; origin: Coordinates };

export type CategoryFilter = PlaceCategory | 'artMuseum';

export interface PlaceFilters {
  /** A place needs any of them. An empty list matches every place. */
  categories: CategoryFilter[];
  area: Area;
  isOpenToday: boolean;
}

export const EMPTY_FILTERS: PlaceFilters = {
  categories: [],
  area: { kind: 'country' },
  isOpenToday: false,
};

export interface FilteredPlaces {
  places: PlaceSummary[];
  /** Set for a nearby area, whose places are sorted by distance. */
  radiusKm?: number;
}

export function countActiveFilters({ categories, area, isOpenToday }: PlaceFilters): number {
  return categories.length + Number(area.kind !== 'country') + Number(isOpenToday);
}

/** Returns the places that a search found, in its order. */
export function listMatches(
  allPlaces: PlaceSummary[],
  { placeIds, isTextBlank }: PlaceSearchResult,
): PlaceSummary[] {
  if (isTextBlank) return allPlaces;
  const placesById = new Map(allPlaces.map((place) => [place.id, place]));
  return placeIds.flatMap((placeId) => placesById.get(placeId) ?? []);
}

function matchesCategory(place: PlaceSummary, category: CategoryFilter): boolean {
  return category === 'artMuseum' ? place.isArtMuseum : place.categories.includes(category);
}

export function filterByArea(places: PlaceSummary[], area: Area): FilteredPlaces {
  switch (area.kind) {
    case 'country':
      return { places };
    case 'canton':
      return { places: places.filter((place) => place.canton === area.canton) };
    case 'nearby':
      return findNearbyPlaces(places, area.origin);
  }
}

/** `openPlaceIds` are the places that are known to be open today, or null while they load. */
export function filterPlaces(
  places: PlaceSummary[],
  { categories, area, isOpenToday }: PlaceFilters,
  openPlaceIds: readonly string[] | null,
): FilteredPlaces {
  let matches = places;
  if (categories.length > 0) {
    matches = matches.filter((place) =>
      categories.some((category) => matchesCategory(place, category)),
    );
  }
  if (isOpenToday && openPlaceIds) {
    const openIds = new Set(openPlaceIds);
    matches = matches.filter((place) => openIds.has(place.id));
  }
  // Last, because the radius of a nearby area widens when the other filters leave nothing in it.
  return filterByArea(matches, area);
}

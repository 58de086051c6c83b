import type { PlaceSummary } from '../catalogue/place';
import { findNearbyPlaces } from './nearbyPlaces';
import { sortByProminence } from './placeOrder';

/**
 * Returns the `places` that are not among `routePlaces`. Those near the end of the route come first,
 * and in both groups the best known do.
 */
export function listSuggestedPlaces(
  places: readonly PlaceSummary[],
  routePlaces: readonly PlaceSummary[],
): PlaceSummary[] {
  const routePlaceIds = new Set(routePlaces.map((place) => place.id));
  const candidates = places.filter((place) => !routePlaceIds.has(place.id));
  const lastPlace = routePlaces.at(-1);
  const nearbyPlaces = lastPlace ? findNearbyPlaces(candidates, lastPlace).places : [];
  return [...new Set([...sortByProminence(nearbyPlaces), ...sortByProminence(candidates)])];
}

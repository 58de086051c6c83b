import { listPlaceIds, type Place, type PlaceSummary } from '../../../domain/catalogue/place';
import { findNearbyPlaces } from '../../../domain/places/nearbyPlaces';
import { sortByProminence } from '../../../domain/places/placeOrder';

const CANDIDATE_COUNT = 40;
const NEIGHBOUR_COUNT = 4;

/**
 * Returns the best known of the places closest to `place`, the nearest first. In a city, the
 * closest alone are mostly archives and excavations.
 */
export function selectNeighbours(place: Place, allPlaces: readonly PlaceSummary[]): PlaceSummary[] {
  const ownIds = listPlaceIds(place);
  const otherPlaces = allPlaces.filter(({ id }) => !ownIds.includes(id));
  const candidates = findNearbyPlaces(otherPlaces, place).places.slice(0, CANDIDATE_COUNT);
  const bestKnown = sortByProminence(candidates).slice(0, NEIGHBOUR_COUNT);
  return candidates.filter((candidate) => bestKnown.includes(candidate));
}

import type { PlaceSummary } from '../../../domain/catalogue/place';
import { getDistanceKm, type Coordinates } from '../../../domain/map/coordinates';

const NEARBY_RADIUS_KM = 10;
export const WIDENED_RADIUS_KM = 25;

interface NearbyPlaces {
  /** The nearest first. */
  places: PlaceSummary[];
  radiusKm: number;
}

/** Returns the places within 10 km of `origin`, or within 25 km when there are none. */
export function findNearbyPlaces(
  places: readonly PlaceSummary[],
  origin: Coordinates,
): NearbyPlaces {
  const candidates = places.map((place) => ({ place, distanceKm: getDistanceKm(origin, place) }));
  const hasNearbyPlace = candidates.some(({ distanceKm }) => distanceKm <= NEARBY_RADIUS_KM);
  const radiusKm = hasNearbyPlace ? NEARBY_RADIUS_KM : WIDENED_RADIUS_KM;
  return {
    places: candidates
      .filter(({ distanceKm }) => distanceKm <= radiusKm)
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .map(({ place }) => place),
    radiusKm,
  };
}

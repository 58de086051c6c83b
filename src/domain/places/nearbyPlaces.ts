import type { PlaceSummary } from '../catalogue/place';
import { getRadiusBounds } from '../map/bounds';
import { getDistanceKm, type Coordinates } from '../map/coordinates';
import { sortByDistance } from './placeOrder';

const NEARBY_RADIUS_KM = 10;
export const WIDENED_RADIUS_KM = 25;

interface NearbyPlaces {
  /** The nearest first. */
  places: PlaceSummary[];
  radiusKm: number;
}

function findPlacesWithin(
  places: readonly PlaceSummary[],
  origin: Coordinates,
  radiusKm: number,
): NearbyPlaces {
  const [west, south, east, north] = getRadiusBounds(origin, radiusKm);
  const matches = places
    // The bounding box excludes most places without trigonometry.
    .filter(({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east)
    .filter((place) => getDistanceKm(origin, place) <= radiusKm);
  return { places: sortByDistance(matches, origin), radiusKm };
}

/** Returns the places within 10 km of `origin`, or within 25 km when there are none. */
export function findNearbyPlaces(
  places: readonly PlaceSummary[],
  origin: Coordinates,
): NearbyPlaces {
  const nearby = findPlacesWithin(places, origin, NEARBY_RADIUS_KM);
  return nearby.places.length > 0 ? nearby : findPlacesWithin(places, origin, WIDENED_RADIUS_KM);
}

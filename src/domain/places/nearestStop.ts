import type { NearestStop, TransportStop } from '../catalogue/transportStop';
import { type Coordinates, getDistanceKm } from '../map/coordinates';

const MAX_DISTANCE_KM = 5;
const WALKING_DISTANCE_KM = 1.5;

/** In Switzerland, a stop within `MAX_DISTANCE_KM` differs from the place by less than this. */
export const STOP_RANGE_DEGREES: Coordinates = { lat: 0.045, lon: 0.068 };

/**
 * Returns the nearest train or local stop within walking distance. Only without one does a pier or
 * a cable car count, because many are seasonal. A chairlift never does.
 */
export function selectNearestStop(
  location: Coordinates,
  stops: readonly TransportStop[],
): NearestStop | null {
  const candidates = stops
    .map((stop) => ({ stop, distanceKm: getDistanceKm(location, stop) }))
    .filter(({ stop, distanceKm }) => stop.mode !== 'chairlift' && distanceKm <= MAX_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const nearest =
    candidates.find(
      ({ stop, distanceKm }) =>
        (stop.mode === 'train' || stop.mode === 'local') && distanceKm <= WALKING_DISTANCE_KM,
    ) ?? candidates[0];
  if (!nearest) return null;
  const { number, name } = nearest.stop;
  return { number, name, distanceKm: Math.round(nearest.distanceKm * 1000) / 1000 };
}

import type { Coordinates } from './coordinates';

export type Bounds = [west: number, south: number, east: number, north: number];

export const SWITZERLAND_BOUNDS: Bounds = [5.95, 45.81, 10.5, 47.81];

/** The centre of `SWITZERLAND_BOUNDS`. */
export const SWITZERLAND_CENTER: Coordinates = { lat: 46.81, lon: 8.225 };

/** Both values hold at the latitude of Switzerland. */
const KM_PER_DEGREE = { lat: 111, lon: 76 };

/** Lower bounds in and around Switzerland. */
const MIN_KM_PER_DEGREE = { lat: 111, lon: 74 };

function getRange(values: number[], minSpan: number): [min: number, max: number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  return [min - margin, max + margin];
}

/**
 * Returns the bounds around `points`, or the whole country when there are none. `minSpanKm` keeps
 * the camera from zooming in fully on a single point.
 */
export function getBounds(points: readonly Coordinates[], minSpanKm: number): Bounds {
  if (points.length === 0) return SWITZERLAND_BOUNDS;
  const longitudes = points.map((point) => point.lon);
  const latitudes = points.map((point) => point.lat);
  const [west, east] = getRange(longitudes, minSpanKm / KM_PER_DEGREE.lon);
  const [south, north] = getRange(latitudes, minSpanKm / KM_PER_DEGREE.lat);
  return [west, south, east, north];
}

/** Returns bounds that contain every point within `radiusKm` of a point in or near Switzerland. */
export function getRadiusBounds({ lat, lon }: Coordinates, radiusKm: number): Bounds {
  const latDelta = radiusKm / MIN_KM_PER_DEGREE.lat;
  const lonDelta = radiusKm / MIN_KM_PER_DEGREE.lon;
  return [lon - lonDelta, lat - latDelta, lon + lonDelta, lat + latDelta];
}

/** Fractions of the visible width and height. A negative value moves west or south. */
export interface PanOffset {
  east: number;
  north: number;
}

export function getPannedCenter(
  [west, south, east, north]: Bounds,
  offset: PanOffset,
): [lon: number, lat: number] {
  return [
    (west + east) / 2 + (east - west) * offset.east,
    (south + north) / 2 + (north - south) * offset.north,
  ];
}

import { RADIANS_PER_DEGREE, type Coordinates } from './coordinates';

/** In points. `y` increases downwards. */
export type ScreenVector = [x: number, y: number];

/** The diameter of a numbered marker, in points. */
export const MARKER_SPACING = 32;

/** MapLibre's width of the world at zoom level 0, in points. */
const WORLD_SIZE = 512;
const DIRECTION_COUNT = 12;
const FULL_ANGLE = 2 * Math.PI;

/** Applies the Web Mercator projection. */
export function projectToScreen({ lat, lon }: Coordinates, zoom: number): ScreenVector {
  const scale = (WORLD_SIZE * 2 ** zoom) / FULL_ANGLE;
  return [
    scale * lon * RADIANS_PER_DEGREE,
    -scale * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  ];
}

function getNearestDistance([x, y]: ScreenVector, markers: ScreenVector[]): number {
  return Math.min(...markers.map(([markerX, markerY]) => Math.hypot(x - markerX, y - markerY)));
}

/** Searches rings of increasing radius. On a ring, it prefers the direction away from `markers`. */
function findFreeOffset([x, y]: ScreenVector, markers: ScreenVector[]): ScreenVector {
  if (getNearestDistance([x, y], markers) >= MARKER_SPACING) return [0, 0];
  for (let radius = MARKER_SPACING / 2; ; radius += MARKER_SPACING / 2) {
    const [candidate] = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
      const angle = (FULL_ANGLE * index) / DIRECTION_COUNT;
      const offset: ScreenVector = [
        Math.round(radius * Math.cos(angle)),
        Math.round(radius * Math.sin(angle)),
      ];
      return { offset, distance: getNearestDistance([x + offset[0], y + offset[1]], markers) };
    }).sort((first, second) => second.distance - first.distance);
    if (candidate && candidate.distance >= MARKER_SPACING) return candidate.offset;
  }
}

/** Returns, for each of `locations`, the offset that clears all earlier markers at `zoom`. */
export function computeMarkerOffsets(
  locations: readonly Coordinates[],
  zoom: number,
): ScreenVector[] {
  const markers: ScreenVector[] = [];
  const offsets: ScreenVector[] = [];
  for (const location of locations) {
    const [x, y] = projectToScreen(location, zoom);
    const [offsetX, offsetY] = findFreeOffset([x, y], markers);
    markers.push([x + offsetX, y + offsetY]);
    offsets.push([offsetX, offsetY]);
  }
  return offsets;
}

import { getDistanceKm, type Coordinates } from '../../../domain/map/coordinates';

/** Bounds the time that the search blocks the JavaScript thread. */
const MAX_SEARCH_STEP_COUNT = 20_000;
/** A route must be shorter by a metre, so that rounding errors never reorder the points. */
const MIN_SAVING_KM = 0.001;

/** Distances in kilometres, by the indexes of the origin and the destination. */
type DistanceMatrix = number[][];

/** Returns the length of the minimum spanning tree. No route through `indexes` is shorter. */
function getSpanningTreeKm(matrix: DistanceMatrix, indexes: number[]): number {
  const candidates = indexes.map((index) => ({ index, edgeKm: Infinity }));
  let added = candidates.pop();
  let lengthKm = 0;
  while (added && candidates[0]) {
    const distancesKm = matrix[added.index] ?? [];
    let nearest = candidates[0];
    for (const candidate of candidates) {
      const distanceKm = distancesKm[candidate.index] ?? Infinity;
      if (distanceKm < candidate.edgeKm) candidate.edgeKm = distanceKm;
      if (candidate.edgeKm < nearest.edgeKm) nearest = candidate;
    }
    candidates.splice(candidates.indexOf(nearest), 1);
    lengthKm += nearest.edgeKm;
    added = nearest;
  }
  return lengthKm;
}

function sortIndexesByDistance(distancesKm: number[]): number[] {
  return [...distancesKm.entries()]
    .sort(([, firstKm], [, secondKm]) => firstKm - secondKm)
    .map(([index]) => index);
}

export function getRouteLengthKm(points: readonly Coordinates[]): number {
  return points.reduce(
    (lengthKm, point, index) => lengthKm + getDistanceKm(points[index - 1] ?? point, point),
    0,
  );
}

/**
 * Orders at most 30 `points` for the shortest route that starts at the first, by branch and bound.
 * After `MAX_SEARCH_STEP_COUNT` steps it returns the best order found, which is never longer than
 * the given one.
 */
export function findShortestOrder<Point extends Coordinates>(points: readonly Point[]): Point[] {
  const matrix = points.map((origin) => points.map((point) => getDistanceKm(origin, point)));
  const neighboursByIndex = matrix.map(sortIndexesByDistance);
  const treeLengthsKmByMask = new Map<number, number>();
  const lengthsKmByState = new Map<number, number>();
  let best = { route: [...points.keys()], lengthKm: getRouteLengthKm(points) };
  let stepCount = 0;

  /** `visitedMask` has one bit set for each index in `route`. */
  function extendRoute(route: number[], visitedMask: number, lengthKm: number): void {
    stepCount += 1;
    const lastIndex = route.at(-1) ?? 0;
    const unvisited = neighboursByIndex[lastIndex]?.filter(
      (index) => !(visitedMask & (1 << index)),
    );
    if (!unvisited?.length) {
      best = { route, lengthKm };
      return;
    }
    const minRemainingKm =
      treeLengthsKmByMask.get(visitedMask) ?? getSpanningTreeKm(matrix, unvisited);
    treeLengthsKmByMask.set(visitedMask, minRemainingKm);

    for (const nextIndex of unvisited) {
      const nextLengthKm = lengthKm + (matrix[lastIndex]?.[nextIndex] ?? Infinity);
      const canImprove = nextLengthKm + minRemainingKm < best.lengthKm - MIN_SAVING_KM;
      // The remaining neighbours are farther away, so they cannot improve either.
      if (!canImprove || stepCount >= MAX_SEARCH_STEP_COUNT) return;
      // Of two routes through the same points to the same end, only the shorter can be optimal.
      const state = visitedMask * points.length + nextIndex;
      if (nextLengthKm >= (lengthsKmByState.get(state) ?? Infinity)) continue;
      lengthsKmByState.set(state, nextLengthKm);
      extendRoute([...route, nextIndex], visitedMask | (1 << nextIndex), nextLengthKm);
    }
  }

  extendRoute([0], 1, 0);
  return best.route.flatMap((index) => points[index] ?? []);
}

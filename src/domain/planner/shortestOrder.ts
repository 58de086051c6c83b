import { getDistanceKm, type Coordinates } from '../coordinates';

/** Bounds the time that the search blocks the JavaScript thread. */
const MAX_SEARCH_STEP_COUNT = 20_000;
/** A route must be shorter by a metre, so that rounding errors never reorder the points. */
const MIN_SAVING_KM = 0.001;

interface Vertex<Point> {
  point: Point;
  index: number;
  /** To every vertex, by its index. */
  distancesKm: number[];
}

function getEdgeKm<Point>(origin: Vertex<Point>, destination: Vertex<Point>): number {
  return origin.distancesKm[destination.index] ?? Infinity;
}

/** Returns the length of the minimum spanning tree. No route through `vertices` is shorter. */
function getSpanningTreeKm<Point>(vertices: Vertex<Point>[]): number {
  const candidates = vertices.map((vertex, index) => ({
    vertex,
    edgeKm: index === 0 ? 0 : Infinity,
  }));
  let lengthKm = 0;
  while (candidates.length > 0) {
    const nearest = candidates.reduce((best, next) => (next.edgeKm < best.edgeKm ? next : best));
    candidates.splice(candidates.indexOf(nearest), 1);
    lengthKm += nearest.edgeKm;
    for (const candidate of candidates) {
      candidate.edgeKm = Math.min(candidate.edgeKm, getEdgeKm(nearest.vertex, candidate.vertex));
    }
  }
  return lengthKm;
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
  const vertices = points.map((point, index) => ({
    point,
    index,
    distancesKm: points.map((destination) => getDistanceKm(point, destination)),
  }));
  const lengthsKmByState = new Map<string, number>();
  let best = { route: vertices, lengthKm: getRouteLengthKm(points) };
  let stepCount = 0;

  function extendRoute(previous: Vertex<Point>[], last: Vertex<Point>, lengthKm: number): void {
    const route = [...previous, last];
    const visitedMask = route.reduce((mask, vertex) => mask | (1 << vertex.index), 0);
    // Of two routes through the same vertices to the same end, only the shorter can be optimal.
    const state = `${visitedMask}:${last.index}`;
    if (lengthKm >= (lengthsKmByState.get(state) ?? Infinity)) return;
    lengthsKmByState.set(state, lengthKm);
    stepCount += 1;

    const unvisited = vertices
      .filter((vertex) => !route.includes(vertex))
      .sort((first, second) => getEdgeKm(last, first) - getEdgeKm(last, second));
    if (unvisited.length === 0) best = { route, lengthKm };

    const minRemainingKm = getSpanningTreeKm(unvisited);
    for (const next of unvisited) {
      const nextLengthKm = lengthKm + getEdgeKm(last, next);
      const canImprove = nextLengthKm + minRemainingKm < best.lengthKm - MIN_SAVING_KM;
      if (!canImprove || stepCount >= MAX_SEARCH_STEP_COUNT) return;
      extendRoute(route, next, nextLengthKm);
    }
  }

  if (vertices[0]) extendRoute([], vertices[0], 0);
  return best.route.map((vertex) => vertex.point);
}

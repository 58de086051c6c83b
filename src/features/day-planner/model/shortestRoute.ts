import type { DayPlanInput } from '../../../domain/library/dayPlan';
import { getDistanceKm, type Coordinates } from '../../../domain/map/coordinates';
import {
  getFirstDeparture,
  getRouteLengthKm,
  listPlaceStops,
  scheduleStop,
  type Departure,
  type PlaceStop,
  type Schedule,
  type ScheduledStop,
} from '../../../domain/planning/schedule';
import { getLatestStart, hasHoursConflict } from '../../../domain/planning/stopHours';
import { mapInTimeSlices } from '../../../domain/time/mapInTimeSlices';
import { getSpanningTreeKm, type DistanceMatrix } from './spanningTree';

/** Bounds the total time of a search. */
const MAX_SEARCH_STEP_COUNT = 20_000;
/** A route must be shorter by a metre, so that rounding errors never reorder the stops. */
const MIN_SAVING_KM = 0.001;

/** The beginning of a route. Indexes refer to the movable stops, and one more to the origin. */
interface PartialRoute {
  stopIds: string[];
  lastIndex: number;
  /** Has one bit set for each visited index. */
  visitedMask: number;
  lengthKm: number;
  departure: Departure;
}

/** Without an origin, the first place is the starting point. A stop without a place never moves. */
export function listMovableStops(plan: DayPlanInput, schedule: Schedule): PlaceStop[] {
  return listPlaceStops(schedule).slice(plan.origin ? 0 : 1);
}

/** Returns a function that gives a lower bound for the route through the unvisited stops. */
function createLowerBound(
  matrix: DistanceMatrix,
  destinationDistancesKm: number[],
): (visitedMask: number, unvisitedIndexes: number[]) => number {
  const boundsKmByMask = new Map<number, number>();
  return (visitedMask, unvisitedIndexes) => {
    const boundKm =
      boundsKmByMask.get(visitedMask) ??
      getSpanningTreeKm(matrix, unvisitedIndexes) +
        Math.min(...unvisitedIndexes.map((index) => destinationDistancesKm[index] ?? 0));
    boundsKmByMask.set(visitedMask, boundKm);
    return boundKm;
  };
}

function sortIndexesByDistance(distancesKm: number[]): number[] {
  return [...distancesKm.entries()]
    .sort(([, firstKm], [, secondKm]) => firstKm - secondKm)
    .map(([index]) => index);
}

/**
 * Returns the stop ids in the shortest order that adds no conflict with opening hours, or null
 * when it finds no shorter order. The search is a branch and bound in time slices. After
 * `MAX_SEARCH_STEP_COUNT` steps it returns the best order so far.
 */
export async function findShortestRoute(
  plan: DayPlanInput,
  schedule: Schedule,
): Promise<string[] | null> {
  const movableStops = listMovableStops(plan, schedule);
  const origin = plan.origin ?? listPlaceStops(schedule)[0]?.place;
  if (!origin) return null;
  const movableIds = new Set(movableStops.map((stop) => stop.id));
  const conflictingIds = new Set(schedule.stops.filter(hasHoursConflict).map((stop) => stop.id));
  const deadlines = movableStops.map((stop) => getLatestStart(stop)?.getTime() ?? Infinity);
  const dependsOnTime = deadlines.some(Number.isFinite);
  const measureDistances = (point: Coordinates): number[] =>
    movableStops.map(({ place }) => getDistanceKm(point, place));
  const matrix = [...movableStops.map((stop) => stop.place), origin].map(measureDistances);
  const destinationDistancesKm = plan.destination ? measureDistances(plan.destination) : [];
  const neighboursByIndex = matrix.map(sortIndexesByDistance);
  const getLowerBoundKm = createLowerBound(matrix, destinationDistancesKm);
  const lengthsKmByState = new Map<string, number>();
  let bestStopIds: string[] | null = null;
  let bestLengthKm = getRouteLengthKm(schedule);
  let stepCount = 0;

  /** Returns null when `stop` gets a new conflict. */
  function appendStop(route: PartialRoute, stop: ScheduledStop): PartialRoute | null {
    const { scheduledStop, nextDeparture } = scheduleStop(plan, route.departure, stop);
    if (!conflictingIds.has(stop.id) && hasHoursConflict(scheduledStop)) return null;
    const stopIds = [...route.stopIds, stop.id];
    return appendFixedStops({ ...route, stopIds, departure: nextDeparture });
  }

  function appendFixedStops(route: PartialRoute): PartialRoute | null {
    const stop = schedule.stops[route.stopIds.length];
    return stop && !movableIds.has(stop.id) ? appendStop(route, stop) : route;
  }

  /** Of two routes with the same stops, end and time, only the shorter can be optimal. */
  function recordIfShortest(route: PartialRoute): boolean {
    const time = dependsOnTime ? route.departure.start.getTime() : 0;
    const state = `${route.visitedMask}/${route.lastIndex}/${time}`;
    if (route.lengthKm >= (lengthsKmByState.get(state) ?? Infinity)) return false;
    lengthsKmByState.set(state, route.lengthKm);
    return true;
  }

  /** Yields once for each step. */
  function* extendRoute(route: PartialRoute): Generator<void> {
    stepCount += 1;
    yield;
    const { lastIndex, visitedMask } = route;
    const unvisitedIndexes = neighboursByIndex[lastIndex]?.filter(
      (index) => !(visitedMask & (1 << index)),
    );
    if (!unvisitedIndexes?.length) {
      bestStopIds = route.stopIds;
      bestLengthKm = route.lengthKm + (destinationDistancesKm[lastIndex] ?? 0);
      return;
    }
    const time = route.departure.start.getTime();
    if (unvisitedIndexes.some((index) => time > (deadlines[index] ?? Infinity))) return;

    const minRemainingKm = getLowerBoundKm(visitedMask, unvisitedIndexes);
    for (const index of unvisitedIndexes) {
      const stop = movableStops[index];
      const lengthKm = route.lengthKm + (matrix[lastIndex]?.[index] ?? Infinity);
      const canImprove = lengthKm + minRemainingKm < bestLengthKm - MIN_SAVING_KM;
      // The remaining neighbours are farther away, so they cannot improve either.
      if (!stop || !canImprove || stepCount >= MAX_SEARCH_STEP_COUNT) return;
      const nextRoute = appendStop(
        { ...route, lengthKm, lastIndex: index, visitedMask: visitedMask | (1 << index) },
        stop,
      );
      if (nextRoute && recordIfShortest(nextRoute)) yield* extendRoute(nextRoute);
    }
  }

  const initialRoute = appendFixedStops({
    stopIds: [],
    lastIndex: movableStops.length,
    visitedMask: 0,
    lengthKm: 0,
    departure: getFirstDeparture(plan),
  });
  if (!initialRoute || movableStops.length === 0) return null;
  await mapInTimeSlices(extendRoute(initialRoute), () => undefined);
  return bestStopIds;
}

import type { Place } from '../catalogue/place';
import type { TransportStop } from '../catalogue/transportStop';
import type { Leg, LegDuration, PlanEndpoint } from '../library/dayPlan';
import { isSameLeg } from '../library/planLegs';
import { getDistanceKm, type Coordinates } from '../map/coordinates';
import { MINUTES_PER_HOUR } from '../time/units';

export const TRAVEL_SPEED_KMH = 40;
const WALKING_SPEED_KMH = 4;
const MAX_WALKING_DISTANCE_KM = 1.5;

export interface Waypoint {
  name: string;
  /** Null for a custom stop. */
  location: Coordinates | null;
  transportStop: Pick<TransportStop, 'number' | 'name'> | null;
}

interface LegRoute extends Leg {
  /** The last waypoint that has a location. */
  origin: Waypoint | null;
  destination: Waypoint;
  start: Date;
}

export interface ScheduledLeg extends LegRoute {
  /** In a straight line. Null when a location is unknown. */
  distanceKm: number | null;
  durationMin: number;
  /** False when the plan overrides the duration. */
  isEstimate: boolean;
}

export function getPlaceWaypoint(place: Place): Waypoint {
  return { name: place.name, location: place, transportStop: place.nearestStop };
}

export function getEndpointWaypoint(endpoint: PlanEndpoint): Waypoint {
  return { name: endpoint.name, location: endpoint, transportStop: endpoint };
}

export function estimateTravelMin(distanceKm: number | null): number {
  return Math.round(((distanceKm ?? 0) / TRAVEL_SPEED_KMH) * MINUTES_PER_HOUR);
}

/** Returns null when `distanceKm` is unknown or beyond walking distance. */
export function estimateWalkingMin(distanceKm: number | null): number | null {
  if (distanceKm === null || distanceKm > MAX_WALKING_DISTANCE_KM) return null;
  return Math.ceil((distanceKm / WALKING_SPEED_KMH) * MINUTES_PER_HOUR);
}

export function scheduleLeg(route: LegRoute, legDurations: readonly LegDuration[]): ScheduledLeg {
  const { origin, destination } = route;
  const distanceKm =
    origin?.location && destination.location
      ? getDistanceKm(origin.location, destination.location)
      : null;
  const override = legDurations.find((leg) => isSameLeg(leg, route));
  return {
    ...route,
    distanceKm,
    durationMin: override?.durationMin ?? estimateTravelMin(distanceKm),
    isEstimate: !override,
  };
}

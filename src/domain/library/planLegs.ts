import type { DayPlanInput, Leg, LegDuration, PlanEndpoint } from './dayPlan';

type Route = Pick<DayPlanInput, 'origin' | 'stops' | 'destination'>;

export function getEndpointId(endpoint: PlanEndpoint): string {
  return `endpoint-${endpoint.number}`;
}

export function isSameLeg(first: Leg, second: Leg): boolean {
  return first.fromId === second.fromId && first.toId === second.toId;
}

/** Returns the legs in travel order. A break has no location, so a leg skips it. */
export function listLegs({ origin, stops, destination }: Route): Leg[] {
  const waypointIds = [
    ...(origin ? [getEndpointId(origin)] : []),
    ...stops.filter((stop) => stop.kind !== 'break').map((stop) => stop.id),
    ...(destination ? [getEndpointId(destination)] : []),
  ];
  return waypointIds.flatMap((fromId, index) => {
    const toId = waypointIds[index + 1];
    return toId === undefined ? [] : [{ fromId, toId }];
  });
}

/** Returns the first of `legDurations` for each leg that the route still has. */
export function selectCurrentLegDurations(
  plan: Route & Pick<DayPlanInput, 'legDurations'>,
): LegDuration[] {
  return listLegs(plan).flatMap(
    (leg) => plan.legDurations.find((override) => isSameLeg(override, leg)) ?? [],
  );
}

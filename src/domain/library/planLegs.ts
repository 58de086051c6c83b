import type { DayPlanInput, Leg, LegDuration, PlanEndpoint } from './dayPlan';

type Route = Pick<DayPlanInput, 'origin' | 'stops' | 'destination'>;

function getEndpointId(endpoint: PlanEndpoint): string {
  return `endpoint-${endpoint.number}`;
}

/** Returns the legs in travel order. A break has no location, so a leg passes over it. */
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
    ({ fromId, toId }) =>
      plan.legDurations.find((leg) => leg.fromId === fromId && leg.toId === toId) ?? [],
  );
}

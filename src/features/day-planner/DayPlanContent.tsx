import type { ReactNode } from 'react';

import { QueryContent } from '../../components/states/QueryContent';
import type { Place } from '../../domain/catalogue/place';
import type { DayPlan } from '../../domain/library/dayPlan';
import { useDayPlanQuery, usePlanPlacesQuery } from '../../queries/dayPlans';

type RenderPlan = (plan: DayPlan, places: Place[]) => ReactNode;

function omitUnloadedStops(plan: DayPlan, places: Place[]): DayPlan {
  const stops = plan.stops.filter(
    ({ placeId }) => placeId === null || places.some(({ id }) => id === placeId),
  );
  return { ...plan, stops };
}

/** A new stop is omitted until its place has loaded, so that it never shows as unavailable. */
function PlanWithPlaces({ plan, children }: { plan: DayPlan; children: RenderPlan }): ReactNode {
  const placesQuery = usePlanPlacesQuery(plan);
  const { isPlaceholderData } = placesQuery;
  return (
    <QueryContent query={placesQuery}>
      {(places) => children(isPlaceholderData ? omitUnloadedStops(plan, places) : plan, places)}
    </QueryContent>
  );
}

interface DayPlanContentProps {
  planId: string;
  children: RenderPlan;
}

/** Loads a plan and the places of its stops. */
export function DayPlanContent({ planId, children }: DayPlanContentProps): ReactNode {
  return (
    <QueryContent query={useDayPlanQuery(planId)}>
      {(plan) => <PlanWithPlaces plan={plan}>{children}</PlanWithPlaces>}
    </QueryContent>
  );
}

import type { ReactNode } from 'react';

import { QueryContent } from '../../components/states/QueryContent';
import type { PlaceSummary } from '../../domain/catalogue/place';
import type { DayPlan } from '../../domain/library/dayPlan';
import { useDayPlanQuery } from '../../queries/dayPlans';
import { useAllPlacesQuery } from '../../queries/places';

interface DayPlanContentProps {
  planId: string;
  children: (plan: DayPlan, places: PlaceSummary[]) => ReactNode;
}

/** Loads a plan and all places, so that a new stop never appears before its place has loaded. */
export function DayPlanContent({ planId, children }: DayPlanContentProps): ReactNode {
  const planQuery = useDayPlanQuery(planId);
  const placesQuery = useAllPlacesQuery();
  return (
    <QueryContent query={planQuery}>
      {(plan) => (
        <QueryContent query={placesQuery}>{(places) => children(plan, places)}</QueryContent>
      )}
    </QueryContent>
  );
}

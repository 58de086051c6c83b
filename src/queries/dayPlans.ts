import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import type { Place } from '../domain/catalogue/place';
import type { DayPlan, DayPlanInput, PortableDayPlan } from '../domain/library/dayPlan';
import type { PlanEdit } from '../domain/library/planEdits';
import { createPlan, type PlanTemplate } from '../domain/planning/planTemplate';
import { useServices } from '../services/services';
import { useZurichDate } from '../services/useZurichDate';
import {
  deleteDayPlan,
  getDayPlan,
  listDayPlansUpcomingFirst,
  saveDayPlan,
  updateDayPlan,
} from '../storage/library/dayPlanRepository';
import { useLibraryMutation, useLibraryQuery, usePagedLibraryQuery } from './libraryQuery';
import { usePlacesByIdsQuery } from './places';

interface DayPlanUpdate {
  planId: string;
  edit: PlanEdit;
}

export function useDayPlansQuery(): UseInfiniteQueryResult<PortableDayPlan[]> {
  const today = useZurichDate();
  return usePagedLibraryQuery(['dayPlans', 'list', today], (library, range) =>
    listDayPlansUpcomingFirst(library, today, range),
  );
}

export function useDayPlanQuery(planId: string): UseQueryResult<DayPlan | null> {
  return useLibraryQuery(['dayPlans', 'record', planId], (library) => getDayPlan(library, planId));
}

/** The ids are sorted, so that reordering the stops changes neither the query key nor its result. */
export function usePlanPlacesQuery({ stops }: DayPlanInput): UseQueryResult<Place[]> {
  return usePlacesByIdsQuery([...new Set(stops.flatMap((stop) => stop.placeId ?? []))].sort());
}

/** The mutation's result is the id of the new plan. */
export function useCreateDayPlanMutation(): UseMutationResult<string, Error, PlanTemplate> {
  const { device } = useServices();
  return useLibraryMutation('dayPlans', async (library, template: PlanTemplate, now) => {
    const plan = createPlan(device.createUuid(), template, now);
    await saveDayPlan(library, plan, now);
    return plan.id;
  });
}

export function useUpdateDayPlanMutation(): UseMutationResult<void, Error, DayPlanUpdate> {
  return useLibraryMutation('dayPlans', (library, { planId, edit }: DayPlanUpdate, now) =>
    updateDayPlan(library, planId, edit, now),
  );
}

export function useDeleteDayPlanMutation(): UseMutationResult<void, Error, string> {
  return useLibraryMutation('dayPlans', deleteDayPlan);
}

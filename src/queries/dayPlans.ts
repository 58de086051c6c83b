import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import type { Place } from '../domain/catalogue/place';
import type { DayPlan, DayPlanInput, PortableDayPlan } from '../domain/library/dayPlan';
import type { PlanEdit } from '../domain/library/planEdits';
import { createPlan, type PlanTemplate } from '../domain/planning/planTemplate';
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

interface NewDayPlan {
  planId: string;
  template: PlanTemplate;
}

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

/** Does nothing when `planId` exists, so a repeated call never overwrites a plan. */
export function useCreateDayPlanMutation(): UseMutationResult<void, Error, NewDayPlan> {
  return useLibraryMutation('dayPlans', (library, { planId, template }: NewDayPlan, now) =>
    library.runTransaction(async (transaction) => {
      if (await getDayPlan(transaction, planId)) return;
      await saveDayPlan(transaction, createPlan(planId, template, now), now);
    }),
  );
}

export function useUpdateDayPlanMutation(): UseMutationResult<void, Error, DayPlanUpdate> {
  return useLibraryMutation('dayPlans', (library, { planId, edit }: DayPlanUpdate, now) =>
    updateDayPlan(library, planId, edit, now),
  );
}

export function useDeleteDayPlanMutation(): UseMutationResult<void, Error, string> {
  return useLibraryMutation('dayPlans', deleteDayPlan);
}

import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import type { DayPlan, PortableDayPlan } from '../domain/library/dayPlan';
import { createPlan, createStop, type PlanEdit } from '../domain/library/planEdits';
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

interface NewDayPlan {
  planId: string;
  title: string;
  placeIds: string[];
  tourId?: string | null;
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

/** Does nothing when `planId` exists, so a repeated call never overwrites a plan. */
export function useCreateDayPlanMutation(): UseMutationResult<void, Error, NewDayPlan> {
  const { device } = useServices();
  return useLibraryMutation(
    'dayPlans',
    (library, { planId, title, placeIds, tourId = null }: NewDayPlan, now) =>
      library.runTransaction(async (transaction) => {
        if (await getDayPlan(transaction, planId)) return;
        const stops = placeIds.map((placeId) => createStop(device.createUuid(), placeId));
        await saveDayPlan(transaction, createPlan({ id: planId, title, stops, tourId }, now), now);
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

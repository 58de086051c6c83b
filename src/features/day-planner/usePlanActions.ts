import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceSummary } from '../../domain/catalogue/place';
import type { PlanEdit } from '../../domain/library/planEdits';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDestructiveConfirmation } from '../../hooks/useDestructiveConfirmation';
import { useDeleteDayPlanMutation, useUpdateDayPlanMutation } from '../../queries/dayPlans';
import {
  useDeletePlanEventsMutation,
  useExportPlanMutation,
  type ExportOutcome,
} from './calendar/calendarMutations';

export interface CalendarState {
  isBusy: boolean;
  /** The outcome of the last export, until the plan is edited. */
  outcome: ExportOutcome | undefined;
  error: Error | null;
}

interface PlanActions {
  calendarState: CalendarState;
  /** Shows an alert when the edit cannot be saved. */
  applyEdit: (edit: PlanEdit) => void;
  /** Like `applyEdit`, and also rejects. */
  saveEdit: (edit: PlanEdit) => Promise<void>;
  exportPlan: () => void;
  deletePlan: () => Promise<void>;
}

export function usePlanActions(planId: string, places: readonly PlaceSummary[]): PlanActions {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const requestConfirmation = useDestructiveConfirmation();
  const planUpdate = useUpdateDayPlanMutation();
  const planDeletion = useDeleteDayPlanMutation();
  const planExport = useExportPlanMutation(planId, places);
  const eventDeletion = useDeletePlanEventsMutation(planId);
  // `isPending` changes only with the next render, which is too late for a double tap.
  const isExportingRef = useRef(false);

  function saveEdit(edit: PlanEdit): Promise<void> {
    if (!isExportingRef.current) planExport.reset();
    return planUpdate.mutateAsync({ planId, edit });
  }

  function exportPlan(): void {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    eventDeletion.reset();
    planExport.mutate(undefined, {
      onSettled() {
        isExportingRef.current = false;
      },
    });
  }

  async function deletePlan(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dayPlanner.deleteTitle'),
      message: t('dayPlanner.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    // The plan holds the event ids, so it stays when the deletion of its events fails.
    eventDeletion.mutate(undefined, {
      onSuccess() {
        planDeletion.mutate(planId);
        closeScreen();
      },
    });
  }

  return {
    calendarState: {
      isBusy: planExport.isPending || eventDeletion.isPending,
      outcome: planExport.data,
      error: eventDeletion.error ?? planExport.error,
    },
    applyEdit: (edit) => void saveEdit(edit).catch(() => undefined),
    saveEdit,
    exportPlan,
    deletePlan,
  };
}

import { useTranslation } from 'react-i18next';

import type { Place } from '../../domain/catalogue/place';
import type { PlanEdit } from '../../domain/library/planEdits';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDestructiveConfirmation } from '../../hooks/useDestructiveConfirmation';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useDeleteDayPlanMutation } from '../../queries/dayPlans';
import {
  useDeletePlanEventsMutation,
  useExportPlanMutation,
  type ExportOutcome,
} from './calendar/calendarMutations';
import { useUndoablePlanEdit } from './useUndoablePlanEdit';

export interface CalendarState {
  isBusy: boolean;
  /** The outcome of the last export, until the plan is edited. */
  outcome: ExportOutcome | undefined;
  error: Error | null;
}

export interface PlanWriter {
  /** Shows an alert when the edit cannot be saved. */
  applyEdit: (edit: PlanEdit) => void;
  /** Like `applyEdit`, and also rejects. */
  saveEdit: (edit: PlanEdit) => Promise<void>;
}

interface PlanActions {
  calendarState: CalendarState;
  writer: PlanWriter;
  exportPlan: () => void;
  deletePlan: () => Promise<void>;
}

export function usePlanActions(planId: string, places: readonly Place[]): PlanActions {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const requestConfirmation = useDestructiveConfirmation();
  const saveUndoableEdit = useUndoablePlanEdit(planId);
  const planDeletion = useDeleteDayPlanMutation();
  const planExport = useExportPlanMutation(planId, places);
  const eventDeletion = useDeletePlanEventsMutation(planId, places);
  const guardWrite = useWriteGuard();

  function saveEdit(edit: PlanEdit): Promise<void> {
    if (!planExport.isPending) planExport.reset();
    return saveUndoableEdit(edit);
  }

  function exportPlan(): void {
    void guardWrite(() => {
      eventDeletion.reset();
      return planExport.mutateAsync();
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
    writer: { applyEdit: (edit) => void saveEdit(edit).catch(() => undefined), saveEdit },
    exportPlan,
    deletePlan,
  };
}

import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../../domain/catalogue/place';
import { useLibraryMutation } from '../../../queries/libraryQuery';
import { useServices } from '../../../services/services';
import { getDayPlan } from '../../../storage/library/dayPlanRepository';
import { deleteStopEvents, exportSelectedStops, type ExportResult } from './calendarExport';

/** `CalendarStatus` shows the error, with a link to the system settings where that helps. */
const INLINE_ERROR_META = { suppressesErrorAlert: true };

export interface ExportOutcome extends ExportResult {
  deletedEventCount: number;
}

function useEventDeletionConfirmation(): (message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return (message) =>
    dialogs.requestConfirmation({
      title: t('dayPlanner.calendar.deleteTitle'),
      message,
      confirmLabel: t('common.delete'),
      cancelLabel: t('dayPlanner.calendar.keep'),
    });
}

/** Exports the checked stops, then offers to delete the obsolete events. */
export function useExportPlanMutation(
  planId: string,
  places: readonly Place[],
): UseMutationResult<ExportOutcome, Error, void> {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const confirmDeletion = useEventDeletionConfirmation();

  return useLibraryMutation(
    'dayPlans',
    async (library) => {
      const context = { calendar, library, places, t };
      const result = await exportSelectedStops(context, planId);
      const count = result.obsoleteEventCount;
      const isConfirmed =
        count > 0 && (await confirmDeletion(t('dayPlanner.calendar.deleteObsolete', { count })));
      const deletedEventCount = isConfirmed
        ? await deleteStopEvents(context, planId, 'obsolete')
        : 0;
      return { ...result, deletedEventCount };
    },
    INLINE_ERROR_META,
  );
}

/** Offers to delete the events of a plan that is about to be deleted, when it has been exported. */
export function useDeletePlanEventsMutation(
  planId: string,
  places: readonly Place[],
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const confirmDeletion = useEventDeletionConfirmation();

  return useLibraryMutation(
    'dayPlans',
    async (library) => {
      const plan = await getDayPlan(library, planId);
      // A plan from a backup has export dates, but no event ids.
      if (!plan || plan.eventSearchDates.length === 0) return;
      const isConfirmed = await confirmDeletion(t('dayPlanner.calendar.deleteAll'));
      if (isConfirmed) await deleteStopEvents({ calendar, library, places, t }, planId, 'all');
    },
    INLINE_ERROR_META,
  );
}

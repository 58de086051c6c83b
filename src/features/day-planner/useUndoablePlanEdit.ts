import { useTranslation } from 'react-i18next';

import { useOfferUndo } from '../../components/undo/useOfferUndo';
import { listStopRestorations, type PlanEdit } from '../../domain/library/planEdits';
import { useUpdateDayPlanMutation } from '../../queries/dayPlans';

/** Returns a function that saves an edit, and offers to undo the removal of a stop with text. */
export function useUndoablePlanEdit(planId: string): (edit: PlanEdit) => Promise<void> {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo();
  const { mutateAsync: updatePlan } = useUpdateDayPlanMutation();

  return async (edit) => {
    let restorations: PlanEdit[] = [];
    await updatePlan({
      planId,
      edit(plan) {
        const changes = edit(plan);
        restorations = listStopRestorations(plan, changes.stops ?? plan.stops);
        return changes;
      },
    });
    for (const restoration of restorations) {
      offerUndo({
        message: t('library.undo.stopRemoved'),
        undoChange: () => updatePlan({ planId, edit: restoration }),
      });
    }
  };
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DayPlanInput } from '../domain/library/dayPlan';
import { createPlan, type PlanTemplate } from '../domain/planning/planTemplate';
import { formatDate } from '../i18n/format';
import { useLanguage } from '../i18n/useLanguage';
import { useLibraryMutation } from '../queries/libraryQuery';
import { useServices } from '../services/services';
import { findTourPlan, saveDayPlan } from '../storage/library/dayPlanRepository';
import { useNavigationGuard } from './useNavigationGuard';
import { useWriteGuard } from './useWriteGuard';

interface DayPlanStarter {
  /** Creates a plan and opens it. When `template.tourId` has a plan, that one is offered first. */
  startDayPlan: (template: PlanTemplate) => void;
  isPending: boolean;
}

export function useStartDayPlan(): DayPlanStarter {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const guardNavigation = useNavigationGuard();
  const guardWrite = useWriteGuard();
  const { device, dialogs } = useServices();

  /** A dismissed dialog resolves to false, and so creates no second plan. */
  function confirmSecondPlan({ date }: DayPlanInput): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: t('dayPlanner.existingTour.title'),
      message: t('dayPlanner.existingTour.message', { date: formatDate(date, language) }),
      confirmLabel: t('dayPlanner.create'),
      cancelLabel: t('dayPlanner.existingTour.open'),
      isDestructive: false,
    });
  }

  const { mutateAsync: resolvePlanId, isPending } = useLibraryMutation(
    'dayPlans',
    async (library, template: PlanTemplate, now) => {
      const existingPlan = template.tourId ? await findTourPlan(library, template.tourId) : null;
      if (existingPlan && !(await confirmSecondPlan(existingPlan))) return existingPlan.id;
      const plan = createPlan(device.createUuid(), template, now);
      await saveDayPlan(library, plan, now);
      return plan.id;
    },
  );

  return {
    startDayPlan(template) {
      void guardWrite(
        () => resolvePlanId(template),
        (planId) => guardNavigation(() => navigation.navigate('DayPlan', { planId })),
      );
    },
    isPending,
  };
}

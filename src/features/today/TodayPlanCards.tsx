import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayPlanInput } from '../../domain/library/dayPlan';
import { buildSchedule } from '../../domain/planning/schedule';
import { formatPlanProgress, formatPlanTitle } from '../../i18n/planLabels';
import { usePlanPlacesQuery } from '../../queries/dayPlans';
import { useLibraryQuery } from '../../queries/libraryQuery';
import { useZurichDate } from '../../services/useZurichDate';
import { listDayPlansByDate } from '../../storage/library/dayPlanRepository';
import { Banner } from '../../ui/feedback/Banner';
import { useCurrentMinute } from './useCurrentMinute';

const MAX_CARD_COUNT = 3;

function TodayPlanCard({ plan }: { plan: DayPlanInput }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const { data: places, isPlaceholderData } = usePlanPlacesQuery(plan);
  const title =
    places && !isPlaceholderData
      ? formatPlanProgress(buildSchedule(plan, places), now, t)
      : t('dayPlanner.stopCount', { count: plan.stops.length });

  return (
    <Banner
      icon={CalendarDays}
      caption={t('dayPlanner.today.caption', { title: formatPlanTitle(plan, t) })}
      title={title}
      onPress={() => navigation.navigate('DayPlan', { planId: plan.id })}
    />
  );
}

/** One card for each of today's plans, with its next stop. Renders nothing on other days. */
export function TodayPlanCards(): ReactNode {
  const today = useZurichDate();
  const { data: plans } = useLibraryQuery(['dayPlans', 'list', 'byDate', today], (library) =>
    listDayPlansByDate(library, today, MAX_CARD_COUNT),
  );
  return plans?.map((plan) => <TodayPlanCard key={plan.id} plan={plan} />);
}

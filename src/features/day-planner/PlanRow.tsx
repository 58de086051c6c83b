import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DayPlanInput } from '../../domain/library/dayPlan';
import { formatDate } from '../../i18n/format';
import { formatPlanTitle } from '../../i18n/planLabels';
import { useLanguage } from '../../i18n/useLanguage';
import { usePlaceLookupQuery } from '../../queries/places';
import { ListRow, type ListRowProps } from '../../ui/lists/ListRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface PlanRowProps extends Omit<ListRowProps, 'title'> {
  plan: DayPlanInput;
  /** Replaces the names of the stops. */
  statusLabel?: string;
}

export function PlanRow({ plan, statusLabel, ...rowProps }: PlanRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const placesById = usePlaceLookupQuery().data;
  const stopNames = plan.stops
    .flatMap((stop) => stop.placeId ?? [])
    .flatMap((placeId) => placesById?.get(placeId)?.name ?? [])
    .join(', ');
  const contents = [
    t('dayPlanner.stopCount', { count: plan.stops.length }),
    statusLabel ?? stopNames,
  ]
    .filter(Boolean)
    .join(' · ');
  const dayOfMonth = plan.date.slice(-2);

  return (
    <ListRow
      title={formatPlanTitle(plan, t)}
      subtitle={`${formatDate(plan.date, language, 'full')}\n${contents}`}
      leading={
        <Text variant="screenTitle" style={styles.dayOfMonth}>
          {dayOfMonth}
        </Text>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  dayOfMonth: { alignSelf: 'flex-start', minWidth: spacing.xxl },
});

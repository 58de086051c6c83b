import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayPlan } from '../../domain/library/dayPlan';
import type { PlanEdit } from '../../domain/library/planEdits';
import type { Schedule } from '../../domain/planning/schedule';
import { getZurichDate } from '../../domain/time/zurichTime';
import { formatDate } from '../../i18n/format';
import { formatPlanTitle, formatZurichTime } from '../../i18n/planLabels';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/services';
import { useZurichDate } from '../../services/useZurichDate';
import { Notice } from '../../ui/feedback/Notice';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface PlanHeaderProps {
  plan: DayPlan;
  schedule: Schedule;
  onEdit: (edit: PlanEdit) => void;
}

export function PlanHeader({ plan, schedule, onEdit }: PlanHeaderProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DateTimePicker } = useServices();
  const today = useZurichDate();

  return (
    <>
      <ScreenTitle
        title={formatPlanTitle(plan, t)}
        variant={plan.title === '' ? 'screenTitle' : 'title'}
      />
      <View style={styles.pickers}>
        <DateTimePicker
          mode="date"
          label={t('dayPlanner.date')}
          value={plan.date}
          onChange={(date) => onEdit(() => ({ date }))}
        />
        <DateTimePicker
          mode="time"
          label={t('dayPlanner.startTime')}
          value={plan.startMinuteOfDay}
          onChange={(startMinuteOfDay) => onEdit(() => ({ startMinuteOfDay }))}
        />
      </View>
      {getZurichDate(schedule.end) < today && <Notice message={t('dayPlanner.pastDate')} />}
      {schedule.passesMidnight && (
        <Notice
          message={t('dayPlanner.passesMidnight', {
            date: formatDate(getZurichDate(schedule.end), language, 'dayAndMonth'),
            time: formatZurichTime(schedule.end),
          })}
        />
      )}
      {schedule.hasClockChange && <Notice message={t('dayPlanner.clockChange')} />}
      {plan.stops.length === 0 ? (
        <Section title={t('dayPlanner.noStopsTitle')}>
          <Text>{t('dayPlanner.noStopsMessage')}</Text>
        </Section>
      ) : (
        <Section title={t('dayPlanner.stopCount', { count: plan.stops.length })}>
          <Text variant="caption" colour="textSecondary">
            {t('dayPlanner.selectionHint')}
          </Text>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the padding inside the pickers' 48 pt touch targets.
  pickers: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.sm,
  },
});

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDayOffset, type ScheduledStop } from '../../../domain/planning/schedule';
import type { IsoDate } from '../../../domain/time/zurichTime';
import { formatZurichTime } from '../../../i18n/planLabels';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

interface StopTimesProps {
  stop: ScheduledStop;
  planDate: IsoDate;
  /** Renders the times on one line instead of in a column. */
  isInline: boolean;
}

export const StopTimes = memo(function StopTimes({
  stop,
  planDate,
  isInline,
}: StopTimesProps): ReactNode {
  const { t } = useTranslation();
  const startTime = formatZurichTime(stop.start);
  const endTime = formatZurichTime(stop.end);
  const endDayOffset = getDayOffset(planDate, stop.end);
  const label =
    endDayOffset === 0
      ? t('dayPlanner.timeSlot', { startTime, endTime })
      : t('dayPlanner.timeSlotOnLaterDay', { startTime, endTime, dayNumber: endDayOffset + 1 });

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.times, isInline && styles.inline]}
    >
      <Text variant="heading">{startTime}</Text>
      <Text colour="textSecondary">{isInline ? `– ${endTime}` : endTime}</Text>
      {endDayOffset > 0 && (
        <Text variant="caption" colour="textSecondary">{`+${endDayOffset}`}</Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  times: { paddingTop: spacing.sm },
  inline: {
    alignItems: 'baseline',
    columnGap: spacing.xxs,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});

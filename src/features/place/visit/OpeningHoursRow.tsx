import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DAYS_PER_WEEK,
  getDayHours,
  type OpeningHours,
} from '../../../domain/catalogue/openingHours';
import { findNextOpenDate } from '../../../domain/places/nextOpenDate';
import { addDays, type IsoDate } from '../../../domain/time/zurichTime';
import { formatDate } from '../../../i18n/format';
import { formatDayHours, formatTodayHours } from '../../../i18n/hoursLabels';
import { useLanguage } from '../../../i18n/useLanguage';
import { useZurichDate } from '../../../services/useZurichDate';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/lists/ListRow';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { usePalette } from '../../../ui/usePalette';

interface WeekHoursProps {
  openingHours: OpeningHours;
  today: IsoDate;
}

/** Seven days from `today`, so that a holiday or the end of a season appears on its date. */
function WeekHours({ openingHours, today }: WeekHoursProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, dayCount) => addDays(today, dayCount));

  return (
    <View style={[styles.week, { backgroundColor: palette.surface }]}>
      {dates.map((date) => (
        <View key={date} accessible style={styles.day}>
          <Text variant={date === today ? 'heading' : 'body'}>
            {formatDate(date, language, 'short')}
          </Text>
          <Text variant={date === today ? 'heading' : 'body'}>
            {formatDayHours(getDayHours(openingHours, date), t)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Today's hours in Swiss time. A press shows the week. */
export function OpeningHoursRow({ openingHours }: { openingHours: OpeningHours }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useZurichDate();
  const [isExpanded, setIsExpanded] = useState(false);
  const nextOpenDate = findNextOpenDate(openingHours, today);
  const subtitleLines = [
    nextOpenDate && t('place.hours.opensOn', { date: formatDate(nextOpenDate, language, 'full') }),
    t('place.hours.dataDate', { date: formatDate(openingHours.dataDate, language) }),
  ];

  return (
    <>
      <ListRow
        title={formatTodayHours(getDayHours(openingHours, today), t)}
        subtitle={subtitleLines.filter(Boolean).join('\n')}
        aria-expanded={isExpanded}
        accessibilityHint={t('place.hours.weekHint')}
        leading={<Icon icon={Clock} />}
        indicator={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} colour="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <WeekHours openingHours={openingHours} today={today} />}
    </>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.xxs, padding: spacing.sm },
  day: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

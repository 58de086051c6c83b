import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScheduledLeg } from '../../domain/planning/travel';
import { formatDistance } from '../../i18n/placeLabels';
import { useLanguage } from '../../i18n/useLanguage';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { TimelineRow } from './TimelineRow';

export function TravelRow({ distanceKm, durationMin }: ScheduledLeg): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const duration =
    durationMin === 0
      ? t('dayPlanner.travelUnderOneMinute')
      : t('dayPlanner.travelDuration', { durationMin });

  return (
    <TimelineRow kind="travel">
      <Text variant="caption" colour="textSecondary" style={styles.text}>
        {`${formatDistance(distanceKm ?? 0, language)} · ${duration}`}
      </Text>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  text: { paddingBottom: spacing.xs, paddingTop: spacing.sm },
});

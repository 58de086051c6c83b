import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScheduledLeg } from '../../../domain/planning/travel';
import { useLanguage } from '../../../i18n/useLanguage';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { formatLeg } from '../model/timelineLabels';
import { TimelineRow } from './TimelineRow';

export function LegRow({ leg, onPress }: { leg: ScheduledLeg; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const summary = formatLeg(leg, useLanguage(), t);
  const colour = leg.isEstimate ? 'textSecondary' : 'textPrimary';

  return (
    <TimelineRow kind="leg">
      <Touchable
        aria-label={`${t('dayPlanner.leg.label', { name: leg.destination.name })}, ${summary}`}
        onPress={onPress}
        style={styles.leg}
      >
        <Text variant="caption" colour={colour} style={styles.summary}>
          {summary}
        </Text>
        <Icon icon={ChevronRight} size={16} colour={colour} />
      </Touchable>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  leg: { alignItems: 'center', flexDirection: 'row', gap: spacing.xxs },
  summary: { flexShrink: 1 },
});

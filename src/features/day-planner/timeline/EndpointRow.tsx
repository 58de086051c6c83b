import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EndpointRole, PlanEndpoint } from '../../../domain/library/dayPlan';
import { formatZurichTime } from '../../../i18n/planLabels';
import { Touchable } from '../../../ui/controls/Touchable';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { TextButton } from '../TextButton';
import { TimelineRow, useHasTimeColumn } from './TimelineRow';

interface EndpointRowProps {
  endpointRole: EndpointRole;
  endpoint: PlanEndpoint | null;
  time: Date;
  onPress: () => void;
}

/** The plan's origin or destination, or the button that sets it. */
export function EndpointRow({
  endpointRole,
  endpoint,
  time,
  onPress,
}: EndpointRowProps): ReactNode {
  const { t } = useTranslation();
  const hasTimeColumn = useHasTimeColumn();
  if (!endpoint) {
    return (
      <TextButton label={t(`dayPlanner.${endpointRole}.add`)} icon={TrainFront} onPress={onPress} />
    );
  }

  const label = t(`dayPlanner.${endpointRole}.label`);
  const timeText = (
    <Text variant="heading" style={hasTimeColumn && styles.firstLine}>
      {formatZurichTime(time)}
    </Text>
  );
  return (
    <TimelineRow kind={endpointRole} times={timeText}>
      <Touchable
        aria-label={`${label}, ${endpoint.name}, ${formatZurichTime(time)}`}
        onPress={onPress}
        style={styles.firstLine}
      >
        {!hasTimeColumn && timeText}
        <Text variant="heading">{endpoint.name}</Text>
        <Text variant="caption" colour="textSecondary">
          {label}
        </Text>
      </Touchable>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  firstLine: { paddingTop: spacing.sm },
});

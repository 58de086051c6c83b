import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toggleStopSelection, type PlanEdit } from '../../../domain/library/planEdits';
import type { ScheduledStop } from '../../../domain/planning/schedule';
import { formatStopName } from '../../../i18n/planLabels';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

interface StopContentProps {
  stop: ScheduledStop;
  handle: ReactNode;
  /** On a narrow screen the times share the first line with the controls, above the name. */
  inlineTimes: ReactNode | null;
  onPress: () => void;
  onEdit: (edit: PlanEdit) => void;
}

/** A stop's name, checkbox and drag handle. */
export function StopContent({
  stop,
  handle,
  inlineTimes,
  onPress,
  onEdit,
}: StopContentProps): ReactNode {
  const { t } = useTranslation();
  const name = formatStopName(stop, t);
  const subtitle = [
    t('dayPlanner.duration', { durationMin: stop.durationMin }),
    stop.place?.municipality,
  ]
    .filter(Boolean)
    .join(' · ');

  const summary = (
    <Touchable
      aria-label={`${name}, ${subtitle}`}
      onPress={onPress}
      style={inlineTimes === null && styles.firstLine}
    >
      <Text variant="heading">{name}</Text>
      <Text variant="caption" colour="textSecondary">
        {subtitle}
      </Text>
    </Touchable>
  );

  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>{inlineTimes ?? summary}</View>
        <Touchable
          role="checkbox"
          aria-label={t('dayPlanner.selectStop', { name })}
          aria-checked={stop.selected}
          onPress={() => onEdit(toggleStopSelection(stop.id))}
          style={styles.checkbox}
        >
          <Icon
            icon={stop.selected ? SquareCheck : Square}
            colour={stop.selected ? 'accent' : 'controlBorder'}
          />
        </Touchable>
        {handle}
      </View>
      {inlineTimes !== null && summary}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', flexDirection: 'row' },
  fill: { flex: 1 },
  firstLine: { paddingTop: spacing.sm },
  checkbox: { alignItems: 'center', justifyContent: 'center' },
});

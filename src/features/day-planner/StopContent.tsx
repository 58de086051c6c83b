import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../domain/catalogue/place';
import type { DayPlanStopInput } from '../../domain/library/dayPlan';
import { toggleStopSelection, type PlanEdit } from '../../domain/library/planEdits';
import { formatPlaceSubtitle } from '../../i18n/placeLabels';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { StopControls } from './StopControls';

interface StopContentProps {
  stop: DayPlanStopInput;
  place: PlaceSummary;
  handle: ReactNode;
  /** On a narrow screen the times share the first line with the controls, above the name. */
  inlineTimes: ReactNode | null;
  onEdit: (edit: PlanEdit) => void;
}

/** A stop's name, checkbox and drag handle. A press on the name shows its `StopControls`. */
export function StopContent({
  stop,
  place,
  handle,
  inlineTimes,
  onEdit,
}: StopContentProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const subtitle = formatPlaceSubtitle(place, t);
  const duration = t('dayPlanner.duration', { durationMin: stop.durationMin });

  const summary = (
    <Touchable
      aria-label={`${place.name}, ${subtitle}, ${duration}`}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[styles.summary, inlineTimes === null && styles.firstLine]}
    >
      <Text variant="heading">{place.name}</Text>
      <View style={styles.captions}>
        <Text variant="caption" colour="textSecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
        <View style={styles.duration}>
          <Text variant="caption">{duration}</Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} />
        </View>
      </View>
    </Touchable>
  );

  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>{inlineTimes ?? summary}</View>
        <Touchable
          role="checkbox"
          aria-label={t('dayPlanner.selectStop', { name: place.name })}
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
      {isExpanded && <StopControls stop={stop} onEdit={onEdit} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', flexDirection: 'row' },
  fill: { flex: 1 },
  summary: { paddingBottom: spacing.xs },
  firstLine: { paddingTop: spacing.sm },
  captions: { columnGap: spacing.xs, flexDirection: 'row', flexWrap: 'wrap' },
  subtitle: { maxWidth: '100%' },
  duration: { alignItems: 'center', flexDirection: 'row' },
  checkbox: { alignItems: 'center', justifyContent: 'center' },
});

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayPlanStopInput } from '../../../domain/library/dayPlan';
import {
  changeStopDuration,
  DURATION_STEP_MINUTES,
  MAX_DURATION_MINUTES,
  type PlanEdit,
} from '../../../domain/library/planEdits';
import { IconButton } from '../../../ui/controls/IconButton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { usePalette } from '../../../ui/usePalette';

interface DurationStepperProps {
  stop: DayPlanStopInput;
  onEdit: (edit: PlanEdit) => void;
}

export function DurationStepper({ stop, onEdit }: DurationStepperProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const duration = t('dayPlanner.duration', { durationMin: stop.durationMin });
  useAnnouncement(duration);

  return (
    <View style={[styles.stepper, { backgroundColor: palette.surface }]}>
      <IconButton
        label={t('dayPlanner.shortenVisit')}
        icon={Minus}
        isDisabled={stop.durationMin <= DURATION_STEP_MINUTES}
        onPress={() => onEdit(changeStopDuration(stop.id, -DURATION_STEP_MINUTES))}
      />
      <Text variant="heading" style={styles.duration}>
        {duration}
      </Text>
      <IconButton
        label={t('dayPlanner.extendVisit')}
        icon={Plus}
        isDisabled={stop.durationMin >= MAX_DURATION_MINUTES}
        onPress={() => onEdit(changeStopDuration(stop.id, DURATION_STEP_MINUTES))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', flexDirection: 'row', marginVertical: spacing.sm },
  duration: { flex: 1, textAlign: 'center' },
});

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayPlanStopInput } from '../../domain/library/dayPlan';
import {
  changeStopDuration,
  DURATION_STEP_MINUTES,
  MAX_DURATION_MINUTES,
  removeStop,
  type PlanEdit,
} from '../../domain/library/planEdits';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { IconButton } from '../../ui/controls/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { usePalette } from '../../ui/usePalette';

interface StopControlsProps {
  stop: DayPlanStopInput;
  onEdit: (edit: PlanEdit) => void;
}

export function StopControls({ stop, onEdit }: StopControlsProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const openPlace = useOpenPlace();
  const duration = t('dayPlanner.duration', { durationMin: stop.durationMin });
  useAnnouncement(duration);

  return (
    <View style={styles.controls}>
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
      <ButtonRow>
        <Button
          label={t('dayPlanner.showPlace')}
          onPress={() => stop.placeId && openPlace(stop.placeId)}
        />
        <Button label={t('common.remove')} onPress={() => onEdit(removeStop(stop.id))} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingVertical: spacing.xxs },
  stepper: { alignItems: 'center', flexDirection: 'row' },
  duration: { flex: 1, textAlign: 'center' },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INTEGER_LIMITS } from '../../../domain/library/limits';
import { setLegDuration, type PlanEdit } from '../../../domain/library/planEdits';
import {
  estimateTravelMin,
  estimateWalkingMin,
  TRAVEL_SPEED_KMH,
  type ScheduledLeg,
} from '../../../domain/planning/travel';
import { TextField } from '../../../ui/controls/TextField';
import { TextLink } from '../../../ui/controls/TextLink';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

const { max: MAX_DURATION_MINUTES } = INTEGER_LIMITS.legDurationMin;

/** Returns null for an empty text, and undefined for an invalid one. */
function parseDurationMin(text: string): number | null | undefined {
  const digits = text.trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) && Number(digits) <= MAX_DURATION_MINUTES
    ? Number(digits)
    : undefined;
}

interface LegDurationFieldProps {
  leg: ScheduledLeg;
  onEdit: (edit: PlanEdit) => void;
}

/** Saves each change. Invalid input restores the initial value, so that "800" does not leave 80. */
export function LegDurationField({ leg, onEdit }: LegDurationFieldProps): ReactNode {
  const { t } = useTranslation();
  const [initialDurationMin] = useState(leg.isEstimate ? null : leg.durationMin);
  const [text, setText] = useState(String(initialDurationMin ?? ''));
  const estimatedMin = estimateTravelMin(leg.distanceKm);
  const walkingMin = estimateWalkingMin(leg.distanceKm);
  const errorMessage =
    parseDurationMin(text) === undefined
      ? t('dayPlanner.leg.invalidDuration', { max: MAX_DURATION_MINUTES })
      : undefined;

  function changeText(nextText: string): void {
    setText(nextText);
    const durationMin = parseDurationMin(nextText);
    onEdit(setLegDuration(leg, durationMin === undefined ? initialDurationMin : durationMin));
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t('dayPlanner.leg.durationLabel')}
        inputMode="numeric"
        placeholder={String(estimatedMin)}
        errorMessage={errorMessage}
        value={text}
        onChangeText={changeText}
      />
      {leg.distanceKm !== null && (
        <Text variant="caption" colour="textSecondary">
          {t('dayPlanner.leg.durationHint', { estimatedMin, speedKmh: TRAVEL_SPEED_KMH })}
        </Text>
      )}
      {walkingMin !== null && walkingMin !== leg.durationMin && (
        <TextLink
          label={t('dayPlanner.leg.useWalkingTime', { durationMin: walkingMin })}
          onPress={() => changeText(String(walkingMin))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
});

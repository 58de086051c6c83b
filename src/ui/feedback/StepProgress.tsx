import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../tokens';
import { usePalette } from '../usePalette';

interface StepProgressProps {
  /** States the position, such as "Question 2 of 10". */
  label: string;
  stepCount: number;
  stepIndex: number;
  /** The filled part of the current step, from 0 to 1. */
  stepFraction?: number;
  /** Short text opposite the label. */
  detail?: string;
}

/** A progress bar with one segment for each step, above its label. */
export function StepProgress({
  label,
  stepCount,
  stepIndex,
  stepFraction = 1,
  detail,
}: StepProgressProps): ReactNode {
  const palette = usePalette();
  return (
    <View>
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < stepIndex ? palette.textPrimary : palette.separator },
            ]}
          >
            {index === stepIndex && (
              <View style={{ backgroundColor: palette.accent, width: `${stepFraction * 100}%` }} />
            )}
          </View>
        ))}
      </View>
      <View style={styles.texts}>
        <Text variant="caption" colour="textSecondary" role="heading">
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" colour="textSecondary" style={styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: spacing.xxs },
  segment: { flex: 1, flexDirection: 'row', height: 3 },
  texts: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
  detail: { fontVariant: ['tabular-nums'] },
});

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { spacing } from '../tokens';
import { usePalette } from '../usePalette';
import type { Action } from './action';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  leading?: ReactNode;
  /** Adds a clear button with its own touch target. */
  clearAction?: Action;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  accessibilityLabel = label,
  leading,
  clearAction,
}: ChipProps): ReactNode {
  const palette = usePalette();
  const contentColour = isSelected ? 'background' : 'textPrimary';
  const frameColours = isSelected
    ? { backgroundColor: palette.textPrimary, borderColor: palette.textPrimary }
    : { backgroundColor: palette.background, borderColor: palette.controlBorder };

  return (
    <View style={styles.chip}>
      <View style={[StyleSheet.absoluteFill, styles.frame, frameColours]} />
      <Touchable
        aria-label={accessibilityLabel}
        aria-selected={isSelected}
        onPress={() => onPress()}
        style={[styles.target, clearAction && styles.targetBeforeClear]}
      >
        {leading}
        <Text colour={contentColour} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {clearAction && (
        <Touchable
          aria-label={clearAction.label}
          onPress={() => clearAction.onPress()}
          style={styles.target}
        >
          <Icon icon={X} size={16} colour={contentColour} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row' },
  // The frame is 40 pt high inside the 48 pt touch target.
  frame: { borderWidth: 1, bottom: spacing.xxs, top: spacing.xxs },
  target: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    padding: spacing.sm,
  },
  targetBeforeClear: { paddingRight: 0 },
  label: { fontSize: 14 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { spacing } from '../tokens';
import { usePalette } from '../usePalette';
import { Touchable } from './Touchable';

const VARIANT_COLOURS = {
  primary: { fill: 'accent', border: 'accent', content: 'background' },
  secondary: { fill: 'background', border: 'textPrimary', content: 'textPrimary' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLOURS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, border, content } = VARIANT_COLOURS[variant];
  const colourStyle = { backgroundColor: palette[fill], borderColor: palette[border] };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, colourStyle, style]}
    >
      {isBusy && <ActivityIndicator color={palette[content]} />}
      {icon && !isBusy && <Icon icon={icon} size={20} colour={content} />}
      <Text variant="heading" colour={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

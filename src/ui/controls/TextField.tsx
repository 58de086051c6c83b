import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '../Text';
import { layout, spacing, typography } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { usePalette } from '../usePalette';

/** `maxLength` is excluded because it truncates pasted text. */
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** Announced to screen readers. */
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(errorMessage);
  const colourStyle = {
    borderColor: errorMessage ? palette.accent : palette.controlBorder,
    color: palette.textPrimary,
  };

  return (
    <View style={styles.field}>
      <Text variant="captionStrong">{label}</Text>
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={errorMessage}
        placeholderTextColor={palette.textSecondary}
        style={[styles.input, inputProps.multiline && styles.multiline, colourStyle, style]}
        {...inputProps}
      />
      {errorMessage ? (
        <Text variant="caption" colour="accent">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  input: {
    borderWidth: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: layout.minTouchSize,
    padding: spacing.sm,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { validateText, type TextField as LimitedField } from '../../domain/library/limits';
import { TextField, type TextFieldProps } from '../../ui/controls/TextField';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export interface LimitedTextFieldProps extends Omit<TextFieldProps, 'errorMessage'> {
  field: LimitedField;
  value: string;
  /** An empty required field is an error only after the user has tried to save. */
  isSubmitted?: boolean;
}

/** A text field with a character counter. Text past the limit is kept and flagged. */
export function LimitedTextField({
  field,
  isSubmitted = false,
  ...textFieldProps
}: LimitedTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { length, maxLength, violation } = validateText(field, textFieldProps.value);
  const visibleViolation = violation === 'empty' && !isSubmitted ? null : violation;
  // The message omits `length`, or a screen reader would repeat it after each keystroke.
  const errorMessage = visibleViolation
    ? t(`library.textLength.${visibleViolation}`, { maxLength })
    : undefined;

  return (
    <View style={styles.field}>
      <TextField {...textFieldProps} errorMessage={errorMessage} />
      <Text
        variant="caption"
        colour={violation === 'tooLong' ? 'accent' : 'textSecondary'}
        style={styles.counter}
      >
        {t('library.textLength.counter', { length, maxLength })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  counter: { fontVariant: ['tabular-nums'] },
});

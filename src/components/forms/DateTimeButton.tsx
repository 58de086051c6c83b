import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatMinuteOfDay } from '../../domain/time/minuteOfDay';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

type DateTimeButtonProps = DateTimePickerProps & { onPress: () => void };

/** The inline part of a `DateTimePicker` on a platform that provides only a dialog. */
export function DateTimeButton({ mode, value, label, onPress }: DateTimeButtonProps): ReactNode {
  const language = useLanguage();
  const text = mode === 'date' ? formatDate(value, language, 'full') : formatMinuteOfDay(value);
  return (
    <Touchable aria-label={`${label}, ${text}`} onPress={onPress} style={styles.button}>
      <Icon icon={mode === 'date' ? Calendar : Clock} size={20} colour="textSecondary" />
      <Text style={styles.text}>{text}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  text: { flexShrink: 1, textDecorationLine: 'underline' },
});

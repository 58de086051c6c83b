import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { DateTimeButton } from '../components/forms/DateTimeButton';
import { formatMinuteOfDay, parseMinuteOfDay } from '../domain/time/minuteOfDay';
import { getSwissLocale } from '../i18n/format';
import { useLanguage } from '../i18n/useLanguage';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { layout } from '../ui/tokens';
import { usePalette } from '../ui/usePalette';

const MONDAY = 1;
/** The time picker needs a date too, but never displays it. */
const TIME_REFERENCE_DATE = '2000-01-01';

/** The system picker edits an instant. In UTC, every date and time maps to exactly one. */
function convertToInstant({ mode, value }: DateTimePickerProps): Date {
  return mode === 'date'
    ? new Date(`${value}T12:00:00Z`)
    : new Date(`${TIME_REFERENCE_DATE}T${formatMinuteOfDay(value)}:00Z`);
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  const language = useLanguage();
  const palette = usePalette();
  const pickerOptions = {
    mode: props.mode,
    value: convertToInstant(props),
    timeZoneName: 'UTC',
    onValueChange(_event: unknown, instant: Date): void {
      const timestamp = instant.toISOString();
      if (props.mode === 'date') props.onChange(timestamp.slice(0, 10));
      else props.onChange(parseMinuteOfDay(timestamp.slice(11, 16)));
    },
  };

  if (Platform.OS === 'android') {
    // The library's component would open its dialog again on each render.
    const openDialog = (): void =>
      DateTimePickerAndroid.open({ ...pickerOptions, is24Hour: true, firstDayOfWeek: MONDAY });
    return <DateTimeButton {...props} onPress={openDialog} />;
  }

  return (
    <View style={styles.container}>
      <SystemDateTimePicker
        {...pickerOptions}
        accessibilityLabel={props.label}
        accentColor={palette.accent}
        display="compact"
        locale={getSwissLocale(language)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', justifyContent: 'center', minHeight: layout.minTouchSize },
});

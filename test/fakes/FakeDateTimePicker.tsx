import { TextInput } from 'react-native';

import { formatMinuteOfDay, parseMinuteOfDay } from '../../src/domain/time/minuteOfDay';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

/** A test selects a value with `enterText(label, '2027-05-15')` or `enterText(label, '09:30')`. */
export function FakeDateTimePicker({ label, mode, value, onChange }: DateTimePickerProps) {
  return mode === 'date' ? (
    <TextInput accessibilityLabel={label} value={value} onChangeText={onChange} />
  ) : (
    <TextInput
      accessibilityLabel={label}
      value={formatMinuteOfDay(value)}
      onChangeText={(time) => onChange(parseMinuteOfDay(time))}
    />
  );
}

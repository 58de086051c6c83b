import { useRef, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { DateTimeButton } from '../src/components/forms/DateTimeButton';
import { formatMinuteOfDay, parseMinuteOfDay } from '../src/domain/time/minuteOfDay';
import type { DateTimePickerProps } from '../src/services/dateTimePicker';

/** The invisible input anchors the browser's picker to the button. */
const INPUT_STYLE: CSSProperties = {
  height: '100%',
  opacity: 0,
  pointerEvents: 'none',
  position: 'absolute',
  width: '100%',
};

export function PreviewDateTimePicker(props: DateTimePickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleChange({ validity, value }: HTMLInputElement): void {
    if (!validity.valid) return;
    if (props.mode === 'date') props.onChange(value);
    else props.onChange(parseMinuteOfDay(value));
  }

  return (
    <View style={{ maxWidth: '100%' }}>
      <DateTimeButton {...props} onPress={() => inputRef.current?.showPicker()} />
      <input
        ref={inputRef}
        aria-hidden
        aria-label={props.label}
        required
        tabIndex={-1}
        type={props.mode}
        max={props.mode === 'date' ? '9999-12-31' : undefined}
        value={props.mode === 'date' ? props.value : formatMinuteOfDay(props.value)}
        onChange={(event) => handleChange(event.target)}
        style={INPUT_STYLE}
      />
    </View>
  );
}

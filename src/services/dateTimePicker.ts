import type { ComponentType } from 'react';

import type { IsoDate } from '../domain/time/zurichTime';

interface DateModeProps {
  mode: 'date';
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

interface TimeModeProps {
  mode: 'time';
  /** Minutes after midnight, from 0 to 1439. */
  value: number;
  onChange: (minuteOfDay: number) => void;
}

/** No value is an instant, so none depends on the phone's time zone. */
export type DateTimePickerProps = (DateModeProps | TimeModeProps) & {
  /** The accessibility label. */
  label: string;
};

/** An inline control that displays `value`, and opens the system picker when it is pressed. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

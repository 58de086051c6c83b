import { MS_PER_MINUTE } from '../../../domain/time/units';
import type { IsoDate } from '../../../domain/time/zurichTime';

/** Returns the calendar date of `instant` in the device's time zone. */
export function getDeviceDate(instant: Date): IsoDate {
  const wallClockTime = new Date(instant.getTime() - instant.getTimezoneOffset() * MS_PER_MINUTE);
  return wallClockTime.toISOString().slice(0, 10);
}

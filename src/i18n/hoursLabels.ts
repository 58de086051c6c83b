import type { TFunction } from 'i18next';

import type { DayHours } from '../domain/catalogue/openingHours';
import { formatMinuteOfDay } from '../domain/time/minuteOfDay';

/** Returns, for example, `10:00–12:00, 14:00–17:00` or `Closed`. */
export function formatDayHours(hours: DayHours, t: TFunction): string {
  if (hours.status !== 'open') return t(`place.hours.${hours.status}`);
  return hours.intervals.map((interval) => interval.map(formatMinuteOfDay).join('–')).join(', ');
}

/** Returns, for example, `Open today 10:00–17:00` or `Closed today`. */
export function formatTodayHours(hours: DayHours, t: TFunction): string {
  return t(`place.hours.today.${hours.status}`, { times: formatDayHours(hours, t) });
}

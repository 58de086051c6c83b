import { getDayHours, type OpeningHours, type OpenInterval } from '../catalogue/openingHours';
import { MINUTES_PER_DAY } from '../time/units';
import {
  addDays,
  getZurichDate,
  getZurichInstant,
  getZurichMinuteOfDay,
  type IsoDate,
} from '../time/zurichTime';
import type { ScheduledStop } from './schedule';

/** `outsideHours` means that the place opens on the day, but not for the whole time slot. */
export type StopHours =
  | { status: 'open' | 'outsideHours'; intervals: OpenInterval[] }
  | { status: 'closed' }
  | { status: 'unknown' };

/** An `endMinute` above 1440 lies on the next day. */
function isOpenThroughout(
  openingHours: OpeningHours | null,
  date: IsoDate,
  [startMinute, endMinute]: OpenInterval,
): boolean {
  if (endMinute > MINUTES_PER_DAY) {
    return (
      isOpenThroughout(openingHours, date, [startMinute, MINUTES_PER_DAY]) &&
      isOpenThroughout(openingHours, addDays(date, 1), [0, endMinute - MINUTES_PER_DAY])
    );
  }
  const hours = getDayHours(openingHours, date);
  return (
    hours.status === 'open' &&
    hours.intervals.some(([opening, closing]) => opening <= startMinute && endMinute <= closing)
  );
}

export function getStopHours({ place, start, durationMin }: ScheduledStop): StopHours {
  if (!place?.openingHours) return { status: 'unknown' };
  const date = getZurichDate(start);
  const hours = getDayHours(place.openingHours, date);
  if (hours.status !== 'open') return hours;
  const startMinute = getZurichMinuteOfDay(start);
  const timeSlot: OpenInterval = [startMinute, startMinute + durationMin];
  const isOpen = isOpenThroughout(place.openingHours, date, timeSlot);
  return { status: isOpen ? 'open' : 'outsideHours', intervals: hours.intervals };
}

export function hasHoursConflict(stop: ScheduledStop): boolean {
  const { status } = getStopHours(stop);
  return status === 'closed' || status === 'outsideHours';
}

/** Returns the last start on the stop's day that ends by closing time. Null unless it is open. */
export function getLatestStart(stop: ScheduledStop): Date | null {
  const hours = getStopHours(stop);
  if (hours.status !== 'open') return null;
  const closingMinute = Math.max(...hours.intervals.map(([, endMinute]) => endMinute));
  // Hours that end at midnight can continue on the next day.
  const startMinute =
    closingMinute === MINUTES_PER_DAY ? closingMinute : closingMinute - stop.durationMin;
  return getZurichInstant(getZurichDate(stop.start), startMinute);
}

import { getDayHours, type OpeningHours, type OpenInterval } from '../catalogue/openingHours';
import { addDays, getZurichDate, getZurichMinuteOfDay, type IsoDate } from '../time/zurichTime';
import type { ScheduledStop } from './schedule';

const MINUTES_PER_DAY = 24 * 60;
/** Covers a winter closure. */
const MAX_CLOSED_DAY_COUNT = 270;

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

/** Returns the first day after the stop's own on which its place is known to be open. */
export function findNextOpenDay({
  place,
  start,
}: ScheduledStop): { date: IsoDate; intervals: OpenInterval[] } | null {
  const stopDate = getZurichDate(start);
  for (let dayOffset = 1; dayOffset <= MAX_CLOSED_DAY_COUNT; dayOffset += 1) {
    const date = addDays(stopDate, dayOffset);
    const hours = getDayHours(place?.openingHours ?? null, date);
    if (hours.status === 'open') return { date, intervals: hours.intervals };
  }
  return null;
}

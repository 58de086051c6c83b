import { getDayHours, type OpeningHours } from '../catalogue/openingHours';
import { addDays, type IsoDate } from '../time/zurichTime';

/**
 * Returns the date on which a place that is closed on `startDate` opens again. Returns null when it
 * is not closed, or when a day with unknown hours comes first, as it does at the schedule's end.
 */
export function findNextOpenDate(openingHours: OpeningHours, startDate: IsoDate): IsoDate | null {
  let date = startDate;
  while (getDayHours(openingHours, date).status === 'closed') date = addDays(date, 1);
  return date !== startDate && getDayHours(openingHours, date).status === 'open' ? date : null;
}

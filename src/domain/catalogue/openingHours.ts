import { countDaysBetween, type IsoDate } from '../time/zurichTime';

export const DAYS_PER_WEEK = 7;

/** Minutes of the day in Swiss time. `endMinute` is exclusive and at most 1440. */
export type OpenInterval = [startMinute: number, endMinute: number];

export type DayHours =
  { status: 'open'; intervals: OpenInterval[] } | { status: 'closed' } | { status: 'unknown' };

/** A schedule that the catalogue build has evaluated for two years. */
export interface OpeningHours {
  /** The date of the OpenStreetMap data, and the first day of the schedule. */
  dataDate: IsoDate;
  /** The distinct hours of a day. Empty means closed, and null means unknown. */
  dayPatterns: (OpenInterval[] | null)[];
  /** Run-length encoded periods of seven days from `dataDate`, as indexes into `dayPatterns`. */
  weekRuns: [weekCount: number, patternIndexes: number[]][];
}

function findDayPattern(openingHours: OpeningHours, date: IsoDate): OpenInterval[] | null {
  let dayOffset = countDaysBetween(openingHours.dataDate, date);
  if (dayOffset < 0) return null;
  for (const [weekCount, patternIndexes] of openingHours.weekRuns) {
    if (dayOffset < weekCount * DAYS_PER_WEEK) {
      return openingHours.dayPatterns[patternIndexes[dayOffset % DAYS_PER_WEEK] ?? -1] ?? null;
    }
    dayOffset -= weekCount * DAYS_PER_WEEK;
  }
  return null;
}

/** The hours are unknown without a schedule, and on a `date` outside it. */
export function getDayHours(openingHours: OpeningHours | null, date: IsoDate): DayHours {
  const intervals = openingHours && findDayPattern(openingHours, date);
  if (!intervals) return { status: 'unknown' };
  return intervals.length > 0 ? { status: 'open', intervals } : { status: 'closed' };
}

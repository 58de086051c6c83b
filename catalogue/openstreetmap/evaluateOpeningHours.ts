import OpeningHoursRule from 'opening_hours';

import type { CantonCode } from '../../src/domain/catalogue/canton';
import {
  DAYS_PER_WEEK,
  type OpeningHours,
  type OpenInterval,
} from '../../src/domain/catalogue/openingHours';
import type { IsoDate } from '../../src/domain/time/zurichTime';
import { splitIntoChunks } from '../chunks';

/** Two years, rounded up to whole weeks. */
const SCHEDULE_DAY_COUNT = 105 * DAYS_PER_WEEK;
const MINUTES_PER_DAY = 1440;

/** The keys of the library's table of public holidays. */
// prettier-ignore
const STATE_NAMES: Record<CantonCode, string> = {
  AG: 'Aargau', AI: 'Appenzell Innerrhoden', AR: 'Appenzell Ausserrhoden', BE: 'Bern',
  BL: 'Basel-Landschaft', BS: 'Basel-Stadt', FR: 'Freiburg', GE: 'Genf', GL: 'Glarus',
  GR: 'Graubünden', JU: 'Jura', LU: 'Luzern', NE: 'Neuenburg', NW: 'Nidwalden', OW: 'Obwalden',
  SG: 'St. Gallen', SH: 'Schaffhausen', SO: 'Solothurn', SZ: 'Schwyz', TG: 'Thurgau', TI: 'Tessin',
  UR: 'Uri', VD: 'Waadt', VS: 'Wallis', ZG: 'Zug', ZH: 'Zürich',
};

/**
 * The library guesses the sun's times and an open end (`19:00+`), lacks most school holidays (`SH`),
 * and reports `unknown` in the same way as a comment.
 */
const INDEFINITE_VALUE_PATTERN = /\b(dawn|dusk|sunrise|sunset|SH|unknown)\b|:\d\d\+/;
/** A year that is followed by opening times in the same rule. */
const DATED_OPENING_PATTERN = /\b20\d\d\b[^;]*\d:\d\d/;
const COMMENT_PATTERN = /"[^"]*"/g;

type OpenRange = ReturnType<OpeningHoursRule['getOpenIntervals']>[number];
type DayPattern = OpeningHours['dayPatterns'][number];

interface EvaluationContext {
  canton: CantonCode;
  dataDate: IsoDate;
  isMuseum: boolean;
}

// The library reads and returns dates in the process's time zone. This module uses that zone
// too, so that the result is the wall-clock time of the rule in any zone.

function getLocalMidnight(startDate: Date, dayOffset: number): Date {
  return new Date(startDate.getFullYear(), startDate.getMonth(), startDate.getDate() + dayOffset);
}

function getLocalMinute(instant: Date): number {
  return instant.getHours() * 60 + instant.getMinutes();
}

function buildDayPattern(allRanges: OpenRange[], dayStart: Date, dayEnd: Date): DayPattern {
  const [startTime, endTime] = [dayStart.getTime(), dayEnd.getTime()];
  const ranges = allRanges.filter(
    (range) => range[0].getTime() < endTime && range[1].getTime() > startTime,
  );
  const intervals: OpenInterval[] = [];
  for (const [start, end, hasOnlyComment] of ranges) {
    const startMinute = start > dayStart ? getLocalMinute(start) : 0;
    const endMinute = end < dayEnd ? getLocalMinute(end) : MINUTES_PER_DAY;
    const boundsAtMidnight = [startMinute === 0, endMinute === MINUTES_PER_DAY];
    // A rule without times covers the whole day, and a fallback comment covers the rest of it.
    if (hasOnlyComment ? boundsAtMidnight.some(Boolean) : boundsAtMidnight.every(Boolean)) continue;

    const previousInterval = intervals.at(-1);
    if (previousInterval?.[1] === startMinute) previousInterval[1] = endMinute;
    else intervals.push([startMinute, endMinute]);
  }
  return ranges.length > 0 && intervals.length === 0 ? null : intervals;
}

function listOpenRanges(value: string, canton: CantonCode, start: Date, end: Date): OpenRange[] {
  const location = { lat: 0, lon: 0, address: { country_code: 'ch', state: STATE_NAMES[canton] } };
  try {
    return new OpeningHoursRule(value, location).getOpenIntervals(start, end);
  } catch {
    // The library throws for an invalid value, in some cases only during the evaluation.
    return [];
  }
}

function evaluateDays(value: string, { canton, dataDate }: EvaluationContext): DayPattern[] {
  const start = new Date(`${dataDate}T00:00`);
  const ranges = listOpenRanges(value, canton, start, getLocalMidnight(start, SCHEDULE_DAY_COUNT));
  return Array.from({ length: SCHEDULE_DAY_COUNT }, (_, dayOffset) =>
    buildDayPattern(
      ranges,
      getLocalMidnight(start, dayOffset),
      getLocalMidnight(start, dayOffset + 1),
    ),
  );
}

function isOpenDay(pattern: DayPattern): boolean {
  return pattern !== null && pattern.length > 0;
}

/** After the last opening that a rule with a year states, a day without hours is not known to be closed. */
function markExpiredDays(
  days: DayPattern[],
  value: string,
  context: EvaluationContext,
): DayPattern[] {
  const datedRules = value
    .replace(COMMENT_PATTERN, '')
    .split(';')
    .filter((rule) => DATED_OPENING_PATTERN.test(rule));
  if (datedRules.length === 0) return days;
  const lastDatedIndex = evaluateDays(datedRules.join(';'), context).findLastIndex(isOpenDay);
  return days.map((pattern, index) =>
    index <= lastDatedIndex || isOpenDay(pattern) ? pattern : null,
  );
}

function encodeSchedule(days: DayPattern[], dataDate: IsoDate): OpeningHours {
  const patternsByKey = new Map(days.map((pattern) => [JSON.stringify(pattern), pattern]));
  const keys = [...patternsByKey.keys()];
  const patternIndexes = days.map((pattern) => keys.indexOf(JSON.stringify(pattern)));

  const weekRuns: OpeningHours['weekRuns'] = [];
  for (const week of splitIntoChunks(patternIndexes, DAYS_PER_WEEK)) {
    const previousRun = weekRuns.at(-1);
    if (previousRun?.[1].join() === week.join()) previousRun[0] += 1;
    else weekRuns.push([1, week]);
  }
  return { dataDate, dayPatterns: [...patternsByKey.values()], weekRuns };
}

/** Evaluates an `opening_hours` tag. Returns null when `value` states no opening in the schedule. */
export function evaluateOpeningHours(
  value: string,
  context: EvaluationContext,
): OpeningHours | null {
  if (INDEFINITE_VALUE_PATTERN.test(value)) return null;
  // A ruin can be accessible at all times. For a museum, `24/7` is a rule without times.
  const days =
    value === '24/7' && !context.isMuseum
      ? Array<DayPattern>(SCHEDULE_DAY_COUNT).fill([[0, MINUTES_PER_DAY]])
      : markExpiredDays(evaluateDays(value, context), value, context);
  return days.some(isOpenDay) ? encodeSchedule(days, context.dataDate) : null;
}

import type { Schedule } from '../../../domain/planning/schedule';
import { getZurichMinuteOfDay } from '../../../domain/time/zurichTime';

const LUNCH_START_RANGE = { min: 11 * 60 + 30, max: 14 * 60 };

/** Returns the index at which a lunch break fits, or null when the plan has one or no slot for it. */
export function findLunchIndex({ stops }: Schedule): number | null {
  const isLunchTime = (instant: Date): boolean => {
    const minuteOfDay = getZurichMinuteOfDay(instant);
    return minuteOfDay >= LUNCH_START_RANGE.min && minuteOfDay <= LUNCH_START_RANGE.max;
  };
  if (stops.some(({ kind, start }) => kind === 'break' && isLunchTime(start))) return null;
  const previousIndex = stops.findIndex(({ end }) => isLunchTime(end));
  return previousIndex === -1 ? null : previousIndex + 1;
}

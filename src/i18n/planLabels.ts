import type { TFunction } from 'i18next';

import type { DayPlanInput } from '../domain/library/dayPlan';
import { isUnavailable, type Schedule, type ScheduledStop } from '../domain/planning/schedule';
import { formatMinuteOfDay } from '../domain/time/minuteOfDay';
import { getZurichMinuteOfDay } from '../domain/time/zurichTime';

export function formatPlanTitle({ title }: DayPlanInput, t: TFunction): string {
  return title === '' ? t('dayPlanner.untitled') : title;
}

export function formatStopName({ kind, place, title }: ScheduledStop, t: TFunction): string {
  if (kind !== 'place') return title;
  return place?.name ?? t('common.noLongerAvailable');
}

export function formatZurichTime(instant: Date): string {
  return formatMinuteOfDay(getZurichMinuteOfDay(instant));
}

/** Returns, for example, `09:00–10:30`. */
export function formatTimeSlot({ start, end }: ScheduledStop): string {
  return `${formatZurichTime(start)}–${formatZurichTime(end)}`;
}

/** Names the next stop after `now`, or else the current one or the destination. */
export function formatPlanProgress(schedule: Schedule, now: Date, t: TFunction): string {
  const remainingStops = schedule.stops.filter((stop) => stop.end > now && !isUnavailable(stop));
  const nextStop = remainingStops.find((stop) => stop.start > now);
  const [currentStop] = remainingStops;
  const { finalLeg, end } = schedule;
  if (nextStop) {
    const time = formatZurichTime(nextStop.start);
    return t('dayPlanner.today.next', { time, name: formatStopName(nextStop, t) });
  }
  if (currentStop) {
    const time = formatZurichTime(currentStop.end);
    return t('dayPlanner.today.current', { time, name: formatStopName(currentStop, t) });
  }
  if (finalLeg && end > now) {
    const time = formatZurichTime(end);
    return t('dayPlanner.today.next', { time, name: finalLeg.destination.name });
  }
  return t('dayPlanner.today.finished');
}

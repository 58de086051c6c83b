import type { TFunction } from 'i18next';

import type { DayPlanInput } from '../domain/library/dayPlan';
import type { ScheduledStop } from '../domain/planning/schedule';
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

import type { TFunction } from 'i18next';

import type { DayPlanInput } from '../../domain/library/dayPlan';
import { formatMinuteOfDay } from '../../domain/time/minuteOfDay';
import { getZurichMinuteOfDay } from '../../domain/time/zurichTime';

export function formatPlanTitle({ title }: DayPlanInput, t: TFunction): string {
  return title === '' ? t('dayPlanner.untitled') : title;
}

export function formatZurichTime(instant: Date): string {
  return formatMinuteOfDay(getZurichMinuteOfDay(instant));
}

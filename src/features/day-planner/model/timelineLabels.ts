import type { TFunction } from 'i18next';

import { getDayHours } from '../../../domain/catalogue/openingHours';
import type { Language } from '../../../domain/language';
import { findNextOpenDate } from '../../../domain/places/nextOpenDate';
import type { ScheduledStop } from '../../../domain/planning/schedule';
import { getStopHours } from '../../../domain/planning/stopHours';
import type { ScheduledLeg } from '../../../domain/planning/travel';
import { getZurichDate } from '../../../domain/time/zurichTime';
import { formatDate } from '../../../i18n/format';
import { formatDayHours } from '../../../i18n/hoursLabels';
import { formatDistance } from '../../../i18n/placeLabels';

function formatLegDuration(leg: ScheduledLeg, t: TFunction): string {
  const { distanceKm, durationMin, isEstimate } = leg;
  if (!isEstimate) return t('dayPlanner.duration', { durationMin });
  if (distanceKm === null) return t('dayPlanner.leg.noDuration');
  return durationMin === 0
    ? t('dayPlanner.travelUnderOneMinute')
    : t('dayPlanner.travelDuration', { durationMin });
}

/** Returns, for example, `10 km · about 15 min`. Only an estimate has "about". */
export function formatLeg(leg: ScheduledLeg, language: Language, t: TFunction): string {
  const duration = formatLegDuration(leg, t);
  if (leg.distanceKm === null) return duration;
  return `${formatDistance(leg.distanceKm, language)} · ${duration}`;
}

function formatClosedDay(
  { place, start }: ScheduledStop,
  language: Language,
  t: TFunction,
): string {
  const openingHours = place?.openingHours;
  const nextOpenDate = openingHours && findNextOpenDate(openingHours, getZurichDate(start));
  if (!nextOpenDate) return t('dayPlanner.hours.closed');
  return t('dayPlanner.hours.closedUntil', {
    date: formatDate(nextOpenDate, language, 'dayAndMonth'),
    hours: formatDayHours(getDayHours(openingHours, nextOpenDate), t),
  });
}

/** For a closed day, the text gives the hours of the next open day. */
export function formatStopHours(stop: ScheduledStop, language: Language, t: TFunction): string {
  const hours = getStopHours(stop);
  if (hours.status === 'unknown') return t('dayPlanner.hours.unknown');
  if (hours.status === 'closed') return formatClosedDay(stop, language, t);
  return t(`dayPlanner.hours.${hours.status}`, {
    hours: formatDayHours({ status: 'open', intervals: hours.intervals }, t),
  });
}

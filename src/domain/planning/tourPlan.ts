import type { Place } from '../catalogue/place';
import { isInSeason, type Tour } from '../catalogue/tour';
import { addDays, type IsoDate } from '../time/zurichTime';
import { createPlan, getDefaultDate, type PlanTemplate } from './planTemplate';
import { buildSchedule, type Schedule } from './schedule';
import { hasHoursConflict } from './stopHours';

const DAYS_PER_YEAR = 365;

/** Omits a stop that is not in `places`. The planner estimates the leg that bypasses it. */
export function buildTourTemplate(
  { id, startMinuteOfDay, stopIds, stopDetails }: Tour,
  places: readonly Place[],
): Omit<PlanTemplate, 'title'> {
  const hasPlace = (placeId?: string): boolean => places.some((place) => place.id === placeId);
  const stops = stopIds.map((placeId, index) => ({
    placeId,
    durationMin: stopDetails[placeId]?.durationMin,
    travelMin: hasPlace(stopIds[index - 1]) ? stopDetails[placeId]?.travelMin : undefined,
  }));
  return { tourId: id, startMinuteOfDay, stops: stops.filter((stop) => hasPlace(stop.placeId)) };
}

/** Returns the schedule of the day plan that `tour` starts on `date`. */
export function buildTourSchedule(tour: Tour, places: readonly Place[], date: IsoDate): Schedule {
  const template = { ...buildTourTemplate(tour, places), title: '', date };
  return buildSchedule(createPlan(tour.id, template, new Date(date)), places);
}

/**
 * Returns the next date in the tour's season on which no stop is known to be closed during its time
 * slot, or the planner's default date when a year has none.
 */
export function findTourDate(tour: Tour, places: readonly Place[], now: Date): IsoDate {
  const defaultDate = getDefaultDate(tour.startMinuteOfDay, now);
  for (let dayOffset = 0; dayOffset < DAYS_PER_YEAR; dayOffset += 1) {
    const date = addDays(defaultDate, dayOffset);
    if (!isInSeason(date, tour.season)) continue;
    if (!buildTourSchedule(tour, places, date).stops.some(hasHoursConflict)) return date;
  }
  return defaultDate;
}

import type { PlaceSummary } from '../../../domain/catalogue/place';
import type { DayPlanInput, DayPlanStopInput } from '../../../domain/library/dayPlan';
import { getDistanceKm, type Coordinates } from '../../../domain/map/coordinates';
import {
  countDaysBetween,
  getZurichDate,
  getZurichInstant,
  getZurichMinuteOfDay,
  MS_PER_MINUTE,
  type IsoDate,
} from '../../../domain/time/zurichTime';

export const TRAVEL_SPEED_KMH = 40;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export interface TravelLeg {
  distanceKm: number;
  durationMin: number;
}

export interface ScheduledStop extends DayPlanStopInput {
  /** Null when the place is missing from the catalogue. */
  place: PlaceSummary | null;
  /** The travel from the previous stop that has a place. */
  arrivalLeg: TravelLeg | null;
  start: Date;
  end: Date;
}

export interface Schedule {
  stops: ScheduledStop[];
  end: Date;
  passesMidnight: boolean;
  /** True when daylight saving time starts or ends during the plan. */
  hasClockChange: boolean;
}

function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MS_PER_MINUTE);
}

function estimateTravel(origin: Coordinates, destination: Coordinates): TravelLeg {
  const distanceKm = getDistanceKm(origin, destination);
  const durationMin = Math.round((distanceKm / TRAVEL_SPEED_KMH) * MINUTES_PER_HOUR);
  return { distanceKm, durationMin };
}

/** Returns the number of Zurich calendar days from `planDate` to `instant`. */
export function getDayOffset(planDate: IsoDate, instant: Date): number {
  return countDaysBetween(planDate, getZurichDate(instant));
}

/**
 * Durations are elapsed time, so the screen and the calendar agree when the clocks change. A stop
 * whose place is not in `places` keeps its time slot.
 */
export function buildSchedule(plan: DayPlanInput, places: readonly PlaceSummary[]): Schedule {
  const planStart = getZurichInstant(plan.date, plan.startMinuteOfDay);
  const stops: ScheduledStop[] = [];
  let previousPlace: PlaceSummary | null = null;
  let end = planStart;

  for (const stop of plan.stops) {
    const place = places.find(({ id }) => id === stop.placeId) ?? null;
    const arrivalLeg = previousPlace && place ? estimateTravel(previousPlace, place) : null;
    const start = addMinutes(end, arrivalLeg?.durationMin ?? 0);
    end = addMinutes(start, stop.durationMin);
    stops.push({ ...stop, place, arrivalLeg, start, end });
    if (place) previousPlace = place;
  }

  const elapsedMin = (end.getTime() - planStart.getTime()) / MS_PER_MINUTE;
  const endWithoutClockChange = (plan.startMinuteOfDay + elapsedMin) % MINUTES_PER_DAY;
  return {
    stops,
    end,
    passesMidnight: end > getZurichInstant(plan.date, MINUTES_PER_DAY),
    hasClockChange: getZurichMinuteOfDay(end) !== endWithoutClockChange,
  };
}

export type AvailableStop = ScheduledStop & { place: PlaceSummary };

export function getAvailableStops({ stops }: Schedule): AvailableStop[] {
  return stops.filter((stop): stop is AvailableStop => stop.place !== null);
}

export function getExportableStops(schedule: Schedule): AvailableStop[] {
  return getAvailableStops(schedule).filter((stop) => stop.selected);
}

import type { Place } from '../catalogue/place';
import type { DayPlanInput, DayPlanStopInput } from '../library/dayPlan';
import { getEndpointId } from '../library/planLegs';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../time/units';
import {
  countDaysBetween,
  getZurichDate,
  getZurichInstant,
  getZurichMinuteOfDay,
  type IsoDate,
} from '../time/zurichTime';
import {
  getEndpointWaypoint,
  getPlaceWaypoint,
  scheduleLeg,
  type ScheduledLeg,
  type Waypoint,
} from './travel';

interface ResolvedStop extends DayPlanStopInput {
  /** Null for a break, a custom stop and a place that is missing from the catalogue. */
  place: Place | null;
}

export interface ScheduledStop extends ResolvedStop {
  /** Null for the first waypoint, a break and a missing place. */
  arrivalLeg: ScheduledLeg | null;
  start: Date;
  end: Date;
}

export type PlaceStop = ScheduledStop & { place: Place };

export interface Schedule {
  start: Date;
  stops: ScheduledStop[];
  /** The travel to the plan's destination. */
  finalLeg: ScheduledLeg | null;
  end: Date;
  passesMidnight: boolean;
  /** True when daylight saving time starts or ends during the plan. */
  hasClockChange: boolean;
}

/** When and where the next leg starts. */
export interface Departure {
  start: Date;
  /** Null before the first waypoint. */
  fromId: string | null;
  origin: Waypoint | null;
}

function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MS_PER_MINUTE);
}

/** Returns the number of Zurich calendar days from `planDate` to `instant`. */
export function getDayOffset(planDate: IsoDate, instant: Date): number {
  return countDaysBetween(planDate, getZurichDate(instant));
}

function getStopWaypoint({ kind, place, title }: ResolvedStop): Waypoint | null {
  if (kind === 'custom') return { name: title, location: null, transportStop: null };
  return place && getPlaceWaypoint(place);
}

function scheduleArrival(
  plan: DayPlanInput,
  { start, fromId, origin }: Departure,
  toId: string,
  destination: Waypoint | null,
): ScheduledLeg | null {
  if (fromId === null || !destination) return null;
  return scheduleLeg({ start, fromId, toId, origin, destination }, plan.legDurations);
}

export function getFirstDeparture({ date, startMinuteOfDay, origin }: DayPlanInput): Departure {
  return {
    start: getZurichInstant(date, startMinuteOfDay),
    fromId: origin && getEndpointId(origin),
    origin: origin && getEndpointWaypoint(origin),
  };
}

export function scheduleStop(
  plan: DayPlanInput,
  departure: Departure,
  stop: ResolvedStop,
): { scheduledStop: ScheduledStop; nextDeparture: Departure } {
  const waypoint = getStopWaypoint(stop);
  const arrivalLeg = scheduleArrival(plan, departure, stop.id, waypoint);
  const start = addMinutes(departure.start, arrivalLeg?.durationMin ?? 0);
  const end = addMinutes(start, stop.durationMin);
  return {
    scheduledStop: { ...stop, arrivalLeg, start, end },
    nextDeparture: {
      start: end,
      fromId: stop.kind === 'break' ? departure.fromId : stop.id,
      origin: waypoint?.location ? waypoint : departure.origin,
    },
  };
}

/**
 * Durations are elapsed time, so the screen and the calendar agree when the clocks change. A stop
 * whose place is not in `places` keeps its time slot.
 */
export function buildSchedule(plan: DayPlanInput, places: readonly Place[]): Schedule {
  const stops: ScheduledStop[] = [];
  let departure = getFirstDeparture(plan);
  const { start } = departure;

  for (const stop of plan.stops) {
    const place = places.find(({ id }) => id === stop.placeId) ?? null;
    const { scheduledStop, nextDeparture } = scheduleStop(plan, departure, { ...stop, place });
    stops.push(scheduledStop);
    departure = nextDeparture;
  }

  const { destination } = plan;
  const finalLeg =
    destination &&
    scheduleArrival(plan, departure, getEndpointId(destination), getEndpointWaypoint(destination));
  const end = addMinutes(departure.start, finalLeg?.durationMin ?? 0);
  const elapsedMin = (end.getTime() - start.getTime()) / MS_PER_MINUTE;
  const endWithoutClockChange = (plan.startMinuteOfDay + elapsedMin) % MINUTES_PER_DAY;
  return {
    start,
    stops,
    finalLeg,
    end,
    passesMidnight: end > getZurichInstant(plan.date, MINUTES_PER_DAY),
    hasClockChange: getZurichMinuteOfDay(end) !== endWithoutClockChange,
  };
}

export function listPlaceStops({ stops }: Schedule): PlaceStop[] {
  return stops.filter((stop): stop is PlaceStop => stop.place !== null);
}

/** Returns the checked stops, except those whose place is missing from the catalogue. */
export function getExportableStops({ stops }: Schedule): ScheduledStop[] {
  return stops.filter((stop) => stop.selected && !isUnavailable(stop));
}

export function isUnavailable({ kind, place }: ScheduledStop): boolean {
  return kind === 'place' && place === null;
}

export function listScheduledLegs({ stops, finalLeg }: Schedule): ScheduledLeg[] {
  return [...stops.map((stop) => stop.arrivalLeg), finalLeg].filter((leg) => leg !== null);
}

export function getRouteLengthKm(schedule: Schedule): number {
  return listScheduledLegs(schedule).reduce((sumKm, leg) => sumKm + (leg.distanceKm ?? 0), 0);
}

import type { Coordinates } from '../map/coordinates';
import type { IsoDate } from '../time/zurichTime';
import type { IsoTimestamp } from './records';

export const STOP_KINDS = ['place', 'custom', 'break'] as const;

export interface DayPlanStopInput {
  /** Unique within the plan. `placeId` is not, because a plan can visit a place twice. */
  id: string;
  kind: (typeof STOP_KINDS)[number];
  /** Null unless `kind` is `place`. */
  placeId: string | null;
  /** The title of a custom stop or a break. An empty string when `kind` is `place`. */
  title: string;
  /** An empty string when there is no note. */
  note: string;
  durationMin: number;
  /** True when the stop is checked for calendar export. */
  selected: boolean;
}

/** A public transport stop. It is copied into the plan, so that it outlives the catalogue. */
export interface PlanEndpoint extends Coordinates {
  number: number;
  name: string;
}

export type EndpointRole = 'origin' | 'destination';

/** The travel between two stops or endpoints. `listLegs` defines the ids. */
export interface Leg {
  fromId: string;
  toId: string;
}

export interface LegDuration extends Leg {
  durationMin: number;
}

/** The fields of a day plan that the planner supplies. */
export interface DayPlanInput {
  id: string;
  /** An empty string when the plan has no title. */
  title: string;
  date: IsoDate;
  /** The start of the plan in Zurich wall-clock time. Later start times are derived. */
  startMinuteOfDay: number;
  stops: DayPlanStopInput[];
  origin: PlanEndpoint | null;
  destination: PlanEndpoint | null;
  /** The user's overrides of estimated travel times. */
  legDurations: LegDuration[];
  /** The tour that the plan was started from. */
  tourId: string | null;
  /**
   * The dates on which a calendar may hold events of this plan, the latest export first. After a
   * restore, which has no event ids, they locate the events of a plan whose date has changed.
   */
  eventSearchDates: IsoDate[];
}

/** A day plan without the fields that are valid only on one device. */
export interface PortableDayPlan extends DayPlanInput {
  createdAt: IsoTimestamp;
  updatedAt: IsoTimestamp;
}

/** The values that the app last wrote to a calendar event. */
export interface WrittenEvent {
  calendarId: string;
  title: string;
  location: string;
  notes: string;
  startAt: IsoTimestamp;
  endAt: IsoTimestamp;
}

export interface StopEvent {
  stopId: string;
  calendarEventId: string;
  /** Null for an event that was exported by format version 1. */
  writtenEvent: WrittenEvent | null;
}

interface DayPlanStop extends DayPlanStopInput {
  calendarEventId: string | null;
  writtenEvent: WrittenEvent | null;
}

export interface DayPlan extends PortableDayPlan {
  stops: DayPlanStop[];
  /** The calendar events of stops that were exported and later removed from the plan. */
  removedStopEvents: StopEvent[];
  /** True when this device stores the images of the plan's places. */
  isSavedOffline: boolean;
}

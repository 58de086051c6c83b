import type { IsoDate } from '../time/zurichTime';
import type { IsoTimestamp } from './records';

export interface DayPlanStopInput {
  /** Unique within the plan. `placeId` is not, because a plan can visit a place twice. */
  id: string;
  placeId: string;
  durationMin: number;
  /** True when the stop is checked for calendar export. */
  selected: boolean;
}

/** The fields of a day plan that the planner edits. */
export interface DayPlanInput {
  id: string;
  /** An empty string when the plan has no title. */
  title: string;
  date: IsoDate;
  /** The start of the first stop in Zurich wall-clock time. Later start times are derived. */
  startMinuteOfDay: number;
  stops: DayPlanStopInput[];
}

/** A day plan without calendar event ids, which are valid only on the device that created them. */
export interface PortableDayPlan extends DayPlanInput {
  createdAt: IsoTimestamp;
  updatedAt: IsoTimestamp;
}

interface DayPlanStop extends DayPlanStopInput {
  calendarEventId: string | null;
}

export interface StopEvent {
  stopId: string;
  calendarEventId: string;
}

export interface DayPlan extends PortableDayPlan {
  stops: DayPlanStop[];
  /** The calendar events of stops that were exported and later removed from the plan. */
  removedStopEvents: StopEvent[];
}

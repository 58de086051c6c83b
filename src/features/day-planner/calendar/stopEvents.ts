import type { TFunction } from 'i18next';

import type { Place } from '../../../domain/catalogue/place';
import type { DayPlan, StopEvent, WrittenEvent } from '../../../domain/library/dayPlan';
import { buildSchedule, type ScheduledStop } from '../../../domain/planning/schedule';
import { addDays, getZurichInstant } from '../../../domain/time/zurichTime';
import type { CalendarEvent, CalendarService } from '../../../services/calendar';
import type { SqlExecutor } from '../../../storage/database';
import { clearStopEventId } from '../../../storage/library/dayPlanRepository';
import {
  buildEventInput,
  buildEventMarker,
  compareFields,
  containsAnyMarker,
  parseMarkerStopId,
  serializeEventInput,
} from './eventContent';

/** An event without a valid stored id is searched for this many days around each search date. */
const SEARCH_RADIUS_DAYS = 7;
const MIN_MATCHING_FIELD_COUNT = 2;

export interface CalendarContext {
  calendar: CalendarService;
  library: SqlExecutor;
  places: readonly Place[];
  t: TFunction;
}

/** Lists the event ids of the current and the removed stops. */
export function listStoredEvents(plan: DayPlan): StopEvent[] {
  const currentEvents = plan.stops.flatMap(({ id, calendarEventId, writtenEvent }) =>
    calendarEventId === null ? [] : { stopId: id, calendarEventId, writtenEvent },
  );
  return [...currentEvents, ...plan.removedStopEvents];
}

/**
 * Substitutes for the `WrittenEvent` that a restored plan and format version 1 lack. It omits the
 * stop's note, so that a merge adds the note to an event that does not have it.
 */
export function inferWrittenEvent(
  planId: string,
  stop: ScheduledStop,
  { calendarId }: CalendarEvent,
  t: TFunction,
): WrittenEvent {
  return serializeEventInput(calendarId, buildEventInput(planId, { ...stop, note: '' }, t));
}

function matchesWrittenEvent(event: CalendarEvent, written: WrittenEvent): boolean {
  const { title, location, times } = compareFields(event, written);
  // Most unrelated events have no location either.
  const matchingFieldCount = [title, location && written.location !== '', times].filter(
    Boolean,
  ).length;
  return event.calendarId === written.calendarId && matchingFieldCount >= MIN_MATCHING_FIELD_COUNT;
}

/** `calendarEventId` is not sufficient: after a restore, Android can assign it to an unrelated event. */
async function getVerifiedEvent(
  { calendar, places, t }: CalendarContext,
  plan: DayPlan,
  { stopId, calendarEventId, writtenEvent }: StopEvent,
): Promise<CalendarEvent | null> {
  const event = await calendar.getEvent(calendarEventId);
  if (!event) return null;
  if (containsAnyMarker(event.notes)) {
    return event.notes.includes(buildEventMarker(plan.id, stopId)) ? event : null;
  }
  const stop = buildSchedule(plan, places).stops.find(({ id }) => id === stopId);
  const written = writtenEvent ?? (stop && inferWrittenEvent(plan.id, stop, event, t));
  return written && matchesWrittenEvent(event, written) ? event : null;
}

async function listCandidateEvents(
  calendar: CalendarService,
  plan: DayPlan,
): Promise<CalendarEvent[]> {
  const events: CalendarEvent[] = [];
  for (const date of new Set([plan.date, ...plan.eventSearchDates])) {
    const startDate = getZurichInstant(addDays(date, -SEARCH_RADIUS_DAYS), 0);
    const endDate = getZurichInstant(addDays(date, SEARCH_RADIUS_DAYS + 1), 0);
    events.push(...(await calendar.listEvents(startDate, endDate)));
  }
  return events;
}

/**
 * Returns the plan's existing events by stop id, and clears each stored id that has none. The
 * search by marker finds an event whose id was never stored, was changed by a calendar sync, or was
 * not restored from a backup, even when its stop has been removed since.
 */
export async function reconcileStopEvents(
  context: CalendarContext,
  plan: DayPlan,
): Promise<Map<string, CalendarEvent>> {
  const eventsByStopId = new Map<string, CalendarEvent>();
  for (const event of await listCandidateEvents(context.calendar, plan)) {
    const stopId = parseMarkerStopId(event.notes, plan.id);
    if (stopId !== undefined && !eventsByStopId.has(stopId)) eventsByStopId.set(stopId, event);
  }
  for (const storedEvent of listStoredEvents(plan)) {
    const { stopId } = storedEvent;
    const event = await getVerifiedEvent(context, plan, storedEvent);
    if (event) eventsByStopId.set(stopId, event);
    if (!eventsByStopId.has(stopId)) await clearStopEventId(context.library, plan.id, stopId);
  }
  return eventsByStopId;
}

import type { TFunction } from 'i18next';

import type { Place } from '../../../domain/catalogue/place';
import type { DayPlan, WrittenEvent } from '../../../domain/library/dayPlan';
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

interface StopReference {
  stopId: string;
  calendarEventId: string | null;
  writtenEvent: WrittenEvent | null;
}

/** Lists the current stops, and the removed stops that have an event id. */
function listStopReferences(plan: DayPlan): StopReference[] {
  return [...plan.stops.map((stop) => ({ ...stop, stopId: stop.id })), ...plan.removedStopEvents];
}

export function listStoredEvents(plan: DayPlan): StopReference[] {
  return listStopReferences(plan).filter(({ calendarEventId }) => calendarEventId !== null);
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

/** A stored id is no proof: after a restore, Android can assign it to an unrelated event. */
async function getVerifiedEvent(
  { calendar, places, t }: CalendarContext,
  plan: DayPlan,
  { stopId, calendarEventId, writtenEvent }: StopReference,
): Promise<CalendarEvent | null> {
  const event = calendarEventId === null ? null : await calendar.getEvent(calendarEventId);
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
 * search by marker finds an event whose id was never stored, or was changed by a calendar sync.
 */
export async function reconcileStopEvents(
  context: CalendarContext,
  plan: DayPlan,
): Promise<Map<string, CalendarEvent>> {
  const candidateEvents = await listCandidateEvents(context.calendar, plan);
  const eventsByStopId = new Map<string, CalendarEvent>();
  for (const reference of listStopReferences(plan)) {
    const { stopId, calendarEventId } = reference;
    const event =
      (await getVerifiedEvent(context, plan, reference)) ??
      candidateEvents.find(({ notes }) => notes.includes(buildEventMarker(plan.id, stopId)));
    if (event) eventsByStopId.set(stopId, event);
    else if (calendarEventId !== null) await clearStopEventId(context.library, plan.id, stopId);
  }
  return eventsByStopId;
}

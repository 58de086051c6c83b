import appIdentity from '../../../domain/appIdentity.json';
import type { DayPlan } from '../../../domain/library/dayPlan';
import { addDays, getZurichInstant } from '../../../domain/time/zurichTime';
import type { CalendarEvent, CalendarService } from '../../../services/calendar';
import type { SqlExecutor } from '../../../storage/database';
import { clearStopEventId } from '../../../storage/library/dayPlanRepository';

/** An event without a valid stored id is searched for this many days around the plan's date. */
const SEARCH_RADIUS_DAYS = 7;

export interface CalendarContext {
  calendar: CalendarService;
  library: SqlExecutor;
}

interface StopReference {
  stopId: string;
  calendarEventId: string | null;
}

/**
 * Returns the text in an event's notes that proves the app created it for this stop. A stored id is
 * no proof: after a restore, Android can assign it to an unrelated event.
 */
export function buildEventMarker(planId: string, stopId: string): string {
  return `[${appIdentity.linkScheme}:${planId}/${stopId}]`;
}

/** Lists the current stops, and the removed stops that have an event id. */
function listStopReferences(plan: DayPlan): StopReference[] {
  return [
    ...plan.stops.map(({ id, calendarEventId }) => ({ stopId: id, calendarEventId })),
    ...plan.removedStopEvents,
  ];
}

export function hasStoredEvents(plan: DayPlan): boolean {
  return listStopReferences(plan).some(({ calendarEventId }) => calendarEventId !== null);
}

/**
 * Returns the plan's existing events by stop id, and clears each stored id that has none. The
 * search by marker finds an event whose id was never stored, or was changed by a calendar sync.
 */
export async function reconcileStopEvents(
  { calendar, library }: CalendarContext,
  plan: DayPlan,
): Promise<Map<string, CalendarEvent>> {
  const nearbyEvents = await calendar.listEvents(
    getZurichInstant(addDays(plan.date, -SEARCH_RADIUS_DAYS), 0),
    getZurichInstant(addDays(plan.date, SEARCH_RADIUS_DAYS + 1), 0),
  );
  const eventsByStopId = new Map<string, CalendarEvent>();
  for (const { stopId, calendarEventId } of listStopReferences(plan)) {
    const marker = buildEventMarker(plan.id, stopId);
    const storedEvent = calendarEventId === null ? null : await calendar.getEvent(calendarEventId);
    const event = [storedEvent, ...nearbyEvents].find((candidate) =>
      candidate?.notes.includes(marker),
    );
    if (event) eventsByStopId.set(stopId, event);
    else if (calendarEventId !== null) await clearStopEventId(library, plan.id, stopId);
  }
  return eventsByStopId;
}

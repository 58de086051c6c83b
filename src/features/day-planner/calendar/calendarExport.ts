import { Mutex } from 'async-mutex';
import type { TFunction } from 'i18next';

import type { Place } from '../../../domain/catalogue/place';
import type { DayPlan } from '../../../domain/library/dayPlan';
import { RecordNotFoundError } from '../../../domain/library/errors';
import {
  buildSchedule,
  getExportableStops,
  type PlaceStop,
} from '../../../domain/planning/schedule';
import type { CalendarEvent, CalendarEventInput } from '../../../services/calendar';
import {
  clearStopEventId,
  getDayPlan,
  setStopEventId,
} from '../../../storage/library/dayPlanRepository';
import { buildEventMarker, reconcileStopEvents, type CalendarContext } from './stopEvents';

interface ExportContext extends CalendarContext {
  places: readonly Place[];
  t: TFunction;
}

export interface ExportResult {
  savedEventCount: number;
  /** Has several titles when the user has moved an event to another calendar. */
  calendarTitles: string[];
  /** The number of events whose stops are unchecked or removed. They are left unchanged. */
  obsoleteEventCount: number;
}

export class CalendarPermissionError extends Error {
  override readonly name = 'CalendarPermissionError';
}

/** Two overlapping exports would each find no event, and each create one. */
const calendarMutex = new Mutex();

/** Requests permission, then runs `operation` on the stored plan and its existing events. */
function runCalendarOperation<Result>(
  context: CalendarContext,
  planId: string,
  operation: (plan: DayPlan, eventsByStopId: Map<string, CalendarEvent>) => Promise<Result>,
): Promise<Result> {
  return calendarMutex.runExclusive(async () => {
    const isGranted = await context.calendar.requestPermission();
    if (!isGranted) throw new CalendarPermissionError('Calendar permission was not granted');
    const plan = await getDayPlan(context.library, planId);
    if (!plan) throw new RecordNotFoundError('day plan', planId);
    return operation(plan, await reconcileStopEvents(context, plan));
  });
}

function isStopSelected(plan: DayPlan, stopId: string): boolean {
  return plan.stops.some((stop) => stop.id === stopId && stop.selected);
}

function buildEventInput(planId: string, stop: PlaceStop, t: TFunction): CalendarEventInput {
  const { name, municipality, canton } = stop.place;
  return {
    title: name,
    location: `${name}, ${[municipality, canton].filter(Boolean).join(' ')}`,
    notes: [
      t('dayPlanner.calendar.eventNote', { appName: t('common.appName') }),
      buildEventMarker(planId, stop.id),
    ].join('\n'),
    startDate: stop.start,
    endDate: stop.end,
  };
}

/** Returns the id of the calendar that holds the new event. */
async function createStopEvent(
  { calendar, library, t }: ExportContext,
  planId: string,
  stop: PlaceStop,
): Promise<string> {
  const calendarId = await calendar.resolveDefaultCalendarId(t('common.appName'));
  const eventId = await calendar.createEvent(calendarId, buildEventInput(planId, stop, t));
  try {
    await setStopEventId(library, planId, stop.id, eventId);
  } catch (error) {
    // Without its id, the event could not be found once the plan has moved to a distant date.
    await calendar.deleteEvent(eventId);
    throw error;
  }
  return calendarId;
}

/** Keeps the notes, which the user may have extended. Returns the id of the event's calendar. */
async function updateStopEvent(
  { calendar, library, t }: ExportContext,
  planId: string,
  stop: PlaceStop,
  event: CalendarEvent,
): Promise<string> {
  await setStopEventId(library, planId, stop.id, event.id);
  await calendar.updateEvent(event.id, { ...buildEventInput(planId, stop, t), notes: event.notes });
  return event.calendarId;
}

/** Creates or updates one event for each checked stop. After a failure it is safe to repeat. */
export function exportSelectedStops(context: ExportContext, planId: string): Promise<ExportResult> {
  return runCalendarOperation(context, planId, async (plan, eventsByStopId) => {
    const stops = getExportableStops(buildSchedule(plan, context.places));
    const calendarIds = new Set<string>();
    for (const stop of stops) {
      const event = eventsByStopId.get(stop.id);
      const calendarId = event
        ? await updateStopEvent(context, planId, stop, event)
        : await createStopEvent(context, planId, stop);
      calendarIds.add(calendarId);
    }

    const calendars = await context.calendar.listCalendars();
    const obsoleteStopIds = [...eventsByStopId.keys()].filter((id) => !isStopSelected(plan, id));
    return {
      savedEventCount: stops.length,
      calendarTitles: calendars.filter(({ id }) => calendarIds.has(id)).map(({ title }) => title),
      obsoleteEventCount: obsoleteStopIds.length,
    };
  });
}

/**
 * Deletes all events of the plan, or only the `obsolete` ones, whose stops are unchecked or
 * removed. Returns their number.
 */
export function deleteStopEvents(
  context: CalendarContext,
  planId: string,
  scope: 'all' | 'obsolete',
): Promise<number> {
  return runCalendarOperation(context, planId, async (plan, eventsByStopId) => {
    const entries = [...eventsByStopId].filter(
      ([stopId]) => scope === 'all' || !isStopSelected(plan, stopId),
    );
    for (const [stopId, event] of entries) {
      await context.calendar.deleteEvent(event.id);
      await clearStopEventId(context.library, planId, stopId);
    }
    return entries.length;
  });
}

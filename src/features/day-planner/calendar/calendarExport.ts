import { Mutex } from 'async-mutex';

import type { DayPlan } from '../../../domain/library/dayPlan';
import { RecordNotFoundError } from '../../../domain/library/errors';
import {
  buildSchedule,
  getExportableStops,
  type ScheduledStop,
} from '../../../domain/planning/schedule';
import type { CalendarEvent } from '../../../services/calendar';
import {
  clearStopEventId,
  getDayPlan,
  recordEventSearchDate,
  setStopEventId,
} from '../../../storage/library/dayPlanRepository';
import { buildEventInput, mergeUserEdits, serializeEventInput } from './eventContent';
import { inferWrittenEvent, reconcileStopEvents, type CalendarContext } from './stopEvents';

export interface ExportResult {
  savedEventCount: number;
  /** Has several titles when the user has moved an event to another calendar. */
  calendarTitles: string[];
  /** These events are left unchanged. */
  obsoleteEventCount: number;
}

interface PlanEvents {
  plan: DayPlan;
  exportableStops: ScheduledStop[];
  eventsByStopId: Map<string, CalendarEvent>;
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
  operation: (planEvents: PlanEvents) => Promise<Result>,
): Promise<Result> {
  return calendarMutex.runExclusive(async () => {
    const isGranted = await context.calendar.requestPermission();
    if (!isGranted) throw new CalendarPermissionError('Calendar permission was not granted');
    const plan = await getDayPlan(context.library, planId);
    if (!plan) throw new RecordNotFoundError('day plan', planId);
    return operation({
      plan,
      exportableStops: getExportableStops(buildSchedule(plan, context.places)),
      eventsByStopId: await reconcileStopEvents(context, plan),
    });
  });
}

/** An event is obsolete when its stop is unchecked or removed, or its place is unavailable. */
function listObsoleteEvents({
  exportableStops,
  eventsByStopId,
}: PlanEvents): [stopId: string, event: CalendarEvent][] {
  return [...eventsByStopId].filter(([stopId]) => !exportableStops.some(({ id }) => id === stopId));
}

/** Returns the id of the calendar that holds the new event. */
async function createStopEvent(
  { calendar, library, t }: CalendarContext,
  plan: DayPlan,
  stop: ScheduledStop,
): Promise<string> {
  const planned = buildEventInput(plan.id, stop, t);
  const calendarId = await calendar.resolveDefaultCalendarId(t('common.appName'));
  const eventId = await calendar.createEvent(calendarId, planned);
  const writtenEvent = serializeEventInput(calendarId, planned);
  try {
    await setStopEventId(library, plan.id, stop.id, eventId, writtenEvent);
  } catch (error) {
    // Without its id, the event could not be found once its stop is removed.
    await calendar.deleteEvent(eventId);
    throw error;
  }
  return calendarId;
}

/** Returns the id of the event's calendar. */
async function updateStopEvent(
  { calendar, library, t }: CalendarContext,
  plan: DayPlan,
  stop: ScheduledStop,
  event: CalendarEvent,
): Promise<string> {
  const planned = buildEventInput(plan.id, stop, t);
  const previous =
    plan.stops.find(({ id }) => id === stop.id)?.writtenEvent ??
    inferWrittenEvent(plan.id, stop, event, t);
  await calendar.updateEvent(event.id, mergeUserEdits(event, previous, planned));
  // The record omits the user's edits, so that the next export detects them again.
  const writtenEvent = serializeEventInput(event.calendarId, planned);
  await setStopEventId(library, plan.id, stop.id, event.id, writtenEvent);
  return event.calendarId;
}

/** Creates or updates one event for each checked stop. After a failure it is safe to repeat. */
export function exportSelectedStops(
  context: CalendarContext,
  planId: string,
): Promise<ExportResult> {
  return runCalendarOperation(context, planId, async (planEvents) => {
    const { plan, exportableStops, eventsByStopId } = planEvents;
    await recordEventSearchDate(context.library, plan);
    const calendarIds = new Set<string>();
    for (const stop of exportableStops) {
      const event = eventsByStopId.get(stop.id);
      const calendarId = event
        ? await updateStopEvent(context, plan, stop, event)
        : await createStopEvent(context, plan, stop);
      calendarIds.add(calendarId);
    }

    const calendars = await context.calendar.listCalendars();
    return {
      savedEventCount: exportableStops.length,
      calendarTitles: calendars.filter(({ id }) => calendarIds.has(id)).map(({ title }) => title),
      obsoleteEventCount: listObsoleteEvents(planEvents).length,
    };
  });
}

/** Returns the number of deleted events. */
export function deleteStopEvents(
  context: CalendarContext,
  planId: string,
  scope: 'all' | 'obsolete',
): Promise<number> {
  return runCalendarOperation(context, planId, async (planEvents) => {
    const entries =
      scope === 'all' ? [...planEvents.eventsByStopId] : listObsoleteEvents(planEvents);
    for (const [stopId, event] of entries) {
      await context.calendar.deleteEvent(event.id);
      await clearStopEventId(context.library, planId, stopId);
    }
    return entries.length;
  });
}

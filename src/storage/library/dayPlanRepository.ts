import type {
  DayPlan,
  DayPlanInput,
  PortableDayPlan,
  StopEvent,
  WrittenEvent,
} from '../../domain/library/dayPlan';
import { RecordNotFoundError } from '../../domain/library/errors';
import { COUNT_LIMITS } from '../../domain/library/limits';
import { validatePlan } from '../../domain/library/validatePlan';
import type { IsoDate } from '../../domain/time/zurichTime';
import type { Database, SqlExecutor } from '../database';
import { ALL_ROWS, type RowRange } from './rowRange';
import { ADVANCE_UPDATED_AT } from './updatedAt';

interface DayPlanRow {
  planJson: string;
}

const SELECT_PLANS = `SELECT json_object('id', id, 'title', title, 'date', date,
  'startMinuteOfDay', start_minute_of_day, 'stops', json(stops), 'origin', json(origin),
  'destination', json(destination), 'legDurations', json(leg_durations), 'tourId', tour_id,
  'eventSearchDates', json(event_search_dates), 'createdAt', created_at, 'updatedAt', updated_at
) AS planJson FROM day_plans`;

function parseRow({ planJson }: DayPlanRow): PortableDayPlan {
  return JSON.parse(planJson) as PortableDayPlan;
}

/** Returns the plan with the latest date first. */
export async function listDayPlans(
  database: SqlExecutor,
  { limit, offset } = ALL_ROWS,
): Promise<PortableDayPlan[]> {
  const rows = await database.query<DayPlanRow>(
    `${SELECT_PLANS} ORDER BY date DESC, created_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map(parseRow);
}

/** Returns the plans from `today` on, the soonest first, and then past plans, the latest first. */
export async function listDayPlansUpcomingFirst(
  database: SqlExecutor,
  today: IsoDate,
  { limit, offset }: RowRange,
): Promise<PortableDayPlan[]> {
  const order =
    'ORDER BY iif(date >= ?, date, NULL) NULLS LAST, date DESC, created_at DESC, rowid DESC';
  // The subquery sorts only index entries, which is four times faster than sorting whole rows.
  const rows = await database.query<DayPlanRow>(
    `${SELECT_PLANS} WHERE rowid IN (SELECT rowid FROM day_plans ${order} LIMIT ? OFFSET ?) ${order}`,
    [today, limit, offset, today],
  );
  return rows.map(parseRow);
}

/** Returns at most `limit` plans of `date` that have a stop, the earliest start first. */
export async function listDayPlansByDate(
  database: SqlExecutor,
  date: IsoDate,
  limit: number,
): Promise<PortableDayPlan[]> {
  const rows = await database.query<DayPlanRow>(
    `${SELECT_PLANS} WHERE date = ? AND json_array_length(stops) > 0
     ORDER BY start_minute_of_day, rowid LIMIT ?`,
    [date, limit],
  );
  return rows.map(parseRow);
}

/** Of the plans that were started from `tourId`, returns the one with the latest date. */
export async function findTourPlan(
  database: SqlExecutor,
  tourId: string,
): Promise<PortableDayPlan | null> {
  const [row] = await database.query<DayPlanRow>(
    `${SELECT_PLANS} WHERE tour_id = ? ORDER BY date DESC, rowid DESC LIMIT 1`,
    [tourId],
  );
  return row ? parseRow(row) : null;
}

async function listStopEvents(database: SqlExecutor, planId: string): Promise<StopEvent[]> {
  const rows = await database.query<Record<keyof StopEvent, string>>(
    `SELECT stop_id AS stopId, calendar_event_id AS calendarEventId, written_event AS writtenEvent
     FROM stop_events WHERE plan_id = ? ORDER BY rowid`,
    [planId],
  );
  return rows.map((row) => ({
    ...row,
    writtenEvent: JSON.parse(row.writtenEvent) as WrittenEvent | null,
  }));
}

async function isPlanSavedOffline(database: SqlExecutor, id: string): Promise<boolean> {
  const rows = await database.query('SELECT 1 FROM day_plans WHERE id = ? AND is_saved_offline', [
    id,
  ]);
  return rows.length > 0;
}

export async function getDayPlan(database: SqlExecutor, id: string): Promise<DayPlan | null> {
  const [row] = await database.query<DayPlanRow>(`${SELECT_PLANS} WHERE id = ?`, [id]);
  if (!row) return null;
  const plan = parseRow(row);
  const events = await listStopEvents(database, id);
  const stopIds = new Set(plan.stops.map((stop) => stop.id));
  return {
    ...plan,
    stops: plan.stops.map((stop) => {
      const event = events.find(({ stopId }) => stopId === stop.id);
      return {
        ...stop,
        calendarEventId: event?.calendarEventId ?? null,
        writtenEvent: event?.writtenEvent ?? null,
      };
    }),
    removedStopEvents: events.filter((event) => !stopIds.has(event.stopId)),
    isSavedOffline: await isPlanSavedOffline(database, id),
  };
}

/**
 * Every write of a plan passes through here, and none changes a calendar event id. Rejects with
 * `TextLengthError`, `CapacityError` or `RangeError`.
 */
export async function upsertDayPlans(
  database: SqlExecutor,
  plans: PortableDayPlan[],
): Promise<void> {
  await database.execute(
    `INSERT INTO day_plans (id, title, date, start_minute_of_day, stops, origin, destination,
       leg_durations, tour_id, event_search_dates, created_at, updated_at)
     SELECT value ->> 'id', value ->> 'title', value ->> 'date', value ->> 'startMinuteOfDay',
       value -> 'stops', value -> 'origin', value -> 'destination', value -> 'legDurations',
       value ->> 'tourId', value -> 'eventSearchDates', value ->> 'createdAt', value ->> 'updatedAt'
     FROM jsonb_each(?) ORDER BY key
     ON CONFLICT DO UPDATE SET title = excluded.title, date = excluded.date,
       start_minute_of_day = excluded.start_minute_of_day, stops = excluded.stops,
       origin = excluded.origin, destination = excluded.destination,
       leg_durations = excluded.leg_durations, tour_id = excluded.tour_id,
       event_search_dates = excluded.event_search_dates, ${ADVANCE_UPDATED_AT}`,
    [JSON.stringify(plans.map(validatePlan))],
  );
}

/** Creates the plan, or replaces its editable fields. */
export function saveDayPlan(database: SqlExecutor, plan: DayPlanInput, now: Date): Promise<void> {
  const timestamp = now.toISOString();
  return upsertDayPlans(database, [{ ...plan, createdAt: timestamp, updatedAt: timestamp }]);
}

/** Applies `getChanges` to the stored plan in one transaction, so concurrent edits all persist. */
export function updateDayPlan(
  database: Database,
  id: string,
  getChanges: (plan: DayPlan) => Partial<Omit<DayPlanInput, 'id'>>,
  now: Date,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const plan = await getDayPlan(transaction, id);
    if (!plan) throw new RecordNotFoundError('day plan', id);
    await saveDayPlan(transaction, { ...plan, ...getChanges(plan) }, now);
  });
}

export function setPlanSavedOffline(
  database: SqlExecutor,
  id: string,
  isSavedOffline: boolean,
): Promise<void> {
  return database.execute('UPDATE day_plans SET is_saved_offline = ? WHERE id = ?', [
    Number(isSavedOffline),
    id,
  ]);
}

/** Records the plan's date before an export. This is not an edit, so `updatedAt` stays. */
export function recordEventSearchDate(database: SqlExecutor, plan: DayPlanInput): Promise<void> {
  const dates = [...new Set([plan.date, ...plan.eventSearchDates])];
  return database.execute('UPDATE day_plans SET event_search_dates = ? WHERE id = ?', [
    JSON.stringify(dates.slice(0, COUNT_LIMITS.eventSearchDates)),
    plan.id,
  ]);
}

/** Also accepts a stop that was removed while the calendar was creating its event. */
export function setStopEventId(
  database: SqlExecutor,
  planId: string,
  stopId: string,
  calendarEventId: string,
  writtenEvent: WrittenEvent | null = null,
): Promise<void> {
  return database.execute(
    `INSERT OR REPLACE INTO stop_events (plan_id, stop_id, calendar_event_id, written_event)
     VALUES (?, ?, ?, ?)`,
    [planId, stopId, calendarEventId, JSON.stringify(writtenEvent)],
  );
}

export function clearStopEventId(
  database: SqlExecutor,
  planId: string,
  stopId: string,
): Promise<void> {
  return database.execute('DELETE FROM stop_events WHERE plan_id = ? AND stop_id = ?', [
    planId,
    stopId,
  ]);
}

/** Also deletes the plan's event ids. The events remain in the calendar. */
export function deleteDayPlan(database: SqlExecutor, id: string): Promise<void> {
  return database.execute('DELETE FROM day_plans WHERE id = ?', [id]);
}

import type {
  DayPlan,
  DayPlanInput,
  DayPlanStopInput,
  PortableDayPlan,
  StopEvent,
} from '../../domain/library/dayPlan';
import { RecordNotFoundError } from '../../domain/library/errors';
import { assertCount, assertInteger, assertIsoDate, parseText } from '../../domain/library/limits';
import type { IsoDate } from '../../domain/time/zurichTime';
import type { Database, SqlExecutor } from '../database';
import type { RowRange } from './rowRange';

type DayPlanRow = Omit<PortableDayPlan, 'stops'> & { stops: string };

const SELECT_PLANS = `SELECT id, title, date, start_minute_of_day AS startMinuteOfDay, stops,
  created_at AS createdAt, updated_at AS updatedAt FROM day_plans`;

function parseRow(row: DayPlanRow): PortableDayPlan {
  return { ...row, stops: JSON.parse(row.stops) as DayPlanStopInput[] };
}

/** Copies only the stored fields, because callers pass stops with an event id or a start time. */
function validateStop({ id, placeId, durationMin, selected }: DayPlanStopInput): DayPlanStopInput {
  assertInteger('stopDurationMin', durationMin);
  return { id, placeId, durationMin, selected };
}

function validatePlan(plan: PortableDayPlan): PortableDayPlan {
  const stopsById = new Map(plan.stops.map((stop) => [stop.id, validateStop(stop)]));
  assertCount('dayPlanStops', stopsById.size);
  assertIsoDate(plan.date);
  assertInteger('startMinuteOfDay', plan.startMinuteOfDay);
  return { ...plan, title: parseText('dayPlanTitle', plan.title), stops: [...stopsById.values()] };
}

/** Returns the plan with the latest date first. */
export async function listDayPlans(database: SqlExecutor): Promise<PortableDayPlan[]> {
  const rows = await database.query<DayPlanRow>(
    `${SELECT_PLANS} ORDER BY date DESC, created_at DESC, rowid DESC`,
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

export async function getDayPlan(database: SqlExecutor, id: string): Promise<DayPlan | null> {
  const [row] = await database.query<DayPlanRow>(`${SELECT_PLANS} WHERE id = ?`, [id]);
  if (!row) return null;
  const plan = parseRow(row);
  const events = await database.query<StopEvent>(
    `SELECT stop_id AS stopId, calendar_event_id AS calendarEventId
     FROM stop_events WHERE plan_id = ? ORDER BY rowid`,
    [id],
  );
  const eventIdsByStopId = new Map(events.map((event) => [event.stopId, event.calendarEventId]));
  const stopIds = new Set(plan.stops.map((stop) => stop.id));
  return {
    ...plan,
    stops: plan.stops.map((stop) => ({
      ...stop,
      calendarEventId: eventIdsByStopId.get(stop.id) ?? null,
    })),
    removedStopEvents: events.filter((event) => !stopIds.has(event.stopId)),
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
    `INSERT INTO day_plans (id, title, date, start_minute_of_day, stops, created_at, updated_at)
     SELECT value ->> 'id', value ->> 'title', value ->> 'date', value ->> 'startMinuteOfDay',
       value -> 'stops', value ->> 'createdAt', value ->> 'updatedAt'
     FROM jsonb_each(?) ORDER BY key
     ON CONFLICT DO UPDATE SET title = excluded.title, date = excluded.date,
       start_minute_of_day = excluded.start_minute_of_day, stops = excluded.stops,
       updated_at = max(updated_at, excluded.updated_at)`,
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

/** Also accepts a stop that was removed while the calendar was creating its event. */
export function setStopEventId(
  database: SqlExecutor,
  planId: string,
  stopId: string,
  calendarEventId: string,
): Promise<void> {
  return database.execute(
    'INSERT OR REPLACE INTO stop_events (plan_id, stop_id, calendar_event_id) VALUES (?, ?, ?)',
    [planId, stopId, calendarEventId],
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

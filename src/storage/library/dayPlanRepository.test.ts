import {
  buildDayPlan,
  buildStop,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import { CapacityError, RecordNotFoundError, TextLengthError } from '../../domain/library/errors';
import type { Database } from '../database';
import {
  clearStopEventId,
  deleteDayPlan,
  getDayPlan,
  listDayPlans,
  listDayPlansUpcomingFirst,
  saveDayPlan,
  setStopEventId,
  updateDayPlan,
} from './dayPlanRepository';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
});

const { id } = buildDayPlan();

function buildStops(count: number) {
  return Array.from({ length: count }, (_, index) => buildStop({ id: `stop-${index + 1}` }));
}

function appendStop(stopId: string) {
  const stop = buildStop({ id: stopId });
  return updateDayPlan(database, id, ({ stops }) => ({ stops: [...stops, stop] }), LATER_TIME);
}

it('stores a plan that visits one place twice', async () => {
  const plan = buildDayPlan({ stops: buildStops(2) });

  await saveDayPlan(database, plan, EARLIER_TIME);

  expect(await listDayPlans(database)).toEqual([plan]);
});

it('stores each of several concurrently appended stops once', async () => {
  await saveDayPlan(database, buildDayPlan({ stops: [] }), EARLIER_TIME);

  await Promise.all(['stop-1', 'stop-2', 'stop-1'].map(appendStop));

  expect(await getDayPlan(database, id)).toMatchObject({ stops: buildStops(2) });
});

it('rejects an update of a missing plan', async () => {
  await expect(appendStop('stop-1')).rejects.toThrow(RecordNotFoundError);
});

it.each([
  ['21 stops', { stops: buildStops(21) }, CapacityError],
  ['an over-long title', { title: 'a'.repeat(81) }, TextLengthError],
  ['a duration of 0', { stops: [buildStop({ durationMin: 0 })] }, RangeError],
  ['a start at 24:00', { startMinuteOfDay: 1440 }, RangeError],
  ['an invalid date', { date: 'Saturday' }, RangeError],
])('rejects a plan with %s', async (_, overrides, errorClass) => {
  const result = saveDayPlan(database, buildDayPlan(overrides), EARLIER_TIME);

  await expect(result).rejects.toThrow(errorClass);
});

describe('with an exported stop', () => {
  beforeEach(async () => {
    await saveDayPlan(database, buildDayPlan(), EARLIER_TIME);
    await setStopEventId(database, id, 'stop-1', 'event-1');
  });

  async function getEventId() {
    return (await getDayPlan(database, id))?.stops[0]?.calendarEventId;
  }

  it('keeps the event id when a stale copy of the plan is saved', async () => {
    const staleStop = { ...buildStop(), calendarEventId: null };

    await saveDayPlan(database, buildDayPlan({ stops: [staleStop] }), LATER_TIME);

    expect(await getEventId()).toBe('event-1');
  });

  it('replaces the event id of a recreated event', async () => {
    await setStopEventId(database, id, 'stop-1', 'event-2');

    expect(await getEventId()).toBe('event-2');
  });

  it('clears the event id', async () => {
    await clearStopEventId(database, id, 'stop-1');

    expect(await getEventId()).toBeNull();
  });

  it('retains the event id after the stop is removed', async () => {
    await saveDayPlan(database, buildDayPlan({ stops: [] }), LATER_TIME);

    expect(await getDayPlan(database, id)).toMatchObject({
      removedStopEvents: [{ stopId: 'stop-1', calendarEventId: 'event-1' }],
    });
  });

  it('deletes the event id with the plan', async () => {
    await deleteDayPlan(database, id);

    await saveDayPlan(database, buildDayPlan(), LATER_TIME);

    expect(await getEventId()).toBeNull();
  });
});

it('lists plans from today on ascending, before past plans descending', async () => {
  for (const date of ['2026-12-01', '2027-03-01', '2027-01-06', '2027-01-07']) {
    await saveDayPlan(database, buildDayPlan({ id: date, date }), EARLIER_TIME);
  }

  const plans = await listDayPlansUpcomingFirst(database, '2027-01-07', { limit: 4, offset: 0 });

  expect(plans.map((plan) => plan.date)).toEqual([
    '2027-01-07',
    '2027-03-01',
    '2027-01-06',
    '2026-12-01',
  ]);
});

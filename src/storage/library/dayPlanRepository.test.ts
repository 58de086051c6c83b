import {
  buildBreak,
  buildDayPlan,
  buildEndpoint,
  buildStop,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import { CapacityError, RecordNotFoundError, TextLengthError } from '../../domain/library/errors';
import { reorderStops } from '../../domain/library/planEdits';
import { listLegs } from '../../domain/library/planLegs';
import type { Database } from '../database';
import {
  clearStopEventId,
  deleteDayPlan,
  getDayPlan,
  listDayPlans,
  listDayPlansUpcomingFirst,
  recordEventSearchDate,
  saveDayPlan,
  setPlanSavedOffline,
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

it('stores breaks, notes, endpoints and the tour', async () => {
  const plan = buildDayPlan({
    stops: [buildStop({ note: 'Tickets booked' }), buildBreak()],
    origin: buildEndpoint(),
    destination: buildEndpoint({ number: 8500002 }),
    tourId: 'tour-1',
  });

  await saveDayPlan(database, plan, EARLIER_TIME);

  expect(await listDayPlans(database)).toEqual([plan]);
});

it('resets only the durations of the legs that a new order changes', async () => {
  const stops = buildStops(3);
  const legDurations = listLegs(buildDayPlan({ stops })).map((leg) => ({
    ...leg,
    durationMin: 20,
  }));
  await saveDayPlan(database, buildDayPlan({ stops, legDurations }), EARLIER_TIME);

  await updateDayPlan(database, id, reorderStops(['stop-3', 'stop-1', 'stop-2']), LATER_TIME);

  expect((await getDayPlan(database, id))?.legDurations).toEqual([
    { fromId: 'stop-1', toId: 'stop-2', durationMin: 20 },
  ]);
});

it('keeps a plan saved for offline use after an edit', async () => {
  await saveDayPlan(database, buildDayPlan(), EARLIER_TIME);
  await setPlanSavedOffline(database, id, true);

  await appendStop('stop-2');

  expect(await getDayPlan(database, id)).toMatchObject({ isSavedOffline: true });
});

it('records the date of an export before the earlier ones', async () => {
  const plan = buildDayPlan({ date: '2026-05-23', eventSearchDates: ['2026-05-09'] });
  await saveDayPlan(database, plan, EARLIER_TIME);

  await recordEventSearchDate(database, plan);

  expect(await listDayPlans(database)).toEqual([
    { ...plan, eventSearchDates: ['2026-05-23', '2026-05-09'] },
  ]);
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
  ['an over-long stop note', { stops: [buildStop({ note: 'a'.repeat(501) })] }, TextLengthError],
  ['a break without a title', { stops: [buildBreak({ title: '' })] }, TextLengthError],
  ['a place stop without a place', { stops: [buildStop({ placeId: null })] }, RangeError],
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

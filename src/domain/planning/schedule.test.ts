import {
  buildStops,
  buildThreeStopPlan,
  PLAN_PLACES,
} from '../../../test/builders/dayPlanFixtures';
import { buildBreak, buildEndpoint, buildStop } from '../../../test/builders/libraryBuilders';
import { parseMinuteOfDay } from '../time/minuteOfDay';
import { buildSchedule, getDayOffset, getExportableStops } from './schedule';

function schedulePlan(overrides = {}) {
  return buildSchedule(buildThreeStopPlan(overrides), PLAN_PLACES);
}

function scheduleOneStop(date, startTime) {
  return schedulePlan({
    date,
    startMinuteOfDay: parseMinuteOfDay(startTime),
    stops: buildStops(1),
  });
}

/** Formats with `Intl`, independently of the app's own time zone arithmetic. */
function formatTimeSlots({ stops }) {
  const { format } = new Intl.DateTimeFormat('en-GB', {
    timeStyle: 'short',
    timeZone: 'Europe/Zurich',
  });
  return stops.map(({ start, end }) => `${format(start)}-${format(end)}`);
}

describe('buildSchedule', () => {
  it('starts each stop after the previous stop and the travel from it', () => {
    expect(formatTimeSlots(schedulePlan())).toEqual(['09:00-10:30', '10:45-12:15', '12:30-14:00']);
  });

  it('estimates travel at 40 km/h in a straight line', () => {
    const { stops } = schedulePlan({ stops: buildStops(1, 3) });

    expect(stops.map((stop) => stop.arrivalLeg)).toMatchObject([
      null,
      { distanceKm: expect.closeTo(20, 1), durationMin: 30 },
    ]);
  });

  it('has no travel time between two visits to one place', () => {
    const schedule = schedulePlan({
      stops: [buildStop({ id: 'first' }), buildStop({ id: 'second' })],
    });

    expect(formatTimeSlots(schedule)).toEqual(['09:00-10:30', '10:30-12:00']);
  });

  it('keeps the time slot of an unavailable place', () => {
    const schedule = schedulePlan({ stops: buildStops(1, 404, 3) });

    expect(formatTimeSlots(schedule)).toEqual(['09:00-10:30', '10:30-12:00', '12:30-14:00']);
  });

  it('measures travel from the last available place', () => {
    const { stops } = schedulePlan({ stops: buildStops(1, 404, 3) });

    expect(stops[2].arrivalLeg.distanceKm).toBeCloseTo(20, 1);
  });

  it('uses the duration that the plan sets for a leg', () => {
    const legDurations = [{ fromId: 'stop-1', toId: 'stop-2', durationMin: 60 }];

    expect(formatTimeSlots(schedulePlan({ legDurations }))).toEqual([
      '09:00-10:30',
      '11:30-13:00',
      '13:15-14:45',
    ]);
  });

  it('travels after a break, with the duration of the leg that passes over it', () => {
    const schedule = schedulePlan({
      stops: buildStops(1, 2).toSpliced(1, 0, buildBreak()),
      legDurations: [{ fromId: 'stop-1', toId: 'stop-2', durationMin: 60 }],
    });

    expect(formatTimeSlots(schedule)).toEqual(['09:00-10:30', '10:30-12:00', '13:00-14:30']);
  });

  it('has no estimate for the leg to a custom stop', () => {
    const { stops } = schedulePlan({ stops: [...buildStops(1), buildBreak({ kind: 'custom' })] });

    expect(stops[1].arrivalLeg).toMatchObject({ distanceKm: null, durationMin: 0 });
  });

  it('leaves the origin at the start time', () => {
    const origin = buildEndpoint({ lat: 46.32, lon: PLAN_PLACES[0].lon });

    expect(formatTimeSlots(schedulePlan({ origin, stops: buildStops(1) }))).toEqual([
      '09:30-11:00',
    ]);
  });

  it('ends on arrival at the destination', () => {
    const destination = buildEndpoint({ lat: 46.32, lon: PLAN_PLACES[0].lon });

    expect(schedulePlan({ destination }).end).toEqual(new Date('2027-05-15T15:00+02:00'));
  });

  it('accepts a plan without stops', () => {
    expect(schedulePlan({ stops: [] })).toMatchObject({
      stops: [],
      passesMidnight: false,
      hasClockChange: false,
    });
  });

  it.each([
    ['2027-05-15', '22:30', false],
    ['2027-05-15', '22:31', true],
    ['2027-03-28', '22:31', true],
    ['2027-10-31', '22:30', false],
  ])('for 90 minutes on %s from %s, reports passesMidnight %s', (date, startTime, expected) => {
    expect(scheduleOneStop(date, startTime).passesMidnight).toBe(expected);
  });

  it.each([
    ['2027-03-28', '01:00', '01:00-03:30', true],
    ['2027-03-28', '02:30', '03:30-05:00', true],
    ['2027-03-28', '09:00', '09:00-10:30', false],
    ['2027-10-31', '01:45', '01:45-02:15', true],
    ['2027-10-31', '09:00', '09:00-10:30', false],
  ])(
    'on the daylight-saving day %s, schedules 90 minutes from %s as %s',
    (date, startTime, expectedSlot, expectedClockChange) => {
      const schedule = scheduleOneStop(date, startTime);

      expect(formatTimeSlots(schedule)).toEqual([expectedSlot]);
      expect(schedule.hasClockChange).toBe(expectedClockChange);
    },
  );
});

describe('getExportableStops', () => {
  it('omits unchecked stops and unavailable places', () => {
    const schedule = schedulePlan({
      stops: [buildStop({ selected: false }), ...buildStops(404, 3)],
    });

    expect(getExportableStops(schedule).map((stop) => stop.id)).toEqual(['stop-3']);
  });
});

describe('getDayOffset', () => {
  it.each([
    ['2027-05-15T21:59:00Z', 0],
    ['2027-05-15T22:00:00Z', 1],
  ])('counts %s as %i Zurich days after 15 May', (instant, expectedOffset) => {
    expect(getDayOffset('2027-05-15', new Date(instant))).toBe(expectedOffset);
  });
});

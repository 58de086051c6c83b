import { buildOpeningHours, buildPlace } from '../../../test/builders/catalogueBuilders';
import { getLatestStart, getStopHours } from './stopHours';

const MORNING_AND_AFTERNOON = [
  [600, 720],
  [840, 1020],
];

/** The place is closed on Mondays, such as 17 May. */
function buildVisit(localTime, openingHours = buildOpeningHours(MORNING_AND_AFTERNOON)) {
  const start = new Date(`${localTime}+02:00`);
  return { place: buildPlace({ openingHours }), start, durationMin: 90 };
}

describe('getStopHours', () => {
  it.each([
    ['2027-05-15T10:00', 'open'],
    ['2027-05-15T15:30', 'open'],
    ['2027-05-15T09:59', 'outsideHours'],
    ['2027-05-15T11:00', 'outsideHours'],
    ['2027-05-15T15:31', 'outsideHours'],
    ['2027-05-17T10:00', 'closed'],
    ['2035-05-15T10:00', 'unknown'],
  ])('reports 90 minutes from %s as %s', (localTime, expectedStatus) => {
    expect(getStopHours(buildVisit(localTime)).status).toBe(expectedStatus);
  });

  it.each([
    ['2027-05-15T23:30', 'open'],
    ['2027-05-16T23:30', 'outsideHours'],
  ])('includes the next day for a visit from %s', (localTime, expectedStatus) => {
    const visit = buildVisit(localTime, buildOpeningHours([[0, 1440]]));

    expect(getStopHours(visit).status).toBe(expectedStatus);
  });

  it('reports a place without hours as unknown', () => {
    expect(getStopHours(buildVisit('2027-05-15T10:00', null)).status).toBe('unknown');
  });
});

describe('getLatestStart', () => {
  it('is 15:30 for 90 minutes at a place that closes at 17:00', () => {
    expect(getLatestStart(buildVisit('2027-05-15T10:00'))).toEqual(
      new Date('2027-05-15T15:30+02:00'),
    );
  });

  it('is null for a closed place', () => {
    expect(getLatestStart(buildVisit('2027-05-17T10:00'))).toBeNull();
  });
});

import { findNextOpenDate } from './nextOpenDate';

const [CLOSED, OPEN, UNKNOWN] = [0, 1, 2];
const OPENING_HOURS = {
  dataDate: '2027-01-01',
  dayPatterns: [[], [[600, 1020]], null],
  weekRuns: [[1, [CLOSED, CLOSED, OPEN, CLOSED, UNKNOWN, OPEN, CLOSED]]],
};

describe('findNextOpenDate', () => {
  it.each([
    ['skips the closed days', '2027-01-01', '2027-01-03'],
    ['is null on an open day', '2027-01-03', null],
    ['is null when an unknown day comes first', '2027-01-04', null],
    ['is null when the schedule ends first', '2027-01-07', null],
  ])('%s', (_, startDate, expectedDate) => {
    expect(findNextOpenDate(OPENING_HOURS, startDate)).toBe(expectedDate);
  });
});

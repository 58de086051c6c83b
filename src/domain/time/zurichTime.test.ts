import fc from 'fast-check';

import { getZurichDate, getZurichInstant, getZurichMinuteOfDay, isIsoDate } from './zurichTime';

const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2060-01-01'),
  noInvalidDate: true,
});

function formatWithIntl(instant) {
  return instant.toLocaleString('sv-SE', { timeZone: 'Europe/Zurich' }).split(' ');
}

describe('getZurichDate', () => {
  it('equals the date from Intl for every instant', () => {
    fc.assert(
      fc.property(instants, (instant) => {
        const [expectedDate] = formatWithIntl(instant);

        expect(getZurichDate(instant)).toBe(expectedDate);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('getZurichMinuteOfDay', () => {
  it('equals the time from Intl for every instant', () => {
    fc.assert(
      fc.property(instants, (instant) => {
        const [hour, minute] = formatWithIntl(instant)[1].split(':').map(Number);

        expect(getZurichMinuteOfDay(instant)).toBe(hour * 60 + minute);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('getZurichInstant', () => {
  it.each([
    ['standard time', '2027-01-07', 9 * 60, '2027-01-07T08:00Z'],
    ['daylight saving time', '2027-07-07', 9 * 60, '2027-07-07T07:00Z'],
    ['the hour before the March transition', '2027-03-28', 90, '2027-03-28T00:30Z'],
    ['the hour skipped in March', '2027-03-28', 150, '2027-03-28T01:30Z'],
    ['the hour after the March transition', '2027-03-28', 180, '2027-03-28T01:00Z'],
    ['the hour repeated in October', '2027-10-31', 150, '2027-10-31T00:30Z'],
    ['the hour after the October transition', '2027-10-31', 180, '2027-10-31T02:00Z'],
  ])('converts a time in %s', (_period, date, minuteOfDay, expectedInstant) => {
    expect(getZurichInstant(date, minuteOfDay)).toEqual(new Date(expectedInstant));
  });
});

describe('isIsoDate', () => {
  it.each([
    ['2024-02-29', true],
    ['2026-02-29', false],
    ['2026-13-01', false],
    ['1.5.2026', false],
    ['+010000-01-01', false],
    ['', false],
  ])('returns for "%s": %s', (value, expected) => {
    expect(isIsoDate(value)).toBe(expected);
  });
});

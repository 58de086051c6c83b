import { formatMinuteOfDay, parseMinuteOfDay } from './minuteOfDay';

describe.each([
  [0, '00:00'],
  [545, '09:05'],
  [1439, '23:59'],
])('minute %i of the day', (minuteOfDay, time) => {
  it(`is formatted as ${time}`, () => {
    expect(formatMinuteOfDay(minuteOfDay)).toBe(time);
  });

  it(`is parsed from ${time}`, () => {
    expect(parseMinuteOfDay(time)).toBe(minuteOfDay);
  });
});

import { getDeviceDate } from './deviceDate';

it.each([
  ['21:50 in New York', '2027-01-08T02:50:00Z', 300, '2027-01-07'],
  ['00:30 in Tokyo', '2027-01-07T15:30:00Z', -540, '2027-01-08'],
])('returns the local date at %s', (_, time, timezoneOffset, expectedDate) => {
  const instant = new Date(time);
  jest.spyOn(instant, 'getTimezoneOffset').mockReturnValue(timezoneOffset);

  expect(getDeviceDate(instant)).toBe(expectedDate);
});

import { parseGugelmannDate } from './gugelmannDate';

it.each([
  ['exakt: 1801', { year: 1801 }],
  ['exakt: 180103', { year: 1801, month: 3 }],
  ['exakt: 18011205', { year: 1801, month: 12, day: 5 }],
  ['von: 1791, bis: 1801', { year: 1791, end: { year: 1801 } }],
  ['vor: 1801', { year: 1801, qualifier: 'before' }],
  ['vor: 182407', { year: 1824, month: 7, qualifier: 'before' }],
  ['ab: 1801', { year: 1801, qualifier: 'from' }],
  ['Unknown', null],
])('parses "%s"', (text, expectedDate) => {
  expect(parseGugelmannDate(text)).toEqual(expectedDate);
});

it('throws for an unknown qualifier', () => {
  expect(() => parseGugelmannDate('nicht: 1801')).toThrow('Unsupported date format');
});

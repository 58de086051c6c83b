import { parseLibraryDate } from './gugelmannDate';

it.each([
  ['exakt: 1801', '1801', 1801, 1801],
  ['exakt: 180103', 'März 1801', 1801, 1801],
  ['exakt: 18011205', '5. Dezember 1801', 1801, 1801],
  ['von: 1791, bis: 1801', '1791–1801', 1791, 1801],
  ['vor: 1801', 'vor 1801', null, 1801],
  ['ab: 1801', 'ab 1801', 1801, null],
  ['Unknown', '', null, null],
])('parses "%s"', (text, dateText, yearFrom, yearTo) => {
  expect(parseLibraryDate(text)).toEqual({ dateText, yearFrom, yearTo });
});

it('throws for an unknown qualifier', () => {
  expect(() => parseLibraryDate('nicht: 1801')).toThrow('Unsupported date format');
});

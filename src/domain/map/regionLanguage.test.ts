import { getRegionLanguage } from './regionLanguage';

it.each([
  ['ZH', undefined, 'de'],
  ['VD', undefined, 'fr'],
  ['TI', undefined, 'it'],
  ['VS', 7.36, 'fr'],
  ['VS', 7.99, 'de'],
  ['VS', undefined, 'de'],
])('gives canton %s at longitude %s the language %s', (canton, lon, expectedLanguage) => {
  expect(getRegionLanguage(canton, lon)).toBe(expectedLanguage);
});

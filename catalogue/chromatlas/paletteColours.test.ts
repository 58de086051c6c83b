import { readPaletteColours } from './paletteColours';

const BLACK = '#0C0A0A';

/** `fractionsByColour` has the fraction of the image for each hex colour. */
function readColour(fractionsByColour?: Record<string, number>) {
  const entries = fractionsByColour && Object.entries(fractionsByColour);
  const rows = [{ id: 'commons-Q1', p: entries?.map((entry) => [...entry, 'Name', 'Family']) }];
  const files = new Map([['palettes/test.json', Buffer.from(JSON.stringify(rows))]]);
  return readPaletteColours(files).get('wd-Q1');
}

it.each([
  [0.4, 'blue'],
  [0.05, 'brown'],
])('weights a blue sky of fraction %d over brown ground as %s', (skyFraction, expectedColour) => {
  expect(readColour({ '#5B86B8': skyFraction, '#7A5535': 1 - skyFraction })).toBe(expectedColour);
});

it.each([
  ['dark red', '#4A1018', 'red'],
  ['dark green', '#1E3A14', 'green'],
  ['dark blue', '#14285A', 'blue'],
  ['umber', '#3C2410', 'brown'],
  ['burnt sienna', '#7C4220', 'brown'],
  ['ochre', '#AC965C', 'brown'],
  ['violet', '#A060B0', 'pink'],
])('classifies %s (%s) on a black background as %s', (_name, hexColour, expectedColour) => {
  expect(readColour({ [BLACK]: 0.7, [hexColour]: 0.3 })).toBe(expectedColour);
});

it('gives no colour when no swatch stands out', () => {
  const palette = { '#909090': 0.45, '#F3E4C4': 0.3, '#7A5535': 0.2, '#5B86B8': 0.05 };

  expect(readColour(palette)).toBeUndefined();
});

it('gives no colour for a nearly black palette', () => {
  expect(readColour({ [BLACK]: 0.95, '#B5382C': 0.05 })).toBeUndefined();
});

it('gives no colour for a row without a palette', () => {
  expect(readColour()).toBeUndefined();
});

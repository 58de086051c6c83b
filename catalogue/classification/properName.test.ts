import { buildPlace } from '../../test/builders/catalogueBuilders';
import { getProperName } from './properName';

describe('getProperName', () => {
  it.each([
    ['Schloss Thun', 'Thun'],
    ['Schlössli Testwil', 'Testwil'],
    ['Château de la Bâtiaz', 'Bâtiaz'],
    ["Abbaye d'Hauterive", 'Hauterive'],
    ['Ehemaliges Kloster Interlaken', 'Interlaken'],
    ['Burgruine und Kirche Ringgenberg', 'Ringgenberg'],
    ['Orbe, ruines du château', 'Orbe'],
    ['Grossmünster Testwil', 'Grossmünster'],
  ])('reduces %s to %s', (name, expectedName) => {
    expect(getProperName(buildPlace({ name, municipality: 'Testwil' }))).toBe(expectedName);
  });

  it('keeps the whole name of a townscape', () => {
    const place = buildPlace({ category: 'townscape', name: 'Burg im Leimental' });

    expect(getProperName(place)).toBe('Burg im Leimental');
  });
});

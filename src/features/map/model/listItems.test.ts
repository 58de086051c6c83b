import { buildPlace } from '../../../../test/builders/catalogueBuilders';
import { buildListItems } from './listItems';
import { EMPTY_FILTERS } from './placeFilters';

const MINOR = buildPlace({ municipality: 'Zug', prominence: 10, lat: 46.5 });
const MAJOR = buildPlace({ municipality: 'Zug', prominence: 90, lat: 47 });
const NEAREST = buildPlace({ municipality: 'Écublens', prominence: 50, lat: 46.1 });
const ORIGIN = { lat: 46, lon: 7.63 };
const DEFAULT_OPTIONS = {
  filters: EMPTY_FILTERS,
  hasSearchText: false,
  origin: null,
  language: 'en',
};

describe('buildListItems', () => {
  it.each([
    ['puts the best known first', {}, [MAJOR, NEAREST, MINOR]],
    ['puts the nearest to an origin first', { origin: ORIGIN }, [NEAREST, MINOR, MAJOR]],
    [
      'keeps the order of a search',
      { hasSearchText: true, origin: ORIGIN },
      [MINOR, MAJOR, NEAREST],
    ],
    [
      'groups art museums by town',
      { filters: { ...EMPTY_FILTERS, categories: ['artMuseum'] } },
      ['Écublens', NEAREST, 'Zug', MAJOR, MINOR],
    ],
  ])('%s', (_, options, expectedItems) => {
    const items = buildListItems([MINOR, MAJOR, NEAREST], { ...DEFAULT_OPTIONS, ...options });

    expect(items).toEqual(expectedItems);
  });
});

import { buildPlace } from '../../../../test/builders/catalogueBuilders';
import { EMPTY_FILTERS, filterPlaces, listMatches } from './placeFilters';

/** The gallery is 16 km north of the others. */
const PLACES = [
  buildPlace({ id: 'ruin' }),
  buildPlace({ id: 'palace', categories: ['castle', 'museum'] }),
  buildPlace({ id: 'gallery', category: 'museum', isArtMuseum: true, lat: 46.9 }),
];
const OPEN_PLACE_IDS = ['gallery'];

describe('listMatches', () => {
  it('keeps the order of a search that matches every place', () => {
    const placeIds = ['gallery', 'ruin', 'palace'];

    const places = listMatches(PLACES, { placeIds, isTextBlank: false, correctedText: null });

    expect(places.map((place) => place.id)).toEqual(placeIds);
  });
});

describe('filterPlaces', () => {
  it.each([
    [{}, ['ruin', 'palace', 'gallery']],
    [{ categories: ['castle'] }, ['ruin', 'palace']],
    [{ categories: ['museum'] }, ['palace', 'gallery']],
    [{ categories: ['artMuseum'] }, ['gallery']],
    [{ isOpenToday: true }, ['gallery']],
    [{ categories: ['castle'], isOpenToday: true }, []],
  ])('applies %j', (filters, expectedIds) => {
    const { places } = filterPlaces(PLACES, { ...EMPTY_FILTERS, ...filters }, OPEN_PLACE_IDS);

    expect(places.map((place) => place.id)).toEqual(expectedIds);
  });

  it('widens the radius when no place within 10 km is open', () => {
    const area = { kind: 'nearby', origin: PLACES[0] };

    const result = filterPlaces(
      PLACES,
      { categories: [], area, isOpenToday: true },
      OPEN_PLACE_IDS,
    );

    expect(result).toEqual({ places: [PLACES[2]], radiusKm: 25 });
  });
});

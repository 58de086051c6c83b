import { buildPlace } from '../../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../../test/database/openTestCatalogue';
import { searchPlaces } from './searchPlaces';

const PLACES = [
  buildPlace({ id: 'kgs-1', name: 'Musée du test', municipality: 'Genève' }),
  buildPlace({ id: 'kgs-2', name: 'Testmuseum', municipality: 'Bern' }),
  buildPlace({ id: 'isos-1', name: 'Genève', municipality: 'Genève' }),
];

describe('searchPlaces', () => {
  it('ranks a match by name above a match by municipality', async () => {
    const database = await openTestCatalogue({ places: PLACES });

    const { placeIds } = await searchPlaces(database, 'Geneva');

    expect(placeIds).toEqual(['isos-1', 'kgs-1']);
  });

  it.each([
    ['a prominent prefix above an obscure whole word', 'kunst', 'kgs-1'],
    ['a named town above its prominent museum', 'Testau', 'isos-1'],
  ])('ranks %s', async (_description, text, expectedId) => {
    const database = await openTestCatalogue({
      places: [
        buildPlace({ id: 'kgs-1', name: 'Kunsthaus Testau', prominence: 90 }),
        buildPlace({ id: 'kgs-2', name: 'Kunst im Stall', prominence: 10 }),
        buildPlace({ id: 'isos-1', name: 'Testau', category: 'townscape', prominence: 10 }),
      ],
    });

    expect((await searchPlaces(database, text)).placeIds[0]).toBe(expectedId);
  });

  it('matches words of the name and the municipality together', async () => {
    const database = await openTestCatalogue({ places: PLACES });

    const { placeIds } = await searchPlaces(database, 'museo berna');

    expect(placeIds).toEqual(['kgs-2']);
  });

  it.each([
    ['Wallis', { canton: 'VS' }],
    ['monastero', { category: 'monastery' }],
    ['tessin museum', { canton: 'TI', category: 'museum' }],
  ] as const)('matches "%s" to a place with %j', async (text, fields) => {
    const place = buildPlace({ id: 'kgs-3', name: 'Testau', ...fields });
    const database = await openTestCatalogue({ places: [...PLACES, place] });

    const { placeIds } = await searchPlaces(database, text);

    expect(placeIds).toEqual(['kgs-3']);
  });

  it("does not match a town's name to the rest of its canton", async () => {
    const place = buildPlace({ id: 'kgs-3', municipality: 'Testwil', canton: 'BE' });
    const database = await openTestCatalogue({ places: [...PLACES, place] });

    const { placeIds } = await searchPlaces(database, 'Bern');

    expect(placeIds).toEqual(['kgs-2']);
  });
});

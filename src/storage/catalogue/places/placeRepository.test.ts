import { buildOpeningHours, buildPlace } from '../../../../test/builders/catalogueBuilders';
import { findIndexedPlaceIds, openPlaceDatabase } from '../../../../test/database/placeDatabase';
import { listSimilarWords } from '../search/indexedWords';
import {
  getPlace,
  getPlacesByIds,
  getPlaceSourceStates,
  listOpenPlaceIds,
  listPlaces,
} from './placeRepository';
import { replacePlaces } from './placeUpdate';

const CASTLE = buildPlace({ id: 'kgs-1', name: 'Zinnenburg' });
const VILLAGE = buildPlace({
  id: 'isos-1',
  name: 'Éclat',
  category: 'townscape',
  isApproximate: true,
});
const NEW_CASTLE = buildPlace({ id: 'kgs-2', name: 'Wolkenstein' });
const NEW_VERSION = { sourceId: 'kgs', date: '2026-12-01', etag: '"v2"' } as const;

describe('place queries', () => {
  it('lists places by name without regard to accents', async () => {
    const database = await openPlaceDatabase([CASTLE, VILLAGE]);

    expect(await listPlaces(database)).toMatchObject([{ name: 'Éclat' }, { name: 'Zinnenburg' }]);
  });

  it('returns every field of a place', async () => {
    const database = await openPlaceDatabase([VILLAGE]);

    expect(await getPlace(database, VILLAGE.id)).toStrictEqual(VILLAGE);
  });

  it('returns null for an unknown id', async () => {
    const database = await openPlaceDatabase([CASTLE]);

    expect(await getPlace(database, "kgs-%' OR 1 --")).toBeNull();
  });

  it('returns the known places in the order of the ids', async () => {
    const database = await openPlaceDatabase([CASTLE, VILLAGE]);

    const places = await getPlacesByIds(database, [VILLAGE.id, 'kgs-9', CASTLE.id]);

    expect(places).toEqual([VILLAGE, CASTLE]);
  });

  it('returns a place under the merged id by which it was requested', async () => {
    const database = await openPlaceDatabase([{ ...CASTLE, mergedIds: ['osm-n1'] }]);

    expect(await getPlace(database, 'osm-n1')).toEqual({
      ...CASTLE,
      id: 'osm-n1',
      mergedIds: [CASTLE.id],
    });
  });

  it('lists every category of a place', async () => {
    const database = await openPlaceDatabase([{ ...CASTLE, categories: ['castle', 'museum'] }]);

    expect(await listPlaces(database)).toMatchObject([{ categories: ['castle', 'museum'] }]);
  });

  it.each([
    ['2027-01-04', []],
    ['2027-01-05', [CASTLE.id]],
  ])('lists the places that are known to be open on %s', async (date, expectedIds) => {
    const database = await openPlaceDatabase([
      { ...CASTLE, openingHours: buildOpeningHours() },
      VILLAGE,
    ]);

    expect(await listOpenPlaceIds(database, date)).toEqual(expectedIds);
  });
});

describe('replacePlaces', () => {
  it('replaces the places of one source only', async () => {
    const database = await openPlaceDatabase([CASTLE, VILLAGE]);

    await replacePlaces(database, NEW_VERSION, [NEW_CASTLE]);

    expect(await listPlaces(database)).toMatchObject([{ id: VILLAGE.id }, { id: NEW_CASTLE.id }]);
  });

  it('replaces the search text', async () => {
    const database = await openPlaceDatabase([CASTLE]);

    await replacePlaces(database, NEW_VERSION, [NEW_CASTLE]);

    expect(await findIndexedPlaceIds(database, 'zinnenburg OR wolkenstein')).toEqual([
      NEW_CASTLE.id,
    ]);
  });

  it('updates the word list that corrects typing errors', async () => {
    const database = await openPlaceDatabase([CASTLE]);

    await replacePlaces(database, NEW_VERSION, [NEW_CASTLE]);

    expect(await listSimilarWords(database, 'place_search', 'wolkensten')).toEqual(['wolkenstein']);
  });

  it('saves the date and the ETag', async () => {
    const database = await openPlaceDatabase([CASTLE]);

    await replacePlaces(database, NEW_VERSION, [NEW_CASTLE]);

    expect(await getPlaceSourceStates(database)).toContainEqual({ ...NEW_VERSION, placeCount: 1 });
  });

  it('keeps the places, the date and the ETag when a write fails', async () => {
    const database = await openPlaceDatabase([CASTLE]);
    const savedStates = await getPlaceSourceStates(database);

    const replacement = replacePlaces(database, NEW_VERSION, [NEW_CASTLE, NEW_CASTLE]);

    await expect(replacement).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_PRIMARYKEY' });
    expect(await getPlace(database, CASTLE.id)).toEqual(CASTLE);
    expect(await getPlaceSourceStates(database)).toEqual(savedStates);
  });
});

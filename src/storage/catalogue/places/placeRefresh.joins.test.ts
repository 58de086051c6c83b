import {
  buildOpeningHours,
  buildPlace,
  buildTransportStop,
  buildWork,
} from '../../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../../test/database/openTestCatalogue';
import { buildPlaceSnapshot, openPlaceDatabase } from '../../../../test/database/placeDatabase';
import { createFakePlacesSource } from '../../../../test/fakes/fakePlacesSource';
import { createFakeSnapshot } from '../../../../test/fakes/fakeSnapshot';
import { importSnapshotPlaces } from '../import/placeImport';
import { listWorksByPlaces } from '../workRepository';
import { refreshPlaces } from './placeRefresh';
import { getPlace, listPlaces } from './placeRepository';
import { importTransportStops } from './transportStopRepository';

const VISITOR_INFORMATION = {
  website: 'https://example.ch/',
  openingHours: buildOpeningHours(),
  hasFee: false,
  isArtMuseum: true,
  prominence: 80,
  nearestStop: { number: 8500009, name: 'Testwil, Post', distanceKm: 0.2 },
};
const MUSEUM = buildPlace({
  id: 'osm-n1',
  category: 'museum',
  name: 'Fondation Muster',
  ...VISITOR_INFORMATION,
});
const CASTLE_MUSEUM = buildPlace({
  categories: ['castle', 'museum'],
  mergedIds: ['osm-n2'],
  ...VISITOR_INFORMATION,
});
const COLLECTION_RECORD = buildPlace({
  id: 'kgs-9',
  category: 'museum',
  name: 'Sammlung der Fondation Muster',
  description: 'Sammlung',
});

async function refreshWith(database, records, date = '2026-12-01') {
  const source = createFakePlacesSource('kgs');
  source.setPlaces(records, { date });
  expect(await refreshPlaces(database, [source])).toMatchObject([{ status: 'updated' }]);
}

describe('a refresh', () => {
  it('keeps a museum that only OpenStreetMap lists', async () => {
    const database = await openPlaceDatabase([MUSEUM]);

    await refreshWith(database, [buildPlace()]);

    expect(await getPlace(database, MUSEUM.id)).toEqual(MUSEUM);
  });

  it('updates the facts of a listed place and keeps its visitor information', async () => {
    const database = await openPlaceDatabase([CASTLE_MUSEUM]);

    await refreshWith(database, [buildPlace({ description: 'Neu' })]);

    expect(await getPlace(database, CASTLE_MUSEUM.id)).toEqual({
      ...CASTLE_MUSEUM,
      description: 'Neu',
      updatedAt: '2026-12-01',
    });
  });

  it('keeps a joined museum whose object the inventory no longer lists', async () => {
    const database = await openPlaceDatabase([CASTLE_MUSEUM]);

    await refreshWith(database, [COLLECTION_RECORD]);

    expect(await getPlace(database, CASTLE_MUSEUM.id)).toEqual(CASTLE_MUSEUM);
  });

  it('finds the nearest stop of a new place', async () => {
    const database = await openPlaceDatabase([]);
    await importTransportStops(
      database,
      createFakeSnapshot({ transportStops: [buildTransportStop()] }),
    );

    await refreshWith(database, [buildPlace()]);

    expect(await getPlace(database, 'kgs-1')).toMatchObject({ nearestStop: { name: 'Testwil' } });
  });

  it('joins a new collection to the listed castle that houses it', async () => {
    const database = await openPlaceDatabase([buildPlace()]);

    await refreshWith(database, [
      { ...COLLECTION_RECORD, name: 'Sammlung Schloss Testberg' },
      buildPlace(),
    ]);

    expect(await listPlaces(database)).toMatchObject([
      { id: 'kgs-1', categories: ['castle', 'museum'] },
    ]);
  });
});

describe('a refresh that brings a KGS object for an OpenStreetMap museum', () => {
  it('leaves one place, also when it is repeated', async () => {
    const database = await openPlaceDatabase([MUSEUM]);

    await refreshWith(database, [COLLECTION_RECORD]);
    await refreshWith(database, [COLLECTION_RECORD], '2027-01-01');

    expect(await listPlaces(database)).toMatchObject([{ id: MUSEUM.id, name: MUSEUM.name }]);
  });

  it('joins a collection of finds without making the museum an excavation', async () => {
    const database = await openPlaceDatabase([MUSEUM]);

    await refreshWith(database, [{ ...COLLECTION_RECORD, category: 'archaeology' }]);

    expect(await listPlaces(database)).toMatchObject([{ id: MUSEUM.id, categories: ['museum'] }]);
  });

  it.each([MUSEUM.id, COLLECTION_RECORD.id])('opens the place by the id %s', async (id) => {
    const database = await openPlaceDatabase([MUSEUM]);

    await refreshWith(database, [COLLECTION_RECORD]);

    expect(await getPlace(database, id)).toMatchObject({
      id,
      description: 'Sammlung',
      ...VISITOR_INFORMATION,
    });
  });

  it.each([MUSEUM.id, COLLECTION_RECORD.id])('lists its works by the id %s', async (id) => {
    const work = buildWork({ placeId: MUSEUM.id });
    const database = await openTestCatalogue({ places: [MUSEUM], works: [work] });

    await refreshWith(database, [COLLECTION_RECORD]);

    expect(await listWorksByPlaces(database, [id])).toMatchObject([{ id: work.id }]);
  });

  it('keeps the join when an older snapshot is imported', async () => {
    const database = await openPlaceDatabase([MUSEUM]);
    await refreshWith(database, [COLLECTION_RECORD]);

    await importSnapshotPlaces(database, buildPlaceSnapshot([MUSEUM], '2026-10-01'));

    expect(await getPlace(database, MUSEUM.id)).toMatchObject({
      mergedIds: [COLLECTION_RECORD.id],
    });
  });
});

import { buildPlace } from '../../../../test/builders/catalogueBuilders';
import {
  buildPlaceSnapshot,
  findIndexedPlaceIds,
  openPlaceDatabase,
} from '../../../../test/database/placeDatabase';
import { getPlace, getPlaceSourceStates, listPlaces } from '../places/placeRepository';
import { replacePlaces } from '../places/placeUpdate';
import { importSnapshotPlaces } from './placeImport';

const REFRESHED_CASTLE = buildPlace({ name: 'Wolkenstein', lat: 47, updatedAt: '2026-12-01' });
const OLDER_DATE = '2026-10-01';
const NEWER_DATE = '2027-01-01';

async function openRefreshedDatabase() {
  const database = await openPlaceDatabase([buildPlace()]);
  const version = { sourceId: 'kgs', date: '2026-12-01', etag: '"v2"' } as const;
  await replacePlaces(database, version, [REFRESHED_CASTLE]);
  return database;
}

describe('importSnapshotPlaces', () => {
  it('adds no duplicates when it runs twice', async () => {
    const database = await openPlaceDatabase([buildPlace()]);

    await importSnapshotPlaces(database, buildPlaceSnapshot([buildPlace()]));

    expect(await listPlaces(database)).toHaveLength(1);
    expect(await findIndexedPlaceIds(database, 'testberg')).toHaveLength(1);
  });

  it('replaces refreshed places with those of a newer snapshot', async () => {
    const database = await openRefreshedDatabase();

    await importSnapshotPlaces(
      database,
      buildPlaceSnapshot([buildPlace({ id: 'kgs-2' })], NEWER_DATE),
    );

    expect(await listPlaces(database)).toMatchObject([{ id: 'kgs-2' }]);
  });

  it('clears the ETag of the places that it replaces', async () => {
    const database = await openRefreshedDatabase();

    await importSnapshotPlaces(database, buildPlaceSnapshot([buildPlace()], NEWER_DATE));

    expect(await getPlaceSourceStates(database)).toMatchObject([{ etag: null }, { etag: null }]);
  });

  describe('with a snapshot that is older than one source', () => {
    it('keeps the newer places', async () => {
      const database = await openRefreshedDatabase();

      await importSnapshotPlaces(database, buildPlaceSnapshot([buildPlace()], OLDER_DATE));

      expect(await getPlace(database, 'kgs-1')).toEqual(REFRESHED_CASTLE);
    });

    it('imports the other source', async () => {
      const database = await openRefreshedDatabase();
      const village = buildPlace({ id: 'isos-1', category: 'townscape' });

      await importSnapshotPlaces(database, buildPlaceSnapshot([village], OLDER_DATE));

      expect(await getPlace(database, village.id)).toEqual(village);
    });

    it('adds the stops of new tours', async () => {
      const database = await openRefreshedDatabase();
      const tourStop = buildPlace({ id: 'kgs-2', curation: 'required' });

      await importSnapshotPlaces(database, buildPlaceSnapshot([tourStop], OLDER_DATE));

      expect(await getPlace(database, tourStop.id)).toEqual(tourStop);
    });

    it('applies new visitor information to the newer places', async () => {
      const database = await openRefreshedDatabase();
      const website = 'https://example.ch/';

      await importSnapshotPlaces(
        database,
        buildPlaceSnapshot([buildPlace({ website })], OLDER_DATE),
      );

      expect(await getPlace(database, 'kgs-1')).toEqual({ ...REFRESHED_CASTLE, website });
    });

    it('applies a new override without changing the newer coordinates', async () => {
      const database = await openRefreshedDatabase();
      const override = { name: 'Testmuseum', category: 'museum', curation: 'override' } as const;

      await importSnapshotPlaces(database, buildPlaceSnapshot([buildPlace(override)], OLDER_DATE));

      expect(await getPlace(database, 'kgs-1')).toEqual({
        ...REFRESHED_CASTLE,
        ...override,
        categories: ['museum'],
      });
    });
  });
});

import { buildTransportStop } from '../../../../test/builders/catalogueBuilders';
import { buildPlaceSnapshot, openPlaceDatabase } from '../../../../test/database/placeDatabase';
import { createFakeSnapshot } from '../../../../test/fakes/fakeSnapshot';
import { importSnapshotPlaces } from '../import/placeImport';
import { importTransportStops, searchTransportStops } from './transportStopRepository';

const SNAPSHOT = createFakeSnapshot({
  transportStops: [
    buildTransportStop({ name: 'Genève' }),
    buildTransportStop({ name: 'Ober Grünau' }),
    buildTransportStop({ name: 'Grünau, Post', mode: 'local' }),
    buildTransportStop({ name: 'Grünau Hauptbahnhof' }),
  ],
});

async function openStopDatabase() {
  const database = await openPlaceDatabase([]);
  await importTransportStops(database, SNAPSHOT);
  return database;
}

async function searchStops(database, text) {
  return (await searchTransportStops(database, text)).rows;
}

describe('searchTransportStops', () => {
  it('ranks names that begin with the text first, and among them stations', async () => {
    const stops = await searchStops(await openStopDatabase(), 'grün');

    expect(stops.map((stop) => stop.name)).toEqual([
      'Grünau Hauptbahnhof',
      'Grünau, Post',
      'Ober Grünau',
    ]);
  });

  it.each(['GRUNAU po', 'gruenau post', 'post, grünau', 'grünua post'])(
    'finds a stop by "%s"',
    async (text) => {
      expect(await searchStops(await openStopDatabase(), text)).toMatchObject([
        { name: 'Grünau, Post' },
      ]);
    },
  );

  it("finds a station by its town's name in another language", async () => {
    expect(await searchStops(await openStopDatabase(), 'Geneva')).toMatchObject([
      { name: 'Genève' },
    ]);
  });

  it.each(['', '%', "x' OR 1 --", 'nau'])('finds nothing for "%s"', async (text) => {
    expect(await searchStops(await openStopDatabase(), text)).toEqual([]);
  });
});

describe('importTransportStops', () => {
  it('adds no duplicates when two calls overlap', async () => {
    const database = await openPlaceDatabase([]);

    await Promise.all([
      importTransportStops(database, SNAPSHOT),
      importTransportStops(database, SNAPSHOT),
    ]);

    expect(await searchStops(database, 'post')).toHaveLength(1);
  });

  it('replaces the stops after a new snapshot was imported', async () => {
    const database = await openStopDatabase();
    const stop = buildTransportStop({ name: 'Grünau Nord' });
    await importSnapshotPlaces(database, buildPlaceSnapshot([]));

    await importTransportStops(database, createFakeSnapshot({ transportStops: [stop] }));

    expect(await searchStops(database, 'grünau')).toEqual([stop]);
  });
});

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

describe('searchTransportStops', () => {
  it('ranks names that begin with the text first, and among them stations', async () => {
    const stops = await searchTransportStops(await openStopDatabase(), 'grün');

    expect(stops.map((stop) => stop.name)).toEqual([
      'Grünau Hauptbahnhof',
      'Grünau, Post',
      'Ober Grünau',
    ]);
  });

  it.each(['GRUNAU po', 'gruenau post', 'post, grünau'])('finds a stop by "%s"', async (text) => {
    expect(await searchTransportStops(await openStopDatabase(), text)).toMatchObject([
      { name: 'Grünau, Post' },
    ]);
  });

  it("finds a station by its town's name in another language", async () => {
    expect(await searchTransportStops(await openStopDatabase(), 'Geneva')).toMatchObject([
      { name: 'Genève' },
    ]);
  });

  it.each(['', '%', "x' OR 1 --", 'nau'])('finds nothing for "%s"', async (text) => {
    expect(await searchTransportStops(await openStopDatabase(), text)).toEqual([]);
  });
});

describe('importTransportStops', () => {
  it('adds no duplicates when two calls overlap', async () => {
    const database = await openPlaceDatabase([]);

    await Promise.all([
      importTransportStops(database, SNAPSHOT),
      importTransportStops(database, SNAPSHOT),
    ]);

    expect(await searchTransportStops(database, 'post')).toHaveLength(1);
  });

  it('replaces the stops after a new snapshot was imported', async () => {
    const database = await openStopDatabase();
    const stop = buildTransportStop({ name: 'Grünau Nord' });
    await importSnapshotPlaces(database, buildPlaceSnapshot([]));

    await importTransportStops(database, createFakeSnapshot({ transportStops: [stop] }));

    expect(await searchTransportStops(database, 'grünau')).toEqual([stop]);
  });
});

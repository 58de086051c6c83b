import type { IncomingHttpHeaders, RequestListener } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { buildPlace } from '../../../../test/builders/catalogueBuilders';
import { buildIsosArchive, buildKgsArchive } from '../../../../test/builders/inventoryArchives';
import { findIndexedPlaceIds, openPlaceDatabase } from '../../../../test/database/placeDatabase';
import { createFakePlacesSource } from '../../../../test/fakes/fakePlacesSource';
import { startLoopbackServer } from '../../../../test/loopbackServer';
import { createPlacesSources } from '../../../sources/places/createPlacesSources';
import { MAX_ARCHIVE_BYTES } from '../../../sources/places/downloadArchive';
import { buildUserAgent } from '../../../sources/userAgent';
import { refreshPlaces } from './placeRefresh';
import { getPlace, getPlacesByIds, getPlaceSourceStates } from './placeRepository';

const SAVED_PLACE_IDS = ['kgs-1', 'kgs-2', 'kgs-3', 'kgs-4'];
const SAVED_PLACES = SAVED_PLACE_IDS.map((id) => buildPlace({ id }));
const KGS_ARCHIVE = buildKgsArchive([
  { objectNumber: 1, rawDescription: 'Burg Wolkenstein' },
  { objectNumber: 2 },
  { objectNumber: 3, rawDescription: 'Kirche mit Konvent', typeCodes: ['111'] },
]);

/** Returns the real sources, pointed at a loopback server on which ISOS always succeeds. */
async function startSources(handleKgsRequest: RequestListener) {
  const origin = await startLoopbackServer((request, response) => {
    if (request.url?.includes('kulturgueter')) handleKgsRequest(request, response);
    else response.end(buildIsosArchive([{ siteNumber: 1, name: 'Neudorf' }]));
  });
  return createPlacesSources(origin);
}

function createResponseHandler(status: number, body: string | Uint8Array = ''): RequestListener {
  return (_request, response) => response.writeHead(status, { ETag: '"v2"' }).end(body);
}

describe('a successful refresh', () => {
  it('saves the fetched places with their date and ETag', async () => {
    const database = await openPlaceDatabase(SAVED_PLACES);

    await refreshPlaces(database, await startSources(createResponseHandler(200, KGS_ARCHIVE)));

    expect(await getPlaceSourceStates(database)).toEqual([
      { sourceId: 'isos', date: '2026-11-15', etag: null, placeCount: 1 },
      { sourceId: 'kgs', date: '2026-12-01', etag: '"v2"', placeCount: 2 },
    ]);
  });

  it('lasts longer than the timeout while data arrives', async () => {
    const sources = await startSources(async (_request, response) => {
      for (const byte of KGS_ARCHIVE.subarray(0, 30)) {
        response.write(Uint8Array.of(byte));
        await sleep(50);
      }
      response.end(KGS_ARCHIVE.subarray(30));
    });

    const [outcome] = await refreshPlaces(await openPlaceDatabase(SAVED_PLACES), sources, 1000);

    expect(outcome).toEqual({ sourceId: 'kgs', status: 'updated' });
  });

  it('indexes the fetched places for search', async () => {
    const database = await openPlaceDatabase(SAVED_PLACES);

    await refreshPlaces(database, await startSources(createResponseHandler(200, KGS_ARCHIVE)));

    expect(await findIndexedPlaceIds(database, 'wolkenstein')).toEqual(['kgs-1']);
  });

  it('keeps a curated name and category', async () => {
    const override = {
      id: 'kgs-3',
      name: 'Kloster Testau',
      category: 'monastery',
      curation: 'override',
    } as const;
    const database = await openPlaceDatabase([buildPlace(override)]);

    await refreshPlaces(database, await startSources(createResponseHandler(200, KGS_ARCHIVE)));

    expect(await getPlace(database, override.id)).toMatchObject({
      ...override,
      updatedAt: '2026-12-01',
    });
  });

  it('keeps the saved place of the one invalid record in a hundred', async () => {
    const objects = Array.from({ length: 100 }, (_, objectNumber) =>
      objectNumber === 1 ? { objectNumber, easting: '' } : { objectNumber },
    );
    const database = await openPlaceDatabase(SAVED_PLACES);

    await refreshPlaces(
      database,
      await startSources(createResponseHandler(200, buildKgsArchive(objects))),
    );

    expect(await getPlacesByIds(database, ['kgs-1', 'kgs-2'])).toMatchObject([
      SAVED_PLACES[0],
      { updatedAt: '2026-12-01' },
    ]);
  });

  it('keeps only the required places among those that the inventory no longer lists', async () => {
    const tourStop = buildPlace({ id: 'kgs-7', curation: 'required' });
    const otherPlaces = [
      buildPlace({ id: 'kgs-8', curation: 'override' }),
      buildPlace({ id: 'kgs-9' }),
    ];
    const database = await openPlaceDatabase([tourStop, ...otherPlaces]);

    await refreshPlaces(database, await startSources(createResponseHandler(200, KGS_ARCHIVE)));

    expect(await getPlacesByIds(database, ['kgs-7', 'kgs-8', 'kgs-9'])).toEqual([tourStop]);
  });
});

describe('the request', () => {
  async function startConditionalSources() {
    const requestHeaders: IncomingHttpHeaders[] = [];
    const sources = await startSources((request, response) => {
      requestHeaders.push(request.headers);
      if (request.headers['if-none-match'] === '"v2"') response.writeHead(304).end();
      else createResponseHandler(200, KGS_ARCHIVE)(request, response);
    });
    return { sources, requestHeaders };
  }

  it('identifies the app', async () => {
    const { sources, requestHeaders } = await startConditionalSources();

    await refreshPlaces(await openPlaceDatabase(SAVED_PLACES), sources);

    expect(requestHeaders).toMatchObject([{ 'user-agent': buildUserAgent() }]);
  });

  it('is conditional on the ETag of the saved places', async () => {
    const { sources } = await startConditionalSources();
    const database = await openPlaceDatabase(SAVED_PLACES);
    await refreshPlaces(database, sources);

    const [outcome] = await refreshPlaces(database, sources);

    expect(outcome).toEqual({ sourceId: 'kgs', status: 'not-modified' });
  });

  it('is unconditional after the database was rebuilt', async () => {
    const { sources } = await startConditionalSources();
    await refreshPlaces(await openPlaceDatabase(SAVED_PLACES), sources);

    const [outcome] = await refreshPlaces(await openPlaceDatabase(SAVED_PLACES), sources);

    expect(outcome).toEqual({ sourceId: 'kgs', status: 'updated' });
  });
});

describe('a failed refresh', () => {
  afterEach(() => jest.useRealTimers());

  it.each<[string, RequestListener, string]>([
    ['status 403', createResponseHandler(403), 'HTTP status 403'],
    ['status 429', createResponseHandler(429), 'HTTP status 429'],
    ['status 500', createResponseHandler(500), 'HTTP status 500'],
    ['status 304 for an unconditional request', createResponseHandler(304), 'HTTP status 304'],
    ['a closed connection', (request) => request.socket.destroy(), 'fetch failed'],
    [
      'an HTML page with status 200',
      createResponseHandler(200, '<html>Sign in</html>'),
      'invalid zip data',
    ],
    [
      'a truncated ZIP',
      createResponseHandler(200, KGS_ARCHIVE.subarray(0, -30)),
      'invalid zip data',
    ],
    [
      'a declared length past the size limit',
      (_request, response) =>
        response.writeHead(200, { 'Content-Length': MAX_ARCHIVE_BYTES + 1 }).write('PK'),
      'Archive exceeds the limit',
    ],
    [
      'a chunked body past the size limit',
      (_request, response) => response.write(Buffer.alloc(MAX_ARCHIVE_BYTES + 1)),
      'Archive exceeds the limit',
    ],
    [
      'an invalid record',
      createResponseHandler(
        200,
        buildKgsArchive([{ objectNumber: 1 }, { objectNumber: 2, canton: 'XX' }]),
      ),
      'Invalid place record kgs-2',
    ],
    [
      'a set less than half the saved size',
      createResponseHandler(200, buildKgsArchive([{ objectNumber: 1 }])),
      'expected at least 2',
    ],
  ])('keeps the saved places after %s', async (_description, handleRequest, expectedMessage) => {
    const database = await openPlaceDatabase(SAVED_PLACES);

    const [outcome] = await refreshPlaces(database, await startSources(handleRequest));

    expect(outcome).toMatchObject({ errorMessage: expect.stringContaining(expectedMessage) });
    expect(await getPlacesByIds(database, SAVED_PLACE_IDS)).toEqual(SAVED_PLACES);
    expect(await getPlaceSourceStates(database)).toContainEqual({
      sourceId: 'kgs',
      date: '2026-09-01',
      etag: null,
      placeCount: 4,
    });
  });

  it.each<[string, RequestListener]>([
    ['the headers', () => undefined],
    ['the rest of the body', (_request, response) => response.write('PK')],
  ])(
    'keeps the saved places after a timeout waiting for %s',
    async (_description, handleRequest) => {
      const database = await openPlaceDatabase(SAVED_PLACES);

      const [outcome] = await refreshPlaces(database, await startSources(handleRequest), 200);

      expect(outcome).toMatchObject({ errorMessage: expect.stringContaining('timed out') });
      expect(await getPlacesByIds(database, SAVED_PLACE_IDS)).toEqual(SAVED_PLACES);
    },
  );

  it('times out after 15 seconds without data by default', async () => {
    const database = await openPlaceDatabase(SAVED_PLACES);
    const source = createFakePlacesSource('kgs');
    source.simulateTimeout();
    jest.useFakeTimers();

    const outcomes = refreshPlaces(database, [source]);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await outcomes).toMatchObject([
      { errorMessage: expect.stringContaining('timed out after 15000') },
    ]);
  });

  it('aborts a transfer that is still running after ten minutes', async () => {
    const database = await openPlaceDatabase(SAVED_PLACES);
    const fetchPlaces = jest.fn().mockReturnValue(new Promise(() => undefined));
    jest.useFakeTimers();

    const outcomes = refreshPlaces(database, [{ id: 'kgs', fetchPlaces }]);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(await outcomes).toMatchObject([{ status: 'failed' }]);
    expect(fetchPlaces.mock.calls[0][0].signal.aborted).toBe(true);
  });

  it('rejects an empty inventory when no places are saved', async () => {
    const source = createFakePlacesSource('kgs');
    source.setPlaces([]);

    const outcomes = await refreshPlaces(await openPlaceDatabase([]), [source]);

    expect(outcomes).toMatchObject([{ status: 'failed' }]);
  });

  it('does not affect the other source', async () => {
    const database = await openPlaceDatabase(SAVED_PLACES);

    const outcomes = await refreshPlaces(database, await startSources(createResponseHandler(500)));

    expect(outcomes).toMatchObject([{ status: 'failed' }, { status: 'updated' }]);
    expect(await getPlace(database, 'isos-1')).toMatchObject({ name: 'Neudorf' });
  });
});

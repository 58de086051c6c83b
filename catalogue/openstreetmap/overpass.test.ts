import { text as readText } from 'node:stream/consumers';

import { createFakeReporter } from '../../test/builders/catalogueFixtures';
import { buildExtract } from '../../test/builders/openStreetMapExtract';
import { startLoopbackServer } from '../../test/loopbackServer';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { loadSources } from '../sources/loadSources';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';
import { readOpenStreetMapPlaces } from './readOpenStreetMapPlaces';

const OLD_WEBSITE = 'https://old.example.ch/';
const NEW_WEBSITE = 'https://new.example.ch/';
const EXTRACT = buildExtract([
  { id: 'w1', web: OLD_WEBSITE, hours: '10:00-17:00' },
  { id: 'n2', web: OLD_WEBSITE },
]);

function buildResponse(tags, fields = {}) {
  const osm3s = { timestamp_osm_base: '2027-01-05T10:00:00Z' };
  return JSON.stringify({ osm3s, elements: [{ type: 'way', id: 1, tags }], ...fields });
}

function respondWith(body, status = 200) {
  return (_request, response) => response.writeHead(status).end(body);
}

async function readUpdatedPlaces(handleRequest, overrides = {}, reporter = createFakeReporter()) {
  const options = {
    cacheDirectory: createTemporaryDirectory(),
    refreshUnpinned: true,
    probeTimeoutMs: 5000,
    policy: { timeoutMs: 5000, retryCount: 0, retryDelayMs: 1, maxRetryAfterMs: 0 },
    overpassUrl: await startLoopbackServer(handleRequest),
    ...overrides,
  };
  const url = await startLoopbackServer(respondWith(EXTRACT));
  const source = {
    fileName: SOURCE_FILE_NAMES.openStreetMap,
    url,
    sha256: null,
    publisher: 'Test',
    terms: 'Test',
  };
  const { files } = await loadSources([source], options, reporter);
  return readOpenStreetMapPlaces(files);
}

describe('the Overpass update', () => {
  it("posts a query for the extract's elements", async () => {
    const queries = [];

    await readUpdatedPlaces(async (request, response) => {
      queries.push(new URLSearchParams(await readText(request)).get('data'));
      response.end(buildResponse({}));
    });

    expect(queries).toEqual(['[out:json][timeout:45];(node(id:2);way(id:1););out tags;']);
  });

  it('replaces the hours and their date', async () => {
    const [place] = await readUpdatedPlaces(
      respondWith(buildResponse({ opening_hours: '09:00-12:00' })),
    );

    expect(place.openingHours).toMatchObject({
      dataDate: '2027-01-05',
      dayPatterns: [[[540, 720]]],
    });
  });

  it('removes the hours that an element no longer has', async () => {
    const [place] = await readUpdatedPlaces(respondWith(buildResponse({})));

    expect(place.openingHours).toBeNull();
  });

  it.each(['website', 'contact:website'])('reads the %s of the returned elements', async (key) => {
    const places = await readUpdatedPlaces(respondWith(buildResponse({ [key]: NEW_WEBSITE })));

    expect(places).toMatchObject([{ website: NEW_WEBSITE }, { website: OLD_WEBSITE }]);
  });

  it.each([
    ['status 504', respondWith('', 504)],
    ['an HTML page', respondWith('<html></html>')],
    [
      'a query timeout',
      respondWith(buildResponse({ website: NEW_WEBSITE }, { remark: 'runtime error' })),
    ],
  ])('reports %s and keeps the extract', async (_description, handleRequest) => {
    const reporter = createFakeReporter();

    const [place] = await readUpdatedPlaces(handleRequest, {}, reporter);

    expect(place.website).toBe(OLD_WEBSITE);
    expect(reporter.messages).toEqual([expect.stringContaining('were not updated')]);
  });

  it('does not repeat a throttled request', async () => {
    const handleRequest = jest.fn(respondWith('', 429));

    await readUpdatedPlaces(handleRequest);

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('uses the cached response after a failure', async () => {
    const cacheDirectory = createTemporaryDirectory();
    await readUpdatedPlaces(respondWith(buildResponse({ website: NEW_WEBSITE })), {
      cacheDirectory,
    });

    const [place] = await readUpdatedPlaces(respondWith('<html></html>'), { cacheDirectory });

    expect(place.website).toBe(NEW_WEBSITE);
  });

  it('sends no request for a cached response without refreshUnpinned', async () => {
    const options = { cacheDirectory: createTemporaryDirectory(), refreshUnpinned: false };
    const handleRequest = jest.fn(respondWith(buildResponse({})));
    await readUpdatedPlaces(handleRequest, options);

    await readUpdatedPlaces(handleRequest, options);

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });
});

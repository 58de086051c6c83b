import { cpSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeReporter, FAST_REQUEST_POLICY } from '../../test/builders/catalogueFixtures';
import { buildImage, buildTime, createFakeWikidata } from '../../test/fakes/fakeWikidata';
import { startLoopbackServer } from '../../test/loopbackServer';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { OVERPASS_FILE_NAME } from '../openstreetmap/overpass';
import { computeSha256 } from '../sha256';
import { loadSources } from './loadSources';
import { SOURCE_FILE_NAMES } from './sourceFiles';
import { selectSourceOrigin } from './sourceOrigin';

function buildSource(overrides = {}) {
  return {
    fileName: 'data.csv',
    url: 'http://127.0.0.1/data',
    sha256: computeSha256('content'),
    publisher: 'Test',
    terms: 'CC0',
    ...overrides,
  };
}

function buildDownloadOptions(overrides = {}) {
  return {
    cacheDirectory: createTemporaryDirectory(),
    contact: 'test@example.org',
    refreshUnpinned: false,
    probeTimeoutMs: 30_000,
    policy: FAST_REQUEST_POLICY,
    wikidataPolicy: FAST_REQUEST_POLICY,
    minRecordCounts: { paintings: 1, artists: 3 },
    ...overrides,
  };
}

async function startFileServer(getBody: (query: URLSearchParams) => string) {
  const downloads = [];
  const baseUrl = await startLoopbackServer((request, response) => {
    if (request.method === 'GET') downloads.push(request.headers);
    response.end(getBody(new URL(request.url, baseUrl).searchParams));
  });
  return { url: `${baseUrl}/data`, downloads };
}

async function loadSource(source, origin) {
  const { files, missingSources } = await loadSources([source], origin, createFakeReporter());
  const bytes = files.get(source.fileName);
  return { text: bytes && Buffer.from(bytes).toString(), reason: missingSources[0]?.reason };
}

describe('with a mirror', () => {
  it('reads a file', async () => {
    const mirrorDirectory = createTemporaryDirectory();
    writeFileSync(path.join(mirrorDirectory, 'data.csv'), 'content');

    const { text } = await loadSource(buildSource(), { mirrorDirectory });

    expect(text).toBe('content');
  });

  it('does not count the files as downloaded', async () => {
    const origin = { mirrorDirectory: createTemporaryDirectory() };

    expect((await loadSources([], origin, createFakeReporter())).isDownloaded).toBe(false);
  });

  it('loads a copy of the download cache like the download', async () => {
    const sources = [buildSource({ url: (await startFileServer(() => 'content')).url })];
    const options = buildDownloadOptions();
    writeFileSync(path.join(options.cacheDirectory, OVERPASS_FILE_NAME), '{}');
    await loadSources(sources, options, createFakeReporter());
    const mirrorDirectory = createTemporaryDirectory();
    cpSync(options.cacheDirectory, mirrorDirectory, { recursive: true });

    const loadedSources = await loadSources(sources, { mirrorDirectory }, createFakeReporter());

    expect([...loadedSources.files.keys()]).toEqual(['data.csv', OVERPASS_FILE_NAME]);
    expect(loadedSources.isDownloaded).toBe(true);
  });

  it('reports an absent file without downloading it', async () => {
    const { url, downloads } = await startFileServer(() => 'content');

    const { reason } = await loadSource(buildSource({ url }), {
      mirrorDirectory: createTemporaryDirectory(),
    });

    expect(reason).toContain('Not in the mirror');
    expect(downloads).toEqual([]);
  });

  it('logs an absent optional file and does not count it as missing', async () => {
    const reporter = createFakeReporter();
    const origin = { mirrorDirectory: createTemporaryDirectory() };

    const { missingSources } = await loadSources(
      [buildSource({ isOptional: true })],
      origin,
      reporter,
    );

    expect(missingSources).toEqual([]);
    expect(reporter.messages).toEqual([expect.stringContaining('optional source data.csv')]);
  });

  it('throws for a file with another checksum', async () => {
    const mirrorDirectory = createTemporaryDirectory();
    writeFileSync(path.join(mirrorDirectory, 'data.csv'), 'changed');

    await expect(loadSource(buildSource(), { mirrorDirectory })).rejects.toThrow(
      'SHA-256 mismatch for data.csv',
    );
  });
});

describe('without a mirror', () => {
  it('downloads a file once', async () => {
    const { url, downloads } = await startFileServer(() => 'content');
    const source = buildSource({ url, fileName: 'prints/test.jpg' });
    const options = buildDownloadOptions();
    await loadSource(source, options);

    const { text } = await loadSource(source, options);

    expect(text).toBe('content');
    expect(downloads).toHaveLength(1);
  });

  it("sends the app's User-Agent", async () => {
    const { url, downloads } = await startFileServer(() => 'content');

    await loadSource(buildSource({ url }), buildDownloadOptions());

    expect(downloads[0]['user-agent']).toMatch(/^SwissArtMuseumGuide\//);
  });

  it.each([
    {
      title: 'replaces a corrupt pinned file',
      sha256: computeSha256('content'),
      refreshUnpinned: false,
      expectedText: 'content',
    },
    {
      title: 'keeps an unpinned file',
      sha256: null,
      refreshUnpinned: false,
      expectedText: 'cached',
    },
    {
      title: 'refreshes an unpinned file on request',
      sha256: null,
      refreshUnpinned: true,
      expectedText: 'content',
    },
  ])('$title in the cache', async ({ sha256, refreshUnpinned, expectedText }) => {
    const { url } = await startFileServer(() => 'content');
    const options = buildDownloadOptions({ refreshUnpinned });
    writeFileSync(path.join(options.cacheDirectory, 'data.csv'), 'cached');

    const { text } = await loadSource(buildSource({ url, sha256 }), options);

    expect(text).toBe(expectedText);
  });

  it.each([
    { overrides: {}, expectedReason: 'SHA-256 mismatch' },
    { overrides: { fileName: 'data.zip', sha256: null }, expectedReason: 'invalid zip data' },
  ])('does not cache a download with $expectedReason', async ({ overrides, expectedReason }) => {
    const { url } = await startFileServer(() => '<html>The site is down for maintenance</html>');
    const options = buildDownloadOptions();

    const { reason } = await loadSource(buildSource({ url, ...overrides }), options);

    expect(reason).toContain(expectedReason);
    expect(readdirSync(options.cacheDirectory)).toEqual([]);
  });

  it('skips the files of a host that does not respond', async () => {
    const url = await startLoopbackServer(() => undefined);

    const { reason } = await loadSource(
      buildSource({ url }),
      buildDownloadOptions({ probeTimeoutMs: 50 }),
    );

    expect(reason).toBe(`${url} is unreachable`);
  });
});

describe('Wikidata', () => {
  const source = buildSource({ fileName: SOURCE_FILE_NAMES.wikidata, sha256: null });
  const answerQuery = createFakeWikidata({
    Q1: { P31: 'wd:Q3305213', P18: buildImage('Test.jpg'), P170: 'wd:Q2' },
    Q2: { P27: 'wd:Q39', P570: buildTime(1918) },
  });

  /** Each of `failures` answers one query, before the service answers the others. */
  async function startQueryService(...failures) {
    const queries = [];
    const wikidataUrl = await startLoopbackServer((request, response) => {
      if (request.method === 'HEAD') return response.end();
      queries.push({ userAgent: request.headers['user-agent'], timeMs: performance.now() });
      const sendFailure = failures.shift();
      return sendFailure ? sendFailure(response) : answerQuery(request, response);
    });
    return { options: buildDownloadOptions({ wikidataUrl }), queries };
  }

  it('is read from the cache after the first download', async () => {
    const { options, queries } = await startQueryService();
    await loadSource(source, options);
    const expectedQueryCount = queries.length;

    const { text } = await loadSource(source, options);

    expect(JSON.parse(text)).toMatchObject([{ id: 'Q1' }]);
    expect(queries).toHaveLength(expectedQueryCount);
  });

  it('receives the contact in the User-Agent', async () => {
    const { options, queries } = await startQueryService();

    await loadSource(source, options);

    expect(queries[0].userAgent).toMatch(/^SwissArtMuseumGuide\/\S+ \(test@example\.org\)$/);
  });

  it('is queried again after its Retry-After', async () => {
    const { options, queries } = await startQueryService((response) =>
      response.writeHead(429, { 'Retry-After': '1' }).end(),
    );

    await loadSource(source, options);

    expect(queries[1].timeMs - queries[0].timeMs).toBeGreaterThan(990);
  });

  it('is not cached after a truncated response', async () => {
    const { options } = await startQueryService((response) =>
      response.end('{"results": {"bindings": [java.util.concurrent.TimeoutException'),
    );

    const { reason } = await loadSource(source, options);

    expect(reason).toContain(options.wikidataUrl);
    expect(readdirSync(options.cacheDirectory)).toEqual([]);
  });

  it('is not cached with fewer paintings than the minimum', async () => {
    const { options } = await startQueryService();

    const { reason } = await loadSource(source, { ...options, minRecordCounts: { paintings: 2 } });

    expect(reason).toMatch(/at least 2 paintings .* got 1/);
    expect(readdirSync(options.cacheDirectory)).toEqual([]);
  });

  it('is missing after a long Retry-After, when the build allows missing sources', async () => {
    const { options } = await startQueryService((response) =>
      response.writeHead(429, { 'Retry-After': '60' }).end(),
    );
    const { wikidataPolicy } = selectSourceOrigin({
      forceDownload: true,
      allowMissingSources: true,
    });

    const { reason } = await loadSource(source, { ...options, wikidataPolicy });

    expect(reason).toContain('HTTP 429');
  });
});

describe('a CKAN datastore', () => {
  async function loadDatastore(records: number[], total: number) {
    const { url } = await startFileServer((query) => {
      const offset = Number(query.get('offset'));
      return JSON.stringify({ result: { records: records.slice(offset, offset + 2), total } });
    });
    const source = buildSource({ url, fileName: SOURCE_FILE_NAMES.sikart, sha256: null });
    return loadSource(source, buildDownloadOptions());
  }

  it('is downloaded page by page', async () => {
    const { text } = await loadDatastore([1, 2, 3, 4, 5], 5);

    expect(JSON.parse(text).result.records).toEqual([1, 2, 3, 4, 5]);
  });

  it('is missing with fewer records than the minimum', async () => {
    const { reason } = await loadDatastore([1, 2], 2);

    expect(reason).toMatch(/at least 3 records .* got 2/);
  });

  it('is missing when its pages end before the total', async () => {
    const { reason } = await loadDatastore([1, 2, 3], 5);

    expect(reason).toContain('empty page at offset 3 of 5');
  });
});

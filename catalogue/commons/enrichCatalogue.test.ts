import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  buildCuratedDailyWork,
  createContentDirectory,
  createFakeReporter,
  createSolidImage,
  FAST_REQUEST_POLICY,
} from '../../test/builders/catalogueFixtures';
import { startLoopbackServer } from '../../test/loopbackServer';
import { readCommonsRecords } from '../curated/commonsRecords';
import { readImageMetrics } from '../curated/imageMetrics';
import { createCommonsClient } from './commonsClient';
import { enrichCatalogue } from './enrichCatalogue';

jest.mock('node:timers/promises', () => ({ setTimeout: jest.fn() }));

const CONTACT = 'maintainer@example.org';
const REQUEST_INTERVAL_MS = 900;

function buildPage(title: string) {
  return {
    title,
    imageinfo: [
      { width: 40, height: 30, extmetadata: { ObjectName: { value: `Titel von ${title}` } } },
    ],
  };
}

/** Runs against a loopback Commons. `overrideReply` can return another reply for a request. */
async function runEnrichment({
  scanCount = 2,
  contentDirectory = createContentDirectory(),
  overrideReply = (_request) => undefined,
} = {}) {
  const thumbnail = await createSolidImage('#5b86b8', 100, 4);
  const requests = [];
  const baseUrl = await startLoopbackServer(async (httpRequest, response) => {
    const parameters = Object.fromEntries(new URLSearchParams(await text(httpRequest)));
    const titles = parameters.titles?.split('|');
    const { url, headers } = httpRequest;
    const request = { index: requests.length, url, headers, parameters, titles };
    requests.push(request);

    const reply = overrideReply(request) || {
      json: titles && { query: { pages: titles.map(buildPage) } },
    };
    response.writeHead(reply.status ?? 200, reply.headers);
    response.end(reply.json ? JSON.stringify(reply.json) : thumbnail);
  });

  const scans = Array.from({ length: scanCount }, (_, index) => ({
    id: `nb-${index}`,
    commonsFileName: `${index}.tif`,
  }));
  const client = createCommonsClient({
    baseUrl,
    contact: CONTACT,
    requestIntervalMs: REQUEST_INTERVAL_MS,
    policy: FAST_REQUEST_POLICY,
  });
  const reporter = createFakeReporter();
  await enrichCatalogue(scans, { contentDirectory, client, reporter });
  return {
    commonsRecords: readCommonsRecords(contentDirectory),
    imageMetrics: readImageMetrics(contentDirectory),
    requests,
    log: reporter.messages.join('\n'),
  };
}

afterEach(() => jest.restoreAllMocks());

it.each(['', 'nobody', 'zoë@example.org'])('refuses the contact "%s"', (contact) => {
  expect(() => createCommonsClient({ contact })).toThrow('--contact');
});

it('writes the record and the image metrics of a work', async () => {
  const { commonsRecords, imageMetrics } = await runEnrichment();

  expect(commonsRecords['nb-1']).toMatchObject({ title: 'Titel von File:1.tif', scanWidth: 40 });
  expect(imageMetrics['nb-1']).toEqual({ colour: 'blue', thumbHash: expect.any(String) });
});

it('sends the contact with every request', async () => {
  const { requests } = await runEnrichment();

  expect(requests.map(({ headers }) => headers['user-agent'])).toEqual(
    Array(3).fill(expect.stringContaining(`(${CONTACT})`)),
  );
});

it('waits for the request interval between requests', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2026, 0, 1));

  await runEnrichment({ scanCount: 1 });

  expect(sleep.mock.calls).toEqual([[0], [REQUEST_INTERVAL_MS]]);
});

it('queries 50 files at a time', async () => {
  const { requests } = await runEnrichment({ scanCount: 51 });

  expect(requests.flatMap(({ titles }) => titles?.length ?? [])).toEqual([50, 1]);
});

it.each([
  ['HTTP 429', { status: 429 }],
  ['a maxlag error', { json: { error: { code: 'maxlag', info: 'Lagged' } } }],
])('waits for Retry-After and repeats the query after %s', async (_description, reply) => {
  const { commonsRecords } = await runEnrichment({
    overrideReply: ({ index, parameters }) =>
      index === 0 && parameters.maxlag === '5' && { ...reply, headers: { 'Retry-After': '4' } },
  });

  expect(sleep).toHaveBeenCalledWith(4000);
  expect(Object.keys(commonsRecords)).toEqual(['nb-0', 'nb-1']);
});

it('stops at another API error', async () => {
  const overrideReply = () => ({ json: { error: { code: 'badvalue', info: 'Bad value' } } });

  await expect(runEnrichment({ overrideReply })).rejects.toThrow('Commons API error badvalue');
});

it('follows continuation', async () => {
  const firstResponse = {
    continue: { iicontinue: '1.tif', continue: '||' },
    query: { pages: [buildPage('File:0.tif'), { title: 'File:1.tif' }] },
  };
  const secondResponse = { query: { pages: [{ title: 'File:0.tif' }, buildPage('File:1.tif')] } };

  const { commonsRecords } = await runEnrichment({
    overrideReply: ({ titles, parameters }) =>
      titles && { json: parameters.iicontinue === '1.tif' ? secondResponse : firstResponse },
  });

  expect(Object.keys(commonsRecords)).toEqual(['nb-0', 'nb-1']);
});

it('reports a missing file and continues', async () => {
  const pages = [{ title: 'File:0.tif', missing: true }, buildPage('File:1.tif')];

  const { imageMetrics, log } = await runEnrichment({
    overrideReply: ({ titles }) => titles && { json: { query: { pages } } },
  });

  expect(log).toContain('nb-0 (0.tif): missing on Commons');
  expect(Object.keys(imageMetrics)).toEqual(['nb-1']);
});

it('reports a renamed file and keeps its record', async () => {
  const query = {
    normalized: [{ from: 'File:0.tif', to: 'File:Normalized.tif' }],
    redirects: [{ from: 'File:Normalized.tif', to: 'File:New.tif' }],
    pages: [buildPage('File:New.tif')],
  };

  const { commonsRecords, log } = await runEnrichment({
    overrideReply: ({ titles }) => titles && { json: { query } },
  });

  expect(log).toContain('nb-0 (0.tif): renamed to File:New.tif');
  expect(commonsRecords['nb-0'].title).toBe('Titel von File:New.tif');
});

it.each([
  ['is missing', { status: 404 }],
  ['cannot be rendered', { status: 500 }],
  ['is no image', { json: {} }],
])('reports a thumbnail that %s and continues', async (_description, reply) => {
  const { imageMetrics, log } = await runEnrichment({
    overrideReply: ({ url }) => url.includes('/0.tif') && reply,
  });

  expect(log).toContain('nb-0 (0.tif)');
  expect(Object.keys(imageMetrics)).toEqual(['nb-1']);
});

it.each([
  { step: 'records', failingIndex: 1, expectedRequestCount: 52 },
  { step: 'thumbnails', failingIndex: 50, expectedRequestCount: 3 },
])('resumes after an interruption of the $step', async ({ failingIndex, expectedRequestCount }) => {
  const options = { scanCount: 51, contentDirectory: createContentDirectory() };
  const overrideReply = ({ index }) => index === failingIndex && { status: 403 };
  await expect(runEnrichment({ ...options, overrideReply })).rejects.toThrow('HTTP 403');

  const { requests, imageMetrics } = await runEnrichment(options);

  expect(requests).toHaveLength(expectedRequestCount);
  expect(Object.keys(imageMetrics)).toHaveLength(51);
});

it('does not measure the full sheet of a daily work', async () => {
  const contentDirectory = createContentDirectory([buildCuratedDailyWork({ id: 'nb-0' })]);

  const { imageMetrics } = await runEnrichment({ contentDirectory });

  expect(Object.keys(imageMetrics)).toEqual(['nb-1']);
});

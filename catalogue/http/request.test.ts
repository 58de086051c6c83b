import { setTimeout as sleep } from 'node:timers/promises';

import { FAST_REQUEST_POLICY } from '../../test/builders/catalogueFixtures';
import { startLoopbackServer } from '../../test/loopbackServer';
import { readRetryAfterMs, retryRequest, sendRequest } from './request';

jest.mock('node:timers/promises', () => ({ setTimeout: jest.fn() }));

async function startFailingServer(status: number, failureCount: number, headers = {}) {
  const handleRequest = jest.fn((_request, response) => {
    if (handleRequest.mock.calls.length <= failureCount) response.writeHead(status, headers);
    response.end('body');
  });
  return { url: await startLoopbackServer(handleRequest), handleRequest };
}

function fetchWithRetries(url: string) {
  return retryRequest(
    () => sendRequest(url, {}, FAST_REQUEST_POLICY.timeoutMs),
    FAST_REQUEST_POLICY,
  );
}

describe('sendRequest', () => {
  it('times out when the body stalls', async () => {
    const url = await startLoopbackServer((_request, response) => response.write('partial'));

    await expect(sendRequest(url, {}, 50)).rejects.toMatchObject({ isTransient: true });
  });

  it('rejects a truncated body', async () => {
    const url = await startLoopbackServer((_request, response) => {
      response.writeHead(200, { 'Content-Length': 100 }).write('partial', () => response.destroy());
    });

    await expect(sendRequest(url, {}, 30_000)).rejects.toMatchObject({ isTransient: true });
  });
});

describe('retryRequest', () => {
  it.each([429, 500, 503])('retries after HTTP %i', async (status) => {
    const { url } = await startFailingServer(status, 2);

    const { body } = await fetchWithRetries(url);

    expect(Buffer.from(body).toString()).toBe('body');
  });

  it.each([
    { status: 403, headers: {}, expectedRequestCount: 1 },
    { status: 404, headers: {}, expectedRequestCount: 1 },
    { status: 429, headers: { 'Retry-After': '3600' }, expectedRequestCount: 1 },
    { status: 503, headers: {}, expectedRequestCount: 3 },
  ])(
    'fails after $expectedRequestCount requests for HTTP $status with $headers',
    async ({ status, headers, expectedRequestCount }) => {
      const { url, handleRequest } = await startFailingServer(status, Infinity, headers);

      await expect(fetchWithRetries(url)).rejects.toThrow(`HTTP ${status}`);

      expect(handleRequest).toHaveBeenCalledTimes(expectedRequestCount);
    },
  );

  it('waits for Retry-After', async () => {
    const { url } = await startFailingServer(429, 1, { 'Retry-After': '3' });

    await fetchWithRetries(url);

    expect(sleep).toHaveBeenCalledWith(3000);
  });
});

describe('readRetryAfterMs', () => {
  it.each([
    ['7', 7000],
    ['Thu, 01 Jan 2026 00:00:30 GMT', 30_000],
    ['Wed, 31 Dec 2025 00:00:00 GMT', 0],
    ['soon', 0],
  ])('reads "%s" as %i ms', (value, expectedMs) => {
    const dateNow = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2026, 0, 1));

    const delayMs = readRetryAfterMs(new Headers({ 'Retry-After': value }));
    dateNow.mockRestore();

    expect(delayMs).toBe(expectedMs);
  });
});

import { startLoopbackServer } from '../../../test/loopbackServer';
import { fetchRetryAfterMs } from './httpStatus';
import { createImageQueue } from './imageQueue';

const TIMING = { requestTimeoutMs: 30_000, initialBackoffMs: 5, minPauseMs: 500 };

const sendImage = (response) => response.end('image');
const sendStatus = (response, status, headers) => response.writeHead(status, headers).end();
const listNames = (count) => Array.from({ length: count }, (_, index) => String(index));

/** `respond` receives the response, the image name and the number of GET requests for that name. */
async function startImageHost(respond, { isOnline = true, ...timing } = {}) {
  const requests = [];
  const listRequests = (method = 'GET') => requests.filter((request) => request.method === method);
  const baseUrl = await startLoopbackServer(({ method, url }, response) => {
    const name = url.slice(1);
    requests.push({ method, name, response, time: performance.now() });
    respond(response, name, listRequests().filter((request) => request.name === name).length);
  });
  const queue = createImageQueue({
    fetchRetryAfterMs,
    isOnline: () => isOnline,
    logError: jest.fn(),
    timing: { ...TIMING, ...timing },
  });

  function loadImage(name, { reportsStatus = true, ...options } = {}) {
    const url = `${baseUrl}/${name}`;
    async function requestImage(signal) {
      const response = await fetch(url, { signal });
      if (response.ok) return response.text();
      throw new Error(reportsStatus ? `status code ${response.status}` : 'Failed to load');
    }
    return queue.runRequest(requestImage, { url, purpose: 'display', ...options });
  }

  const loadImages = (count, options) =>
    Promise.all(listNames(count).map((name) => loadImage(name, options)));
  const listRequestedNames = () => listRequests().map(({ name }) => name);
  return { loadImage, loadImages, listRequests, listRequestedNames };
}

describe('scheduling', () => {
  it('keeps at most four requests open', async () => {
    const openCounts = [];
    const host = await startImageHost((response) => {
      openCounts.push(host.listRequests().filter((item) => !item.response.writableEnded).length);
      setTimeout(sendImage, 200, response);
    });

    await host.loadImages(12);

    expect(Math.max(...openCounts)).toBe(4);
  });

  it('requests a displayed image before waiting downloads', async () => {
    const host = await startImageHost((response) => setTimeout(sendImage, 50, response));

    await Promise.all([
      host.loadImages(20, { purpose: 'backgroundDownload' }),
      host.loadImage('visible'),
    ]);

    expect(host.listRequestedNames().slice(4, 8)).toContain('visible');
  });

  it('sends no request for an image that is cancelled while it waits', async () => {
    const host = await startImageHost(sendImage);
    const controller = new AbortController();
    const loads = [host.loadImages(4), host.loadImage('hidden', { signal: controller.signal })];

    controller.abort();
    await Promise.allSettled(loads);

    expect(host.listRequestedNames().sort()).toEqual(listNames(4));
  });

  it('does not count the time in the queue towards the timeout', async () => {
    const host = await startImageHost((response) => setTimeout(sendImage, 100, response), {
      requestTimeoutMs: 1000,
    });

    await host.loadImages(60);

    expect(host.listRequests()).toHaveLength(60);
  });
});

describe('a host that throttles for 1 s', () => {
  function startThrottlingHost() {
    let recoveryTime;
    return startImageHost((response) => {
      recoveryTime ??= performance.now() + 1000;
      if (performance.now() >= recoveryTime) sendImage(response);
      else sendStatus(response, 429, { 'Retry-After': '1' });
    });
  }

  it.each([true, false])(
    'refuses only the first four requests when reportsStatus is %s',
    async (reportsStatus) => {
      const host = await startThrottlingHost();

      await host.loadImages(40, { reportsStatus });

      expect(host.listRequests()).toHaveLength(44);
    },
  );

  it('receives one probe for Retry-After', async () => {
    const host = await startThrottlingHost();

    await host.loadImages(40);

    expect(host.listRequests('HEAD')).toHaveLength(1);
  });
});

describe('a host that hangs once', () => {
  const startHangingHost = () =>
    startImageHost((response, _name, requestCount) => requestCount > 1 && sendImage(response), {
      requestTimeoutMs: 500,
      initialBackoffMs: 100,
    });

  it('delivers the image on the retry', async () => {
    const host = await startHangingHost();

    expect(await host.loadImage('0')).toBe('image');
  });

  it('has its first connection closed', async () => {
    const host = await startHangingHost();

    await host.loadImage('0');

    expect(host.listRequests()[0].response.destroyed).toBe(true);
  });

  it('is reported before the retry', async () => {
    const host = await startHangingHost();
    const requestCounts = [];

    await host.loadImage('0', {
      onPersistentFailure: () => requestCounts.push(host.listRequests().length),
    });

    expect(requestCounts).toEqual([1]);
  });
});

describe('failures', () => {
  it.each([
    [403, 1],
    [404, 1],
    [500, 5],
  ])('rejects status %i after %i requests', async (status, expectedRequestCount) => {
    const host = await startImageHost((response) => sendStatus(response, status));

    await expect(host.loadImage('0')).rejects.toThrow(String(status));

    expect(host.listRequests()).toHaveLength(expectedRequestCount);
  });

  it('triples the delay before the second retry', async () => {
    const host = await startImageHost(
      (response, _name, requestCount) => sendStatus(response, requestCount < 3 ? 500 : 200),
      { initialBackoffMs: 100 },
    );

    await host.loadImage('0');

    const [, secondRequest, thirdRequest] = host.listRequests();
    expect(thirdRequest.time - secondRequest.time).toBeGreaterThanOrEqual(300);
  });

  it('does not retry while offline', async () => {
    const host = await startImageHost((response) => response.destroy(), { isOnline: false });

    await expect(host.loadImage('0')).rejects.toBeDefined();

    expect(host.listRequests()).toHaveLength(1);
  });

  it('loads the other images while one is always throttled', async () => {
    const host = await startImageHost((response, name) =>
      name === 'refused' ? sendStatus(response, 429) : setTimeout(sendImage, 20, response),
    );
    const controller = new AbortController();

    const result = await Promise.race([
      host.loadImage('refused', { signal: controller.signal }),
      host.loadImages(40),
    ]);
    controller.abort();

    expect(result).toHaveLength(40);
  });
});

it('logs a failed probe for Retry-After', async () => {
  const probeError = new Error('Network request failed');
  const logError = jest.fn();
  const queue = createImageQueue({
    fetchRetryAfterMs: () => Promise.reject(probeError),
    isOnline: () => true,
    logError,
  });
  const requestImage = () => Promise.reject(new Error('Failed to load'));

  const result = queue.runRequest(requestImage, { url: 'image', purpose: 'backgroundDownload' });

  await expect(result).rejects.toThrow('Failed to load');
  expect(logError).toHaveBeenCalledWith('probeImageHost', probeError);
});

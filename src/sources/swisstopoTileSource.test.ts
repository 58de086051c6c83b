import { startLoopbackServer } from '../../test/loopbackServer';
import { createSwisstopoTileSource } from './swisstopoTileSource';
import { buildUserAgent } from './userAgent';

describe('createSwisstopoTileSource', () => {
  it.each([
    ['current', 'pixelkarte-grau/default/current/3857/{z}/{x}/{y}.jpeg', 18],
    ['dufour', 'hiks-dufour/default/current/3857/{z}/{x}/{y}.png', 14],
  ])('defines the %s tile set within its coverage', (tileSetId, urlSuffix, maxzoom) => {
    expect(createSwisstopoTileSource(jest.fn()).tileSets[tileSetId]).toEqual({
      type: 'raster',
      tiles: [`https://wmts.geo.admin.ch/1.0.0/ch.swisstopo.${urlSuffix}`],
      tileSize: 256,
      maxzoom,
      bounds: [5.140242, 45.398181, 11.47757, 48.230651],
    });
  });

  it('probes with one fixed tile and the User-Agent', async () => {
    const handleRequest = jest.fn((_request, response) => response.end());
    const baseUrl = await startLoopbackServer(handleRequest);

    await createSwisstopoTileSource(jest.fn(), { baseUrl }).checkAvailability();

    const requests = handleRequest.mock.calls.map(([{ url, headers }]) => [
      url,
      headers['user-agent'],
    ]);
    expect(requests).toEqual([
      ['/1.0.0/ch.swisstopo.pixelkarte-grau/default/current/3857/8/133/90.jpeg', buildUserAgent()],
    ]);
  });

  it.each([
    [true, 200, 'image/jpeg'],
    [false, 200, 'text/html'],
    [false, 403, 'image/jpeg'],
    [false, 429, 'text/plain'],
    [false, 500, 'text/plain'],
  ])('reports availability %s for status %i with %s', async (expected, status, contentType) => {
    const baseUrl = await startLoopbackServer((_request, response) => {
      response.writeHead(status, { 'Content-Type': contentType }).end();
    });

    expect(await createSwisstopoTileSource(jest.fn(), { baseUrl }).checkAvailability()).toBe(
      expected,
    );
  });

  it.each([
    ['closes the connection', (request) => request.socket.destroy()],
    ['exceeds the timeout', () => undefined],
  ])('reports no tiles when the server %s', async (_, handleRequest) => {
    const baseUrl = await startLoopbackServer(handleRequest);

    expect(
      await createSwisstopoTileSource(jest.fn(), { baseUrl, timeoutMs: 50 }).checkAvailability(),
    ).toBe(false);
  });
});

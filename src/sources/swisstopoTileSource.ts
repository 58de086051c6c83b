import type { RasterSourceSpecification } from '@maplibre/maplibre-react-native';

import type { Bounds } from '../domain/map/bounds';
import type { LogError } from '../services/errorLog';
import type { TileSource } from '../services/tileSource';
import { buildUserAgent } from './userAgent';

/** A request for a tile outside these bounds fails with HTTP status 400. */
const COVERAGE_BOUNDS: Bounds = [5.140242, 45.398181, 11.47757, 48.230651];

const TILE_PLACEHOLDER = '{z}/{x}/{y}';
/** The tile that contains Bern at zoom level 8. */
const PROBE_TILE = '8/133/90';

function buildUrlTemplate(baseUrl: string, layerName: string, extension: string): string {
  return `${baseUrl}/1.0.0/ch.swisstopo.${layerName}/default/current/3857/${TILE_PLACEHOLDER}.${extension}`;
}

function buildTileSet(urlTemplate: string, maxzoom: number): RasterSourceSpecification {
  return { type: 'raster', tiles: [urlTemplate], tileSize: 256, maxzoom, bounds: COVERAGE_BOUNDS };
}

export function createSwisstopoTileSource(
  logError: LogError,
  { baseUrl = 'https://wmts.geo.admin.ch', timeoutMs = 5000 } = {},
): TileSource {
  const currentUrlTemplate = buildUrlTemplate(baseUrl, 'pixelkarte-grau', 'jpeg');

  return {
    tileSets: {
      current: buildTileSet(currentUrlTemplate, 18),
      dufour: buildTileSet(buildUrlTemplate(baseUrl, 'hiks-dufour', 'png'), 14),
    },
    async checkAvailability() {
      try {
        const response = await fetch(currentUrlTemplate.replace(TILE_PLACEHOLDER, PROBE_TILE), {
          // A response from the HTTP cache would not test the connection.
          headers: { 'Cache-Control': 'no-cache', 'User-Agent': buildUserAgent() },
          credentials: 'omit',
          signal: AbortSignal.timeout(timeoutMs),
        });
        // A captive portal responds with an HTML page and status 200.
        return response.ok && response.headers.get('Content-Type')?.startsWith('image/') === true;
      } catch (error) {
        logError('checkTileAvailability', error);
        return false;
      }
    },
  };
}

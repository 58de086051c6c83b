import type { RasterSourceSpecification } from '@maplibre/maplibre-react-native';

import type { TileSource } from '../src/services/tileSource';

function buildSolidTileSet(colour: string): RasterSourceSpecification {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1, height: 1 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error("canvas.getContext('2d') returned null");
  context.fillStyle = colour;
  context.fillRect(0, 0, 1, 1);
  return { type: 'raster', tiles: [canvas.toDataURL()] };
}

/** Transparent tiles above the outlines. A sepia tint replaces the Dufour map. */
export function createPreviewTileSource(): TileSource {
  return {
    tileSets: {
      current: buildSolidTileSet('transparent'),
      dufour: buildSolidTileSet('rgb(190 150 80 / 25%)'),
    },
    checkAvailability: async () => navigator.onLine,
  };
}

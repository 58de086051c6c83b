import type { RasterSourceSpecification } from '@maplibre/maplibre-react-native';

import type { TileSource } from '../src/services/tileSource';

function buildPlainTileSet(colour: string): RasterSourceSpecification {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1, height: 1 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas context');
  context.fillStyle = colour;
  context.fillRect(0, 0, 1, 1);
  return { type: 'raster', tiles: [canvas.toDataURL()] };
}

/** Plain tiles through which the outlines show. A sepia tint stands for the Dufour map. */
export function createPreviewTileSource(): TileSource {
  return {
    tileSets: {
      current: buildPlainTileSet('transparent'),
      dufour: buildPlainTileSet('rgb(190 150 80 / 25%)'),
    },
    checkAvailability: async () => navigator.onLine,
  };
}

import type { TileSets } from '../../src/domain/map/baseStyle';

/** Has no tile URLs, so the map keeps its plain background. */
export function createFakeTileSource() {
  const tileSets: TileSets = {
    current: { type: 'raster', tiles: [] },
    dufour: { type: 'raster', tiles: [] },
  };
  return { tileSets, checkAvailability: jest.fn(async () => true) };
}

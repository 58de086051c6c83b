import type { TileSets } from '../domain/map/baseStyle';

export interface TileSource {
  tileSets: TileSets;
  /** Resolves to false when tiles cannot be fetched. MapLibre has no event for a failed tile. */
  checkAvailability(): Promise<boolean>;
}

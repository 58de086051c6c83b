import type {
  RasterLayerSpecification,
  RasterSourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';

import type { MapTheme } from './mapTheme';

/** Today's grey national map, or the Dufour map of 1845–1865. */
export type TileSetId = 'current' | 'dufour';

export type TileSets = Record<TileSetId, RasterSourceSpecification>;

/** Returns the bundled style. Its outlines show wherever no tile has loaded. */
export function buildBaseStyle(
  outlines: FeatureCollection,
  tileSets: TileSets,
  theme: MapTheme,
): StyleSpecification {
  return {
    version: 8,
    sources: { outlines: { type: 'geojson', data: outlines }, ...tileSets },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': theme.backgroundColour },
      },
      {
        id: 'land',
        type: 'fill',
        source: 'outlines',
        filter: ['==', ['get', 'kind'], 'canton'],
        paint: { 'fill-color': theme.landColour },
      },
      {
        id: 'canton-borders',
        type: 'line',
        source: 'outlines',
        filter: ['==', ['get', 'kind'], 'canton'],
        paint: { 'line-color': theme.borderColour },
      },
      {
        id: 'lakes',
        type: 'fill',
        source: 'outlines',
        filter: ['==', ['get', 'kind'], 'lake'],
        paint: { 'fill-color': theme.lakeColour },
      },
    ],
  };
}

export function buildTileLayer(tileSetId: TileSetId, theme: MapTheme): RasterLayerSpecification {
  return {
    id: `${tileSetId}-tiles`,
    type: 'raster',
    source: tileSetId,
    paint: { 'raster-brightness-max': theme.tileBrightness },
  };
}

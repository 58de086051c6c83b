import type {
  CircleLayerSpecification,
  GeoJSONSourceSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection, Position } from 'geojson';

import type { PlaceSummary } from '../catalogue/place';
import type { Coordinates } from './coordinates';
import type { MapTheme } from './mapTheme';
import {
  CATEGORY_COLOURS,
  CLUSTER_THRESHOLDS,
  getCategoryImageName,
  getNumberImageName,
  getThresholdImageName,
  MARKER_NUMBERS,
  MARKER_PIXEL_RATIO,
} from './markerImages';
import { computeMarkerOffsets } from './markerOffsets';
import { ZOOM_LIMITS } from './zoomLimits';

/** A GeoJSON source and the layers that draw it. */
export interface MapOverlay {
  sourceId: string;
  data: FeatureCollection;
  clusterOptions?: Pick<GeoJSONSourceSpecification, 'cluster' | 'clusterMaxZoom' | 'clusterRadius'>;
  layers: LayerSpecification[];
  isPressable: boolean;
}

const POSITION_COLOUR = '#1A66D6';

const MARKER_LAYOUT: SymbolLayerSpecification['layout'] = {
  'icon-image': ['get', 'image'],
  'icon-size': 1 / MARKER_PIXEL_RATIO,
  // A press reports only drawn markers, and places can share a point.
  'icon-allow-overlap': true,
};

const CLUSTER_LAYOUT: SymbolLayerSpecification['layout'] = {
  ...MARKER_LAYOUT,
  'icon-image': [
    'step',
    ['get', 'point_count'],
    getNumberImageName(1),
    ...MARKER_NUMBERS.flatMap((count) => [count, getNumberImageName(count)]),
    ...CLUSTER_THRESHOLDS.flatMap((count) => [count + 1, getThresholdImageName(count)]),
  ],
};

const ZOOM_LEVELS = Array.from(
  { length: ZOOM_LIMITS.maxZoom - ZOOM_LIMITS.minZoom + 1 },
  (_, index) => ZOOM_LIMITS.minZoom + index,
);

function getOffsetPropertyName(zoom: number): string {
  return `offset${zoom}`;
}

function buildOffsetExpression(zoom: number): ['get', string] {
  return ['get', getOffsetPropertyName(zoom)];
}

const STOP_LAYOUT: SymbolLayerSpecification['layout'] = {
  ...MARKER_LAYOUT,
  'icon-offset': [
    'step',
    ['zoom'],
    buildOffsetExpression(ZOOM_LIMITS.minZoom),
    ...ZOOM_LEVELS.slice(1).flatMap((zoom) => [zoom, buildOffsetExpression(zoom)]),
  ],
};

function buildFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function buildPoint({ lon, lat }: Coordinates, properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

function buildPin(place: PlaceSummary): Feature {
  return buildPoint(place, { placeId: place.id, image: getCategoryImageName(place.category) });
}

export function buildPinOverlay(places: readonly PlaceSummary[]): MapOverlay {
  const source = 'pins';
  return {
    sourceId: source,
    data: buildFeatureCollection(places.map(buildPin)),
    clusterOptions: { cluster: true, clusterMaxZoom: 14, clusterRadius: 44 },
    layers: [
      { id: 'pins', type: 'symbol', source, filter: ['has', 'placeId'], layout: MARKER_LAYOUT },
      {
        id: 'clusters',
        type: 'symbol',
        source,
        filter: ['has', 'point_count'],
        layout: CLUSTER_LAYOUT,
      },
    ],
    isPressable: true,
  };
}

/** One dot for each place, at the zoom levels where nearly every pin is inside a cluster. */
export function buildDotOverlay(places: readonly PlaceSummary[]): MapOverlay {
  const source = 'dots';
  const positionsByColour: Record<string, Position[]> = {};
  for (const { category, lon, lat } of places) {
    (positionsByColour[CATEGORY_COLOURS[category]] ??= []).push([lon, lat]);
  }
  // The map receives its data as JSON text, which one feature for each colour keeps short.
  const dots = Object.entries(positionsByColour).map(([colour, coordinates]): Feature => ({
    type: 'Feature',
    geometry: { type: 'MultiPoint', coordinates },
    properties: { colour },
  }));
  const paint: CircleLayerSpecification['paint'] = {
    'circle-color': ['get', 'colour'],
    'circle-radius': 2,
    'circle-stroke-color': '#FFFFFF',
    'circle-stroke-width': 0.5,
  };
  return {
    sourceId: source,
    data: buildFeatureCollection(dots),
    layers: [{ id: 'dots', type: 'circle', source, maxzoom: 9, paint }],
    isPressable: false,
  };
}

/** Ringed pins. They are never clustered, so they stay visible at every zoom level. */
export function buildSelectionOverlay(
  places: readonly PlaceSummary[],
  theme: MapTheme,
): MapOverlay {
  const source = 'selection';
  const ringPaint = { 'circle-color': theme.selectionColour, 'circle-radius': 22 };
  return {
    sourceId: source,
    data: buildFeatureCollection(places.map(buildPin)),
    layers: [
      { id: 'selection-rings', type: 'circle', source, paint: ringPaint },
      { id: 'selection-pins', type: 'symbol', source, layout: MARKER_LAYOUT },
    ],
    isPressable: false,
  };
}

/** An ordinary layer, because MapLibre's own location components can prompt for permission. */
export function buildPositionOverlay(position: Coordinates | null): MapOverlay {
  const source = 'position';
  const paint = {
    'circle-color': POSITION_COLOUR,
    'circle-radius': 7,
    'circle-stroke-color': '#FFFFFF',
    'circle-stroke-width': 3,
  };
  return {
    sourceId: source,
    data: buildFeatureCollection(position ? [buildPoint(position, {})] : []),
    layers: [{ id: 'position', type: 'circle', source, paint }],
    isPressable: false,
  };
}

/** The line is dashed, because it is straight and follows no road. */
export function buildRouteLineOverlay(stops: readonly Coordinates[], theme: MapTheme): MapOverlay {
  const source = 'route-line';
  const coordinates = stops.map(({ lon, lat }) => [lon, lat]);
  const line: Feature = {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates },
    properties: {},
  };
  const paint = { 'line-color': theme.routeColour, 'line-dasharray': [2, 1], 'line-width': 2.5 };
  return {
    sourceId: source,
    // A LineString with fewer than two positions is invalid GeoJSON.
    data: buildFeatureCollection(stops.length < 2 ? [] : [line]),
    layers: [{ id: 'route-line', type: 'line', source, paint }],
    isPressable: false,
  };
}

/** A ring for each of a route's origin and destination. */
export function buildRouteEndpointOverlay(
  endpoints: readonly Coordinates[],
  theme: MapTheme,
): MapOverlay {
  const source = 'route-endpoints';
  const paint = {
    'circle-color': theme.landColour,
    'circle-radius': 6,
    'circle-stroke-color': theme.routeColour,
    'circle-stroke-width': 3,
  };
  return {
    sourceId: source,
    data: buildFeatureCollection(endpoints.map((endpoint) => buildPoint(endpoint, {}))),
    layers: [{ id: 'route-endpoints', type: 'circle', source, paint }],
    isPressable: false,
  };
}

/** A marker has an offset for each zoom level, so that it covers no other stop. */
export function buildRouteStopOverlay(stops: readonly PlaceSummary[]): MapOverlay {
  const source = 'route-stops';
  const levels = ZOOM_LEVELS.map((zoom) => ({ zoom, offsets: computeMarkerOffsets(stops, zoom) }));
  const points = stops.map((place, index) => {
    const offsetEntries = levels.map(({ zoom, offsets }) => [
      getOffsetPropertyName(zoom),
      // MapLibre multiplies `icon-offset` by `icon-size`.
      offsets[index]?.map((length) => length * MARKER_PIXEL_RATIO),
    ]);
    return buildPoint(place, {
      placeId: place.id,
      image: getNumberImageName(index + 1),
      ...Object.fromEntries(offsetEntries),
    });
  });
  return {
    sourceId: source,
    data: buildFeatureCollection(points),
    layers: [{ id: 'route-stops', type: 'symbol', source, layout: STOP_LAYOUT }],
    isPressable: true,
  };
}

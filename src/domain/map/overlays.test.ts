import { buildPlace } from '../../../test/builders/catalogueBuilders';
import { MAP_THEMES } from './mapTheme';
import { CATEGORY_COLOURS } from './markerImages';
import {
  buildDotOverlay,
  buildPinOverlay,
  buildRouteLineOverlay,
  buildRouteStopOverlay,
} from './overlays';

const CASTLE = buildPlace({ id: 'kgs-1', category: 'castle', lat: 46, lon: 7 });
const MUSEUM = buildPlace({ id: 'kgs-2', category: 'museum', lat: 47, lon: 8 });

describe('buildPinOverlay', () => {
  it('gives a pin its position, longitude first, its id and its icon', () => {
    expect(buildPinOverlay([CASTLE]).data.features).toEqual([
      {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [7, 46] },
        properties: { placeId: 'kgs-1', image: 'category-castle' },
      },
    ]);
  });
});

describe('buildDotOverlay', () => {
  it('gives each dot the colour of its category', () => {
    const { features } = buildDotOverlay([CASTLE, MUSEUM]).data;

    expect(features.map((feature) => feature.properties.colour)).toEqual([
      CATEGORY_COLOURS.castle,
      CATEGORY_COLOURS.museum,
    ]);
  });

  it('groups the dots of a category in one feature', () => {
    const { features } = buildDotOverlay([CASTLE, MUSEUM, { ...CASTLE, lat: 47, lon: 9 }]).data;

    expect(features[0].geometry.coordinates).toEqual([
      [CASTLE.lon, CASTLE.lat],
      [9, 47],
    ]);
  });
});

describe('buildRouteStopOverlay', () => {
  it('numbers the stops in their order', () => {
    const { features } = buildRouteStopOverlay([MUSEUM, CASTLE]).data;

    expect(features.map((feature) => feature.properties)).toMatchObject([
      { placeId: 'kgs-2', image: 'number-1' },
      { placeId: 'kgs-1', image: 'number-2' },
    ]);
  });

  it('offsets a marker, in image pixels, only at the zoom levels where it would overlap', () => {
    const adjacentMuseum = { ...MUSEUM, lat: CASTLE.lat, lon: CASTLE.lon + 0.005 };

    const [, marker] = buildRouteStopOverlay([CASTLE, adjacentMuseum]).data.features;

    expect(marker.properties).toMatchObject({ offset9: [96, 0], offset14: [0, 0] });
  });
});

describe('buildRouteLineOverlay', () => {
  it('joins the stops in their order', () => {
    const [line] = buildRouteLineOverlay([MUSEUM, CASTLE], MAP_THEMES.light).data.features;

    expect(line.geometry.coordinates).toEqual([
      [8, 47],
      [7, 46],
    ]);
  });

  it('has no line for a single stop', () => {
    expect(buildRouteLineOverlay([CASTLE], MAP_THEMES.light).data.features).toEqual([]);
  });
});

import { buildPlace } from '../../test/builders/catalogueBuilders';
import { PLACE_CATEGORIES } from '../domain/catalogue/place';
import { COUNT_LIMITS } from '../domain/library/limits';
import { buildPinOverlay, buildRouteStopOverlay } from '../domain/map/overlays';
import { markerImageSources } from './markerImageSources';

describe('markerImageSources', () => {
  it('has exactly the images of pins, clusters and the longest route', () => {
    const pins = buildPinOverlay(PLACE_CATEGORIES.map((category) => buildPlace({ category })));
    const stops = buildRouteStopOverlay(Array(COUNT_LIMITS.dayPlanStops).fill(buildPlace()));
    const [, , ...clusterSteps] = pins.layers.find(({ id }) => id === 'clusters').layout[
      'icon-image'
    ];

    const expectedNames = new Set([
      ...[...pins.data.features, ...stops.data.features].map(({ properties }) => properties.image),
      ...clusterSteps.filter((step) => typeof step === 'string'),
    ]);

    expect(new Set(Object.keys(markerImageSources))).toEqual(expectedNames);
  });
});

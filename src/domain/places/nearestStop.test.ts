import { buildTransportStop } from '../../../test/builders/catalogueBuilders';
import { selectNearestStop } from './nearestStop';

const LOCATION = { lat: 46.76, lon: 7.63 };
const KM_PER_DEGREE = 111.195;

function buildStops(distancesKmByMode) {
  return Object.entries(distancesKmByMode).map(([mode, distanceKm]) =>
    buildTransportStop({ name: mode, mode, lat: LOCATION.lat + distanceKm / KM_PER_DEGREE }),
  );
}

describe('selectNearestStop', () => {
  it('returns the number, the name and the distance', () => {
    expect(selectNearestStop(LOCATION, buildStops({ train: 0.4 }))).toEqual({
      number: 8500001,
      name: 'train',
      distanceKm: 0.4,
    });
  });

  it.each([
    [{ train: 0.4, local: 0.2 }, 'local'],
    [{ chairlift: 0.1, local: 3 }, 'local'],
    [{ boat: 0.1, 'cable-car': 0.2, local: 1 }, 'local'],
    [{ boat: 0.1, local: 2 }, 'boat'],
    [{ train: 6 }, undefined],
  ])('among stops at %j km selects %s', (distancesKmByMode, expectedName) => {
    expect(selectNearestStop(LOCATION, buildStops(distancesKmByMode))?.name).toBe(expectedName);
  });
});

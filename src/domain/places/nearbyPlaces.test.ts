import { buildPlace } from '../../../test/builders/catalogueBuilders';
import { findNearbyPlaces } from './nearbyPlaces';

const ORIGIN = { lat: 46.5, lon: 8 };
const KM_PER_DEGREE_OF_LATITUDE = 111.195;

function buildPlaceAt(distanceKm) {
  return buildPlace({ lat: ORIGIN.lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE, lon: ORIGIN.lon });
}

describe('findNearbyPlaces', () => {
  it.each([
    ['sorts by distance', [7, 0, 3], [0, 3, 7], 10],
    ['keeps to 10 km when one place lies within it', [10.1, 9.9], [9.9], 10],
    ['widens to 25 km when none lies within 10 km', [25.1, 24.9, 10.1], [10.1, 24.9], 25],
    ['finds nothing beyond 25 km', [25.1], [], 25],
  ])('%s', (_, distancesKm, expectedDistancesKm, radiusKm) => {
    const result = findNearbyPlaces(distancesKm.map(buildPlaceAt), ORIGIN);

    expect(result).toEqual({ places: expectedDistancesKm.map(buildPlaceAt), radiusKm });
  });
});

import { findPressedCluster, getPressedPlaceIds } from './pressedFeatures';

function buildFeature(properties) {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [7.6, 46.7] }, properties };
}

const CLUSTER = buildFeature({ cluster_id: 0, point_count: 5 });
const PIN = buildFeature({ placeId: 'kgs-1' });

describe('getPressedPlaceIds', () => {
  it('returns each place once and omits clusters', () => {
    const features = [PIN, CLUSTER, buildFeature({ placeId: 'kgs-2' }), PIN];

    expect(getPressedPlaceIds(features)).toEqual(['kgs-1', 'kgs-2']);
  });
});

describe('findPressedCluster', () => {
  it.each([
    ['a cluster', [CLUSTER], { clusterId: 0, center: [7.6, 46.7] }],
    ['a cluster and a pin', [CLUSTER, PIN], null],
    ['no feature', [], null],
  ])('handles a press on %s', (_, features, expectedCluster) => {
    expect(findPressedCluster(features)).toEqual(expectedCluster);
  });
});

import type { Feature } from 'geojson';

export interface PressedCluster {
  clusterId: number;
  center: [lon: number, lat: number];
}

/** Returns each id once. MapLibre repeats a feature that lies near the edge of a tile. */
export function getPressedPlaceIds(features: readonly Feature[]): string[] {
  const placeIds = features.map((feature): unknown => feature.properties?.placeId);
  return [...new Set(placeIds.filter((placeId) => typeof placeId === 'string'))];
}

/** Returns the cluster to expand, or null. A pin under the same press takes precedence. */
export function findPressedCluster(features: readonly Feature[]): PressedCluster | null {
  const [feature] = features;
  if (feature?.geometry.type !== 'Point' || getPressedPlaceIds(features).length > 0) return null;
  return {
    clusterId: feature.properties?.cluster_id,
    center: feature.geometry.coordinates as PressedCluster['center'],
  };
}

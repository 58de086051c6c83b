import { readFileSync } from 'node:fs';

import type { Feature, FeatureCollection, Geometry, MultiPolygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type SwissTopology = Topology<{ cantons: GeometryCollection; lakes: GeometryCollection }>;

/** Four decimals are about ten metres, which is the precision of the source. */
function roundPosition(position: Position): Position {
  return position.map((degrees) => Math.round(degrees * 1e4) / 1e4);
}

function getPolygons(geometry: Geometry): MultiPolygon['coordinates'] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  if (geometry.type === 'MultiPolygon') return geometry.coordinates;
  throw new Error(`Expected a Polygon or MultiPolygon outline, got ${geometry.type}`);
}

function buildOutline({ geometry }: Feature, kind: 'canton' | 'lake'): Feature<MultiPolygon> {
  const coordinates = getPolygons(geometry).map((rings) =>
    rings.map((ring) => ring.map(roundPosition)),
  );
  return { type: 'Feature', properties: { kind }, geometry: { type: 'MultiPolygon', coordinates } };
}

/** Returns the cantons, then the lakes, for the map that is shown without tiles. */
export function buildOutlines(): FeatureCollection {
  const topologyPath = require.resolve('swiss-maps/2026/ch-combined.json');
  const topology = JSON.parse(readFileSync(topologyPath, 'utf8')) as SwissTopology;
  const cantons = feature(topology, topology.objects.cantons).features;
  const lakes = feature(topology, topology.objects.lakes).features;
  return {
    type: 'FeatureCollection',
    features: [
      ...cantons.map((canton) => buildOutline(canton, 'canton')),
      ...lakes.map((lake) => buildOutline(lake, 'lake')),
    ],
  };
}

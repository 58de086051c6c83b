/** Distances in kilometres, by the indexes of the origin and the destination. */
export type DistanceMatrix = number[][];

/** Returns the length of the minimum spanning tree. No route through `indexes` is shorter. */
export function getSpanningTreeKm(matrix: DistanceMatrix, indexes: number[]): number {
  const candidates = indexes.map((index) => ({ index, edgeKm: Infinity }));
  let added = candidates.pop();
  let lengthKm = 0;
  while (added && candidates[0]) {
    const distancesKm = matrix[added.index] ?? [];
    let nearest = candidates[0];
    for (const candidate of candidates) {
      const distanceKm = distancesKm[candidate.index] ?? Infinity;
      if (distanceKm < candidate.edgeKm) candidate.edgeKm = distanceKm;
      if (candidate.edgeKm < nearest.edgeKm) nearest = candidate;
    }
    candidates.splice(candidates.indexOf(nearest), 1);
    lengthKm += nearest.edgeKm;
    added = nearest;
  }
  return lengthKm;
}

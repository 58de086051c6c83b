import { getRadiusBounds } from '../../../domain/map/bounds';
import { getDistanceKm, type Coordinates } from '../../../domain/map/coordinates';
import type { SqlExecutor } from '../../database';

export async function listPlaceIdsWithin(
  database: SqlExecutor,
  center: Coordinates,
  radiusKm: number,
): Promise<string[]> {
  const [west, south, east, north] = getRadiusBounds(center, radiusKm);
  const rows = await database.query<Coordinates & { id: string }>(
    'SELECT id, lat, lon FROM places WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?',
    [south, north, west, east],
  );
  return rows.filter((row) => getDistanceKm(center, row) <= radiusKm).map((row) => row.id);
}

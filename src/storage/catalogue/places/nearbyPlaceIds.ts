import { getBounds } from '../../../domain/map/bounds';
import { getDistanceKm, type Coordinates } from '../../../domain/map/coordinates';
import type { SqlExecutor } from '../../database';

/** `getBounds` approximates the length of a degree, so the box is wider than the diameter. */
const BOX_SPAN_RADII = 2.2;

export async function listPlaceIdsWithin(
  database: SqlExecutor,
  centre: Coordinates,
  radiusKm: number,
): Promise<string[]> {
  const [west, south, east, north] = getBounds([centre], radiusKm * BOX_SPAN_RADII);
  const rows = await database.query<Coordinates & { id: string }>(
    'SELECT id, lat, lon FROM places WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?',
    [south, north, west, east],
  );
  return rows.filter((row) => getDistanceKm(centre, row) <= radiusKm).map((row) => row.id);
}

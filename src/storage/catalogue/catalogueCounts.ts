import type { SqlExecutor } from '../database';

export interface CatalogueCounts {
  artworkCount: number;
  photoCount: number;
  artistCount: number;
  placeCount: number;
}

export async function getCatalogueCounts(database: SqlExecutor): Promise<CatalogueCounts> {
  const [counts] = await database.query<CatalogueCounts>(
    `SELECT count(*) FILTER (WHERE kind = 'artwork') AS artworkCount,
       count(*) FILTER (WHERE kind = 'photo') AS photoCount,
       (SELECT count(*) FROM artists) AS artistCount,
       (SELECT count(*) FROM places) AS placeCount
     FROM works`,
  );
  if (!counts) throw new Error('The aggregate query of the catalogue counts returned no row');
  return counts;
}

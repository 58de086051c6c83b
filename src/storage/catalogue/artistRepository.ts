import type { Artist } from '../../domain/catalogue/artist';
import type { SqlExecutor } from '../database';

export const ARTIST_REFERENCE_COLUMNS =
  'artists.id, artists.name, artists.birth_year AS birthYear, artists.death_year AS deathYear';

/** `id` can be one of the artist's `mergedIds`. */
export async function getArtist(database: SqlExecutor, id: string): Promise<Artist | null> {
  const [row] = await database.query<{ artistJson: string }>(
    `SELECT json_remove(record, '$.searchName', '$.searchAliases', '$.searchContext', '$.workCount')
       AS artistJson
     FROM artists
     WHERE id = coalesce((SELECT artist_id FROM merged_artist_ids WHERE merged_id = ?), ?)`,
    [id, id],
  );
  return row ? (JSON.parse(row.artistJson) as Artist) : null;
}

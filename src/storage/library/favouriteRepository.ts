import type { Favourite } from '../../domain/library/records';
import type { SqlExecutor } from '../database';

/** Returns the newest favourite first. */
export function listFavourites(database: SqlExecutor): Promise<Favourite[]> {
  return database.query(
    `SELECT work_id AS workId, created_at AS createdAt
     FROM favourites ORDER BY created_at DESC, rowid DESC`,
  );
}

export async function isFavourite(database: SqlExecutor, workId: string): Promise<boolean> {
  const rows = await database.query('SELECT 1 FROM favourites WHERE work_id = ?', [workId]);
  return rows.length > 0;
}

/** Ignores a work that already is a favourite. */
export function insertFavourites(database: SqlExecutor, favourites: Favourite[]): Promise<void> {
  return database.execute(
    `INSERT INTO favourites (work_id, created_at)
     SELECT value ->> 'workId', value ->> 'createdAt' FROM jsonb_each(?) ORDER BY key
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(favourites)],
  );
}

export function addFavourite(database: SqlExecutor, workId: string, now: Date): Promise<void> {
  return insertFavourites(database, [{ workId, createdAt: now.toISOString() }]);
}

export function removeFavourites(database: SqlExecutor, workIds: string[]): Promise<void> {
  return database.execute(
    'DELETE FROM favourites WHERE work_id IN (SELECT value FROM jsonb_each(?))',
    [JSON.stringify(workIds)],
  );
}

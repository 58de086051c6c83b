import type { SqlValue } from '../services/sqlite';
import type { SqlExecutor } from './database';

/**
 * Parses the column `jsonArray` of an aggregate query, which is cheaper than converting many rows.
 * SQLite keeps a subquery's ORDER BY for an aggregate that depends on the order.
 */
export async function queryJsonArray<Item>(
  database: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Item[]> {
  const [row] = await database.query<{ jsonArray: string | null }>(sql, parameters);
  return JSON.parse(row?.jsonArray ?? '[]') as Item[];
}

import { isCorruptionError } from '../../../domain/sqliteErrors';
import type { SqliteConnection } from '../../../services/sqlite';

/** Returns null when the statement reads a corrupt page. */
export async function queryUnlessCorrupt<Row>(
  connection: SqliteConnection,
  sql: string,
): Promise<Row[] | null> {
  try {
    return (await connection.execute(sql, [])) as Row[];
  } catch (error) {
    if (isCorruptionError(error)) return null;
    throw error;
  }
}

/** During `read`, SQLite accepts a truncated file and skips schema entries that it cannot parse. */
export async function readLeniently<Result>(
  connection: SqliteConnection,
  read: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('PRAGMA writable_schema = ON', []);
  try {
    return await read();
  } finally {
    await connection.execute('PRAGMA writable_schema = RESET', []);
  }
}

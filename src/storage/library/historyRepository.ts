import { COUNT_LIMITS } from '../../domain/library/limits';
import type { HistoryEntry } from '../../domain/library/records';
import type { Database, SqlExecutor } from '../database';

/** Returns the most recent view first, even when the device clock was set back. */
export function listHistoryEntries(database: SqlExecutor): Promise<HistoryEntry[]> {
  return database.query(
    `SELECT work_id AS workId, viewed_at AS viewedAt
     FROM history_entries ORDER BY sequence_number DESC`,
  );
}

/** Moves each of `entries` to the top in turn, then drops the entries past the limit. */
export async function upsertHistoryEntries(
  transaction: SqlExecutor,
  entries: HistoryEntry[],
): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO history_entries (work_id, viewed_at)
     SELECT value ->> 'workId', value ->> 'viewedAt' FROM jsonb_each(?) ORDER BY key`,
    [JSON.stringify(entries)],
  );
  await transaction.execute(
    `DELETE FROM history_entries WHERE sequence_number NOT IN
       (SELECT sequence_number FROM history_entries ORDER BY sequence_number DESC LIMIT ?)`,
    [COUNT_LIMITS.historyEntries],
  );
}

export function recordView(database: Database, workId: string, viewedAt: Date): Promise<void> {
  return database.runTransaction((transaction) =>
    upsertHistoryEntries(transaction, [{ workId, viewedAt: viewedAt.toISOString() }]),
  );
}

export function removeHistoryEntries(database: SqlExecutor, workIds: string[]): Promise<void> {
  return database.execute(
    'DELETE FROM history_entries WHERE work_id IN (SELECT value FROM jsonb_each(?))',
    [JSON.stringify(workIds)],
  );
}

export function clearHistory(database: SqlExecutor): Promise<void> {
  return database.execute('DELETE FROM history_entries');
}

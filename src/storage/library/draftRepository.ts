import type { IsoTimestamp } from '../../domain/library/records';
import type { SqlExecutor } from '../database';

/** The unsaved input of a form, by field. */
export type DraftTexts = Record<string, string>;

export interface DraftChange {
  key: string;
  /** Null deletes the draft. */
  texts: DraftTexts | null;
}

export async function getDraftsByKey(database: SqlExecutor): Promise<Map<string, DraftTexts>> {
  const rows = await database.query<{ key: string; texts: string }>(
    'SELECT key, texts FROM drafts',
  );
  return new Map(rows.map(({ key, texts }) => [key, JSON.parse(texts) as DraftTexts]));
}

export function saveDraft(
  database: SqlExecutor,
  { key, texts }: DraftChange,
  now: Date,
): Promise<void> {
  if (texts === null) return database.execute('DELETE FROM drafts WHERE key = ?', [key]);
  return database.execute(
    'INSERT OR REPLACE INTO drafts (key, updated_at, texts) VALUES (?, ?, ?)',
    [key, now.toISOString(), JSON.stringify(texts)],
  );
}

export function deleteDraftsBefore(database: SqlExecutor, cutoff: IsoTimestamp): Promise<void> {
  return database.execute('DELETE FROM drafts WHERE updated_at < ?', [cutoff]);
}

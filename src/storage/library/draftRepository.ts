import type { Draft } from '../../domain/library/draft';
import type { IsoTimestamp } from '../../domain/library/records';
import type { SqlExecutor } from '../database';

export interface DraftChange {
  key: string;
  /** Null deletes the draft. */
  draft: Draft | null;
}

export async function getDraftsByKey(database: SqlExecutor): Promise<Map<string, Draft>> {
  const rows = await database.query<{ key: string; draftJson: string }>(
    `SELECT key, json_object('texts', json(texts), 'baseTexts', json(base_texts)) AS draftJson
     FROM drafts`,
  );
  return new Map(rows.map(({ key, draftJson }) => [key, JSON.parse(draftJson) as Draft]));
}

export function saveDraft(
  database: SqlExecutor,
  { key, draft }: DraftChange,
  now: Date,
): Promise<void> {
  if (draft === null) return database.execute('DELETE FROM drafts WHERE key = ?', [key]);
  return database.execute(
    'INSERT OR REPLACE INTO drafts (key, updated_at, texts, base_texts) VALUES (?, ?, ?, ?)',
    [key, now.toISOString(), JSON.stringify(draft.texts), JSON.stringify(draft.baseTexts)],
  );
}

export function deleteDraftsBefore(database: SqlExecutor, cutoff: IsoTimestamp): Promise<void> {
  return database.execute('DELETE FROM drafts WHERE updated_at < ?', [cutoff]);
}

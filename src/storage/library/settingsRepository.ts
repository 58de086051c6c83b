import type { Language } from '../../domain/language';
import type { SqlExecutor } from '../database';

export type SettingKey =
  | 'guideSpeed'
  | 'language'
  | 'queryCache'
  | 'recoveredRowCounts'
  | 'skippedImageIds'
  | `voiceId.${Language}`;

export async function getSetting(database: SqlExecutor, key: SettingKey): Promise<string | null> {
  const [row] = await database.query<{ value: string }>(
    'SELECT value FROM settings WHERE key = ?',
    [key],
  );
  return row?.value ?? null;
}

export function setSetting(database: SqlExecutor, key: SettingKey, value: string): Promise<void> {
  return database.execute('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
    key,
    value,
  ]);
}

export function deleteSetting(database: SqlExecutor, key: SettingKey): Promise<void> {
  return database.execute('DELETE FROM settings WHERE key = ?', [key]);
}

import { getFullText } from '../../domain/library/journalText';
import { replaceLoneSurrogates, validateText } from '../../domain/library/limits';
import type {
  IsoTimestamp,
  JournalEntryInput,
  TrashedJournalEntry,
} from '../../domain/library/records';
import { getRetentionCutoff } from '../../domain/library/retention';
import type { Database, SqlExecutor } from '../database';
import { deleteJournalEntry, getJournalEntry, upsertJournalEntries } from './journalRepository';

const SELECT_TRASH = `SELECT trash_id AS trashId, id, date, work_id AS workId, place_id AS placeId,
  text, created_at AS createdAt, deleted_at AS deletedAt FROM journal_trash`;

/** Returns the entries that have not expired, the last deleted first. */
export function listTrashedEntries(
  database: SqlExecutor,
  now: Date,
): Promise<TrashedJournalEntry[]> {
  return database.query(`${SELECT_TRASH} WHERE deleted_at >= ? ORDER BY trash_id DESC`, [
    getRetentionCutoff(now),
  ]);
}

/** Updates only `deleted_at` of a copy with the same id and text. The text has no length limit. */
export function copyEntryToTrash(
  database: SqlExecutor,
  entry: JournalEntryInput,
  now: Date,
): Promise<void> {
  const text = replaceLoneSurrogates(entry.text.trim());
  return database.execute(
    `INSERT INTO journal_trash (id, date, work_id, place_id, text, deleted_at, created_at)
     SELECT value ->> 'id', value ->> 'date', value ->> 'workId', value ->> 'placeId',
       value ->> 'text', value ->> 'deletedAt', ifnull(stored.created_at, value ->> 'deletedAt')
     FROM (SELECT ? AS value) LEFT JOIN journal_entries AS stored ON stored.id = value ->> 'id'
     ON CONFLICT DO UPDATE SET deleted_at = excluded.deleted_at`,
    [JSON.stringify({ ...entry, text, deletedAt: now })],
  );
}

export function moveEntryToTrash(database: Database, id: string, now: Date): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const entry = await getJournalEntry(transaction, id);
    if (!entry) return;
    await copyEntryToTrash(transaction, { ...entry, text: getFullText(entry) }, now);
    await deleteJournalEntry(transaction, id);
  });
}

/** The entry gets `unusedId` when its own id is in use again, so that it overwrites nothing. */
export function restoreTrashedEntry(
  database: Database,
  { trashId, unusedId }: { trashId: number; unusedId: string },
  now: Date,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [entry] = await transaction.query<TrashedJournalEntry>(
      `${SELECT_TRASH} WHERE trash_id = ?`,
      [trashId],
    );
    if (!entry) return;
    const id = (await getJournalEntry(transaction, entry.id)) ? unusedId : entry.id;
    const texts = validateText('journalText', entry.text).violation
      ? { text: '', draftText: entry.text }
      : { text: entry.text, draftText: null };
    await upsertJournalEntries(transaction, [
      { ...entry, ...texts, id, updatedAt: now.toISOString() },
    ]);
    await deleteTrashedEntries(transaction, [trashId]);
  });
}

export function deleteTrashedEntries(database: SqlExecutor, trashIds: number[]): Promise<void> {
  return database.execute(
    'DELETE FROM journal_trash WHERE trash_id IN (SELECT value FROM jsonb_each(?))',
    [JSON.stringify(trashIds)],
  );
}

export function deleteTrashedEntriesBefore(
  database: SqlExecutor,
  cutoff: IsoTimestamp,
): Promise<void> {
  return database.execute('DELETE FROM journal_trash WHERE deleted_at < ?', [cutoff]);
}

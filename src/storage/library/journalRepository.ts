import { assertIsoDate, parseText, replaceLoneSurrogates } from '../../domain/library/limits';
import type { JournalEntry, JournalEntryInput } from '../../domain/library/records';
import type { Database, SqlExecutor } from '../database';
import { ALL_ROWS } from './rowRange';
import { ADVANCE_UPDATED_AT } from './updatedAt';

const SELECT_ENTRIES = `SELECT id, date, work_id AS workId, place_id AS placeId, text,
  draft_text AS draftText, created_at AS createdAt, updated_at AS updatedAt FROM journal_entries`;
const NEWEST_FIRST = 'ORDER BY date DESC, created_at DESC, rowid DESC';

function validateEntry(entry: JournalEntry): JournalEntry {
  assertIsoDate(entry.date);
  return {
    ...entry,
    text: parseText('journalText', entry.text),
    draftText: entry.draftText && replaceLoneSurrogates(entry.draftText),
  };
}

export function listJournalEntries(
  database: SqlExecutor,
  { limit, offset } = ALL_ROWS,
): Promise<JournalEntry[]> {
  return database.query(`${SELECT_ENTRIES} ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [limit, offset]);
}

export function listJournalEntriesByWork(
  database: SqlExecutor,
  workId: string,
): Promise<JournalEntry[]> {
  return database.query(`${SELECT_ENTRIES} WHERE work_id = ? ${NEWEST_FIRST}`, [workId]);
}

/** `placeIds` are the id and the merged ids of one place. */
export function listJournalEntriesByPlace(
  database: SqlExecutor,
  placeIds: string[],
): Promise<JournalEntry[]> {
  return database.query(
    `${SELECT_ENTRIES} WHERE place_id IN (SELECT value FROM json_each(?)) ${NEWEST_FIRST}`,
    [JSON.stringify(placeIds)],
  );
}

export async function getJournalEntry(
  database: SqlExecutor,
  id: string,
): Promise<JournalEntry | null> {
  const [entry] = await database.query<JournalEntry>(`${SELECT_ENTRIES} WHERE id = ?`, [id]);
  return entry ?? null;
}

/** Every write passes through here. Rejects with `TextLengthError`. */
export async function upsertJournalEntries(
  database: SqlExecutor,
  entries: JournalEntry[],
): Promise<void> {
  await database.execute(
    `INSERT INTO journal_entries
       (id, date, work_id, place_id, text, draft_text, created_at, updated_at)
     SELECT value ->> 'id', value ->> 'date', value ->> 'workId', value ->> 'placeId',
       value ->> 'text', value ->> 'draftText', value ->> 'createdAt', value ->> 'updatedAt'
     FROM jsonb_each(?) ORDER BY key
     ON CONFLICT DO UPDATE SET date = excluded.date, work_id = excluded.work_id,
       place_id = excluded.place_id, text = excluded.text, draft_text = excluded.draft_text,
       ${ADVANCE_UPDATED_AT}`,
    [JSON.stringify(entries.map(validateEntry))],
  );
}

/** Creates or updates the entry, and discards its draft. */
export function saveJournalEntry(
  database: SqlExecutor,
  entry: JournalEntryInput,
  now: Date,
): Promise<void> {
  const timestamp = now.toISOString();
  return upsertJournalEntries(database, [
    { ...entry, draftText: null, createdAt: timestamp, updatedAt: timestamp },
  ]);
}

/** Stores an `entry.text` that exceeds the limit as `draftText`, so that it is not lost. */
export function saveJournalDraft(
  database: Database,
  entry: JournalEntryInput,
  now: Date,
): Promise<void> {
  const timestamp = now.toISOString();
  return database.runTransaction(async (transaction) => {
    const text = (await getJournalEntry(transaction, entry.id))?.text ?? '';
    await upsertJournalEntries(transaction, [
      { ...entry, text, draftText: entry.text, createdAt: timestamp, updatedAt: timestamp },
    ]);
  });
}

export function deleteJournalEntry(database: SqlExecutor, id: string): Promise<void> {
  return database.execute('DELETE FROM journal_entries WHERE id = ?', [id]);
}

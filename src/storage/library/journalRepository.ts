import { assertIsoDate, parseText } from '../../domain/library/limits';
import type { JournalEntry, JournalEntryInput } from '../../domain/library/records';
import type { Database, SqlExecutor } from '../database';

const SELECT_ENTRIES = `SELECT id, date, work_id AS workId, place_id AS placeId, text,
  created_at AS createdAt, updated_at AS updatedAt FROM journal_entries`;
const NEWEST_FIRST = 'ORDER BY date DESC, created_at DESC, rowid DESC';
/** SQLite reads a negative LIMIT as no limit. */
const ALL_ROWS = { limit: -1, offset: 0 };

function validateEntry(entry: JournalEntry): JournalEntry {
  assertIsoDate(entry.date);
  return { ...entry, text: parseText('journalText', entry.text) };
}

export function listJournalEntries(
  database: SqlExecutor,
  { limit, offset }: { limit: number; offset: number } = ALL_ROWS,
): Promise<JournalEntry[]> {
  return database.query(`${SELECT_ENTRIES} ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [limit, offset]);
}

export function listJournalEntriesByWork(
  database: SqlExecutor,
  workId: string,
): Promise<JournalEntry[]> {
  return database.query(`${SELECT_ENTRIES} WHERE work_id = ? ${NEWEST_FIRST}`, [workId]);
}

export function listJournalEntriesByPlace(
  database: SqlExecutor,
  placeId: string,
): Promise<JournalEntry[]> {
  return database.query(`${SELECT_ENTRIES} WHERE place_id = ? ${NEWEST_FIRST}`, [placeId]);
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
    `INSERT INTO journal_entries (id, date, work_id, place_id, text, created_at, updated_at)
     SELECT value ->> 'id', value ->> 'date', value ->> 'workId', value ->> 'placeId',
       value ->> 'text', value ->> 'createdAt', value ->> 'updatedAt'
     FROM jsonb_each(?) ORDER BY key
     ON CONFLICT DO UPDATE SET date = excluded.date, work_id = excluded.work_id,
       place_id = excluded.place_id, text = excluded.text,
       updated_at = max(updated_at, excluded.updated_at)`,
    [JSON.stringify(entries.map(validateEntry))],
  );
}

async function writeEntry(
  transaction: SqlExecutor,
  entry: JournalEntryInput,
  draftText: string | null,
  now: Date,
): Promise<void> {
  const timestamp = now.toISOString();
  await upsertJournalEntries(transaction, [
    { ...entry, createdAt: timestamp, updatedAt: timestamp },
  ]);
  await transaction.execute('UPDATE journal_entries SET draft_text = ? WHERE id = ?', [
    draftText,
    entry.id,
  ]);
}

/** Creates or updates the entry, and discards its draft. */
export function saveJournalEntry(
  database: Database,
  entry: JournalEntryInput,
  now: Date,
): Promise<void> {
  return database.runTransaction((transaction) => writeEntry(transaction, entry, null, now));
}

/**
 * Stores a text that exceeds the limit as a draft, so that it survives a killed process. The entry
 * keeps its last valid text, which is empty for a new entry.
 */
export function saveJournalDraft(
  database: Database,
  entry: JournalEntryInput,
  now: Date,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const storedEntry = await getJournalEntry(transaction, entry.id);
    await writeEntry(transaction, { ...entry, text: storedEntry?.text ?? '' }, entry.text, now);
  });
}

export async function getJournalDraft(database: SqlExecutor, id: string): Promise<string | null> {
  const [row] = await database.query<{ draftText: string | null }>(
    'SELECT draft_text AS draftText FROM journal_entries WHERE id = ?',
    [id],
  );
  return row?.draftText ?? null;
}

export function deleteJournalEntry(database: SqlExecutor, id: string): Promise<void> {
  return database.execute('DELETE FROM journal_entries WHERE id = ?', [id]);
}

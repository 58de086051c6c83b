import {
  buildJournalEntry,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import type { Database } from '../database';
import { listJournalEntries, upsertJournalEntries } from './journalRepository';
import {
  copyEntryToTrash,
  listTrashedEntries,
  moveEntryToTrash,
  restoreTrashedEntry,
} from './journalTrashRepository';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
});

async function trashEntry(entry = buildJournalEntry()) {
  await upsertJournalEntries(database, [entry]);
  await moveEntryToTrash(database, entry.id, LATER_TIME);
}

function restoreFirstEntry() {
  return restoreTrashedEntry(database, { trashId: 1, unusedId: 'entry-2' }, LATER_TIME);
}

it.each([
  ['a linked work', { workId: 'nb-1' }],
  ['a NUL character', { text: 'Before\0after' }],
  ['a text past the limit', { text: '', draftText: 'a'.repeat(5001) }],
])('restores an entry with %s', async (_, overrides) => {
  const entry = buildJournalEntry(overrides);
  await trashEntry(entry);

  await restoreFirstEntry();

  expect(await listJournalEntries(database)).toEqual([
    { ...entry, updatedAt: LATER_TIME.toISOString() },
  ]);
});

it('restores an entry once when called twice', async () => {
  await trashEntry();

  await Promise.all([restoreFirstEntry(), restoreFirstEntry()]);

  expect(await listJournalEntries(database)).toHaveLength(1);
});

it('restores an erased text beside the text that replaced it', async () => {
  await trashEntry();
  await upsertJournalEntries(database, [buildJournalEntry({ text: 'Snow' })]);

  await restoreFirstEntry();

  expect(await listJournalEntries(database)).toMatchObject([
    { id: 'entry-2', text: 'Mist on the lake.' },
    { id: 'entry-1', text: 'Snow' },
  ]);
});

it('holds one copy of each text of an entry', async () => {
  for (const text of ['Mist', 'Snow', 'Mist']) {
    await copyEntryToTrash(database, buildJournalEntry({ text }), EARLIER_TIME);
  }

  expect(await listTrashedEntries(database, LATER_TIME)).toMatchObject([
    { text: 'Snow' },
    { text: 'Mist' },
  ]);
});

it.each([
  ['lists an entry for 30 days', '2026-06-01T07:59:59Z', 1],
  ['omits an entry after 30 days', '2026-06-01T08:00:01Z', 0],
])('%s', async (_, time, expectedCount) => {
  await trashEntry();

  expect(await listTrashedEntries(database, new Date(time))).toHaveLength(expectedCount);
});

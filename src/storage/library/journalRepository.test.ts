import {
  buildJournalEntry,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import { simulateFullDisk } from '../../../test/database/simulateFullDisk';
import { TextLengthError } from '../../domain/library/errors';
import type { JournalEntry } from '../../domain/library/records';
import type { Database } from '../database';
import {
  deleteJournalEntry,
  getJournalEntry,
  listJournalEntries,
  listJournalEntriesByPlace,
  listJournalEntriesByWork,
  saveJournalDraft,
  saveJournalEntry,
} from './journalRepository';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
});

const { id } = buildJournalEntry();
const OVERLONG_TEXT = 'a'.repeat(5001);

function saveEntry(overrides: Partial<JournalEntry>, now = EARLIER_TIME) {
  return saveJournalEntry(database, buildJournalEntry(overrides), now);
}

describe('saveJournalEntry', () => {
  it('updates the entry on a repeated save', async () => {
    await saveEntry({ text: 'Mi' });

    await saveEntry({ text: 'Mist' }, LATER_TIME);

    expect(await listJournalEntries(database)).toEqual([
      buildJournalEntry({ text: 'Mist', updatedAt: LATER_TIME.toISOString() }),
    ]);
  });

  it.each(['a\0b', "'); DROP TABLE settings; --", '{"a":1}', '007', 'null', '\\u0000', 'a\r\n👩‍👩‍👧'])(
    'stores %j unchanged',
    async (text) => {
      await saveEntry({ text });

      expect(await getJournalEntry(database, id)).toMatchObject({ text });
    },
  );

  it('replaces each lone surrogate with one character and keeps the rest', async () => {
    await saveEntry({ text: 'a\uD83Db\uDE00c😀' });

    expect(await getJournalEntry(database, id)).toMatchObject({ text: 'a\uFFFDb\uFFFDc😀' });
  });

  it('rejects an over-long text', async () => {
    await expect(saveEntry({ text: OVERLONG_TEXT })).rejects.toThrow(TextLengthError);
  });

  it('rejects a nonexistent date', async () => {
    await expect(saveEntry({ date: '2026-02-30' })).rejects.toThrow(RangeError);
  });

  it('rejects and keeps the stored text when the disk is full', async () => {
    await saveEntry({ text: 'Mist' });
    await simulateFullDisk(database);

    const result = saveEntry({ text: 'Snow' });

    await expect(result).rejects.toMatchObject({ message: 'SQLITE_FULL' });
    expect(await getJournalEntry(database, id)).toMatchObject({ text: 'Mist' });
  });

  it('discards the draft', async () => {
    await saveJournalDraft(database, buildJournalEntry({ text: OVERLONG_TEXT }), EARLIER_TIME);

    await saveEntry({ text: 'Shorter' });

    expect(await getJournalEntry(database, id)).toMatchObject({ text: 'Shorter', draftText: null });
  });
});

it('stores an over-long draft beside the last valid text', async () => {
  await saveEntry({ text: 'Mist' });

  await saveJournalDraft(database, buildJournalEntry({ text: OVERLONG_TEXT }), LATER_TIME);

  expect(await getJournalEntry(database, id)).toMatchObject({
    text: 'Mist',
    draftText: OVERLONG_TEXT,
  });
});

describe('with several entries', () => {
  beforeEach(async () => {
    await saveEntry({ id: 'june', date: '2026-06-01', workId: 'nb-1' });
    await saveEntry({ id: 'july', date: '2026-07-01', placeId: 'kgs-1' });
    await saveEntry({ id: 'may', date: '2026-05-01' });
  });

  it('returns a page in descending date order', async () => {
    const entries = await listJournalEntries(database, { limit: 2, offset: 1 });

    expect(entries).toMatchObject([{ id: 'june' }, { id: 'may' }]);
  });

  it('lists the entries of a work', async () => {
    expect(await listJournalEntriesByWork(database, 'nb-1')).toMatchObject([{ id: 'june' }]);
  });

  it('lists the entries of a place', async () => {
    expect(await listJournalEntriesByPlace(database, ['kgs-1'])).toMatchObject([{ id: 'july' }]);
  });

  it('deletes one entry', async () => {
    await deleteJournalEntry(database, 'june');

    expect(await listJournalEntries(database)).toMatchObject([{ id: 'july' }, { id: 'may' }]);
  });
});

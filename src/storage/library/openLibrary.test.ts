import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';

import { openTestLibrary } from '../../../test/database/openTestLibrary';
import {
  VERSION_1_CONTENT,
  VERSION_1_DATABASE_PATH,
} from '../../../test/fixtures/version-1/content';
import {
  VERSION_2_CONTENT,
  VERSION_2_DATABASE_PATH,
  VERSION_2_WRITTEN_EVENT,
} from '../../../test/fixtures/version-2/content';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';
import { readLibraryContent } from './backup';
import { getDayPlan } from './dayPlanRepository';
import { getDraftsByKey } from './draftRepository';
import { listTrashedEntries } from './journalTrashRepository';
import { LIBRARY_FILE_NAME } from './openLibrary';
import { getSetting, setSetting } from './settingsRepository';

const PAGE_SIZE = 4096;
const version1Bytes = readFileSync(VERSION_1_DATABASE_PATH);

function createLibraryDirectory(fileBytes: Buffer) {
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, LIBRARY_FILE_NAME), fileBytes);
  return directory;
}

function buildDatabaseBytes(sql: string) {
  return new BetterSqlite().exec(sql).serialize();
}

it('reads a write of a connection that was never closed', async () => {
  const directory = createTemporaryDirectory();
  await setSetting(await openTestLibrary(directory), 'language', 'it');

  const database = await openTestLibrary(directory);

  expect(await getSetting(database, 'language')).toBe('it');
});

it('flushes every commit to the drive', async () => {
  const database = await openTestLibrary(createTemporaryDirectory());

  expect(await database.query('PRAGMA synchronous')).toEqual([{ synchronous: 2 }]);
  expect(await database.query('PRAGMA fullfsync')).toEqual([{ fullfsync: 1 }]);
});

it.each([
  ['a text file', Buffer.from('This is not a database.'.repeat(50))],
  ['a truncated file', version1Bytes.subarray(0, 3 * PAGE_SIZE)],
  ['a corrupt page', Buffer.from(version1Bytes).fill(0xff, 3 * PAGE_SIZE, 4 * PAGE_SIZE)],
  ['an unrelated database', buildDatabaseBytes('CREATE TABLE notes (text)')],
])('recovers from %s without changing a byte of it', async (_, fileBytes) => {
  const directory = createLibraryDirectory(fileBytes);

  await setSetting(await openTestLibrary(directory), 'language', 'it');

  expect(readFileSync(path.join(directory, LIBRARY_FILE_NAME)).equals(fileBytes)).toBe(true);
});

it('rejects a file of a newer version without changing a byte of it', async () => {
  const fileBytes = buildDatabaseBytes('PRAGMA user_version = 999');
  const directory = createLibraryDirectory(fileBytes);

  await expect(openTestLibrary(directory)).rejects.toMatchObject({ reason: 'newerVersion' });

  expect(readFileSync(path.join(directory, LIBRARY_FILE_NAME)).equals(fileBytes)).toBe(true);
});

describe('a file of version 1', () => {
  const openVersion1File = () => openTestLibrary(createLibraryDirectory(version1Bytes));

  it('opens with every record', async () => {
    const database = await openVersion1File();

    expect(await readLibraryContent(database)).toEqual(VERSION_1_CONTENT);
  });

  it('opens with its settings', async () => {
    const database = await openVersion1File();

    expect(await getSetting(database, 'language')).toBe('fr');
    expect(await getSetting(database, 'voiceId.fr')).toBe('voice-1');
  });

  it('opens with its calendar event ids', async () => {
    const database = await openVersion1File();

    expect(await getDayPlan(database, 'plan-1')).toMatchObject({
      stops: [{ calendarEventId: 'event-1' }, { calendarEventId: null }],
      removedStopEvents: [{ stopId: 'stop-3', calendarEventId: 'event-3' }],
    });
  });
});

describe('a file of version 2', () => {
  const openVersion2File = () =>
    openTestLibrary(createLibraryDirectory(readFileSync(VERSION_2_DATABASE_PATH)));

  it('opens with every record', async () => {
    expect(await readLibraryContent(await openVersion2File())).toEqual(VERSION_2_CONTENT);
  });

  it('opens with the device-specific fields of a plan', async () => {
    const plan = await getDayPlan(await openVersion2File(), 'plan-1');

    expect(plan).toMatchObject({
      isSavedOffline: true,
      stops: [{ calendarEventId: 'event-1', writtenEvent: VERSION_2_WRITTEN_EVENT }, {}, {}],
    });
  });

  it('opens with its drafts', async () => {
    const drafts = await getDraftsByKey(await openVersion2File());

    expect(drafts.get('wishlistNote/kgs-1')).toEqual({
      texts: { wishlistNote: 'By boat or' },
      baseTexts: { wishlistNote: 'By boat' },
    });
  });

  it('opens with its trash', async () => {
    const entries = await listTrashedEntries(await openVersion2File(), new Date('2027-01-11'));

    expect(entries).toMatchObject([{ workId: 'nb-2', text: 'Deleted by mistake' }]);
  });
});

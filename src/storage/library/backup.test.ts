import {
  buildDayPlan,
  buildJournalEntry,
  buildLibraryContent,
  buildStop,
  buildWorkIds,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import { simulateFullDisk } from '../../../test/database/simulateFullDisk';
import { buildPickedBackup, buildPickedFile } from '../../../test/fakes/fakeBackupFiles';
import { VERSION_1_BACKUP_TEXT, VERSION_1_CONTENT } from '../../../test/fixtures/version-1/content';
import { VERSION_2_BACKUP_TEXT, VERSION_2_CONTENT } from '../../../test/fixtures/version-2/content';
import type { LibraryContent } from '../../domain/library/libraryContent';
import type { Database } from '../database';
import { exportBackup, importBackup, readLibraryContent } from './backup';
import { getDayPlan, saveDayPlan, setStopEventId } from './dayPlanRepository';
import { listHistoryEntries, recordView } from './historyRepository';
import { listJournalEntries, saveJournalEntry } from './journalRepository';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
});

const version1File = buildPickedFile(VERSION_1_BACKUP_TEXT);

function importContent(sections: Partial<LibraryContent>) {
  return importBackup(database, buildPickedBackup(sections));
}

function buildFavourites(count: number) {
  return buildWorkIds(count).map((workId) => ({ workId, createdAt: EARLIER_TIME.toISOString() }));
}

async function saveExportedPlan() {
  await saveDayPlan(database, buildDayPlan(), EARLIER_TIME);
  await setStopEventId(database, 'plan-1', 'stop-1', 'event-1');
}

describe('exportBackup', () => {
  it('names the file after the time of the export', async () => {
    const { name } = await exportBackup(database, new Date('2026-05-02T08:15:30.250Z'));

    expect(name).toBe('swiss-art-backup-2026-05-02T081530Z.json');
  });

  it('rejects a library that an import would reject', async () => {
    await database.execute("INSERT INTO favourites VALUES ('nb-1', 'today')");

    await expect(exportBackup(database, LATER_TIME)).rejects.toMatchObject({ reason: 'malformed' });
  });

  it('reports the progress of a large library', async () => {
    await importContent({ favourites: buildFavourites(400) });
    const onProgress = jest.fn();

    await exportBackup(database, LATER_TIME, onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('exports a section of several pages in its order', async () => {
    const journalEntries = buildWorkIds(2001).map((id) => buildJournalEntry({ id }));
    await importContent({ journalEntries });

    const { text } = await exportBackup(database, LATER_TIME);

    expect(JSON.parse(text).library.journalEntries).toEqual(journalEntries);
  });

  it('omits calendar event ids', async () => {
    await saveExportedPlan();

    const { text } = await exportBackup(database, LATER_TIME);

    expect(JSON.parse(text).library.dayPlans).toEqual([buildDayPlan()]);
  });
});

describe('importBackup', () => {
  it.each([
    [1, VERSION_1_BACKUP_TEXT, VERSION_1_CONTENT],
    [2, VERSION_2_BACKUP_TEXT, VERSION_2_CONTENT],
  ])('imports every record of a version %i file', async (_, text, expectedContent) => {
    await importBackup(database, buildPickedFile(text));

    expect(await readLibraryContent(database)).toEqual(expectedContent);
  });

  it('drops a calendar event id in the file', async () => {
    const stop = { ...buildStop(), calendarEventId: 'event-9' };

    await importContent({ dayPlans: [buildDayPlan({ stops: [stop] })] });

    expect(await getDayPlan(database, 'plan-1')).toMatchObject({
      stops: [{ calendarEventId: null }],
    });
  });

  it('keeps the local calendar event ids of a plan that it updates', async () => {
    await saveExportedPlan();

    await importContent({
      dayPlans: [buildDayPlan({ title: 'Imported', updatedAt: LATER_TIME.toISOString() })],
    });

    expect(await getDayPlan(database, 'plan-1')).toMatchObject({
      title: 'Imported',
      stops: [{ calendarEventId: 'event-1' }],
    });
  });

  it('takes an edit that was made after the clock was corrected', async () => {
    const source = await openTestLibrary();
    await saveJournalEntry(source, buildJournalEntry(), new Date('2028-01-01'));
    await importContent(await readLibraryContent(source));
    await saveJournalEntry(source, buildJournalEntry({ date: '2026-12-24' }), LATER_TIME);

    await importContent(await readLibraryContent(source));

    expect(await listJournalEntries(database)).toMatchObject([{ date: '2026-12-24' }]);
  });

  it('interleaves imported and local views by time', async () => {
    await recordView(database, 'nb-2', new Date('2026-05-01T12:00:00Z'));

    await importBackup(database, version1File);

    const entries = await listHistoryEntries(database);
    expect(entries.map((entry) => entry.workId)).toEqual(['nb-3', 'nb-2', 'nb-1']);
  });

  it('changes nothing when its last write fails', async () => {
    await simulateFullDisk(database, 'history_entries');

    const result = importBackup(database, version1File);

    await expect(result).rejects.toMatchObject({ message: 'SQLITE_FULL' });
    expect(await readLibraryContent(database)).toEqual(buildLibraryContent());
  });

  it('rejects an oversized file without reading it', async () => {
    const readText = jest.fn();

    const result = importBackup(database, { sizeBytes: 50_000_001, readText });

    await expect(result).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  it('rejects an oversized file whose size was not reported', async () => {
    const readText = async () => VERSION_1_BACKUP_TEXT.padEnd(50_000_001);

    const result = importBackup(database, { sizeBytes: 0, readText });

    await expect(result).rejects.toMatchObject({ reason: 'tooLarge' });
  });
});

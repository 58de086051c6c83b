import { importBackup } from '../../src/storage/library/backup';
import { getLibraryCounts } from '../../src/storage/library/librarySummary';
import {
  buildDayPlan,
  buildJournalEntry,
  buildLibraryContent,
  LATER_TIME,
} from '../builders/libraryBuilders';
import { openTestLibrary } from '../database/openTestLibrary';
import { buildPickedFile } from '../fakes/fakeBackupFiles';
import { VERSION_2_BACKUP_TEXT } from '../fixtures/version-2/content';

/** `npm run test:faults` sets the size to just below the limit, and the heap to 512 MB. */
const FILE_BYTES = Number(process.env.BACKUP_MEGABYTES ?? 0.5) * 1_000_000;
const EMPTY_BACKUP = { ...JSON.parse(VERSION_2_BACKUP_TEXT), library: buildLibraryContent() };

function formatId(index: number) {
  return `id-${String(index).padStart(7, '0')}`;
}

function buildVersion1Plan(id: string) {
  const { title, date, startMinuteOfDay, createdAt, updatedAt } = buildDayPlan({ title: '€' });
  const stops = ['a', 'b', 'c'].map((suffix) => ({
    id: id + suffix,
    placeId: 'kgs-1',
    durationMin: 90,
    selected: true,
  }));
  return { id, title, date, startMinuteOfDay, stops, createdAt, updatedAt };
}

// One character outside Latin-1, such as the euro sign, doubles the memory of a string.
it.each([
  ['favourites', 2, (id) => ({ workId: id, createdAt: LATER_TIME.toISOString() })],
  ['journalEntries', 2, (id) => buildJournalEntry({ id, text: '€'.padEnd(5000, 'a') })],
  ['dayPlans', 1, buildVersion1Plan],
])('imports a large file of %s in version %i twice', async (section, version, buildRecord) => {
  const recordBytes = Buffer.byteLength(`${JSON.stringify(buildRecord(formatId(0)))},`);
  const length = Math.floor(FILE_BYTES / recordBytes);
  async function readText() {
    const records = Array.from({ length }, (_, index) => buildRecord(formatId(index)));
    return JSON.stringify({
      ...EMPTY_BACKUP,
      version,
      library: buildLibraryContent({ [section]: records }),
    });
  }
  const library = await openTestLibrary();

  await importBackup(library, { sizeBytes: FILE_BYTES, readText });
  await importBackup(library, { sizeBytes: FILE_BYTES, readText });

  expect(await getLibraryCounts(library)).toMatchObject({ [section]: length });
});

it.each([
  ['a foreign file', '[]', 'unknownFormat'],
  ['a backup', JSON.stringify(EMPTY_BACKUP), 'malformed'],
])('rejects %s that is filled with empty objects', async (_, template, reason) => {
  const text = template.replace('[]', `[${'{},'.repeat(FILE_BYTES / 3)}{}]`);

  const result = importBackup(await openTestLibrary(), buildPickedFile(text));

  await expect(result).rejects.toMatchObject({ reason });
});

import { serializeBackup } from '../../src/domain/library/backupFormat';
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

/** `npm run test:faults` sets the size to just below the limit, and the heap to 512 MB. */
const FILE_BYTES = Number(process.env.BACKUP_MEGABYTES ?? 0.5) * 1_000_000;
const EMPTY_BACKUP = serializeBackup(buildLibraryContent(), LATER_TIME);

function formatId(index: number) {
  return `id-${String(index).padStart(7, '0')}`;
}

it.each([
  ['favourites', (id) => ({ workId: id, createdAt: LATER_TIME.toISOString() })],
  // One character outside Latin-1 doubles the memory of each string.
  ['journalEntries', (id) => buildJournalEntry({ id, text: '€'.padEnd(5000, 'a') })],
  ['dayPlans', (id) => buildDayPlan({ id })],
])('imports a large file of %s twice', async (section, buildRecord) => {
  const recordBytes = Buffer.byteLength(`${JSON.stringify(buildRecord(formatId(0)))},`);
  const length = Math.floor(FILE_BYTES / recordBytes);
  const buildRecords = () => Array.from({ length }, (_, index) => buildRecord(formatId(index)));
  const readText = async () =>
    serializeBackup(buildLibraryContent({ [section]: buildRecords() }), LATER_TIME);
  const library = await openTestLibrary();

  await importBackup(library, { sizeBytes: FILE_BYTES, readText });
  await importBackup(library, { sizeBytes: FILE_BYTES, readText });

  expect(await getLibraryCounts(library)).toMatchObject({ [section]: length });
});

it.each([
  ['a foreign file', '[]', 'unknownFormat'],
  ['a backup', EMPTY_BACKUP, 'malformed'],
])('rejects %s that is filled with empty objects', async (_, template, reason) => {
  const text = template.replace('[]', `[${'{},'.repeat(FILE_BYTES / 3)}{}]`);

  const result = importBackup(await openTestLibrary(), buildPickedFile(text));

  await expect(result).rejects.toMatchObject({ reason });
});

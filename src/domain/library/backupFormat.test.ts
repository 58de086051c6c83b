import {
  buildCollection,
  buildDayPlan,
  buildExhibition,
  buildJournalEntry,
  buildLibraryContent,
  buildStop,
  buildWorkIds,
  LATER_TIME,
} from '../../../test/builders/libraryBuilders';
import { VERSION_1_BACKUP_TEXT, VERSION_1_CONTENT } from '../../../test/fixtures/version-1/content';
import { VERSION_2_BACKUP_TEXT, VERSION_2_CONTENT } from '../../../test/fixtures/version-2/content';
import { parseBackup, serializeBackup } from './backupFormat';

const version1Backup = JSON.parse(VERSION_1_BACKUP_TEXT);
const backup = JSON.parse(VERSION_2_BACKUP_TEXT);

function matchBackupError(reason: string) {
  return expect.objectContaining({ name: 'BackupError', reason });
}

describe('parseBackup', () => {
  it.each([
    ['a byte order mark', `\uFEFF${VERSION_1_BACKUP_TEXT}`],
    ['CRLF line endings', VERSION_1_BACKUP_TEXT.replaceAll('\n', '\r\n')],
    ['UTC offsets', VERSION_1_BACKUP_TEXT.replaceAll('T08:00:00.000Z', 'T10:00:00+02:00')],
    [
      'offsets without a colon',
      VERSION_1_BACKUP_TEXT.replaceAll('T08:00:00.000Z', 'T10:00:00+0200'),
    ],
    ['tab indentation', JSON.stringify(version1Backup, null, '\t')],
    [
      'reordered keys',
      JSON.stringify(Object.fromEntries(Object.entries(version1Backup).reverse())),
    ],
  ])('reads a file with %s', async (_, text) => {
    expect(await parseBackup(text)).toEqual(VERSION_1_CONTENT);
  });

  it.each([
    ['an empty file', 'malformed', ''],
    ['a truncated file', 'malformed', VERSION_1_BACKUP_TEXT.slice(0, 500)],
    ['a missing library', 'malformed', JSON.stringify({ ...backup, library: undefined })],
    ['a missing version', 'malformed', JSON.stringify({ ...backup, version: undefined })],
    ['a PDF', 'unknownFormat', '%PDF-1.7'],
    ['JSON null', 'unknownFormat', 'null'],
    ['the JSON of another app', 'unknownFormat', '{"format":"notes","version":7}'],
    ['version 999', 'newerVersion', JSON.stringify({ format: backup.format, version: 999 })],
  ])('rejects %s as %s', async (_, reason, text) => {
    await expect(parseBackup(text)).rejects.toThrow(matchBackupError(reason));
  });

  it.each([
    ['a missing section', { favourites: undefined }],
    ['a null record', { favourites: [null] }],
    ['a duplicate id', { collections: [buildCollection(), buildCollection()] }],
    ['an id with a lone surrogate', { collections: [buildCollection({ id: '\uD800' })] }],
    ['a duplicate work', { collections: [buildCollection({ workIds: ['nb-1', 'nb-1'] })] }],
    ['a name past its limit', { collections: [buildCollection({ name: 'a'.repeat(61) })] }],
    ['too many works', { exhibitions: [buildExhibition({ workIds: buildWorkIds(31) })] }],
    ['a nonexistent date', { journalEntries: [buildJournalEntry({ date: '2026-02-30' })] }],
    ['an invalid timestamp', { journalEntries: [buildJournalEntry({ updatedAt: 'today' })] }],
    [
      'a negative duration',
      { dayPlans: [buildDayPlan({ stops: [buildStop({ durationMin: -5 })] })] },
    ],
  ])('rejects a library with %s as damaged', async (_, sections) => {
    const text = JSON.stringify({ ...backup, library: { ...backup.library, ...sections } });

    await expect(parseBackup(text)).rejects.toThrow(matchBackupError('malformed'));
  });

  it('rejects a file without the format identifier unparsed', async () => {
    const parseJson = jest.spyOn(JSON, 'parse');
    const text = '{"type":"FeatureCollection","features":[]}';

    await expect(parseBackup(text)).rejects.toThrow(matchBackupError('unknownFormat'));

    expect(parseJson).not.toHaveBeenCalledWith(text);
  });

  it('names the invalid section', async () => {
    const text = VERSION_1_BACKUP_TEXT.replace('"score": 8', '"score": 11');

    await expect(parseBackup(text)).rejects.toThrow('library.quizResults');
  });
});

describe('serializeBackup', () => {
  it('writes the JSON of the current format', async () => {
    const text = await serializeBackup(VERSION_2_CONTENT, new Date(backup.exportedAt));

    expect(JSON.parse(text)).toEqual(backup);
  });

  it('measures the size limit in UTF-8 bytes', async () => {
    const draftText = '€'.repeat(17_000_000);
    const content = buildLibraryContent({ journalEntries: [buildJournalEntry({ draftText })] });

    await expect(serializeBackup(content, LATER_TIME)).rejects.toThrow(
      matchBackupError('tooLarge'),
    );
  });
});

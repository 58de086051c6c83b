import { screen, waitFor } from '@testing-library/react-native';

import { buildWork } from '../../../test/builders/catalogueBuilders';
import {
  buildCollection,
  buildJournalEntry,
  buildWorkIds,
  LATER_TIME,
} from '../../../test/builders/libraryBuilders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildPickedBackup, buildPickedFile } from '../../../test/fakes/fakeBackupFiles';
import { VERSION_1_BACKUP_TEXT, VERSION_1_CONTENT } from '../../../test/fixtures/version-1/content';
import { pressControl, renderApp } from '../../../test/renderApp';
import { parseBackup } from '../../domain/library/backupFormat';
import { saveJournalDraft } from '../../storage/library/journalRepository';
import { openLibrary } from '../../storage/library/openLibrary';

let services: ReturnType<typeof createFakeServices>;

beforeEach(async () => {
  const works = [buildWork({ id: 'nb-1', bundled: true }), buildWork({ id: 'nb-2' })];
  services = await renderApp({ services: createFakeServices({ works }), link: 'settings/backup' });
});

async function importFile(file = buildPickedFile(VERSION_1_BACKUP_TEXT)) {
  services.backupFiles.pickFile.mockResolvedValueOnce(file);
  await pressControl('Choose a backup file');
  await screen.findByText(/^Added: |^Updated: |Your library is (up to date|unchanged)/);
}

describe('export', () => {
  it('shares the whole library', async () => {
    await importFile();

    await pressControl('Share file');

    await waitFor(() => expect(services.backupFiles.shareFile).toHaveBeenCalled());
    const [file] = services.backupFiles.shareFile.mock.calls[0];
    expect(await parseBackup(file.text)).toEqual(VERSION_1_CONTENT);
  });

  it('shows the progress of a large library', async () => {
    await importFile(
      buildPickedBackup({
        journalEntries: buildWorkIds(400).map((id) => buildJournalEntry({ id })),
      }),
    );
    services.backupFiles.saveFile.mockReturnValue(new Promise(() => undefined));

    await pressControl('Save to a folder');

    expect(
      await screen.findByRole('progressbar', { name: 'Creating the backup' }),
    ).toBeOnTheScreen();
  });

  it('names the saved file', async () => {
    await pressControl('Save to a folder');

    expect(await screen.findByText(/^Saved as swiss-art-backup-.+\.json$/)).toBeOnTheScreen();
  });

  it('shows no success message after a cancelled directory picker', async () => {
    services.backupFiles.saveFile.mockResolvedValue('cancelled');

    await pressControl('Save to a folder');

    await screen.findByRole('button', { name: 'Save to a folder', busy: false });
    expect(screen.queryByText(/^Saved as/)).toBeNull();
  });

  it('writes no file for a library past the size limit, and names the remedy', async () => {
    const entry = buildJournalEntry({ text: '['.repeat(2_000_000) });
    await saveJournalDraft(await openLibrary(services.sqliteDriver), entry, LATER_TIME);

    await pressControl('Save to a folder');

    expect(await screen.findByText(/too large .+ Delete entries/)).toBeOnTheScreen();
    expect(services.backupFiles.saveFile).not.toHaveBeenCalled();
  });

  it('names an invalid record as the cause of a failure', async () => {
    const library = await openLibrary(services.sqliteDriver);
    await library.execute("INSERT INTO favourites VALUES ('nb-1', 'today')");

    await pressControl('Save to a folder');

    expect(await screen.findByText(/entry in your library is damaged/)).toBeOnTheScreen();
  });

  it('shows a failed write', async () => {
    services.backupFiles.saveFile.mockRejectedValue(new Error('No space left on device'));

    await pressControl('Save to a folder');

    expect(await screen.findByRole('alert')).toHaveTextContent(/could not be created/);
  });
});

describe('import', () => {
  it('reports what it added', async () => {
    await importFile();

    const report = await screen.findByText(/^Added/);
    expect(report).toHaveTextContent(
      'Added: 2 favourites, 2 collections, 1 exhibition, 2 journal entries, 2 wishlist places, ' +
        '1 day plan, 2 quiz results, 2 recently viewed works.',
    );
  });

  it('reports no changes the second time', async () => {
    await importFile();

    await importFile();

    expect(await screen.findByText(/holds nothing new/)).toBeOnTheScreen();
  });

  it('leads to a journal entry whose two texts were kept', async () => {
    await importFile(buildPickedBackup({ journalEntries: [buildJournalEntry({ text: 'Mist' })] }));
    await importFile(buildPickedBackup({ journalEntries: [buildJournalEntry({ text: 'Snow' })] }));

    await pressControl(/^Journal: 1 May 2026, Both texts were kept/);

    expect(await screen.findByLabelText('Your notes')).toHaveDisplayValue('Mist\n\n* * *\n\nSnow');
  });

  it('quotes the name that it did not keep', async () => {
    await importFile(buildPickedBackup({ collections: [buildCollection({ name: 'Lakes' })] }));

    await importFile(
      buildPickedBackup({ collections: [buildCollection({ name: 'Rivers & <ponds>' })] }),
    );

    expect(await screen.findByText('Name not kept: “Rivers & <ponds>”')).toBeOnTheScreen();
  });

  it('reports the record that holds what exceeded a limit', async () => {
    await importFile(
      buildPickedBackup({ collections: [buildCollection({ workIds: buildWorkIds(500) })] }),
    );

    await importFile(
      buildPickedBackup({ collections: [buildCollection({ workIds: ['nb-901'] })] }),
    );

    expect(
      await screen.findByLabelText(/^Collection: Lakes, New\. Holds what did not fit/),
    ).toBeOnTheScreen();
  });

  it('downloads the images of the imported works', async () => {
    await importFile();

    await waitFor(() =>
      expect(services.imageStore.saveImage).toHaveBeenCalledWith(
        'nb-2',
        expect.any(String),
        expect.anything(),
      ),
    );
  });

  it.each([
    ['damaged or incomplete', buildPickedFile(VERSION_1_BACKUP_TEXT.slice(0, 500))],
    ['not a backup from this app', buildPickedFile('{}')],
    [
      'newer version',
      buildPickedFile(VERSION_1_BACKUP_TEXT.replace('"version": 1', '"version": 999')),
    ],
    ['larger than 50 MB', { ...buildPickedFile(''), sizeBytes: 50_000_001 }],
  ])('names the cause "%s"', async (cause, file) => {
    await importFile(file);

    expect(await screen.findByRole('alert')).toHaveTextContent(cause, { exact: false });
  });
});

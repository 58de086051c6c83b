import { screen, waitFor } from '@testing-library/react-native';

import { buildWork } from '../../../test/builders/catalogueBuilders';
import {
  buildCollection,
  buildLibraryContent,
  buildWorkIds,
  LATER_TIME,
} from '../../../test/builders/libraryBuilders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildPickedFile } from '../../../test/fakes/fakeBackupFiles';
import { VERSION_1_BACKUP_TEXT, VERSION_1_CONTENT } from '../../../test/fixtures/version-1/content';
import { pressControl, renderApp } from '../../../test/renderApp';
import { parseBackup, serializeBackup } from '../../domain/library/backupFormat';

let services: ReturnType<typeof createFakeServices>;

beforeEach(async () => {
  const works = [buildWork({ id: 'nb-1', bundled: true }), buildWork({ id: 'nb-2' })];
  services = await renderApp({ services: createFakeServices({ works }), link: 'settings/backup' });
});

async function importFile(file = buildPickedFile(VERSION_1_BACKUP_TEXT)) {
  services.backupFiles.pickFile.mockResolvedValueOnce(file);
  await pressControl('Choose a backup file');
  await screen.findByRole('button', { name: 'Choose a backup file', busy: false });
}

function buildCollectionBackup(workIds: string[]) {
  const content = buildLibraryContent({ collections: [buildCollection({ workIds })] });
  return buildPickedFile(serializeBackup(content, LATER_TIME));
}

describe('export', () => {
  it('shares the whole library', async () => {
    await importFile();

    await pressControl('Share file');

    await waitFor(() => expect(services.backupFiles.shareFile).toHaveBeenCalled());
    const [file] = services.backupFiles.shareFile.mock.calls[0];
    expect(parseBackup(file.text)).toEqual(VERSION_1_CONTENT);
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

  it('reports the works that a limit excluded', async () => {
    await importFile(buildCollectionBackup(buildWorkIds(499)));

    await importFile(buildCollectionBackup(['nb-901', 'nb-902', 'nb-903']));

    expect(
      await screen.findByText(/^Updated: 1 collection\. 2 works or stops were left out/),
    ).toBeOnTheScreen();
  });

  it('downloads the images of the imported works', async () => {
    await importFile();

    await waitFor(() =>
      expect(services.imageStore.saveImage).toHaveBeenCalledWith('nb-2', expect.any(String)),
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

import { screen, waitFor } from '@testing-library/react-native';

import { corruptTable } from '../../../test/database/corruptTable';
import { createLimitedDisk } from '../../../test/database/createLimitedDisk';
import { installVersion1Library } from '../../../test/database/libraryFiles';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';
import { getRecoveryReport } from '../../storage/library/opening/recoveryReport';
import { openLibrary } from '../../storage/library/openLibrary';

function renderWithCorruptLibrary() {
  const { driver, filePath } = installVersion1Library();
  corruptTable(filePath, 'settings');
  return renderApp({ services: { ...createFakeServices(), sqliteDriver: driver } });
}

it('lists the recovered records at launch', async () => {
  await renderWithCorruptLibrary();

  expect(await screen.findByText('2 journal entries')).toBeOnTheScreen();
});

it('leads to the backup import', async () => {
  await renderWithCorruptLibrary();

  await pressControl('Import a backup');

  expect(await screen.findByRole('button', { name: 'Choose a backup file' })).toBeOnTheScreen();
});

it('deletes the report when it is closed', async () => {
  const { sqliteDriver } = await renderWithCorruptLibrary();

  await pressControl('Continue without a backup');

  const library = await openLibrary(sqliteDriver);
  await waitFor(async () => expect(await getRecoveryReport(library)).toBeNull());
});

it('names the storage instead of reporting damage on a full disk', async () => {
  const services = createFakeServices();
  const disk = createLimitedDisk(services.sqliteDriver);
  disk.setIsFull(true);

  await renderApp({ services: { ...services, sqliteDriver: disk.driver }, link: 'place/kgs-1' });

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.queryByText('Your library was damaged')).toBeNull();
});

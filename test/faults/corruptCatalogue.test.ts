import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CATALOGUE_FILE_NAME, openCatalogue } from '../../src/storage/catalogue/openCatalogue';
import { getWork } from '../../src/storage/catalogue/workRepository';
import { importBackup, readLibraryContent } from '../../src/storage/library/backup';
import { openLibrary } from '../../src/storage/library/openLibrary';
import { corruptTable } from '../database/corruptTable';
import { createNodeSqliteDriver } from '../database/nodeSqliteDriver';
import { buildPickedFile } from '../fakes/fakeBackupFiles';
import { VERSION_1_BACKUP_TEXT, VERSION_1_CONTENT } from '../fixtures/version-1/content';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { CURRENT_SNAPSHOT } from './scenario';

it.each([
  ['is not a database', (filePath: string) => writeFileSync(filePath, 'x'.repeat(5000))],
  ['is truncated', (filePath: string) => truncateSync(filePath, 6000)],
  ['has a corrupt page', (filePath: string) => corruptTable(filePath, 'work_records')],
])('rebuilds a catalogue that %s, with the library intact', async (_, corruptFile) => {
  const directory = createTemporaryDirectory();
  const driver = createNodeSqliteDriver(directory);
  await importBackup(await openLibrary(driver), buildPickedFile(VERSION_1_BACKUP_TEXT));
  await (await openCatalogue(driver, CURRENT_SNAPSHOT)).close();
  corruptFile(path.join(directory, CATALOGUE_FILE_NAME));

  const work = await getWork(await openCatalogue(driver, CURRENT_SNAPSHOT), 'nb-1');

  expect(work).toMatchObject({ id: 'nb-1' });
  expect(await readLibraryContent(await openLibrary(driver))).toEqual(VERSION_1_CONTENT);
});

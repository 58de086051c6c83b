import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { LIBRARY_FILE_NAME } from '../../src/storage/library/openLibrary';
import { VERSION_1_DATABASE_PATH } from '../fixtures/version-1/content';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { createNodeSqliteDriver } from './nodeSqliteDriver';

/** Copies the library that version 1 wrote into a new directory. */
export function installVersion1Library() {
  const directory = createTemporaryDirectory();
  const filePath = path.join(directory, LIBRARY_FILE_NAME);
  copyFileSync(VERSION_1_DATABASE_PATH, filePath);
  return { directory, driver: createNodeSqliteDriver(directory), filePath };
}

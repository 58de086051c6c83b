import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildArtist, buildPlace, buildWork } from '../../../test/builders/catalogueBuilders';
import { corruptTable } from '../../../test/database/corruptTable';
import { createNodeSqliteDriver } from '../../../test/database/nodeSqliteDriver';
import { createFakeErrorLog } from '../../../test/fakes/fakeErrorLog';
import { createFakeSnapshot } from '../../../test/fakes/fakeSnapshot';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';
import type { CatalogueSnapshot } from '../../services/catalogueSnapshot';
import { type Database, openDatabase } from '../database';
import { getCatalogueCounts } from './catalogueCounts';
import { CATALOGUE_FILE_NAME, openCatalogue } from './openCatalogue';
import { searchPlaces } from './search/searchPlaces';
import { searchWorks } from './search/searchWorks';

function createSnapshot(version: string, title: string) {
  return createFakeSnapshot({
    version,
    works: [buildWork({ title })],
    artists: [buildArtist()],
    places: [buildPlace()],
  });
}

const FIRST_SNAPSHOT = createSnapshot('1', 'Thun');
const SECOND_SNAPSHOT = createSnapshot('2', 'Spiez');

function failReading(snapshot: CatalogueSnapshot, fileNamePrefix: string): CatalogueSnapshot {
  return {
    ...snapshot,
    async readFile(fileName) {
      if (fileName.startsWith(fileNamePrefix)) throw new Error('Read failed');
      return snapshot.readFile(fileName);
    },
  };
}

/** Imports `snapshot` into a new file and closes it. */
async function installCatalogue(snapshot = FIRST_SNAPSHOT) {
  const directory = createTemporaryDirectory();
  const driver = createNodeSqliteDriver(directory);
  await (await openCatalogue(driver, snapshot)).close();
  return { driver, filePath: path.join(directory, CATALOGUE_FILE_NAME) };
}

async function installCatalogueWithDamagedTable(tableName: string) {
  const { driver, filePath } = await installCatalogue();
  corruptTable(filePath, tableName);
  return driver;
}

async function searchTitles(database: Database, text = '') {
  const page = await searchWorks(database, { text, filters: {} }, 0);
  return page.items.map((work) => work.title);
}

describe('openCatalogue import', () => {
  it('reads no snapshot file when the version is unchanged', async () => {
    const { driver } = await installCatalogue();

    const database = await openCatalogue(driver, failReading(FIRST_SNAPSHOT, ''));

    expect(await searchTitles(database)).toEqual(['Thun']);
  });

  it('replaces the works and their index when the version changes', async () => {
    const { driver } = await installCatalogue();

    const database = await openCatalogue(driver, SECOND_SNAPSHOT);

    expect(await searchTitles(database)).toEqual(['Spiez']);
    expect(await searchTitles(database, 'thun')).toEqual([]);
  });

  it('keeps saved places that are newer than those of the snapshot', async () => {
    const newerPlace = buildPlace({ id: 'kgs-2', updatedAt: '2030-01-01' });
    const { driver } = await installCatalogue(createFakeSnapshot({ places: [newerPlace] }));

    const database = await openCatalogue(driver, SECOND_SNAPSHOT);

    expect(await searchPlaces(database, 'schloss')).toMatchObject({ placeIds: ['kgs-2'] });
  });

  it.each(['works', 'artists', 'places'])(
    'completes an import that was interrupted at the %s',
    async (fileNamePrefix) => {
      const driver = createNodeSqliteDriver(createTemporaryDirectory());
      await expect(
        openCatalogue(driver, failReading(FIRST_SNAPSHOT, fileNamePrefix)),
      ).rejects.toThrow('Read failed');

      const database = await openCatalogue(driver, FIRST_SNAPSHOT);

      expect(await getCatalogueCounts(database)).toMatchObject({
        artworkCount: 1,
        artistCount: 1,
        placeCount: 1,
      });
    },
  );

  it('rebuilds a file that has another schema', async () => {
    const { driver } = await installCatalogue();
    const oldDatabase = await openDatabase(driver, CATALOGUE_FILE_NAME);
    await oldDatabase.execute("UPDATE versions SET schema_version = 'old'");
    await oldDatabase.execute('DROP TABLE work_records');
    await oldDatabase.close();

    const database = await openCatalogue(driver, FIRST_SNAPSHOT);

    expect(await searchTitles(database)).toEqual(['Thun']);
  });
});

describe('openCatalogue recovery', () => {
  it.each([
    ['is not a database', (filePath: string) => writeFileSync(filePath, 'x'.repeat(5000))],
    ['is truncated', (filePath: string) => truncateSync(filePath, 6000)],
    ['is empty', (filePath: string) => truncateSync(filePath, 0)],
  ])('rebuilds a file that %s', async (_description, corruptFile) => {
    const { driver, filePath } = await installCatalogue();
    corruptFile(filePath);

    const database = await openCatalogue(driver, FIRST_SNAPSHOT);

    expect(await searchTitles(database)).toEqual(['Thun']);
  });

  it('rebuilds a file when an import detects corruption', async () => {
    const driver = await installCatalogueWithDamagedTable('works');

    const database = await openCatalogue(driver, SECOND_SNAPSHOT);

    expect(await searchTitles(database)).toEqual(['Spiez']);
  });

  it.each(['works', 'work_summaries', 'work_search_data', 'work_search_config'])(
    'answers a query that detects corruption in the table %s',
    async (tableName) => {
      const driver = await installCatalogueWithDamagedTable(tableName);
      const database = await openCatalogue(driver, FIRST_SNAPSHOT);

      expect(await searchTitles(database, 'thun')).toEqual(['Thun']);
    },
  );

  it('rebuilds once when concurrent queries detect corruption', async () => {
    const driver = await installCatalogueWithDamagedTable('works');
    const deleteDatabase = jest.spyOn(driver, 'deleteDatabase');
    const database = await openCatalogue(driver, FIRST_SNAPSHOT);

    const results = await Promise.all([searchTitles(database), searchTitles(database)]);

    expect(results).toEqual([['Thun'], ['Thun']]);
    expect(deleteDatabase).toHaveBeenCalledTimes(1);
  });

  it('logs the cause of a rebuild on opening', async () => {
    const { driver, filePath } = await installCatalogue();
    writeFileSync(filePath, 'x'.repeat(5000));
    const { logError, readErrorLog } = createFakeErrorLog();

    await openCatalogue(driver, FIRST_SNAPSHOT, logError);

    expect(readErrorLog()).toEqual([expect.stringContaining('not a database')]);
  });

  it('logs the corruption that a query detects', async () => {
    const driver = await installCatalogueWithDamagedTable('works');
    const { logError, readErrorLog } = createFakeErrorLog();
    const database = await openCatalogue(driver, FIRST_SNAPSHOT, logError);

    await searchTitles(database);

    expect(readErrorLog()).toEqual([expect.stringContaining('malformed')]);
  });

  it('keeps the file after an error that is not corruption', async () => {
    const { driver } = await installCatalogue();
    const deleteDatabase = jest.spyOn(driver, 'deleteDatabase');
    const database = await openCatalogue(driver, FIRST_SNAPSHOT);

    await expect(database.query('SELECT unknown FROM works')).rejects.toMatchObject({
      message: 'no such column: unknown',
    });

    expect(deleteDatabase).not.toHaveBeenCalled();
  });
});

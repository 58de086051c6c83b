import type { Databases } from '../../src/queries/databases';
import type { CatalogueSnapshot } from '../../src/services/catalogueSnapshot';
import type { SqliteDriver } from '../../src/services/sqlite';
import { openCatalogue } from '../../src/storage/catalogue/openCatalogue';
import type { Database } from '../../src/storage/database';
import type { Migration } from '../../src/storage/library/migrations';
import { openLibrary } from '../../src/storage/library/openLibrary';
import { buildArtist, buildPlace, buildWork } from '../builders/catalogueBuilders';
import { createFakeSnapshot } from '../fakes/fakeSnapshot';

export interface Scenario {
  /** Replaces the app's own library migrations. */
  migrations?: readonly Migration[];
  /** Runs before the first kill point. */
  setUp(databases: Databases, driver: SqliteDriver, directory: string): Promise<unknown>;
  /** Each step must be atomic, and is acknowledged when it resolves. */
  steps: ((databases: Databases) => Promise<unknown>)[];
}

/** Enough records for a transaction to write many pages. */
const RECORD_COUNT = 300;

export function buildRecords<Item>(buildRecord: (index: number) => Item) {
  return Array.from({ length: RECORD_COUNT }, (_, index) => buildRecord(index));
}

export function createVersionedSnapshot(version: string): CatalogueSnapshot {
  return createFakeSnapshot({
    version,
    works: buildRecords((index) =>
      buildWork({ id: `nb-${index}`, title: `${version} ${index}`, artistIds: [`sik-${index}`] }),
    ),
    artists: buildRecords((index) => buildArtist({ id: `sik-${index}`, name: version })),
    places: buildRecords((index) =>
      buildPlace({ id: `${index % 2 === 0 ? 'kgs' : 'isos'}-${index}`, name: version }),
    ),
  });
}

export const CURRENT_SNAPSHOT = createVersionedSnapshot('current');

/** Opens each database on first use, as the app does. */
export function createScenarioDatabases({ migrations }: Scenario, driver: SqliteDriver): Databases {
  let catalogue: Promise<Database> | undefined;
  let library: Promise<Database> | undefined;
  return {
    getCatalogue: () => (catalogue ??= openCatalogue(driver, CURRENT_SNAPSHOT)),
    getLibrary: () => (library ??= openLibrary(driver, migrations)),
  };
}

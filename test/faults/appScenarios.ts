import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { PLACE_SOURCE_IDS, type PlaceSourceId } from '../../src/domain/catalogue/place';
import type { Databases } from '../../src/queries/databases';
import { openCatalogue } from '../../src/storage/catalogue/openCatalogue';
import { refreshPlaces } from '../../src/storage/catalogue/places/placeRefresh';
import type { Database } from '../../src/storage/database';
import { importBackup } from '../../src/storage/library/backup';
import {
  addWorkToCollection,
  createCollection,
} from '../../src/storage/library/collectionRepository';
import { deleteDayPlan, saveDayPlan } from '../../src/storage/library/dayPlanRepository';
import {
  createExhibition,
  reorderExhibitionWorks,
} from '../../src/storage/library/exhibitionRepository';
import { addFavourite, removeFavourites } from '../../src/storage/library/favouriteRepository';
import { recordView } from '../../src/storage/library/historyRepository';
import { saveJournalEntry } from '../../src/storage/library/journalRepository';
import { LIBRARY_MIGRATIONS } from '../../src/storage/library/migrations';
import { LIBRARY_FILE_NAME, openLibrary } from '../../src/storage/library/openLibrary';
import { saveQuizResult } from '../../src/storage/library/quizRepository';
import { setSetting } from '../../src/storage/library/settingsRepository';
import { addWishlistItem } from '../../src/storage/library/wishlistRepository';
import { buildPlace } from '../builders/catalogueBuilders';
import {
  buildCollection,
  buildDayPlan,
  buildExhibition,
  buildJournalEntry,
  LATER_TIME,
} from '../builders/libraryBuilders';
import { corruptTable } from '../database/corruptTable';
import { buildPickedBackup } from '../fakes/fakeBackupFiles';
import { createFakePlacesSource } from '../fakes/fakePlacesSource';
import { buildRecords, createVersionedSnapshot, type Scenario } from './scenario';

const LIBRARY_WRITES: ((library: Database) => Promise<unknown>)[] = [
  (library) => addFavourite(library, 'nb-1', LATER_TIME),
  (library) => addFavourite(library, 'nb-2', LATER_TIME),
  (library) => createCollection(library, buildCollection(), LATER_TIME),
  (library) => addWorkToCollection(library, 'collection-1', 'nb-1', LATER_TIME),
  (library) =>
    createExhibition(library, buildExhibition({ workIds: ['nb-1', 'nb-2'] }), LATER_TIME),
  (library) => reorderExhibitionWorks(library, 'exhibition-1', ['nb-2', 'nb-1'], LATER_TIME),
  (library) => saveJournalEntry(library, buildJournalEntry({ text: 'x'.repeat(5000) }), LATER_TIME),
  (library) => addWishlistItem(library, 'kgs-2', LATER_TIME),
  (library) => saveDayPlan(library, buildDayPlan({ id: 'plan-1' }), LATER_TIME),
  (library) => saveDayPlan(library, buildDayPlan({ id: 'plan-2' }), LATER_TIME),
  (library) => recordView(library, 'nb-1', LATER_TIME),
  (library) => saveQuizResult(library, { id: 'quiz-1', score: 7 }, LATER_TIME),
  (library) => setSetting(library, 'language', 'it'),
  (library) => removeFavourites(library, ['nb-1']),
  (library) => deleteDayPlan(library, 'plan-1'),
];

/** A table rebuild: between two statements, only the copy has the rows. */
const TABLE_REBUILD_MIGRATION = [
  'CREATE TABLE new_journal_entries AS SELECT *, 0 AS is_pinned FROM journal_entries',
  'DROP TABLE journal_entries',
  'ALTER TABLE new_journal_entries RENAME TO journal_entries',
];

/** Relative to the working directory, because the child process runs from a bundle elsewhere. */
const VERSION_1_DATABASE_PATH = 'test/fixtures/version-1/library.db';

function copyVersion1Library(directory: string) {
  const filePath = path.join(directory, LIBRARY_FILE_NAME);
  copyFileSync(VERSION_1_DATABASE_PATH, filePath);
  return filePath;
}

async function fillLibrary(library: Database) {
  for (const write of LIBRARY_WRITES) await write(library);
}

async function fillDatabases({ getCatalogue, getLibrary }: Databases) {
  await getCatalogue();
  await fillLibrary(await getLibrary());
}

async function refreshSource({ getCatalogue }: Databases, sourceId: PlaceSourceId) {
  const source = createFakePlacesSource(sourceId);
  source.setPlaces(buildRecords((index) => buildPlace({ id: `${sourceId}-${index}` })));
  const [outcome] = await refreshPlaces(await getCatalogue(), [source]);
  if (outcome?.status === 'failed') throw new Error(outcome.errorMessage);
}

async function importLargeBackup({ getLibrary }: Databases) {
  const createdAt = LATER_TIME.toISOString();
  const file = buildPickedBackup({
    favourites: buildRecords((index) => ({ workId: `nb-${index}`, createdAt })),
    collections: buildRecords((index) => buildCollection({ id: `collection-${index}` })),
    exhibitions: buildRecords((index) => buildExhibition({ id: `exhibition-${index}` })),
    journalEntries: buildRecords((index) => buildJournalEntry({ id: `entry-${index}` })),
    dayPlans: buildRecords((index) => buildDayPlan({ id: `plan-${index}` })),
  });
  await importBackup(await getLibrary(), file);
}

export const APP_SCENARIOS: Record<string, Scenario> = {
  'the first import': {
    setUp: async ({ getLibrary }) => fillLibrary(await getLibrary()),
    steps: [({ getCatalogue }) => getCatalogue()],
  },
  'the import of a new snapshot': {
    async setUp({ getLibrary }, driver) {
      await fillLibrary(await getLibrary());
      await (await openCatalogue(driver, createVersionedSnapshot('previous'))).close();
    },
    steps: [({ getCatalogue }) => getCatalogue()],
  },
  'the first migration': {
    setUp: ({ getCatalogue }) => getCatalogue(),
    steps: [({ getLibrary }) => getLibrary()],
  },
  'a migration that rebuilds a table': {
    migrations: [...LIBRARY_MIGRATIONS, TABLE_REBUILD_MIGRATION],
    async setUp({ getCatalogue }, driver) {
      await getCatalogue();
      const previousLibrary = await openLibrary(driver);
      await fillLibrary(previousLibrary);
      await previousLibrary.close();
    },
    steps: [({ getLibrary }) => getLibrary()],
  },
  'the migration of a version-1 library': {
    async setUp({ getCatalogue }, _driver, directory) {
      await getCatalogue();
      copyVersion1Library(directory);
    },
    steps: [({ getLibrary }) => getLibrary()],
  },
  'the recovery of a corrupt library': {
    async setUp({ getCatalogue }, _driver, directory) {
      await getCatalogue();
      corruptTable(copyVersion1Library(directory), 'journal_entries_by_date');
    },
    steps: [({ getLibrary }) => getLibrary()],
  },
  'a refresh': {
    setUp: fillDatabases,
    steps: PLACE_SOURCE_IDS.map((sourceId) => (databases) => refreshSource(databases, sourceId)),
  },
  'a backup import': { setUp: fillDatabases, steps: [importLargeBackup] },
  'library writes': {
    setUp: ({ getCatalogue, getLibrary }) => Promise.all([getCatalogue(), getLibrary()]),
    steps: LIBRARY_WRITES.map((write) => async (databases) => write(await databases.getLibrary())),
  },
};

import {
  buildCollection,
  buildExhibition,
  buildJournalEntry,
  EARLIER_TIME,
} from '../../../test/libraryBuilders';
import { openTestLibrary } from '../../../test/openTestLibrary';
import type { Database } from '../database';
import { upsertCollections } from './collectionRepository';
import { upsertExhibitions } from './exhibitionRepository';
import { addFavourite } from './favouriteRepository';
import { recordView } from './historyRepository';
import { upsertJournalEntries } from './journalRepository';
import { getLibraryCounts, listSavedWorkIds } from './librarySummary';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
  await addFavourite(database, 'nb-1', EARLIER_TIME);
  await addFavourite(database, 'nb-2', EARLIER_TIME);
  await upsertCollections(database, [buildCollection({ workIds: ['nb-2', 'nb-3'] })]);
  await upsertExhibitions(database, [buildExhibition({ workIds: ['nb-4', 'nb-3'] })]);
  await upsertJournalEntries(database, [buildJournalEntry({ workId: 'nb-5' })]);
  await recordView(database, 'nb-6', EARLIER_TIME);
});

it('counts the records of each section', async () => {
  expect(await getLibraryCounts(database)).toEqual({
    favourites: 2,
    collections: 1,
    exhibitions: 1,
    journalEntries: 1,
    wishlistItems: 0,
    historyEntries: 1,
    dayPlans: 0,
    quizResults: 0,
  });
});

it('lists each work of the favourites, collections and exhibitions once', async () => {
  expect(await listSavedWorkIds(database)).toEqual(['nb-1', 'nb-2', 'nb-3', 'nb-4']);
});

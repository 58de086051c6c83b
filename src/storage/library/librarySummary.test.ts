import {
  buildCollection,
  buildExhibition,
  buildJournalEntry,
  EARLIER_TIME,
} from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import type { Database } from '../database';
import { deleteCollection, upsertCollections } from './collectionRepository';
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

it.each([
  ['favourites', ['nb-1', 'nb-2']],
  ['collections', ['nb-2', 'nb-3']],
  ['exhibitions', ['nb-3', 'nb-4']],
] as const)('lists the works of the %s', async (section, expectedIds) => {
  expect((await listSavedWorkIds(database, section)).sort()).toEqual(expectedIds);
});

it('lists a work of several collections once', async () => {
  await upsertCollections(database, [buildCollection({ id: 'collection-2', workIds: ['nb-3'] })]);

  expect((await listSavedWorkIds(database, 'collections')).sort()).toEqual(['nb-2', 'nb-3']);
});

it('lists the current works of a changed collection', async () => {
  await upsertCollections(database, [buildCollection({ workIds: ['nb-3', 'nb-7'] })]);

  expect((await listSavedWorkIds(database, 'collections')).sort()).toEqual(['nb-3', 'nb-7']);
});

it('lists a work of a deleted collection only if another collection has it', async () => {
  await upsertCollections(database, [buildCollection({ id: 'collection-2', workIds: ['nb-3'] })]);

  await deleteCollection(database, buildCollection().id);

  expect(await listSavedWorkIds(database, 'collections')).toEqual(['nb-3']);
});

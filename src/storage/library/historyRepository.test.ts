import { buildWorkIds, EARLIER_TIME, LATER_TIME } from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import type { Database } from '../database';
import {
  clearHistory,
  listHistoryEntries,
  recordView,
  removeHistoryEntries,
} from './historyRepository';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
});

async function recordViews(workIds: string[]) {
  for (const workId of workIds) await recordView(database, workId, LATER_TIME);
}

async function listViewedWorkIds() {
  return (await listHistoryEntries(database)).map((entry) => entry.workId);
}

it('drops the oldest entry when history exceeds 50 entries', async () => {
  await recordViews(buildWorkIds(51));

  expect(await listViewedWorkIds()).toEqual(buildWorkIds(51).slice(1).reverse());
});

it('moves a work that is viewed again to the top', async () => {
  await recordViews(['nb-1', 'nb-2', 'nb-1']);

  expect(await listViewedWorkIds()).toEqual(['nb-1', 'nb-2']);
});

it('lists a view first after the clock was set back', async () => {
  await recordViews(buildWorkIds(50));

  await recordView(database, 'nb-99', EARLIER_TIME);

  expect((await listViewedWorkIds())[0]).toBe('nb-99');
});

it('removes one entry', async () => {
  await recordViews(['nb-1', 'nb-2']);

  await removeHistoryEntries(database, ['nb-2']);

  expect(await listViewedWorkIds()).toEqual(['nb-1']);
});

it('clears all entries', async () => {
  await recordViews(['nb-1', 'nb-2']);

  await clearHistory(database);

  expect(await listViewedWorkIds()).toEqual([]);
});

import { EARLIER_TIME, LATER_TIME } from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import type { Database } from '../database';
import { addFavourite, isFavourite, listFavourites, removeFavourites } from './favouriteRepository';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
});

it('lists the newest favourite first', async () => {
  await addFavourite(database, 'nb-1', EARLIER_TIME);
  await addFavourite(database, 'nb-2', LATER_TIME);

  expect(await listFavourites(database)).toMatchObject([{ workId: 'nb-2' }, { workId: 'nb-1' }]);
});

it('ignores a work that is added twice', async () => {
  await addFavourite(database, 'nb-1', EARLIER_TIME);

  await addFavourite(database, 'nb-1', LATER_TIME);

  expect(await listFavourites(database)).toMatchObject([{ createdAt: EARLIER_TIME.toISOString() }]);
});

it('removes only the given work', async () => {
  await addFavourite(database, 'nb-1', EARLIER_TIME);
  await addFavourite(database, 'nb-2', EARLIER_TIME);

  await removeFavourites(database, ['nb-1']);

  expect(await isFavourite(database, 'nb-1')).toBe(false);
  expect(await isFavourite(database, 'nb-2')).toBe(true);
});

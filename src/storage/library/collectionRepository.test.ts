import {
  buildCollection,
  buildWorkIds,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import { CapacityError, RecordNotFoundError, TextLengthError } from '../../domain/library/errors';
import type { Database } from '../database';
import {
  addWorkToCollection,
  createCollection,
  deleteCollection,
  getCollection,
  listCollections,
  removeWorksFromCollection,
  renameCollection,
} from './collectionRepository';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
});

const { id } = buildCollection();

it('ignores a second creation with the same id', async () => {
  await createCollection(database, { id, name: 'Lakes', workIds: ['nb-1'] }, EARLIER_TIME);

  await createCollection(database, { id, name: 'Lakes' }, LATER_TIME);

  expect(await listCollections(database)).toEqual([buildCollection({ workIds: ['nb-1'] })]);
});

it.each([' ', 'a'.repeat(61)])('rejects the name "%s"', async (name) => {
  await expect(createCollection(database, { id, name }, EARLIER_TIME)).rejects.toThrow(
    TextLengthError,
  );
});

it('renames a collection', async () => {
  await createCollection(database, buildCollection(), EARLIER_TIME);

  await renameCollection(database, id, ' Rivers ', LATER_TIME);

  expect(await getCollection(database, id)).toEqual(
    buildCollection({ name: 'Rivers', updatedAt: LATER_TIME.toISOString() }),
  );
});

it('advances updatedAt after the clock was set back', async () => {
  await createCollection(database, buildCollection(), LATER_TIME);

  await renameCollection(database, id, 'Rivers', EARLIER_TIME);

  expect(await getCollection(database, id)).toMatchObject({
    updatedAt: '2026-05-02T08:00:00.001Z',
  });
});

it('stores each of several concurrently added works once', async () => {
  await createCollection(database, buildCollection(), EARLIER_TIME);

  await Promise.all(
    ['nb-1', 'nb-2', 'nb-1'].map((workId) => addWorkToCollection(database, id, workId, LATER_TIME)),
  );

  expect(await getCollection(database, id)).toMatchObject({ workIds: ['nb-1', 'nb-2'] });
});

it('rejects the 501st work', async () => {
  await createCollection(database, buildCollection({ workIds: buildWorkIds(500) }), EARLIER_TIME);

  const result = addWorkToCollection(database, id, 'nb-501', LATER_TIME);

  await expect(result).rejects.toThrow(CapacityError);
});

it('removes several works', async () => {
  await createCollection(database, buildCollection({ workIds: buildWorkIds(3) }), EARLIER_TIME);

  await removeWorksFromCollection(database, id, ['nb-1', 'nb-3'], LATER_TIME);

  expect(await getCollection(database, id)).toMatchObject({ workIds: ['nb-2'] });
});

it('rejects a change to a deleted collection', async () => {
  await createCollection(database, buildCollection(), EARLIER_TIME);
  await deleteCollection(database, id);

  const result = addWorkToCollection(database, id, 'nb-1', LATER_TIME);

  await expect(result).rejects.toThrow(RecordNotFoundError);
});

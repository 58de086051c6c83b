import '../../../test/mocks/mockTimeSlices';

import fc from 'fast-check';

import { libraryContentArbitrary } from '../../../test/builders/libraryArbitraries';
import { LATER_TIME } from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import { buildPickedBackup } from '../../../test/fakes/fakeBackupFiles';
import { parseBackup } from '../../domain/library/backupFormat';
import type { LibraryContent } from '../../domain/library/libraryContent';
import type { Database } from '../database';
import { exportBackup, importBackup } from './backup';

function importContent(database: Database, content: LibraryContent) {
  return importBackup(database, buildPickedBackup(content));
}

/** Also checks every limit, because `parseBackup` validates the content. */
async function exportContent(database: Database) {
  return parseBackup((await exportBackup(database, LATER_TIME)).text);
}

async function openLibraryWith(content: LibraryContent) {
  const database = await openTestLibrary();
  await importContent(database, content);
  return database;
}

/** Returns one key for each record, and for each work or stop in a record. */
function listKeys(content: LibraryContent) {
  const buildKeys = (parentKey: string, childIds: string[]) => [
    parentKey,
    ...childIds.map((id) => `${parentKey}/${id}`),
  ];
  return [
    ...content.favourites.map(({ workId }) => `favourite/${workId}`),
    ...content.collections.flatMap(({ id, workIds }) => buildKeys(`collection/${id}`, workIds)),
    ...content.exhibitions.flatMap(({ id, workIds }) => buildKeys(`exhibition/${id}`, workIds)),
    ...content.journalEntries.map(({ id }) => `journal/${id}`),
    ...content.wishlistItems.map(({ placeId }) => `wishlist/${placeId}`),
    ...content.dayPlans.flatMap(({ id, stops }) =>
      buildKeys(
        `plan/${id}`,
        stops.map((stop) => stop.id),
      ),
    ),
    ...content.quizResults.map(({ id }) => `quiz/${id}`),
    ...content.historyEntries.map(({ workId }) => `history/${workId}`),
  ];
}

it('exports any imported library unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(libraryContentArbitrary, async (content) => {
      const database = await openLibraryWith(content);

      expect(await exportContent(database)).toEqual(content);
    }),
    { seed: 1 },
  );
});

it('changes nothing on a second import', async () => {
  await fc.assert(
    fc.asyncProperty(libraryContentArbitrary, libraryContentArbitrary, async (local, imported) => {
      const database = await openLibraryWith(local);
      await importContent(database, imported);
      const expectedContent = await exportContent(database);

      const changes = await importContent(database, imported);

      expect(await exportContent(database)).toEqual(expectedContent);
      expect(
        Object.values(changes).flatMap(({ added, updated }) => [...added, ...updated]),
      ).toEqual([]);
    }),
    { seed: 2 },
  );
});

it('deletes no local record, work or stop', async () => {
  await fc.assert(
    fc.asyncProperty(libraryContentArbitrary, libraryContentArbitrary, async (local, imported) => {
      const database = await openLibraryWith(local);

      await importContent(database, imported);

      const mergedKeys = new Set(listKeys(await exportContent(database)));
      expect(listKeys(local).filter((key) => !mergedKeys.has(key))).toEqual([]);
    }),
    { seed: 3 },
  );
});

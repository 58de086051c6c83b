import { EARLIER_TIME, LATER_TIME } from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import { RecordNotFoundError, TextLengthError } from '../../domain/library/errors';
import type { Database } from '../database';
import {
  addWishlistItem,
  listWishlistItems,
  removeWishlistItem,
  setWishlistNote,
} from './wishlistRepository';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
});

it('keeps the note when a place is added again', async () => {
  await addWishlistItem(database, 'kgs-1', EARLIER_TIME);
  await setWishlistNote(database, 'kgs-1', 'By boat', EARLIER_TIME);

  await addWishlistItem(database, 'kgs-1', LATER_TIME);

  expect(await listWishlistItems(database)).toMatchObject([{ placeId: 'kgs-1', note: 'By boat' }]);
});

it('rejects an over-long note', async () => {
  await addWishlistItem(database, 'kgs-1', EARLIER_TIME);

  const result = setWishlistNote(database, 'kgs-1', 'a'.repeat(1001), LATER_TIME);

  await expect(result).rejects.toThrow(TextLengthError);
});

it('rejects a note for a removed item', async () => {
  await addWishlistItem(database, 'kgs-1', EARLIER_TIME);
  await removeWishlistItem(database, 'kgs-1');

  const result = setWishlistNote(database, 'kgs-1', 'By boat', LATER_TIME);

  await expect(result).rejects.toThrow(RecordNotFoundError);
});

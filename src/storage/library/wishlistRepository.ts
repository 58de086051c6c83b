import { RecordNotFoundError } from '../../domain/library/errors';
import { parseText } from '../../domain/library/limits';
import type { WishlistItem } from '../../domain/library/records';
import type { Database, SqlExecutor } from '../database';
import { ALL_ROWS } from './rowRange';
import { ADVANCE_UPDATED_AT } from './updatedAt';

const SELECT_ITEMS = `SELECT place_id AS placeId, note, added_at AS addedAt,
  updated_at AS updatedAt FROM wishlist_items`;

function validateItem(item: WishlistItem): WishlistItem {
  return { ...item, note: parseText('wishlistNote', item.note) };
}

/** Returns the newest item first. */
export function listWishlistItems(
  database: SqlExecutor,
  { limit, offset } = ALL_ROWS,
): Promise<WishlistItem[]> {
  return database.query(`${SELECT_ITEMS} ORDER BY added_at DESC, rowid DESC LIMIT ? OFFSET ?`, [
    limit,
    offset,
  ]);
}

export async function getWishlistItem(
  database: SqlExecutor,
  placeId: string,
): Promise<WishlistItem | null> {
  const [item] = await database.query<WishlistItem>(`${SELECT_ITEMS} WHERE place_id = ?`, [
    placeId,
  ]);
  return item ?? null;
}

/** Every write passes through here. Rejects with `TextLengthError`. */
export async function upsertWishlistItems(
  database: SqlExecutor,
  items: WishlistItem[],
): Promise<void> {
  await database.execute(
    `INSERT INTO wishlist_items (place_id, note, added_at, updated_at)
     SELECT value ->> 'placeId', value ->> 'note', value ->> 'addedAt', value ->> 'updatedAt'
     FROM jsonb_each(?) ORDER BY key
     ON CONFLICT DO UPDATE SET note = excluded.note,
       ${ADVANCE_UPDATED_AT}`,
    [JSON.stringify(items.map(validateItem))],
  );
}

/** Does nothing when the place is on the wishlist, so its note remains. */
export function addWishlistItem(database: Database, placeId: string, now: Date): Promise<void> {
  const addedAt = now.toISOString();
  return database.runTransaction(async (transaction) => {
    if (await getWishlistItem(transaction, placeId)) return;
    await upsertWishlistItems(transaction, [{ placeId, note: '', addedAt, updatedAt: addedAt }]);
  });
}

export function setWishlistNote(
  database: Database,
  placeId: string,
  note: string,
  now: Date,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const item = await getWishlistItem(transaction, placeId);
    if (!item) throw new RecordNotFoundError('wishlist item', placeId);
    await upsertWishlistItems(transaction, [{ ...item, note, updatedAt: now.toISOString() }]);
  });
}

export function removeWishlistItem(database: SqlExecutor, placeId: string): Promise<void> {
  return database.execute('DELETE FROM wishlist_items WHERE place_id = ?', [placeId]);
}

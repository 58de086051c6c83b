import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { WishlistItem } from '../domain/library/records';
import { useDestructiveConfirmation } from '../hooks/useDestructiveConfirmation';
import {
  addWishlistItem,
  getWishlistItem,
  listWishlistItems,
  removeWishlistItem,
  setWishlistNote,
} from '../storage/library/wishlistRepository';
import { useLibraryMutation, useLibraryQuery, usePagedLibraryQuery } from './libraryQuery';

type NoteChange = Pick<WishlistItem, 'placeId' | 'note'>;

export function useWishlistQuery(): UseInfiniteQueryResult<WishlistItem[]> {
  return usePagedLibraryQuery(['wishlist'], listWishlistItems);
}

export function useIsOnWishlistQuery(placeId: string): UseQueryResult<boolean> {
  return useLibraryQuery(
    ['wishlist', 'place', placeId],
    async (library) => (await getWishlistItem(library, placeId)) !== null,
  );
}

export function useAddToWishlistMutation(): UseMutationResult<void, Error, string> {
  return useLibraryMutation('wishlist', addWishlistItem);
}

export function useSetWishlistNoteMutation(): UseMutationResult<void, Error, NoteChange> {
  return useLibraryMutation('wishlist', (library, { placeId, note }: NoteChange, now) =>
    setWishlistNote(library, placeId, note, now),
  );
}

/**
 * Asks first when the item has a note. A screen that cannot add the place again sets
 * `alwaysConfirms`. The result is true when the item was removed.
 */
export function useRemoveFromWishlistMutation({ alwaysConfirms = false } = {}): UseMutationResult<
  boolean,
  Error,
  string
> {
  const { t } = useTranslation();
  const requestConfirmation = useDestructiveConfirmation();

  async function confirmRemoval({ note }: WishlistItem): Promise<boolean> {
    if (note === '' && !alwaysConfirms) return true;
    return requestConfirmation({
      title: t('wishlist.removeTitle'),
      message: t(note === '' ? 'wishlist.removeMessage' : 'wishlist.removeWithNoteMessage'),
      confirmLabel: t('common.remove'),
    });
  }

  return useLibraryMutation('wishlist', async (library, placeId: string) => {
    const item = await getWishlistItem(library, placeId);
    if (!item || !(await confirmRemoval(item))) return false;
    await removeWishlistItem(library, placeId);
    return true;
  });
}

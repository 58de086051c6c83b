import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import { listPlaceIds, type Place } from '../domain/catalogue/place';
import type { WishlistItem } from '../domain/library/records';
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
  return usePagedLibraryQuery(['wishlistItems', 'list'], listWishlistItems);
}

/** Also finds an item that was saved under one of the place's merged ids. */
export function useWishlistItemQuery(place: Place): UseQueryResult<WishlistItem | null> {
  const placeIds = listPlaceIds(place);
  return useLibraryQuery(['wishlistItems', 'record', placeIds], async (library) => {
    const items = await Promise.all(placeIds.map((placeId) => getWishlistItem(library, placeId)));
    return items.find((item) => item !== null) ?? null;
  });
}

export function useAddToWishlistMutation(): UseMutationResult<void, Error, string> {
  return useLibraryMutation('wishlistItems', addWishlistItem);
}

export function useSetWishlistNoteMutation(): UseMutationResult<void, Error, NoteChange> {
  return useLibraryMutation('wishlistItems', (library, { placeId, note }: NoteChange, now) =>
    setWishlistNote(library, placeId, note, now),
  );
}

export function useRemoveFromWishlistMutation(): UseMutationResult<void, Error, string> {
  return useLibraryMutation('wishlistItems', removeWishlistItem);
}

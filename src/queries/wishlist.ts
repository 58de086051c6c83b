import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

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

export function useWishlistItemQuery(placeId: string): UseQueryResult<WishlistItem | null> {
  return useLibraryQuery(['wishlistItems', 'record', placeId], (library) =>
    getWishlistItem(library, placeId),
  );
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

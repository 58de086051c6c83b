import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Favourite } from '../domain/library/records';
import {
  addFavourite,
  isFavourite,
  listFavourites,
  removeFavourites,
} from '../storage/library/favouriteRepository';
import { useLibraryMutation, useLibraryQuery } from './libraryQuery';

interface FavouriteChange {
  workId: string;
  isFavourite: boolean;
}

/** While the query is disabled, a write causes no refetch. */
export function useFavouritesQuery(options?: { enabled: boolean }): UseQueryResult<Favourite[]> {
  return useLibraryQuery(['favourites', 'list'], listFavourites, options);
}

export function useIsFavouriteQuery(workId: string): UseQueryResult<boolean> {
  return useLibraryQuery(['favourites', 'record', workId], (library) =>
    isFavourite(library, workId),
  );
}

export function useSetFavouriteMutation(): UseMutationResult<void, Error, FavouriteChange> {
  return useLibraryMutation('favourites', (library, change: FavouriteChange, now) =>
    change.isFavourite
      ? addFavourite(library, change.workId, now)
      : removeFavourites(library, [change.workId]),
  );
}

export function useRemoveFavouritesMutation(): UseMutationResult<void, Error, string[]> {
  return useLibraryMutation('favourites', removeFavourites);
}

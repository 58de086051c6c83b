import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type MutationMeta,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../services/services';
import type { Database } from '../storage/database';
import { LIBRARY_PAGE_SIZE, type RowRange } from '../storage/library/rowRange';
import { useDatabases } from './databases';

/** The first element of the key of every query on `library.db`. */
export const LIBRARY_KEY = 'library';

/** The second element, and the unit of invalidation. Every write also invalidates `summary`. */
export type LibrarySection =
  | 'collections'
  | 'dayPlans'
  | 'exhibitions'
  | 'favourites'
  | 'history'
  | 'journal'
  | 'quiz'
  | 'settings'
  | 'summary'
  | 'wishlist';

/** `key` must contain every value that `read` depends on. */
export function useLibraryQuery<Data>(
  key: readonly [LibrarySection, ...unknown[]],
  read: (library: Database) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryFn' | 'queryKey'>,
): UseQueryResult<Data> {
  const { getLibrary } = useDatabases();
  return useQuery({
    queryKey: [LIBRARY_KEY, ...key],
    queryFn: async () => read(await getLibrary()),
    ...options,
  });
}

/** Returns the loaded pages as one list. */
export function usePagedLibraryQuery<Item>(
  key: readonly [LibrarySection, ...unknown[]],
  readPage: (library: Database, range: RowRange) => Promise<Item[]>,
  options?: { enabled: boolean },
): UseInfiniteQueryResult<Item[]> {
  const { getLibrary } = useDatabases();
  return useInfiniteQuery({
    queryKey: [LIBRARY_KEY, ...key, 'pages'],
    queryFn: async ({ pageParam: offset }) =>
      readPage(await getLibrary(), { limit: LIBRARY_PAGE_SIZE, offset }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === LIBRARY_PAGE_SIZE ? pages.length * LIBRARY_PAGE_SIZE : undefined,
    select: ({ pages }) => pages.flat(),
    ...options,
  });
}

/** Runs `write`, and stays pending until the mounted queries of `section` have the new data. */
export function useLibraryMutation<Variables = void, Result = void>(
  section: LibrarySection,
  write: (library: Database, variables: Variables, now: Date) => Promise<Result>,
  meta?: MutationMeta,
): UseMutationResult<Result, Error, Variables> {
  const { clock } = useServices();
  const { getLibrary } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables) => write(await getLibrary(), variables, clock.getCurrentTime()),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: [LIBRARY_KEY, 'summary'] });
      return queryClient.invalidateQueries({ queryKey: [LIBRARY_KEY, section] });
    },
    meta,
  });
}

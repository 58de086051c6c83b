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
import { type LibraryQueryId, type LibraryScope, queryKeys } from './queryKeys';

export function useLibraryQuery<Data>(
  id: LibraryQueryId,
  read: (library: Database) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryFn' | 'queryKey'>,
): UseQueryResult<Data> {
  const { getLibrary } = useDatabases();
  return useQuery({
    queryKey: queryKeys.library(...id),
    queryFn: async () => read(await getLibrary()),
    ...options,
  });
}

/** Returns the loaded pages as one list. */
export function usePagedLibraryQuery<Item>(
  id: LibraryQueryId,
  readPage: (library: Database, range: RowRange) => Promise<Item[]>,
  options?: { enabled: boolean },
): UseInfiniteQueryResult<Item[]> {
  const { getLibrary } = useDatabases();
  return useInfiniteQuery({
    queryKey: [...queryKeys.library(...id), 'pages'],
    queryFn: async ({ pageParam: offset }) =>
      readPage(await getLibrary(), { limit: LIBRARY_PAGE_SIZE, offset }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === LIBRARY_PAGE_SIZE ? pages.length * LIBRARY_PAGE_SIZE : undefined,
    select: ({ pages }) => pages.flat(),
    ...options,
  });
}

/** Runs `write`, and stays pending until the mounted queries of `scope` have the new data. */
export function useLibraryMutation<Variables = void, Result = void>(
  scope: LibraryScope,
  write: (library: Database, variables: Variables, now: Date) => Promise<Result>,
  meta?: MutationMeta,
): UseMutationResult<Result, Error, Variables> {
  const { clock } = useServices();
  const { getLibrary } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables) => write(await getLibrary(), variables, clock.getCurrentTime()),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.library('summary') });
      return queryClient.invalidateQueries({ queryKey: queryKeys.library(scope) });
    },
    meta,
  });
}

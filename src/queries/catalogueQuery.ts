import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { PAGE_SIZE, type ResultPage } from '../domain/search/workQuery';
import type { Database } from '../storage/database';
import { useDatabases } from './databases';
import { type QueryId, queryKeys } from './queryKeys';

export function useCatalogueQuery<Data>(
  id: QueryId,
  read: (catalogue: Database) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryFn' | 'queryKey'>,
): UseQueryResult<Data> {
  const { getCatalogue } = useDatabases();
  return useQuery({
    queryKey: queryKeys.catalogue(...id),
    queryFn: async () => read(await getCatalogue()),
    ...options,
  });
}

export type PagedQueryResult<Item> = UseInfiniteQueryResult<ResultPage<Item>>;

function mergePages<Item>({ pages }: InfiniteData<ResultPage<Item>>): ResultPage<Item> {
  return {
    items: pages.flatMap((page) => page.items),
    totalCount: pages[0]?.totalCount ?? 0,
    correctedText: pages[0]?.correctedText ?? null,
  };
}

/** Returns the loaded pages as one. After `id` changes, the old result stays until the new one. */
export function usePagedCatalogueQuery<Item>(
  id: QueryId,
  readPage: (pageIndex: number) => Promise<ResultPage<Item>>,
): PagedQueryResult<Item> {
  return useInfiniteQuery({
    queryKey: queryKeys.catalogue(...id),
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      pages.length * PAGE_SIZE < lastPage.totalCount ? pages.length : undefined,
    select: mergePages<Item>,
    placeholderData: keepPreviousData,
    // Each keystroke has its own key, and repeating a query is cheaper than retaining its result.
    gcTime: 0,
  });
}

/** The `onEndReached` action of a list. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}

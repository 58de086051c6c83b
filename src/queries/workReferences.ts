import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { WorkSummary } from '../domain/catalogue/work';
import { getWorkSummaries } from '../storage/catalogue/workRepository';
import { LIBRARY_PAGE_SIZE } from '../storage/library/rowRange';
import { useCatalogueQuery } from './catalogueQuery';

export interface WorkReference {
  workId: string;
  /** Null when the catalogue no longer has the work. */
  work: WorkSummary | null;
}

/** Resolves ids from the library, in their order. The old result stays while new ids load. */
export function useWorkReferencesQuery(workIds: string[]): UseQueryResult<WorkReference[]> {
  return useCatalogueQuery<WorkReference[]>(
    ['workReferences', workIds],
    async (catalogue) => {
      const works = await getWorkSummaries(catalogue, workIds);
      const worksById = new Map(works.map((work) => [work.id, work]));
      return workIds.map((workId) => ({ workId, work: worksById.get(workId) ?? null }));
    },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

interface PagedWorkReferences {
  referencesQuery: UseQueryResult<WorkReference[]>;
  /** The `onEndReached` action of a list. */
  loadMoreReferences: () => void;
}

/** Resolves `workIds` page by page. A change of the ids keeps the number of loaded pages. */
export function usePagedWorkReferences(workIds: string[]): PagedWorkReferences {
  const [limit, setLimit] = useState(LIBRARY_PAGE_SIZE);
  const referencesQuery = useWorkReferencesQuery(workIds.slice(0, limit));
  const loadedCount = referencesQuery.data?.length ?? 0;
  return { referencesQuery, loadMoreReferences: () => setLimit(loadedCount + LIBRARY_PAGE_SIZE) };
}

import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useCatalogueQuery } from './catalogueQuery';
import type { WorkSummary } from '../domain/work';
import { getWorkSummaries } from '../storage/catalogue/workRepository';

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

import type { UseQueryResult } from '@tanstack/react-query';

import { findBundledWork } from '../domain/catalogue/bundledWorks';
import type { Connection } from '../domain/catalogue/connection';
import type { WorkDetail, WorkSummary } from '../domain/catalogue/work';
import type { WorkQuery } from '../domain/search/workQuery';
import { useServices } from '../services/services';
import { listConnections } from '../storage/catalogue/connections';
import { searchWorks } from '../storage/catalogue/search/searchWorks';
import { getWork } from '../storage/catalogue/workRepository';
import { useCatalogueQuery, usePagedCatalogueQuery, type PagedQueryResult } from './catalogueQuery';
import { useDatabases } from './databases';

/** The data is null for an unknown id. A bundled work is available before the import finishes. */
export function useWorkQuery(workId: string): UseQueryResult<WorkDetail | null> {
  const { snapshot } = useServices();
  return useCatalogueQuery(['work', workId], (catalogue) => getWork(catalogue, workId), {
    initialData: () => findBundledWork(snapshot, workId),
  });
}

export function useWorkSearchQuery(query: WorkQuery): PagedQueryResult<WorkSummary> {
  const { getCatalogue, getWorkIndex } = useDatabases();
  // These filters read the places, which are imported after the work index.
  const getDatabase =
    query.filters.placeId || query.filters.holderPlaceId ? getCatalogue : getWorkIndex;
  return usePagedCatalogueQuery(['workSearch', query], async (pageIndex) =>
    searchWorks(await getDatabase(), query, pageIndex),
  );
}

export function useConnectionsQuery(work: WorkDetail): UseQueryResult<Connection[]> {
  return useCatalogueQuery(['connections', work.id], (catalogue) =>
    listConnections(catalogue, work),
  );
}

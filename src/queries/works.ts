import type { UseQueryResult } from '@tanstack/react-query';

import type { Connection } from '../domain/catalogue/connection';
import type { WorkDetail, WorkSummary } from '../domain/catalogue/work';
import type { WorkQuery } from '../domain/search/workQuery';
import { useServices } from '../services/services';
import { listConnections } from '../storage/catalogue/connections';
import { searchWorks } from '../storage/catalogue/search/searchWorks';
import { getWork, listWorksByPlaces } from '../storage/catalogue/workRepository';
import { useCatalogueQuery, usePagedCatalogueQuery, type PagedQueryResult } from './catalogueQuery';

/** The data is null for an unknown id. A bundled work is available before the import finishes. */
export function useWorkQuery(workId: string): UseQueryResult<WorkDetail | null> {
  const { snapshot } = useServices();
  return useCatalogueQuery(['work', workId], (catalogue) => getWork(catalogue, workId), {
    initialData: () =>
      [...snapshot.dailyWorks, ...snapshot.featuredWorks].find((work) => work.id === workId),
  });
}

export function useWorkSearchQuery(query: WorkQuery): PagedQueryResult<WorkSummary> {
  return usePagedCatalogueQuery(['workSearch', query], (catalogue, pageIndex) =>
    searchWorks(catalogue, query, pageIndex),
  );
}

export function useConnectionsQuery(work: WorkDetail): UseQueryResult<Connection[]> {
  return useCatalogueQuery(['connections', work.id], (catalogue) =>
    listConnections(catalogue, work),
  );
}

/** The works that depict any of `placeIds`, oldest first. */
export function useWorksByPlacesQuery(placeIds: string[]): UseQueryResult<WorkSummary[]> {
  return useCatalogueQuery(['worksByPlaces', placeIds], (catalogue) =>
    listWorksByPlaces(catalogue, placeIds),
  );
}

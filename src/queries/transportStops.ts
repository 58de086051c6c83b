import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { TransportStop } from '../domain/catalogue/transportStop';
import { useServices } from '../services/services';
import {
  importTransportStops,
  searchTransportStops,
} from '../storage/catalogue/places/transportStopRepository';
import { useCatalogueQuery } from './catalogueQuery';

/** Searches all public transport stops offline. The first call imports them. */
export function useTransportStopSearchQuery(text: string): UseQueryResult<TransportStop[]> {
  const { snapshot } = useServices();
  return useCatalogueQuery<TransportStop[]>(
    ['transportStopSearch', text],
    async (catalogue) => {
      await importTransportStops(catalogue, snapshot);
      return searchTransportStops(catalogue, text);
    },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

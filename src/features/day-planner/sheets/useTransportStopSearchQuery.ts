import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { TransportStop } from '../../../domain/catalogue/transportStop';
import { useCatalogueQuery } from '../../../queries/catalogueQuery';
import { useServices } from '../../../services/services';
import {
  importTransportStops,
  searchTransportStops,
} from '../../../storage/catalogue/places/transportStopRepository';
import type { CorrectedRows } from '../../../storage/catalogue/search/spellingCorrection';

/** Searches all public transport stops offline. The first call imports them. */
export function useTransportStopSearchQuery(
  text: string,
): UseQueryResult<CorrectedRows<TransportStop>> {
  const { snapshot } = useServices();
  return useCatalogueQuery<CorrectedRows<TransportStop>>(
    ['transportStopSearch', text],
    async (catalogue) => {
      await importTransportStops(catalogue, snapshot);
      return searchTransportStops(catalogue, text);
    },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

import type { UseQueryResult } from '@tanstack/react-query';

import { useCatalogueQuery } from '../../queries/catalogueQuery';
import { getCatalogueCounts, type CatalogueCounts } from '../../storage/catalogue/catalogueCounts';

export function useCatalogueCountsQuery(): UseQueryResult<CatalogueCounts> {
  return useCatalogueQuery(['counts'], getCatalogueCounts);
}

import type { UseQueryResult } from '@tanstack/react-query';

import { getCatalogueCounts, type CatalogueCounts } from '../storage/catalogue/catalogueCounts';
import { useCatalogueQuery } from './catalogueQuery';

export function useCatalogueCountsQuery(): UseQueryResult<CatalogueCounts> {
  return useCatalogueQuery(['counts'], getCatalogueCounts);
}

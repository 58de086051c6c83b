import type { UseQueryResult } from '@tanstack/react-query';

import { useCatalogueQuery } from '../../queries/catalogueQuery';
import { getPlaceDetail, type PlaceDetail } from '../../storage/catalogue/placeDetail';

/** One query, because the lead picture depends on the works. The data is null for an unknown id. */
export function usePlaceDetailQuery(placeId: string): UseQueryResult<PlaceDetail | null> {
  return useCatalogueQuery(['placeDetail', placeId], (catalogue) =>
    getPlaceDetail(catalogue, placeId),
  );
}

import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useCatalogueQuery } from './catalogueQuery';
import type { Place, PlaceSummary } from '../domain/place';
import { getPlace, getPlacesByIds, listPlaces } from '../storage/catalogue/placeRepository';
import { searchPlaces } from '../storage/catalogue/searchPlaces';

export function usePlaceQuery(placeId: string): UseQueryResult<Place | null> {
  return useCatalogueQuery(['place', placeId], (catalogue) => getPlace(catalogue, placeId));
}

export function useAllPlacesQuery(): UseQueryResult<PlaceSummary[]> {
  return useCatalogueQuery(['allPlaces'], listPlaces);
}

/** Omits unknown ids. The old result stays, as placeholder data, while new ids load. */
export function usePlacesByIdsQuery(placeIds: string[]): UseQueryResult<Place[]> {
  return useCatalogueQuery<Place[]>(
    ['placesByIds', placeIds],
    (catalogue) => getPlacesByIds(catalogue, placeIds),
    { placeholderData: keepPreviousData },
  );
}

type PlaceSearchResult = Awaited<ReturnType<typeof searchPlaces>>;

export function usePlaceSearchQuery(text: string): UseQueryResult<PlaceSearchResult> {
  return useCatalogueQuery<PlaceSearchResult>(
    ['placeSearch', text],
    (catalogue) => searchPlaces(catalogue, text),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

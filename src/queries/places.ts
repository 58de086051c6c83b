import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { Place, PlaceSummary } from '../domain/catalogue/place';
import type { IsoDate } from '../domain/time/zurichTime';
import {
  getPlace,
  getPlaceLookup,
  getPlacesByIds,
  listOpenPlaceIds,
  listPlaces,
} from '../storage/catalogue/places/placeRepository';
import { searchPlaces, type PlaceSearchResult } from '../storage/catalogue/search/searchPlaces';
import { useCatalogueQuery } from './catalogueQuery';

export function usePlaceQuery(placeId: string): UseQueryResult<Place | null> {
  return useCatalogueQuery(['place', placeId], (catalogue) => getPlace(catalogue, placeId));
}

export function useAllPlacesQuery(): UseQueryResult<PlaceSummary[]> {
  return useCatalogueQuery(['allPlaces'], listPlaces);
}

/** For the ids that the library stores, which can be merged ids. */
export function usePlaceLookupQuery(): UseQueryResult<Map<string, PlaceSummary>> {
  return useCatalogueQuery(['placeLookup'], getPlaceLookup);
}

interface OpenPlaces {
  /** Null until a date has been given and has loaded. */
  openPlaceIds: string[] | null;
}

/** Omits the places whose hours on `date` are unknown. */
export function useOpenPlaceIdsQuery(date: IsoDate | null): UseQueryResult<OpenPlaces> {
  return useCatalogueQuery<OpenPlaces>(
    ['openPlaceIds', date],
    async (catalogue) => ({ openPlaceIds: date ? await listOpenPlaceIds(catalogue, date) : null }),
    { placeholderData: keepPreviousData },
  );
}

/** Omits unknown ids. The old result stays, as placeholder data, while new ids load. */
export function usePlacesByIdsQuery(placeIds: string[]): UseQueryResult<Place[]> {
  return useCatalogueQuery<Place[]>(
    ['placesByIds', placeIds],
    (catalogue) => getPlacesByIds(catalogue, placeIds),
    { placeholderData: keepPreviousData },
  );
}

export function usePlaceSearchQuery(text: string): UseQueryResult<PlaceSearchResult> {
  return useCatalogueQuery<PlaceSearchResult>(
    ['placeSearch', text],
    (catalogue) => searchPlaces(catalogue, text),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

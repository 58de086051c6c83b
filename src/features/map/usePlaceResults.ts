import { useMemo } from 'react';

import type { PlaceSummary } from '../../domain/catalogue/place';
import { getBounds, type Bounds } from '../../domain/map/bounds';
import type { PlaceSearchResult } from '../../storage/catalogue/search/searchPlaces';
import {
  filterByArea,
  filterPlaces,
  listMatches,
  type FilteredPlaces,
  type PlaceFilters,
} from './model/placeFilters';

const MIN_SPAN_KM = 1;

export interface PlaceResultInputs {
  allPlaces: PlaceSummary[];
  openPlaceIds: string[] | null;
  searchResult: PlaceSearchResult;
  filters: PlaceFilters;
}

export interface PlaceResults extends FilteredPlaces, Pick<PlaceSearchResult, 'correctedText'> {
  /** The bounds that the map's camera fits. */
  bounds: Bounds;
}

/** Applies `filters` to the matches of the search, in their order. */
export function usePlaceResults({
  allPlaces,
  openPlaceIds,
  searchResult,
  filters,
}: PlaceResultInputs): PlaceResults {
  const { area } = filters;
  const { correctedText } = searchResult;
  const matches = useMemo(() => listMatches(allPlaces, searchResult), [allPlaces, searchResult]);

  // Independent of the other filters, so that selecting one does not move the camera.
  const areaBounds = useMemo(
    () => getBounds(filterByArea(matches, area).places, MIN_SPAN_KM),
    [area, matches],
  );

  return useMemo(() => {
    const filtered = filterPlaces(matches, filters, openPlaceIds);
    // A filter can widen the radius of a nearby area, so there the camera follows the results.
    const bounds =
      filters.area.kind === 'nearby'
        ? getBounds([filters.area.origin, ...filtered.places], MIN_SPAN_KM)
        : areaBounds;
    return { ...filtered, bounds, correctedText };
  }, [areaBounds, correctedText, filters, matches, openPlaceIds]);
}

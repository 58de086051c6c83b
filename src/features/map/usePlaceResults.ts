import { useMemo } from 'react';

import type { PlaceSummary } from '../../domain/catalogue/place';
import { getBounds, type Bounds } from '../../domain/map/bounds';
import { filterPlaces, type FilteredPlaces, type PlaceFilters } from './model/placeFilters';

const MIN_SPAN_KM = 1;

export interface PlaceResults extends FilteredPlaces {
  /** The bounds that the map's camera fits. */
  bounds: Bounds;
}

/** Applies `filters` to the search matches `placeIds`, in their order. */
export function usePlaceResults(
  allPlaces: readonly PlaceSummary[],
  placeIds: readonly string[],
  filters: PlaceFilters,
): PlaceResults {
  const { area } = filters;
  const matches = useMemo(() => {
    const placesById = new Map(allPlaces.map((place) => [place.id, place]));
    return placeIds.flatMap((placeId) => placesById.get(placeId) ?? []);
  }, [allPlaces, placeIds]);

  // Independent of the categories, so that selecting a category does not move the camera.
  const areaBounds = useMemo(
    () => getBounds(filterPlaces(matches, { categories: [], area }).places, MIN_SPAN_KM),
    [area, matches],
  );

  return useMemo(() => {
    const filtered = filterPlaces(matches, filters);
    if (filters.area.kind !== 'nearby') return { ...filtered, bounds: areaBounds };
    // A category can widen the radius, so here the camera follows the results.
    return {
      ...filtered,
      bounds: getBounds([filters.area.origin, ...filtered.places], MIN_SPAN_KM),
    };
  }, [areaBounds, filters, matches]);
}

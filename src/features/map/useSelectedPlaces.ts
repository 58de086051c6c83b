import { useMemo, useState } from 'react';

import type { PlaceSummary } from '../../domain/catalogue/place';
import type { PlaceResults } from './usePlaceResults';

/**
 * A selection lasts until the places change. Pins have no names, so a single result starts
 * selected, unless the search had to correct or shorten the text to find it.
 */
export function useSelectedPlaces({
  places,
  correctedText,
}: PlaceResults): [selectedPlaces: PlaceSummary[], selectPlaces: (placeIds: string[]) => void] {
  const [selection, setSelection] = useState<{ places: PlaceSummary[]; placeIds: string[] }>();
  const selectedPlaces = useMemo(() => {
    if (selection?.places !== places) return places.length === 1 && !correctedText ? places : [];
    return places.filter((place) => selection.placeIds.includes(place.id));
  }, [correctedText, places, selection]);

  return [selectedPlaces, (placeIds) => setSelection({ places, placeIds })];
}

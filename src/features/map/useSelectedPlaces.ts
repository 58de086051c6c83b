import { useMemo, useState } from 'react';

import type { PlaceSummary } from '../../domain/catalogue/place';

/** A selection lasts until `places` changes. Pins have no names, so a single result starts selected. */
export function useSelectedPlaces(
  places: PlaceSummary[],
): [selectedPlaces: PlaceSummary[], selectPlaces: (placeIds: string[]) => void] {
  const [selection, setSelection] = useState<{ places: PlaceSummary[]; placeIds: string[] }>();
  const selectedPlaces = useMemo(() => {
    if (selection?.places !== places) return places.length === 1 ? places : [];
    return places.filter((place) => selection.placeIds.includes(place.id));
  }, [places, selection]);

  return [selectedPlaces, (placeIds) => setSelection({ places, placeIds })];
}

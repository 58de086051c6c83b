import { useMemo } from 'react';

import { useMapTheme } from '../../components/map/useMapTheme';
import type { PlaceSummary } from '../../domain/catalogue/place';
import type { Coordinates } from '../../domain/map/coordinates';
import {
  buildDotOverlay,
  buildPinOverlay,
  buildPositionOverlay,
  buildSelectionOverlay,
  type MapOverlay,
} from '../../domain/map/overlays';

export function usePlaceOverlays(
  places: readonly PlaceSummary[],
  selectedPlaces: readonly PlaceSummary[],
  position: Coordinates | null,
): MapOverlay[] {
  const theme = useMapTheme();
  // Memoized separately, so that a selection does not send all places to the map again.
  const placeOverlays = useMemo(() => [buildDotOverlay(places), buildPinOverlay(places)], [places]);
  return useMemo(
    () => [
      ...placeOverlays,
      buildSelectionOverlay(selectedPlaces, theme),
      buildPositionOverlay(position),
    ],
    [placeOverlays, position, selectedPlaces, theme],
  );
}

import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { PlaceSummary } from '../../domain/catalogue/place';
import { getBounds } from '../../domain/map/bounds';
import { buildRouteLineOverlay, buildRouteStopOverlay } from '../../domain/map/overlays';
import { BaseMap } from './BaseMap';
import { useMapTheme } from './useMapTheme';

const MIN_SPAN_KM = 0.3;
/** Keeps an offset marker inside the map and clear of the camera buttons. */
const PADDING = { top: 56, right: 56, bottom: 108, left: 56 };

interface RouteMapProps {
  /** At most 20, in visiting order. The camera fits them whenever the array's identity changes. */
  places: readonly PlaceSummary[];
  onPressPlace?: (placeId: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Numbered stops joined by a line. A press that hits several stops zooms in on them. */
export function RouteMap({ places, onPressPlace, style }: RouteMapProps): ReactNode {
  const theme = useMapTheme();
  const [zoomedPlaceIds, setZoomedPlaceIds] = useState<string[]>([]);
  const overlays = useMemo(
    () => [buildRouteLineOverlay(places, theme), buildRouteStopOverlay(places)],
    [places, theme],
  );
  const bounds = useMemo(() => {
    const zoomedPlaces = places.filter((place) => zoomedPlaceIds.includes(place.id));
    return getBounds(zoomedPlaces.length > 0 ? zoomedPlaces : places, MIN_SPAN_KM);
  }, [places, zoomedPlaceIds]);

  function handlePressPlaces(placeIds: string[]): void {
    if (placeIds.length > 1) setZoomedPlaceIds(placeIds);
    else if (placeIds[0]) onPressPlace?.(placeIds[0]);
  }

  return (
    <BaseMap
      overlays={overlays}
      bounds={bounds}
      padding={PADDING}
      onPressPlaces={handlePressPlaces}
      style={[styles.map, style]}
    />
  );
}

const styles = StyleSheet.create({
  map: { minHeight: 320 },
});

import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { PlaceSummary } from '../../domain/catalogue/place';
import { getBounds } from '../../domain/map/bounds';
import type { Coordinates } from '../../domain/map/coordinates';
import {
  buildRouteEndpointOverlay,
  buildRouteLineOverlay,
  buildRouteStopOverlay,
} from '../../domain/map/overlays';
import { BaseMap } from './BaseMap';
import { useMapTheme } from './useMapTheme';

const MIN_SPAN_KM = 0.3;
/** Keeps an offset marker inside the map and clear of the camera buttons. */
const PADDING = { top: 56, right: 56, bottom: 108, left: 56 };

interface RouteMapProps {
  /** At most 20, in visiting order. The camera fits them whenever the array's identity changes. */
  places: readonly PlaceSummary[];
  origin?: Coordinates | null;
  destination?: Coordinates | null;
  onPressPlace?: (placeId: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Numbered stops joined by a line. A press that hits several stops zooms in on them. */
export function RouteMap({
  places,
  origin = null,
  destination = null,
  onPressPlace,
  style,
}: RouteMapProps): ReactNode {
  const theme = useMapTheme();
  const [zoomedPlaceIds, setZoomedPlaceIds] = useState<string[]>([]);
  const waypoints = useMemo(
    () => [origin, ...places, destination].filter((waypoint) => waypoint !== null),
    [origin, places, destination],
  );
  const overlays = useMemo(() => {
    const endpoints = [origin, destination].filter((endpoint) => endpoint !== null);
    return [
      buildRouteLineOverlay(waypoints, theme),
      buildRouteEndpointOverlay(endpoints, theme),
      buildRouteStopOverlay(places),
    ];
  }, [waypoints, origin, places, destination, theme]);
  const bounds = useMemo(() => {
    const zoomedPlaces = places.filter((place) => zoomedPlaceIds.includes(place.id));
    return getBounds(zoomedPlaces.length > 0 ? zoomedPlaces : waypoints, MIN_SPAN_KM);
  }, [places, waypoints, zoomedPlaceIds]);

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

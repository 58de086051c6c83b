import { act, screen } from '@testing-library/react-native';

/** Returns the props of the visible `FakeMapView`. */
export function getMapProps() {
  return screen.getByTestId('map').props;
}

export function getMapOverlay(sourceId: string) {
  return getMapProps().overlays.find((overlay) => overlay.sourceId === sourceId);
}

/** Returns the ids of the places that the overlay `sourceId` draws. */
export function getMapPlaceIds(sourceId: string) {
  return getMapOverlay(sourceId).data.features.map((feature) => feature.properties.placeId);
}

/** Waits for the map, and presses a point where the markers of `placeIds` lie. */
export async function pressMap(placeIds: string[]) {
  await screen.findByTestId('map');
  await act(async () => getMapProps().onPressPlaces(placeIds));
}

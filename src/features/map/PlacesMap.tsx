import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BaseMap } from '../../components/map/BaseMap';
import type { Coordinates } from '../../domain/map/coordinates';
import type { DevicePosition } from '../../services/location';
import type { Action } from '../../ui/controls/action';
import { Notice } from '../../ui/feedback/Notice';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { layout, spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import { DufourSwitch } from './DufourSwitch';
import { SelectionCard } from './SelectionCard';
import { usePlaceOverlays } from './usePlaceOverlays';
import type { PlaceResults } from './usePlaceResults';
import { useSelectedPlaces } from './useSelectedPlaces';

/** Prevents the result count and the buttons from overlapping the outermost pins. */
const CAMERA_PADDING = { top: 76, right: 28, bottom: 76, left: 28 };

interface PlacesMapProps {
  /** A hidden map stays mounted, so that it keeps its camera, tile set and selection. */
  isVisible: boolean;
  results: PlaceResults;
  position: DevicePosition | null;
  summary: ReactNode;
  /** The action of the empty state. */
  resetAction: Action;
  onChangeCenter: (center: Coordinates) => void;
}

export function PlacesMap({
  isVisible,
  results,
  position,
  summary,
  resetAction,
  onChangeCenter,
}: PlacesMapProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isDufourVisible, setIsDufourVisible] = useState(false);
  // A hidden map that followed "Near me" would request the tiles around the user's position.
  const [drawnResults, setDrawnResults] = useState(results);
  if (isVisible && drawnResults !== results) setDrawnResults(results);
  const { places, bounds } = drawnResults;
  const [selectedPlaces, selectPlaces] = useSelectedPlaces(drawnResults);
  const [pressedPoint, setPressedPoint] = useState<Coordinates>();
  const overlays = usePlaceOverlays(places, selectedPlaces, position);

  function handlePressPlaces(placeIds: string[]): void {
    Keyboard.dismiss();
    selectPlaces(placeIds);
    // The card would cover a pin near the bottom, so the camera centres it.
    const place = places.find(({ id }) => id === placeIds[0]);
    setPressedPoint(place && { lat: place.lat, lon: place.lon });
  }

  const header = (
    <>
      <View style={styles.headerRow}>
        <View style={[styles.summary, { backgroundColor: palette.background }]}>{summary}</View>
        <DufourSwitch
          isSelected={isDufourVisible}
          onPress={() => setIsDufourVisible(!isDufourVisible)}
        />
      </View>
      {places.length === 0 && (
        <ContentColumn>
          <Notice message={t('map.noPlaces')} action={resetAction} />
        </ContentColumn>
      )}
    </>
  );
  const selectionCard = selectedPlaces.length > 0 && (
    <SelectionCard places={selectedPlaces} position={position} onClose={() => selectPlaces([])} />
  );

  return (
    <View
      aria-hidden={!isVisible}
      // Without it, view flattening would reparent the native map on each change of visibility.
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      <BaseMap
        overlays={overlays}
        bounds={bounds}
        padding={CAMERA_PADDING}
        tileSetId={isDufourVisible ? 'dufour' : 'current'}
        footer={isVisible && selectionCard}
        center={pressedPoint}
        onChangeCenter={onChangeCenter}
        onPressPlaces={handlePressPlaces}
        style={StyleSheet.absoluteFill}
      />
      {isVisible && header}
    </View>
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would destroy the native map.
  hidden: { opacity: 0, pointerEvents: 'none' },
  headerRow: {
    alignItems: 'flex-start',
    columnGap: spacing.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: layout.margin,
    paddingTop: spacing.xxs,
    pointerEvents: 'box-none',
  },
  summary: {
    flexShrink: 1,
    marginTop: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xxs,
  },
});

import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BaseMap } from '../../components/BaseMap';
import { useMapTheme } from '../../components/useMapTheme';
import {
  buildPinOverlay,
  buildPositionOverlay,
  buildSelectionOverlay,
} from '../../domain/map/overlays';
import type { DevicePosition } from '../../services/location';
import type { Action } from '../../ui/action';
import { Chip } from '../../ui/Chip';
import { Notice } from '../../ui/Notice';
import { layout, spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import { SelectionCard } from './SelectionCard';
import type { PlaceResults } from './usePlaceResults';
import { useSelectedPlaces } from './useSelectedPlaces';

/** The map extends beneath the row of filter chips above it. */
const CHIP_ROW_HEIGHT = layout.minTouchSize + spacing.xxs;

/** Keeps the outermost pins clear of the chips, the result count and the buttons. */
const CAMERA_PADDING = { top: 104, right: 28, bottom: 104, left: 28 };

interface PlacesMapProps {
  results: PlaceResults;
  position: DevicePosition | null;
  summary: ReactNode;
  /** Offered when nothing matches. */
  resetAction: Action;
}

export function PlacesMap({
  results: { places, bounds },
  position,
  summary,
  resetAction,
}: PlacesMapProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const theme = useMapTheme();
  const [isDufourVisible, setIsDufourVisible] = useState(false);
  const [selectedPlaces, selectPlaces] = useSelectedPlaces(places);
  // Memoised separately, so that a selection does not send all pins to the map again.
  const pinOverlay = useMemo(() => buildPinOverlay(places), [places]);
  const overlays = useMemo(
    () => [
      pinOverlay,
      buildSelectionOverlay(selectedPlaces, theme),
      buildPositionOverlay(position),
    ],
    [pinOverlay, position, selectedPlaces, theme],
  );

  function handlePressPlaces(placeIds: string[]): void {
    Keyboard.dismiss();
    selectPlaces(placeIds);
  }

  const dufourSwitch = (
    <Chip
      label={t('map.dufourMap')}
      accessibilityLabel={t('map.dufourMapWithYears')}
      isSelected={isDufourVisible}
      onPress={() => setIsDufourVisible(!isDufourVisible)}
    />
  );
  const selectionCard = selectedPlaces.length > 0 && (
    <SelectionCard places={selectedPlaces} position={position} onClose={() => selectPlaces([])} />
  );

  return (
    <View style={styles.container}>
      <BaseMap
        overlays={overlays}
        bounds={bounds}
        padding={CAMERA_PADDING}
        tileSetId={isDufourVisible ? 'dufour' : 'current'}
        control={dufourSwitch}
        footer={selectionCard}
        onPressPlaces={handlePressPlaces}
        style={styles.map}
      />
      <View style={styles.status}>
        {places.length === 0 ? (
          <Notice message={t('map.noPlaces')} action={resetAction} />
        ) : (
          <View style={[styles.summary, { backgroundColor: palette.background }]}>{summary}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: -CHIP_ROW_HEIGHT },
  map: { flex: 1 },
  status: {
    alignItems: 'flex-start',
    left: layout.margin,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: layout.margin,
    top: CHIP_ROW_HEIGHT,
  },
  summary: { paddingHorizontal: spacing.xs, paddingTop: spacing.xxs },
});

import type { FeatureCollection } from 'geojson';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { OUTLINES_FILE_NAME } from '../../domain/catalogue/snapshot';
import { buildBaseStyle, buildTileLayer, type TileSetId } from '../../domain/map/baseStyle';
import type { Coordinates } from '../../domain/map/coordinates';
import { useSnapshotFileQuery } from '../../queries/snapshotFiles';
import type { MapViewHandle, MapViewProps } from '../../services/mapView';
import { useServices } from '../../services/services';
import { useDurationMs } from '../../ui/useDurationMs';
import { QueryContent } from '../states/QueryContent';
import { MapControls } from './MapControls';
import { useMapTheme } from './useMapTheme';

/** Prevents the camera buttons from covering markers at the edge of `bounds`. */
const DEFAULT_PADDING = { top: 80, right: 32, bottom: 80, left: 32 };

interface BaseMapProps extends Pick<MapViewProps, 'bounds' | 'overlays' | 'onChangeCenter'> {
  /** The camera moves to it whenever its identity changes, and keeps its zoom level. */
  center?: Coordinates;
  padding?: MapViewProps['padding'];
  tileSetId?: TileSetId;
  /** Covers the bottom of the map. Resizing the map instead would interrupt a camera animation. */
  footer?: ReactNode;
  /** When undefined, the map ignores touches, so that a drag on it scrolls the screen. */
  onPressPlaces?: MapViewProps['onPressPlaces'];
  /** The size of the map. */
  style: StyleProp<ViewStyle>;
}

function LoadedMap({
  outlines,
  overlays,
  bounds,
  center,
  padding = DEFAULT_PADDING,
  tileSetId = 'current',
  footer,
  onPressPlaces,
  onChangeCenter,
}: Omit<BaseMapProps, 'style'> & { outlines: FeatureCollection }): ReactNode {
  const { MapView, tileSource } = useServices();
  const theme = useMapTheme();
  const animationDurationMs = useDurationMs('zoom');
  const mapRef = useRef<MapViewHandle>(null);
  const baseStyle = useMemo(
    () => buildBaseStyle(outlines, tileSource.tileSets, theme),
    [outlines, theme, tileSource],
  );
  const tileLayer = useMemo(() => buildTileLayer(tileSetId, theme), [theme, tileSetId]);

  useEffect(() => {
    if (center) mapRef.current?.centerCamera(center);
  }, [center]);

  return (
    <>
      <View style={[styles.map, !onPressPlaces && styles.inert]}>
        <MapView
          // A change of theme changes `baseStyle`, which needs a new map.
          key={theme.backgroundColour}
          ref={mapRef}
          baseStyle={baseStyle}
          tileLayer={tileLayer}
          overlays={overlays}
          bounds={bounds}
          padding={padding}
          animationDurationMs={animationDurationMs}
          onChangeCenter={onChangeCenter}
          onPressPlaces={(placeIds) => onPressPlaces?.(placeIds)}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.foreground]}>
        <MapControls
          canPan={onPressPlaces !== undefined}
          onPan={(offset) => mapRef.current?.panCamera(offset)}
          onChangeZoom={(zoomDelta) => mapRef.current?.changeZoom(zoomDelta)}
        />
        {footer}
      </View>
    </>
  );
}

/** The outlines and tiles beneath `overlays`, with their attribution and camera buttons. */
export function BaseMap({ style, ...mapProps }: BaseMapProps): ReactNode {
  const theme = useMapTheme();
  const outlinesQuery = useSnapshotFileQuery<FeatureCollection>(OUTLINES_FILE_NAME);

  return (
    <View style={[{ backgroundColor: theme.backgroundColour }, style]}>
      <QueryContent query={outlinesQuery}>
        {(outlines) => <LoadedMap outlines={outlines} {...mapProps} />}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  inert: { pointerEvents: 'none' },
  foreground: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

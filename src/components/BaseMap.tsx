import type { FeatureCollection } from 'geojson';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { buildBaseStyle, buildTileLayer, type TileSetId } from '../domain/map/baseStyle';
import { OUTLINES_FILE_NAME } from '../domain/snapshot';
import { useSnapshotFileQuery } from '../queries/snapshotFiles';
import type { MapViewHandle, MapViewProps } from '../services/mapView';
import { useServices } from '../services/services';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { useDurationMs } from '../ui/useDurationMs';
import { usePalette } from '../ui/usePalette';
import { QueryContent } from './QueryContent';
import { useMapTheme } from './useMapTheme';

interface BaseMapProps extends Pick<MapViewProps, 'bounds' | 'overlays'> {
  tileSetId?: TileSetId;
  /** Without it the map ignores touches, so that a drag on it scrolls the screen. */
  onPressPlaces?: MapViewProps['onPressPlaces'];
  /** The size of the map. */
  style: StyleProp<ViewStyle>;
}

function LoadedMap({
  outlines,
  overlays,
  bounds,
  tileSetId = 'current',
  onPressPlaces,
}: Omit<BaseMapProps, 'style'> & { outlines: FeatureCollection }): ReactNode {
  const { t } = useTranslation();
  const { MapView, tileSource } = useServices();
  const { background: backgroundColor, controlBorder: borderColor } = usePalette();
  const theme = useMapTheme();
  const animationDurationMs = useDurationMs('zoom');
  const mapRef = useRef<MapViewHandle>(null);
  const baseStyle = useMemo(
    () => buildBaseStyle(outlines, tileSource.tileSets, theme),
    [outlines, theme, tileSource],
  );
  const tileLayer = useMemo(() => buildTileLayer(tileSetId, theme), [theme, tileSetId]);

  return (
    <>
      <View aria-hidden style={[styles.map, !onPressPlaces && styles.inert]}>
        <MapView
          // A change of theme changes `baseStyle`, which needs a new map.
          key={theme.backgroundColour}
          ref={mapRef}
          baseStyle={baseStyle}
          tileLayer={tileLayer}
          overlays={overlays}
          bounds={bounds}
          animationDurationMs={animationDurationMs}
          onPressPlaces={(placeIds) => onPressPlaces?.(placeIds)}
        />
      </View>
      <Text
        variant="caption"
        colour="textSecondary"
        maxFontSizeMultiplier={1.2}
        style={[styles.attribution, { backgroundColor }]}
      >
        {t('map.attribution')}
      </Text>
      <View style={[styles.zoomButtons, { backgroundColor, borderColor }]}>
        <IconButton
          label={t('common.zoomOut')}
          icon={Minus}
          onPress={() => mapRef.current?.changeZoom(-1)}
        />
        <IconButton
          label={t('common.zoomIn')}
          icon={Plus}
          onPress={() => mapRef.current?.changeZoom(1)}
        />
      </View>
    </>
  );
}

/** The outlines and tiles beneath `overlays`, with their attribution and zoom buttons. */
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
  attribution: {
    bottom: 0,
    fontSize: 10,
    left: 0,
    lineHeight: 16,
    paddingHorizontal: spacing.xxs,
    position: 'absolute',
  },
  zoomButtons: {
    borderWidth: 1,
    bottom: spacing.xs,
    flexDirection: 'row',
    position: 'absolute',
    right: spacing.xs,
  },
});

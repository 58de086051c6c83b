import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map as MapLibreMap,
  TransformRequestManager,
  type CameraRef,
  type GeoJSONSourceRef,
  type LngLat,
  type MapRef,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactNode } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import { getPannedCenter } from '../domain/map/bounds';
import type { MapOverlay } from '../domain/map/overlays';
import { findPressedCluster, getPressedPlaceIds } from '../domain/map/pressedFeatures';
import { ZOOM_LIMITS } from '../domain/map/zoomLimits';
import type { MapViewProps } from '../services/mapView';
import { buildUserAgent } from '../sources/userAgent';
import { markerImageSources } from '../ui/markerImageSources';

/** Extends the smallest marker, of 32 pt, to a 48 pt target. */
const HITBOX = { top: 8, right: 8, bottom: 8, left: 8 };

interface OverlaySourceProps extends Pick<MapViewProps, 'onPressPlaces'> {
  overlay: MapOverlay;
  onExpandCluster: (center: LngLat, zoom: number) => void;
}

function OverlaySource({ overlay, onPressPlaces, onExpandCluster }: OverlaySourceProps): ReactNode {
  const sourceRef = useRef<GeoJSONSourceRef>(null);
  // GeoJSONSource would serialize an object on every render.
  const dataJson = useMemo(() => JSON.stringify(overlay.data), [overlay.data]);

  function handlePress(event: NativeSyntheticEvent<PressEventWithFeatures>): void {
    // Without stopPropagation, the map's onPress also runs, with no place ids.
    event.stopPropagation();
    const { features } = event.nativeEvent;
    const cluster = findPressedCluster(features);
    if (!cluster) return onPressPlaces(getPressedPlaceIds(features));
    sourceRef.current
      ?.getClusterExpansionZoom(cluster.clusterId)
      .then((zoom) => onExpandCluster(cluster.center, zoom))
      // Rejects when new data has replaced the cluster since the press.
      .catch(() => undefined);
  }

  return (
    <GeoJSONSource
      ref={sourceRef}
      id={overlay.sourceId}
      data={dataJson}
      hitbox={HITBOX}
      onPress={overlay.isPressable ? handlePress : undefined}
      {...overlay.clusterOptions}
    >
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
}

export function NativeMapView({
  baseStyle,
  tileLayer,
  overlays,
  bounds,
  padding,
  animationDurationMs: duration,
  onPressPlaces,
  onChangeCenter,
  ref,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  // Camera methods throw until the native map exists.
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const [initialViewState] = useState({ bounds, padding });
  const styleJson = useMemo(() => JSON.stringify(baseStyle), [baseStyle]);

  useEffect(() => {
    if (!isStyleLoaded) return;
    cameraRef.current?.fitBounds(bounds, { padding, duration, easing: 'ease' });
  }, [bounds, duration, isStyleLoaded, padding]);

  useImperativeHandle(ref, () => ({
    async changeZoom(zoomDelta) {
      if (!isStyleLoaded || !mapRef.current) return;
      const zoom = await mapRef.current.getZoom();
      cameraRef.current?.zoomTo(zoom + zoomDelta, { duration });
    },
    async panCamera(offset) {
      if (!isStyleLoaded || !mapRef.current) return;
      const center = getPannedCenter(await mapRef.current.getBounds(), offset);
      cameraRef.current?.easeTo({ center, duration });
    },
    centerCamera({ lon, lat }) {
      if (isStyleLoaded) cameraRef.current?.easeTo({ center: [lon, lat], duration });
    },
  }));

  function handleStyleLoad(): void {
    TransformRequestManager.addHeader({
      id: 'user-agent',
      name: 'User-Agent',
      value: buildUserAgent(),
    });
    setIsStyleLoaded(true);
  }

  return (
    <MapLibreMap
      ref={mapRef}
      testID="native-map"
      mapStyle={styleJson}
      // A SurfaceView does not follow scrolling and screen transitions.
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      touchPitch={false}
      touchRotate={false}
      // Android takes a drag from an enclosing scroll view only when this is set explicitly.
      dragPan
      onDidFinishLoadingStyle={handleStyleLoad}
      onPress={() => onPressPlaces([])}
      onRegionDidChange={({ nativeEvent: { center } }) =>
        onChangeCenter?.({ lon: center[0], lat: center[1] })
      }
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} {...ZOOM_LIMITS} />
      <Images images={markerImageSources} />
      {overlays.map((overlay) => (
        <OverlaySource
          key={overlay.sourceId}
          overlay={overlay}
          onPressPlaces={onPressPlaces}
          onExpandCluster={(center, zoom) => cameraRef.current?.easeTo({ center, zoom, duration })}
        />
      ))}
      {/* Mounted late, so that the first tile request already has the User-Agent header. */}
      {isStyleLoaded && (
        <Layer key={tileLayer.id} {...tileLayer} afterId={baseStyle.layers.at(-1)?.id} />
      )}
    </MapLibreMap>
  );
}

import 'maplibre-gl/dist/maplibre-gl.css';

import { Asset } from 'expo-asset';
import {
  Map as MapLibreMap,
  type GeoJSONSource,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import { getPannedCenter, type Bounds } from '../src/domain/map/bounds';
import { findPressedCluster, getPressedPlaceIds } from '../src/domain/map/pressedFeatures';
import { ZOOM_LIMITS } from '../src/domain/map/zoomLimits';
import type { MapViewProps } from '../src/services/mapView';
import { markerImageSources } from '../src/ui/markerImageSources';

type StyleParts = Pick<MapViewProps, 'baseStyle' | 'overlays' | 'tileLayer'>;

function mergeStyle({ baseStyle, tileLayer, overlays }: StyleParts): StyleSpecification {
  const overlaySources = overlays.map(({ sourceId, data, clusterOptions }) => [
    sourceId,
    { type: 'geojson', data, ...clusterOptions },
  ]);
  // The two MapLibre packages are typed with different versions of the style specification.
  return {
    ...baseStyle,
    sources: { ...baseStyle.sources, ...Object.fromEntries(overlaySources) },
    layers: [...baseStyle.layers, tileLayer, ...overlays.flatMap((overlay) => overlay.layers)],
  } as StyleSpecification;
}

function loadMarkerImages(
  map: MapLibreMap,
): Promise<{ name: string; image: HTMLImageElement | ImageBitmap }[]> {
  return Promise.all(
    Object.entries(markerImageSources).map(async ([name, source]) => {
      const { data } = await map.loadImage(Asset.fromModule(source).uri);
      return { name, image: data };
    }),
  );
}

export function PreviewMapView({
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
  const containerRef = useRef<HTMLDivElement>(null);
  const [initialCamera] = useState({ bounds, fitBoundsOptions: { padding } });
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  const handleClick = useEffectEvent(async ({ target: map, point }: MapMouseEvent) => {
    const layers = overlays
      .filter((overlay) => overlay.isPressable)
      .flatMap((overlay) => overlay.layers.map((layer) => layer.id));
    const features = map.queryRenderedFeatures(point, { layers });
    const cluster = findPressedCluster(features);
    const source = features[0] && map.getSource<GeoJSONSource>(features[0].source);
    if (!cluster || !source) return onPressPlaces(getPressedPlaceIds(features));
    const zoom = await source.getClusterExpansionZoom(cluster.clusterId);
    map.easeTo({ center: cluster.center, zoom, duration });
  });

  const handleMoveEnd = useEffectEvent((map: MapLibreMap) => {
    const { lat, lng } = map.getCenter();
    onChangeCenter?.({ lat, lon: lng });
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    let isRemoved = false;
    const map = new MapLibreMap({
      container,
      style: { version: 8, sources: {}, layers: [] },
      ...initialCamera,
      attributionControl: false,
      dragRotate: false,
      ...ZOOM_LIMITS,
    });
    void Promise.all([loadMarkerImages(map), map.once('load')]).then(([images]) => {
      if (isRemoved) return;
      for (const { name, image } of images) map.addImage(name, image);
      map.on('click', (event) => handleClick(event));
      map.on('moveend', () => handleMoveEnd(map));
      map.on('render', () => container.setAttribute('aria-busy', 'true'));
      map.on('idle', () => container.setAttribute('aria-busy', 'false'));
      setLoadedMap(map);
    });
    return () => {
      isRemoved = true;
      map.remove();
    };
  }, [initialCamera]);

  useEffect(() => {
    loadedMap?.setStyle(mergeStyle({ baseStyle, tileLayer, overlays }));
  }, [baseStyle, loadedMap, overlays, tileLayer]);

  useEffect(() => {
    loadedMap?.fitBounds(bounds, { padding, duration, linear: true });
  }, [bounds, duration, loadedMap, padding]);

  useImperativeHandle(ref, () => ({
    changeZoom: (zoomDelta) => loadedMap?.zoomTo(loadedMap.getZoom() + zoomDelta, { duration }),
    panCamera(offset) {
      if (!loadedMap) return;
      const visibleBounds = loadedMap.getBounds().toArray().flat() as Bounds;
      loadedMap.easeTo({ center: getPannedCenter(visibleBounds, offset), duration });
    },
    centerCamera: (center) => loadedMap?.easeTo({ center, duration }),
  }));

  return <div ref={containerRef} data-testid="map" aria-busy style={{ flex: 1 }} />;
}

import type { RasterLayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { Ref } from 'react';

import type { Bounds, PanOffset } from '../domain/map/bounds';
import type { Coordinates } from '../domain/map/coordinates';
import type { MapOverlay } from '../domain/map/overlays';

export interface MapViewHandle {
  changeZoom(zoomDelta: number): void;
  panCamera(offset: PanOffset): void;
  /** Keeps the zoom level. */
  centerCamera(center: Coordinates): void;
}

/** `baseStyle`, `tileLayer` and `overlays` are drawn in this order. */
export interface MapViewProps {
  /** Must not change while mounted: Android would add the overlays again in arbitrary order. */
  baseStyle: StyleSpecification;
  tileLayer: RasterLayerSpecification;
  /** Their data can change while mounted; their source ids and order must not. */
  overlays: MapOverlay[];
  /** The camera fits them at first, and again whenever their identity changes. */
  bounds: Bounds;
  /** The space around `bounds`, in points. */
  padding: Record<'top' | 'right' | 'bottom' | 'left', number>;
  animationDurationMs: number;
  /** Receives every place under a press, or none. A press on a cluster zooms in instead. */
  onPressPlaces: (placeIds: string[]) => void;
  /** Called when the camera has stopped moving. */
  onChangeCenter?: (center: Coordinates) => void;
  ref?: Ref<MapViewHandle>;
}

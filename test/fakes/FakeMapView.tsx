import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '../../src/services/mapView';

/** Draws nothing. It exposes its props and its camera changes to `test/controls/mapControls.ts`. */
export function FakeMapView({ ref, ...mapProps }: MapViewProps) {
  const [zoomOffset, setZoomOffset] = useState(0);
  const [panOffset, setPanOffset] = useState(null);
  const [center, setCenter] = useState(null);
  useImperativeHandle(ref, () => ({
    changeZoom: (zoomDelta) => setZoomOffset((offset) => offset + zoomDelta),
    panCamera: setPanOffset,
    centerCamera: setCenter,
  }));

  return <View testID="map" {...{ ...mapProps, zoomOffset, panOffset, center }} />;
}

import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '../../src/services/mapView';

/** Draws nothing. It exposes its props and the sum of its zoom changes to `test/mapControls.ts`. */
export function FakeMapView({ ref, ...mapProps }: MapViewProps) {
  const [zoomOffset, setZoomOffset] = useState(0);
  useImperativeHandle(ref, () => ({
    changeZoom: (zoomDelta) => setZoomOffset((offset) => offset + zoomDelta),
  }));

  return <View testID="map" {...{ ...mapProps, zoomOffset }} />;
}

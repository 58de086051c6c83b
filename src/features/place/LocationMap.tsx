import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BaseMap } from '../../components/map/BaseMap';
import type { PlaceSummary } from '../../domain/catalogue/place';
import { getBounds } from '../../domain/map/bounds';
import { buildPinOverlay } from '../../domain/map/overlays';
import { layout, spacing } from '../../ui/tokens';

/** Wide enough for lakes and borders to give orientation when no tiles load. */
const SPAN_KM = 5;

export function LocationMap({ place }: { place: PlaceSummary }): ReactNode {
  const overlays = useMemo(() => [buildPinOverlay([place])], [place]);
  const bounds = useMemo(() => getBounds([place], SPAN_KM), [place]);

  return <BaseMap overlays={overlays} bounds={bounds} style={styles.map} />;
}

const styles = StyleSheet.create({
  map: { height: 220, marginBottom: spacing.md, marginHorizontal: -layout.margin },
});

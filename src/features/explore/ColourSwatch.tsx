import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SWATCH_FILLS } from '../../components/image/swatchFills';
import type { ColourId } from '../../domain/catalogue/colour';
import { usePalette } from '../../ui/usePalette';

/** Decorative: the row or chip beside it names the colour. */
export function ColourSwatch({ colour }: { colour: ColourId }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.swatch, { borderColor: palette.controlBorder }]}>
      {SWATCH_FILLS[colour].map((fill) => (
        <View key={fill} style={[styles.fill, { backgroundColor: fill }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { borderWidth: 1, flexDirection: 'row', height: 24, width: 24 },
  fill: { flex: 1 },
});

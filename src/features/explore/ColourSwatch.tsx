import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColourId } from '../../domain/catalogue/colour';
import { usePalette } from '../../ui/usePalette';

const SWATCH_FILLS: Record<ColourId, string[]> = {
  red: ['#B5382C'],
  orange: ['#DD8B3F'],
  yellow: ['#E3C65B'],
  olive: ['#85834A'],
  green: ['#4F7F4F'],
  turquoise: ['#6FB0A6'],
  blue: ['#5482B0'],
  pink: ['#E2A9A0'],
  brown: ['#7A5638'],
  cream: ['#EFE3C4'],
  grey: ['#9A9A96'],
  blackAndWhite: ['#000000', '#FFFFFF'],
};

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

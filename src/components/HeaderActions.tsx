import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaletteContext, usePalette } from '../ui/usePalette';

/** Renders `children` at the end of the screen's native header. */
export function HeaderActions({ children }: { children: ReactNode }): null {
  const navigation = useNavigation();
  const palette = usePalette();

  useLayoutEffect(() => {
    navigation.setOptions({
      // The header is outside the screen's tree, so it does not inherit the screen's palette.
      headerRight: () => (
        <PaletteContext value={palette}>
          <View style={styles.row}>{children}</View>
        </PaletteContext>
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [children, navigation, palette]);

  return null;
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
});

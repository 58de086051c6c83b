import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { palettes } from '../ui/tokens';
import { PaletteContext } from '../ui/usePalette';
import { ScreenLayout } from './ScreenLayout';

function GalleryLayout({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <PaletteContext value={palettes.dark}>
      {isFocused && <StatusBar style="light" />}
      <ScreenLayout insetEdge="bottom">{children}</ScreenLayout>
    </PaletteContext>
  );
}

const options: NativeStackNavigationOptions = {
  headerStyle: { backgroundColor: palettes.dark.background },
  headerTintColor: palettes.dark.textPrimary,
};

/** Spread into the configuration of a screen that is near-black in both colour schemes. */
export const galleryScreenConfig = {
  layout: ({ children }: { children: ReactNode }): ReactElement => (
    <GalleryLayout>{children}</GalleryLayout>
  ),
  options,
};

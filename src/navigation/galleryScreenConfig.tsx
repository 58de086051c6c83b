import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { palettes } from '../ui/tokens';
import { PaletteContext } from '../ui/usePalette';
import { ScreenLayout } from './ScreenLayout';
import { ScreenRetention } from './ScreenRetention';

const options: NativeStackNavigationOptions = {
  headerStyle: { backgroundColor: palettes.dark.background },
  headerTintColor: palettes.dark.textPrimary,
  statusBarStyle: 'light',
};

/** Spread into the configuration of a screen that is near-black in both colour schemes. */
export const galleryScreenConfig = {
  layout: ({ children }: { children: ReactNode }): ReactElement => (
    <ScreenRetention>
      <PaletteContext value={palettes.dark}>
        <ScreenLayout insetEdge="bottom">{children}</ScreenLayout>
      </PaletteContext>
    </ScreenRetention>
  ),
  options,
};

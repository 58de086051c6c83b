import { createStaticNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { usePalette } from '../ui/usePalette';
import { linking, navigationRef } from './linking';
import { buildNavigationTheme } from './navigationTheme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation({ onReady }: { onReady: () => void }): ReactNode {
  const palette = usePalette();
  const theme = useMemo(() => buildNavigationTheme(palette), [palette]);
  return <Navigation ref={navigationRef} linking={linking} theme={theme} onReady={onReady} />;
}

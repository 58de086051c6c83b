import { createStaticNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { linking } from './linking';
import { buildNavigationTheme } from './navigationTheme';
import { RootStack } from './RootStack';
import { usePalette } from '../ui/usePalette';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation({ onReady }: { onReady: () => void }): ReactNode {
  const palette = usePalette();
  const theme = useMemo(() => buildNavigationTheme(palette), [palette]);
  return <Navigation linking={linking} theme={theme} onReady={onReady} />;
}

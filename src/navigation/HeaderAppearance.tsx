import { ThemeProvider, useTheme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

interface HeaderAppearanceProps {
  focusedOptions: NativeStackNavigationOptions | undefined;
  children: ReactNode;
}

/**
 * From iOS 26, header buttons stand on glass that is light or dark after `theme.dark`, and no screen
 * option overrides that. This sets it for a dark screen, which is one with a light status bar.
 */
export function HeaderAppearance({ focusedOptions, children }: HeaderAppearanceProps): ReactNode {
  const theme = useTheme();
  const isDark = focusedOptions?.statusBarStyle === 'light';
  const headerTheme = useMemo(() => ({ ...theme, dark: isDark }), [isDark, theme]);
  return <ThemeProvider value={headerTheme}>{children}</ThemeProvider>;
}

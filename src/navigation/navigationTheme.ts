import type { Theme } from '@react-navigation/native';

import { fontFamilies, palettes, type Palette } from '../ui/tokens';

const regularFont = { fontFamily: fontFamilies.regular, fontWeight: 'normal' } as const;
const semiboldFont = { fontFamily: fontFamilies.semibold, fontWeight: 'normal' } as const;

export function buildNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette === palettes.dark,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.background,
      text: palette.textPrimary,
      border: palette.separator,
      notification: palette.accent,
    },
    fonts: { regular: regularFont, medium: regularFont, bold: semiboldFont, heavy: semiboldFont },
  };
}

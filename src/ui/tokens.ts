import type { TextStyle } from 'react-native';

export interface Palette {
  background: string;
  surface: string;
  textPrimary: string;
  textSecondary: string;
  /** Only for the primary action, the current state and errors. */
  accent: string;
  controlBorder: string;
  separator: string;
}

export const palettes = {
  light: {
    background: '#FFFFFF',
    surface: '#F1F0ED',
    textPrimary: '#141414',
    textSecondary: '#5C5A56',
    accent: '#C8102E',
    controlBorder: '#85827C',
    separator: '#DEDCD7',
  },
  dark: {
    background: '#121212',
    surface: '#1E1E1D',
    textPrimary: '#F2F1EE',
    textSecondary: '#A9A7A2',
    accent: '#FF6B63',
    controlBorder: '#7C7A76',
    separator: '#353432',
  },
} as const satisfies Record<string, Palette>;

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const layout = {
  margin: 20,
  gutter: 12,
  minTouchSize: 48,
  /** Limits the line length on tablets. */
  maxContentWidth: 720,
} as const;

/** Minimum window widths at a font scale of 1, at which a long German word fits its column. */
export const breakpoints = { twoColumns: 300, timelineColumns: 340, bodyTextColumns: 360 } as const;

export const durationsMs = { press: 120, fade: 200, zoom: 300 } as const;

/** Each weight is its own family, because `fontWeight` on a custom font fails on Android. */
export const fontFamilies = {
  display: 'InterTight_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  serif: 'SourceSerif4_400Regular',
} as const;

export const typography = {
  date: { fontFamily: fontFamilies.display, fontSize: 72, lineHeight: 72, letterSpacing: -2 },
  screenTitle: {
    fontFamily: fontFamilies.display,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.6,
  },
  title: { fontFamily: fontFamilies.display, fontSize: 24, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  prose: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 28 },
  transcript: { fontFamily: fontFamilies.serif, fontSize: 22, lineHeight: 32 },
} as const satisfies Record<string, TextStyle>;

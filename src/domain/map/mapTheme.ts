export interface MapTheme {
  backgroundColour: string;
  landColour: string;
  lakeColour: string;
  borderColour: string;
  routeColour: string;
  selectionColour: string;
  /** From 0 to 1. swisstopo has no dark tiles, so the dark theme dims them. */
  tileBrightness: number;
}

export const MAP_THEMES = {
  light: {
    backgroundColour: '#E6E4DF',
    landColour: '#F9F8F5',
    lakeColour: '#C3D3DC',
    borderColour: '#B9B6AF',
    routeColour: '#141414',
    selectionColour: '#C8102E',
    tileBrightness: 1,
  },
  dark: {
    backgroundColour: '#1E1E1D',
    landColour: '#2F2E2C',
    lakeColour: '#33454F',
    borderColour: '#5C5A56',
    routeColour: '#F2F1EE',
    selectionColour: '#FF6B63',
    tileBrightness: 0.55,
  },
} as const satisfies Record<string, MapTheme>;

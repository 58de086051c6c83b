import { MAP_THEMES, type MapTheme } from '../../domain/map/mapTheme';
import { palettes } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

export function useMapTheme(): MapTheme {
  return usePalette() === palettes.light ? MAP_THEMES.light : MAP_THEMES.dark;
}

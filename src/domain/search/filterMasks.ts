import { THEME_IDS, type ThemeId } from '../catalogue/theme';

/** Every century that a mask can hold. */
export const CENTURIES = Array.from({ length: 21 }, (_, index) => index + 1);

/** Returns a bit mask with one bit for each of `themes`. */
export function buildThemeMask(themes: readonly ThemeId[]): number {
  return themes.reduce((mask, theme) => mask | (1 << THEME_IDS.indexOf(theme)), 0);
}

/** Returns a bit mask with one bit for each of `centuries`. */
export function buildCenturyMask(centuries: readonly number[]): number {
  return centuries.reduce((mask, century) => mask | (1 << century), 0);
}

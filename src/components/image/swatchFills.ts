import type { ColourId } from '../../domain/catalogue/colour';

/** The stripes of each swatch, from left to right. */
export const SWATCH_FILLS: Record<ColourId, string[]> = {
  red: ['#B5382C'],
  orange: ['#DD8B3F'],
  yellow: ['#E3C65B'],
  olive: ['#85834A'],
  green: ['#4F7F4F'],
  turquoise: ['#6FB0A6'],
  blue: ['#5482B0'],
  pink: ['#E2A9A0'],
  brown: ['#7A5638'],
  cream: ['#EFE3C4'],
  grey: ['#9A9A96'],
  blackAndWhite: ['#000000', '#FFFFFF'],
};

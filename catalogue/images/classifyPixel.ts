import { type Oklab, oklch } from 'culori';

import type { ColourId } from '../../src/domain/catalogue/colour';

export type PixelColour = Exclude<ColourId, 'blackAndWhite'>;

/** The yellow cast of old paper on the Oklab b axis. It is subtracted as a white balance. */
const PAPER_COLOUR_CAST = 0.02;

/** The OKLCH bounds are tuned to hand-coloured prints, whose chroma rarely exceeds 0.1. */
export function classifyPixel(pixel: Oklab): PixelColour {
  const balancedPixel = { ...pixel, b: pixel.b - PAPER_COLOUR_CAST * pixel.l };
  const { l: lightness, c: chroma, h: hue = 0 } = oklch(balancedPixel);

  // Removing the cast would turn a neutral pixel blue.
  if (lightness < 0.35 || oklch(pixel).c < 0.007) return 'grey';
  if (chroma < 0.018) return classifyNearNeutralPixel(pixel);
  if (hue >= 305 || hue < 55) return classifyReddishPixel(lightness, chroma);
  if (hue >= 215) return 'blue';
  if (hue >= 165) return 'turquoise';
  if (hue >= 115) return 'green';
  return classifyYellowishPixel(lightness, chroma, hue);
}

function classifyNearNeutralPixel({ l: lightness, a, b }: Oklab): PixelColour {
  if (lightness > 0.7 && a < -0.014 && b < 0.018) return 'turquoise';
  return lightness > 0.85 && b > 0.012 ? 'cream' : 'grey';
}

function classifyReddishPixel(lightness: number, chroma: number): PixelColour {
  if (chroma > 0.07 && lightness < 0.72) return 'red';
  return lightness > 0.58 ? 'pink' : 'brown';
}

function classifyYellowishPixel(lightness: number, chroma: number, hue: number): PixelColour {
  if (lightness < 0.68) {
    if (chroma < 0.024) return 'grey';
    return hue >= 90 ? 'olive' : 'brown';
  }
  if (chroma < 0.042) return hue < 60 ? 'pink' : 'cream';
  return hue >= 80 ? 'yellow' : 'orange';
}

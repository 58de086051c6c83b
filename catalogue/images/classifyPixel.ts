import { type Oklab, oklch } from 'culori';

import type { ColourId } from '../../src/domain/catalogue/colour';

export type PixelColour = Exclude<ColourId, 'blackAndWhite'>;

/** The cast of old paper and varnish on the Oklab b axis. It is subtracted as a white balance. */
const YELLOW_CAST = 0.02;

/**
 * Returns null for a pixel that looks black, which no swatch shows. The OKLCH bounds cover
 * hand-coloured prints, whose chroma rarely exceeds 0.1, and dark or saturated oil paint.
 */
export function classifyPixel(pixel: Oklab): PixelColour | null {
  if (pixel.l < 0.35) return classifyDarkPixel(pixel);

  const balancedPixel = { ...pixel, b: pixel.b - YELLOW_CAST * pixel.l };
  const { l: lightness, c: chroma, h: hue = 0 } = oklch(balancedPixel);

  // Removing the cast would turn a neutral pixel blue.
  if (oklch(pixel).c < 0.01) return 'grey';
  if (chroma < 0.018) return classifyNearNeutralPixel(pixel);
  if (hue >= 305 || hue < 55) return classifyReddishPixel(lightness, chroma, hue);
  if (hue >= 215) return 'blue';
  if (hue >= 165) return 'turquoise';
  if (hue >= 115) return chroma < (lightness > 0.7 ? 0.03 : 0.021) ? 'grey' : 'green';
  return classifyYellowishPixel(lightness, chroma, hue);
}

function classifyDarkPixel(pixel: Oklab): PixelColour | null {
  const { l: lightness, c: chroma, h: hue = 0 } = oklch(pixel);
  if (lightness < 0.2) return null;
  if (chroma < 0.035) return lightness < 0.28 ? null : 'grey';
  if (hue >= 310 || hue < 30) return chroma > 0.06 ? 'red' : 'brown';
  if (hue < 95) return 'brown';
  if (hue < 115) return 'olive';
  return hue < 200 ? 'green' : 'blue';
}

function classifyNearNeutralPixel({ l: lightness, a, b }: Oklab): PixelColour {
  if (lightness > 0.7 && a < -0.014 && b < 0.018) return 'turquoise';
  return lightness > 0.85 && b > 0.012 ? 'cream' : 'grey';
}

function classifyReddishPixel(lightness: number, chroma: number, hue: number): PixelColour {
  if (chroma <= 0.07) return lightness > 0.58 ? 'pink' : 'brown';
  // Pink is the nearest swatch to violet.
  if (hue >= 305 && hue < 355) return 'pink';
  if (hue >= 38 && hue < 55) return lightness > 0.58 ? 'orange' : 'brown';
  return lightness < 0.68 ? 'red' : 'pink';
}

function classifyYellowishPixel(lightness: number, chroma: number, hue: number): PixelColour {
  if (lightness > 0.58 && chroma > 0.1 && hue < 75) return 'orange';
  if (lightness < 0.7) {
    if (chroma < 0.024) return 'grey';
    // Ochre is a saturated brown near the hue of a pale olive.
    return hue >= (chroma > 0.05 ? 95 : 90) ? 'olive' : 'brown';
  }
  if (chroma < 0.048) return hue < 60 ? 'pink' : 'cream';
  return hue >= 80 ? 'yellow' : 'orange';
}

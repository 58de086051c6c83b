import { oklab, type Oklab, oklch } from 'culori';

import type { ColourId } from '../../src/domain/catalogue/colour';
import { classifyPixel, type PixelColour } from './classifyPixel';

/** Below this standard deviation of a and b, an image is monochrome. */
const MAX_MONOCHROME_STANDARD_DEVIATION = 0.009;

/** Above this mean chroma, a monochrome image is toned and not black and white. */
const MAX_UNTONED_CHROMA = 0.0315;

/** A swatch with a smaller fraction of the pixels is never selected. */
const MIN_PIXEL_FRACTION = 0.08;

/**
 * The typical pixel fraction of each swatch. Nearly every print has much grey, cream and
 * brown. The values are fixed, so an image's colour does not depend on the other images.
 */
const BASELINE_FRACTIONS: Record<PixelColour, number> = {
  red: 0.04,
  orange: 0.06,
  yellow: 0.05,
  olive: 0.14,
  green: 0.1,
  turquoise: 0.08,
  blue: 0.1,
  pink: 0.06,
  brown: 0.2,
  cream: 0.3,
  grey: 0.42,
};

/** Returns the swatch that best describes an image, given its RGBA pixels. */
export function selectColour(rgba: Uint8Array): ColourId {
  const pixels = convertToOklab(rgba);
  const mean: Oklab = {
    mode: 'oklab',
    l: computeMean(pixels.map(({ l }) => l)),
    a: computeMean(pixels.map(({ a }) => a)),
    b: computeMean(pixels.map(({ b }) => b)),
  };
  const variance = computeMean(pixels.map(({ a, b }) => (a - mean.a) ** 2 + (b - mean.b) ** 2));
  return Math.sqrt(variance) < MAX_MONOCHROME_STANDARD_DEVIATION
    ? selectMonochromeColour(mean)
    : selectDistinctiveColour(pixels);
}

function selectMonochromeColour(mean: Oklab): ColourId {
  return oklch(mean).c < MAX_UNTONED_CHROMA ? 'blackAndWhite' : classifyPixel(mean);
}

/** Returns the swatch whose pixel fraction is furthest above its baseline. */
function selectDistinctiveColour(pixels: Oklab[]): ColourId {
  const fractions = new Map<PixelColour, number>();
  for (const colour of pixels.map(classifyPixel)) {
    fractions.set(colour, (fractions.get(colour) ?? 0) + 1 / pixels.length);
  }
  // With 11 swatches, the largest fraction always reaches MIN_PIXEL_FRACTION.
  return [...fractions]
    .filter(([, fraction]) => fraction >= MIN_PIXEL_FRACTION)
    .map(([colour, fraction]) => ({ colour, score: fraction / BASELINE_FRACTIONS[colour] }))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).colour;
}

function convertToOklab(rgba: Uint8Array): Oklab[] {
  return Array.from({ length: rgba.length / 4 }, (_, pixelIndex) => {
    const [red = 0, green = 0, blue = 0] = rgba.subarray(pixelIndex * 4);
    return oklab({ mode: 'rgb', r: red / 255, g: green / 255, b: blue / 255 });
  });
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

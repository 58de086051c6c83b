import { oklab, type Oklab, oklch } from 'culori';

import type { ColourId } from '../../src/domain/catalogue/colour';
import { classifyPixel, type PixelColour } from './classifyPixel';

/** Below this standard deviation of a and b, an image is monochrome. */
const MAX_MONOCHROME_STANDARD_DEVIATION = 0.009;

/** Above this mean chroma, a monochrome image is toned and not black and white. */
const MAX_UNTONED_CHROMA = 0.0315;

/** A swatch with a smaller fraction of the pixels is never selected. */
const MIN_PIXEL_FRACTION = 0.08;

/** A palette averages an image into six colours, so its swatch must clearly exceed the baseline. */
const MIN_PALETTE_SCORE = 1.25;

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

interface WeightedPixel extends Oklab {
  /** The fraction of the image that has this colour. */
  weight: number;
}

interface SwatchScore {
  colour: ColourId;
  /** The swatch's fraction of the pixels that are not black, divided by its baseline. */
  score: number;
}

export interface PaletteEntry {
  hexColour: string;
  fraction: number;
}

/** Returns the swatch that best describes an image, given its RGBA pixels. */
export function selectImageColour(rgba: Uint8Array): ColourId {
  // Only a nearly black image has no swatch.
  return selectSwatch(convertRgbaToPixels(rgba))?.colour ?? 'grey';
}

/** Returns the swatch that best describes a palette, or null when no swatch stands out. */
export function selectPaletteColour(palette: PaletteEntry[]): ColourId | null {
  const swatch = selectSwatch(palette.map(convertPaletteEntryToPixel));
  return swatch && swatch.score >= MIN_PALETTE_SCORE ? swatch.colour : null;
}

function selectSwatch(pixels: WeightedPixel[]): SwatchScore | undefined {
  const mean: Oklab = {
    mode: 'oklab',
    l: computeMean(pixels, ({ l }) => l),
    a: computeMean(pixels, ({ a }) => a),
    b: computeMean(pixels, ({ b }) => b),
  };
  const variance = computeMean(pixels, ({ a, b }) => (a - mean.a) ** 2 + (b - mean.b) ** 2);
  return Math.sqrt(variance) < MAX_MONOCHROME_STANDARD_DEVIATION
    ? selectMonochromeSwatch(mean)
    : selectDistinctiveSwatch(pixels);
}

function selectMonochromeSwatch(mean: Oklab): SwatchScore | undefined {
  return oklch(mean).c < MAX_UNTONED_CHROMA
    ? { colour: 'blackAndWhite', score: Infinity }
    : selectDistinctiveSwatch([{ ...mean, weight: 1 }]);
}

/** Returns the swatch whose pixel fraction is furthest above its baseline. */
function selectDistinctiveSwatch(pixels: WeightedPixel[]): SwatchScore | undefined {
  const fractions = new Map<PixelColour, number>();
  for (const pixel of pixels) {
    const colour = classifyPixel(pixel);
    if (colour) fractions.set(colour, (fractions.get(colour) ?? 0) + pixel.weight);
  }
  const nonBlackFraction = [...fractions.values()].reduce((sum, fraction) => sum + fraction, 0);
  return [...fractions]
    .filter(([, fraction]) => fraction >= MIN_PIXEL_FRACTION)
    .map(([colour, fraction]) => ({
      colour,
      score: fraction / nonBlackFraction / BASELINE_FRACTIONS[colour],
    }))
    .sort((first, second) => second.score - first.score)[0];
}

function convertRgbaToPixels(rgba: Uint8Array): WeightedPixel[] {
  const pixelCount = rgba.length / 4;
  return Array.from({ length: pixelCount }, (_, pixelIndex) => {
    const [red = 0, green = 0, blue = 0] = rgba.subarray(pixelIndex * 4);
    const colour = oklab({ mode: 'rgb', r: red / 255, g: green / 255, b: blue / 255 });
    return { ...colour, weight: 1 / pixelCount };
  });
}

function convertPaletteEntryToPixel({ hexColour, fraction }: PaletteEntry): WeightedPixel {
  const colour = oklab(hexColour);
  if (!colour) throw new Error(`hexColour ${hexColour} is not a colour`);
  return { ...colour, weight: fraction };
}

function computeMean(pixels: WeightedPixel[], getValue: (pixel: Oklab) => number): number {
  const totalWeight = pixels.reduce((sum, { weight }) => sum + weight, 0);
  return pixels.reduce((sum, pixel) => sum + getValue(pixel) * pixel.weight, 0) / totalWeight;
}

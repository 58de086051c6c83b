import { oklch } from 'culori';

import { COLOUR_IDS, type ColourId } from '../../src/domain/colour';

/** A swatch that covers less of an image never describes it. */
const MIN_SHARE = 0.1;

const BASELINE_SHARES: Record<ColourId, number> = {
  red: 0.05,
  orange: 0.06,
  yellow: 0.08,
  olive: 0.12,
  green: 0.08,
  turquoise: 0.08,
  blue: 0.08,
  pink: 0.07,
  brown: 0.2,
  cream: 0.3,
  grey: 0.35,
  blackAndWhite: 1,
};

/** Returns the swatch that best describes an image, given its RGBA pixels. */
export function selectColour(rgba: Uint8Array): ColourId {
  const shares = measureShares(rgba);
  const getScore = (colour: ColourId): number =>
    (shares.get(colour) ?? 0) < MIN_SHARE ? 0 : (shares.get(colour) ?? 0) / BASELINE_SHARES[colour];
  return COLOUR_IDS.reduce((best, colour) => (getScore(colour) > getScore(best) ? colour : best));
}

export function measureShares(rgba: Uint8Array): Map<ColourId, number> {
  const shares = new Map<ColourId, number>();
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const [red = 0, green = 0, blue = 0] = rgba.subarray(offset, offset + 3);
    const { l, c, h = 0 } = oklch({ mode: 'rgb', r: red / 255, g: green / 255, b: blue / 255 });
    const colour = classifyPixel(l, c, h);
    shares.set(colour, (shares.get(colour) ?? 0) + 4 / rgba.length);
  }
  return shares;
}

function classifyPixel(lightness: number, chroma: number, hue: number): ColourId {
  if (chroma < 0.012 || lightness < 0.2) return 'grey';
  if (hue >= 300 || hue < 40) return lightness > 0.65 ? 'pink' : chroma > 0.08 ? 'red' : 'brown';
  if (hue >= 205) return 'blue';
  if (hue >= 160) return chroma < 0.016 ? 'grey' : 'turquoise';
  if (hue >= 118) return chroma < 0.025 ? 'grey' : 'green';
  if (lightness > 0.72) {
    if (hue < 62 && chroma < 0.06 && chroma > 0.02) return 'pink';
    if (chroma < 0.06) return 'cream';
    return hue < 78 ? 'orange' : 'yellow';
  }
  if (chroma < 0.025) return 'grey';
  if (hue >= 92) return 'olive';
  return chroma > 0.1 && lightness > 0.6 && hue < 78 ? 'orange' : 'brown';
}

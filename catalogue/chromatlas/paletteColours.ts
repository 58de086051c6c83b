import { type } from 'arktype';

import type { ColourId } from '../../src/domain/catalogue/colour';
import { selectPaletteColour } from '../images/selectColour';
import { parseJson } from '../json';
import { PALETTE_DIRECTORY, type SourceFiles } from '../sources/sourceFiles';

const rowSchema = type({
  id: /^commons-Q\d+$/,
  /** Each entry begins with a colour and its fraction of the image. */
  'p?': type([/^#[0-9A-Fa-f]{6}$/, '0 <= number <= 1', '...', 'unknown[]']).array(),
});

/** Returns the swatches of the Chromatlas palettes by work id. An unclear palette has no entry. */
export function readPaletteColours(files: SourceFiles): Map<string, ColourId> {
  const rows = [...files]
    .filter(([fileName]) => fileName.startsWith(PALETTE_DIRECTORY))
    .flatMap(([fileName, bytes]) => parseJson(bytes, rowSchema.array(), fileName));

  const coloursByWorkId = new Map<string, ColourId>();
  for (const { id, p: entries } of rows) {
    const palette = entries?.map(([hexColour, fraction]) => ({ hexColour, fraction }));
    const colour = palette && selectPaletteColour(palette);
    if (colour) coloursByWorkId.set(id.replace('commons-', 'wd-'), colour);
  }
  return coloursByWorkId;
}

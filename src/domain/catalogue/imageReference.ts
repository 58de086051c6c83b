import type { ColourId } from './colour';
import type { Place } from './place';

/** Identifies the image of a work or of a place. A `WorkSummary` is one. */
export interface ImageReference {
  /** The id of the work or place, which is also the key of a bundled or saved copy. */
  id: string;
  /** Absent or empty for a bundled image that is not on Wikimedia Commons. */
  commonsFileName?: string | null;
  scanWidth?: number | null;
  scanHeight?: number | null;
  /** Base64. */
  thumbHash?: string | null;
  colour?: ColourId | null;
}

export function getPlaceImage({ id, photograph }: Place): ImageReference | null {
  return photograph && { id, commonsFileName: photograph.commonsFileName };
}

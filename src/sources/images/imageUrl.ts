import type { ImageReference } from '../../domain/catalogue/imageReference';
import { buildCommonsImageUrl, type ImageRendition } from '../commonsUrls';

/** Returns undefined for an image that is not on Wikimedia Commons. */
export function getImageUrl(image: ImageReference, rendition: ImageRendition): string | undefined {
  const { commonsFileName, scanWidth = null, scanHeight = null } = image;
  if (!commonsFileName) return undefined;
  return buildCommonsImageUrl({ commonsFileName, scanWidth, scanHeight }, rendition);
}

import type { WorkSummary } from '../../domain/catalogue/work';
import { useServices } from '../../services/services';

export const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Returns width divided by height, so that the image's space is reserved before it loads. */
export function useImageAspectRatio({ id, scanWidth, scanHeight }: WorkSummary): number {
  const bundledImage = useServices().snapshot.images[id];
  if (bundledImage) return bundledImage.width / bundledImage.height;
  return scanWidth && scanHeight ? scanWidth / scanHeight : DEFAULT_ASPECT_RATIO;
}

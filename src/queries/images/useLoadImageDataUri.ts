import type { ImageReference } from '../../domain/catalogue/imageReference';
import { useServices } from '../../services/services';
import { getImageUrl } from '../../sources/images/imageUrl';
import { useImageRuntime } from './imageRuntime';
import { useSavedImages } from './savedImages';

const MAX_SIDE_PIXELS = 500;

/** Resolves to null when the image cannot be loaded or `signal` aborts. Never rejects. */
type LoadImageDataUri = (image: ImageReference, signal?: AbortSignal) => Promise<string | null>;

/** Returns a function that encodes a bundled, saved or remote image as a JPEG data URI. */
export function useLoadImageDataUri(): LoadImageDataUri {
  const { imageStore, logError, snapshot } = useServices();
  const { imageQueue } = useImageRuntime();
  const savedUris = useSavedImages((uris) => uris);

  return async (image, signal) => {
    const localImage = snapshot.images[image.id]?.thumbnail ?? savedUris?.[image.id];
    const url = getImageUrl(image, 'thumbnail');
    try {
      if (localImage !== undefined)
        return await imageStore.encodeImage(localImage, MAX_SIDE_PIXELS);
      if (!url) return null;
      const encodeImage = (): Promise<string> => imageStore.encodeImage(url, MAX_SIDE_PIXELS);
      return await imageQueue.runRequest(encodeImage, { url, purpose: 'userDownload', signal });
    } catch (error) {
      logError('encodeImage', error);
      return null;
    }
  };
}

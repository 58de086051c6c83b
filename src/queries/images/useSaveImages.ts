import { useMutation } from '@tanstack/react-query';

import type { ImageReference } from '../../domain/catalogue/imageReference';
import { useServices } from '../../services/services';
import { useIsOnline } from '../useIsOnline';
import { estimateDownloadBytes } from './downloadSize';
import { useImageRuntime } from './imageRuntime';
import { useSavedImages } from './savedImages';

interface ImageSaving {
  /** `offline` and `failed` follow an attempt that left images missing. */
  status: 'idle' | 'saving' | 'complete' | 'offline' | 'failed';
  totalCount: number;
  /** The bundled and saved images. It grows with each download. */
  savedCount: number;
  /** The estimated size of the other images. */
  missingBytes: number;
  /** Asks for consent above 100 MB. The downloads continue when the screen closes. */
  saveImages(): void;
  cancelSaving(): void;
}

/**
 * Saves `images` for offline use. `onStart` must make the library reference them (see
 * `buildImageIdQueries`), or the next synchronization deletes them.
 */
export function useSaveImages(
  images: ImageReference[],
  onStart: () => Promise<unknown>,
): ImageSaving {
  const { snapshot } = useServices();
  const { savedImageSync } = useImageRuntime();
  const isOnline = useIsOnline();
  const remoteImages = images.filter(({ id }) => !snapshot.images[id]);
  const missingCount =
    useSavedImages((uris) => remoteImages.filter(({ id }) => !uris[id]).length) ??
    remoteImages.length;
  const mutation = useMutation({
    mutationFn: ({ signal }: AbortController) =>
      savedImageSync.saveImages(remoteImages, { signal, onStart }),
  });

  function getStatus(): ImageSaving['status'] {
    if (mutation.isPending) return 'saving';
    if (missingCount === 0) return 'complete';
    if (!mutation.data) return 'idle';
    return isOnline ? 'failed' : 'offline';
  }

  return {
    status: getStatus(),
    totalCount: images.length,
    savedCount: images.length - missingCount,
    missingBytes: estimateDownloadBytes(missingCount),
    saveImages: () => mutation.mutate(new AbortController()),
    cancelSaving: () => mutation.variables?.abort(),
  };
}

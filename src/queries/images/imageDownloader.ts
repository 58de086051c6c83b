import type { ImageReference } from '../../domain/catalogue/imageReference';
import type { ImageStore } from '../../services/imageStore';
import { isPermanentStatus, parseHttpStatus } from '../../sources/images/httpStatus';
import type { ImagePurpose, ImageQueue } from '../../sources/images/imageQueue';
import { getImageUrl } from '../../sources/images/imageUrl';

/** Leaves half of the queue's slots to the images on screen. */
const WORKER_COUNT = 2;

/** So many failures in a row mean that the host is down or the disk is full. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 10;

interface ImageDownloaderOptions {
  imageQueue: ImageQueue;
  imageStore: ImageStore;
}

export interface DownloadBatch {
  imageIds: string[];
  /** Returns null when the catalogue does not have the image. */
  getImage(imageId: string): Promise<ImageReference | null>;
  purpose: ImagePurpose;
  signal: AbortSignal;
}

interface ImageDownloader {
  /** Calls `onSave` for each saved image. A failed download does not reject. */
  downloadImages(batch: DownloadBatch, onSave: (id: string, uri: string) => void): Promise<void>;
  /** Returns false when the last download of the image failed permanently. */
  isRetriable(imageId: string): boolean;
}

export function createImageDownloader(options: ImageDownloaderOptions): ImageDownloader {
  const { imageQueue, imageStore } = options;
  const failureCounts = new Map<string, number>();
  const unavailableIds = new Set<string>();

  function getFailureCount(imageId: string): number {
    return failureCounts.get(imageId) ?? 0;
  }

  return {
    isRetriable: (imageId) => !unavailableIds.has(imageId),

    async downloadImages({ imageIds, getImage, purpose, signal }, onSave) {
      // Images that have failed go last, so that they cannot end the batch before the others.
      const pendingIds = [...imageIds].sort(
        (first, second) => getFailureCount(first) - getFailureCount(second),
      );
      let consecutiveFailureCount = 0;

      async function downloadImage(imageId: string, url: string): Promise<void> {
        try {
          const uri = await imageQueue.runRequest(
            (requestSignal) => imageStore.saveImage(imageId, url, requestSignal),
            { url, purpose, signal },
          );
          consecutiveFailureCount = 0;
          onSave(imageId, uri);
        } catch (error) {
          if (signal.aborted) return;
          consecutiveFailureCount += 1;
          failureCounts.set(imageId, getFailureCount(imageId) + 1);
          if (isPermanentStatus(parseHttpStatus(error))) unavailableIds.add(imageId);
        }
      }

      async function runWorker(): Promise<void> {
        while (!signal.aborted && consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
          const imageId = pendingIds.shift();
          if (imageId === undefined) return;
          const image = await getImage(imageId);
          const url = image && getImageUrl(image, 'display');
          if (url) await downloadImage(imageId, url);
          else unavailableIds.add(imageId);
        }
      }

      await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
    },
  };
}

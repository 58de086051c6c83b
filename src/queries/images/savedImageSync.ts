import { Mutex } from 'async-mutex';

import type { ImageReference } from '../../domain/catalogue/imageReference';
import { mapInTimeSlices } from '../../domain/time/mapInTimeSlices';
import type { LogError } from '../../services/errorLog';
import type { ImageStore, SavedImageUris } from '../../services/imageStore';
import type { ImageQueue } from '../../sources/images/imageQueue';
import { isConsentRequired } from './downloadSize';
import { createImageDownloader, type DownloadBatch } from './imageDownloader';
import type { LibraryImages } from './libraryImages';

const INITIAL_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 900_000;

interface SavedImageSyncOptions {
  imageQueue: ImageQueue;
  imageStore: ImageStore;
  libraryImages: LibraryImages;
  logError: LogError;
  isOnline(): boolean;
  /** Asks the user whether to download `imageCount` images. */
  requestConsent(imageCount: number): Promise<boolean>;
  onChange(uris: SavedImageUris): void;
}

interface SaveOptions {
  signal: AbortSignal;
  /** Runs before the first download. Makes the library reference the images, so that they stay. */
  onStart(): Promise<unknown>;
}

/** Each method interrupts a running synchronization, and waits for the other methods. */
export interface SavedImageSync {
  /** Deletes unreferenced images, and downloads the missing ones that are not skipped. Never rejects. */
  synchronizeImages(): Promise<void>;
  cancelSynchronization(): void;
  /** Returns the number of images that were not saved, or null when the user declines or cancels. */
  saveImages(images: ImageReference[], options: SaveOptions): Promise<number | null>;
  /** Deletes all saved images, and marks the referenced ones as skipped. */
  deleteAllImages(): Promise<void>;
  /** Lets the synchronization download the images that the user has declined or deleted. */
  clearSkippedIds(): Promise<void>;
}

export function createSavedImageSync(options: SavedImageSyncOptions): SavedImageSync {
  const { imageStore, libraryImages, logError, isOnline, requestConsent, onChange } = options;
  const downloader = createImageDownloader(options);
  const mutex = new Mutex();
  const approvedIds = new Set<string>();
  let abortController = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function obtainConsent(imageIds: string[]): Promise<boolean> {
    const newIds = imageIds.filter((id) => !approvedIds.has(id));
    if (!isConsentRequired(newIds.length)) return true;
    if (!(await requestConsent(imageIds.length))) return false;
    for (const id of newIds) approvedIds.add(id);
    return true;
  }

  /** Returns the URIs of the images that remain. */
  async function deleteImagesExcept(retainedIds: Set<string>): Promise<SavedImageUris> {
    const uris = await imageStore.listImages();
    const deletedIds = Object.keys(uris).filter((id) => !retainedIds.has(id));
    await Promise.all(await mapInTimeSlices(deletedIds, (id) => imageStore.deleteImage(id)));
    for (const id of deletedIds) delete uris[id];
    onChange({ ...uris });
    return uris;
  }

  /** Adds each saved image to `uris`, and returns the ids of the others. */
  async function downloadImages(batch: DownloadBatch, uris: SavedImageUris): Promise<string[]> {
    await downloader.downloadImages(batch, (imageId, uri) => {
      uris[imageId] = uri;
      onChange({ ...uris });
    });
    return batch.imageIds.filter((id) => !uris[id]);
  }

  /** Returns true when a later attempt could save more images. */
  async function reconcileImages(signal: AbortSignal): Promise<boolean> {
    if (signal.aborted) return false;
    const requiredIds = await libraryImages.listRequiredIds();
    const uris = await deleteImagesExcept(requiredIds);
    // An image that is removed from the library and added again is no longer skipped.
    const storedIds = await libraryImages.listSkippedIds();
    const skippedIds = new Set(storedIds.filter((id) => requiredIds.has(id) && !uris[id]));
    if (skippedIds.size < storedIds.length) await libraryImages.setSkippedIds([...skippedIds]);

    const imageIds = [...requiredIds].filter(
      (id) => !uris[id] && !skippedIds.has(id) && downloader.isRetriable(id),
    );
    if (signal.aborted || !isOnline()) return false;
    if (!(await obtainConsent(imageIds))) {
      await libraryImages.setSkippedIds([...skippedIds, ...imageIds]);
      return false;
    }
    const { getImage } = libraryImages;
    const batch = { imageIds, getImage, purpose: 'backgroundDownload', signal } as const;
    return (await downloadImages(batch, uris)).some(downloader.isRetriable);
  }

  function cancelSynchronization(): void {
    abortController.abort();
    clearTimeout(retryTimer);
  }

  async function synchronizeImages(retryDelayMs = INITIAL_RETRY_DELAY_MS): Promise<void> {
    cancelSynchronization();
    abortController = new AbortController();
    const { signal } = abortController;
    // The screens report an unreadable database. Here it only postpones the work to the next call.
    const isIncomplete = await mutex
      .runExclusive(() => reconcileImages(signal))
      .catch((error: unknown) => logError('synchronizeImages', error));
    if (!isIncomplete || signal.aborted) return;
    const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(() => void synchronizeImages(nextDelayMs), retryDelayMs);
  }

  function interruptSynchronization<Result>(task: () => Promise<Result>): Promise<Result> {
    cancelSynchronization();
    return mutex.runExclusive(task).finally(() => void synchronizeImages());
  }

  async function saveImages(
    images: ImageReference[],
    { signal, onStart }: SaveOptions,
  ): Promise<number | null> {
    const uris = await imageStore.listImages();
    const imagesById = new Map(images.map((image) => [image.id, image]));
    const imageIds = [...imagesById.keys()].filter((id) => !uris[id]);
    if (signal.aborted || !(await obtainConsent(imageIds))) return null;
    await onStart();
    const getImage: DownloadBatch['getImage'] = async (id) => imagesById.get(id) ?? null;
    const batch = { imageIds, getImage, purpose: 'userDownload', signal } as const;
    const failedIds = await downloadImages(batch, uris);
    if (!signal.aborted) return failedIds.length;
    await libraryImages.setSkippedIds([...(await libraryImages.listSkippedIds()), ...failedIds]);
    return null;
  }

  async function deleteAllImages(): Promise<void> {
    // The files go first, because the library cannot be written while the disk is full.
    await deleteImagesExcept(new Set());
    await libraryImages.setSkippedIds([...(await libraryImages.listRequiredIds())]);
  }

  return {
    synchronizeImages: () => synchronizeImages(),
    cancelSynchronization,
    saveImages: (...parameters) => interruptSynchronization(() => saveImages(...parameters)),
    deleteAllImages: () => interruptSynchronization(deleteAllImages),
    clearSkippedIds: () => interruptSynchronization(() => libraryImages.setSkippedIds([])),
  };
}

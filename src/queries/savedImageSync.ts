import { Mutex } from 'async-mutex';

import type { WorkSummary } from '../domain/catalogue/work';
import type { LogError } from '../services/errorLog';
import type { ImageStore, SavedImageUris } from '../services/imageStore';
import { buildCommonsImageUrl } from '../sources/commonsUrls';

interface SavedImageSyncOptions {
  imageStore: ImageStore;
  logError: LogError;
  /** Returns the ids of the works whose images belong in the store. */
  listRequiredWorkIds(): Promise<string[]>;
  /** Returns null when the catalogue does not have the work. */
  getWork(workId: string): Promise<WorkSummary | null>;
  onChange(uris: SavedImageUris): void;
}

export interface SavedImageSync {
  /** Deletes unreferenced images, then downloads the missing ones one at a time. Never rejects. */
  synchronizeImages(): Promise<void>;
  /** Ends the pause that follows a failed download, then synchronizes. */
  resumeDownloads(): Promise<void>;
  /** Ends the running synchronization after its current download. */
  cancelSynchronization(): void;
}

export function createSavedImageSync(options: SavedImageSyncOptions): SavedImageSync {
  const { imageStore, logError, listRequiredWorkIds, getWork, onChange } = options;
  const mutex = new Mutex();
  const unavailableWorkIds = new Set<string>();
  let abortController = new AbortController();
  let areDownloadsPaused = false;

  async function downloadImage(work: WorkSummary): Promise<string | null> {
    try {
      const uri = await imageStore.saveImage(work.id, buildCommonsImageUrl(work, 'display'));
      if (uri === null) unavailableWorkIds.add(work.id);
      return uri;
    } catch (error) {
      logError('downloadImage', error);
      // Further requests would also fail while offline, and would prolong a rate limit.
      areDownloadsPaused = true;
      return null;
    }
  }

  async function reconcileImages(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const requiredIds = new Set(await listRequiredWorkIds());
    const uris = await imageStore.listImages();

    for (const workId of Object.keys(uris).filter((id) => !requiredIds.has(id))) {
      await imageStore.deleteImage(workId);
      delete uris[workId];
    }
    onChange({ ...uris });

    for (const workId of requiredIds) {
      if (signal.aborted || areDownloadsPaused) return;
      if (uris[workId] || unavailableWorkIds.has(workId)) continue;
      const work = await getWork(workId);
      const uri = work && (await downloadImage(work));
      if (uri === null) continue;
      uris[workId] = uri;
      onChange({ ...uris });
    }
  }

  async function synchronizeImages(): Promise<void> {
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    // The screens report an unreadable database. Here it only postpones the work to the next call.
    await mutex
      .runExclusive(() => reconcileImages(signal))
      .catch((error: unknown) => logError('synchronizeImages', error));
  }

  return {
    synchronizeImages,
    async resumeDownloads() {
      // Queued, so that the failure of a download from before the reconnection cannot undo it.
      void mutex.runExclusive(() => {
        areDownloadsPaused = false;
      });
      await synchronizeImages();
    },
    cancelSynchronization: () => abortController.abort(),
  };
}

import { useEffect, useEffectEvent, useState } from 'react';

import { useImageRuntime } from '../../queries/images/imageRuntime';
import { useIsOnline } from '../../queries/useIsOnline';
import type { ImageLocation } from '../../services/imageStore';
import { useServices } from '../../services/services';
import { useCellVisibility } from '../../ui/lists/cellVisibility';
import { useScreenImages } from './ScreenImages';

/** A request that the queue has admitted. An image view performs it, and reports the result. */
interface ViewRequest {
  url: string;
  resolve(): void;
  reject(error: Error): void;
}

interface LoadState {
  imageId: string;
  /** A URL that is in the cache of viewed images. */
  cachedUrl?: string;
  isCacheInvalid?: boolean;
  request?: ViewRequest;
  /** Undefined until the cache lookup has finished. */
  remoteStatus?: 'loading' | 'failed';
}

export type ImageStatus = 'available' | 'loading' | 'offline' | 'unavailable';

interface ImageLoader {
  status: ImageStatus;
  /** The best candidate that can be displayed without a request. */
  availableLocation: ImageLocation | undefined;
  request: ViewRequest | undefined;
  /** Requests the image through the queue, after its cached copy has failed to load. */
  invalidateCache(): void;
}

export interface ImageCandidates {
  imageId: string;
  /** The URLs that are preferred to `localImage`, best first. Must be memoized. */
  urls: string[];
  localImage: ImageLocation | undefined;
}

/**
 * Requests the URLs in turn until one loads. Cancels when the image leaves the screen, and starts
 * again when it returns, when the connectivity changes, and on the screen's Retry.
 */
export function useImageLoader({ imageId, urls, localImage }: ImageCandidates): ImageLoader {
  const { imageStore } = useServices();
  const { imageQueue } = useImageRuntime();
  const { isScreenActive, retryCount } = useScreenImages();
  const visibility = useCellVisibility();
  const isOnline = useIsOnline();
  const isEnabled = isScreenActive && visibility !== 'hidden';
  const [state, setState] = useState<LoadState>({ imageId });
  // A recycled list cell keeps its state when it receives another image.
  if (state.imageId !== imageId) setState({ imageId });
  const getPurpose = useEffectEvent(() => (visibility === 'visible' ? 'display' : 'prefetch'));
  const { isCacheInvalid } = state;
  const isComplete = state.cachedUrl === urls[0] || urls.length === 0;

  useEffect(() => {
    if (isComplete) return;
    const controller = new AbortController();
    const { signal } = controller;

    function updateState(changes: Partial<LoadState>): void {
      if (signal.aborted) return;
      setState((current) => (current.imageId === imageId ? { ...current, ...changes } : current));
    }

    function requestUrl(url: string): Promise<boolean> {
      const mountView = (requestSignal: AbortSignal): Promise<void> =>
        new Promise<void>((resolve, reject) => {
          updateState({ request: { url, resolve, reject } });
          // Only unmounting the view cancels its transfer.
          requestSignal.addEventListener('abort', () => {
            updateState({ request: undefined });
            reject(new Error(`The request for ${url} was aborted`));
          });
        }).then(() => updateState({ cachedUrl: url }));
      const onPersistentFailure = (): void => updateState({ remoteStatus: 'failed' });
      return imageQueue
        .runRequest(mountView, { url, purpose: getPurpose(), signal, onPersistentFailure })
        .then(() => true)
        .catch(() => false);
    }

    async function loadImage(): Promise<void> {
      // A cached image bypasses the queue, which can be paused or occupied.
      const cacheHits = await Promise.all(urls.map((url) => imageStore.isImageCached(url)));
      const cachedUrl = isCacheInvalid ? undefined : urls[cacheHits.indexOf(true)];
      updateState({ cachedUrl, remoteStatus: 'loading' });
      if (!isEnabled) return;
      for (const url of urls) {
        if (signal.aborted || url === cachedUrl || (await requestUrl(url))) return;
      }
      updateState({ remoteStatus: 'failed' });
    }

    void loadImage();
    return () => {
      updateState({ request: undefined });
      controller.abort();
    };
  }, [
    imageId,
    imageQueue,
    imageStore,
    isCacheInvalid,
    isComplete,
    isEnabled,
    isOnline,
    retryCount,
    urls,
  ]);

  // A loaded image stays on screen when its saved copy arrives.
  const availableLocation = state.cachedUrl ?? localImage;

  function getStatus(): ImageStatus {
    if (availableLocation !== undefined) return 'available';
    if (urls.length === 0) return 'unavailable';
    if (state.remoteStatus && !isOnline) return 'offline';
    return state.remoteStatus === 'failed' ? 'unavailable' : 'loading';
  }

  return {
    status: getStatus(),
    availableLocation,
    request: state.request,
    invalidateCache: () => setState({ imageId, isCacheInvalid: true }),
  };
}

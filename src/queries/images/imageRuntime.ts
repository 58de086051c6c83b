import { onlineManager, type QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { createContext, useContext } from 'react';

import { formatByteCount } from '../../i18n/formatByteCount';
import type { Services } from '../../services/services';
import { createImageQueue, type ImageQueue } from '../../sources/images/imageQueue';
import type { Databases } from '../databases';
import { queryKeys } from '../queryKeys';
import { estimateDownloadBytes } from './downloadSize';
import { createLibraryImages } from './libraryImages';
import { createSavedImageSync, type SavedImageSync } from './savedImageSync';

export const SAVED_IMAGES_KEY = queryKeys.service('savedImages');

export interface ImageRuntime {
  imageQueue: ImageQueue;
  savedImageSync: SavedImageSync;
}

export function createImageRuntime(
  { dialogs, imageStore, logError, snapshot }: Services,
  databases: Databases,
  queryClient: QueryClient,
  { t }: i18n,
): ImageRuntime {
  const isOnline = (): boolean => onlineManager.isOnline();
  const { fetchRetryAfterMs } = imageStore;
  const imageQueue = createImageQueue({ fetchRetryAfterMs, isOnline, logError });
  const savedImageSync = createSavedImageSync({
    imageQueue,
    imageStore,
    libraryImages: createLibraryImages(snapshot, databases, queryClient),
    logError,
    isOnline,
    requestConsent: (imageCount) =>
      dialogs.requestConfirmation({
        title: t('images.consentTitle', {
          size: formatByteCount(estimateDownloadBytes(imageCount), t),
        }),
        message: t('images.consentMessage', { imageCount }),
        confirmLabel: t('images.download'),
        cancelLabel: t('images.notNow'),
        isDestructive: false,
      }),
    onChange: (uris) => queryClient.setQueryData(SAVED_IMAGES_KEY, uris),
  });
  return { imageQueue, savedImageSync };
}

export const ImageRuntimeContext = createContext<ImageRuntime | null>(null);

export function useImageRuntime(): ImageRuntime {
  const imageRuntime = useContext(ImageRuntimeContext);
  if (!imageRuntime) throw new Error('useImageRuntime was called outside ImageRuntimeContext');
  return imageRuntime;
}

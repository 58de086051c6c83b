import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsAppActive } from '../../ui/useIsAppActive';
import { useDatabases } from '../databases';
import { useIsOnline } from '../useIsOnline';
import { useImageRuntime } from './imageRuntime';
import { buildImageIdQueries } from './libraryImages';

/** Keeps the images that the library references in app storage. Mount it once. */
export function useSavedImageSync(): void {
  const { imageQueue, savedImageSync } = useImageRuntime();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const idsBySection = useQueries({
    queries: buildImageIdQueries(useDatabases()),
    combine: (results) => results.map((result) => result.data),
  });

  // Throttling applies to an IP address, which changes with the network.
  useEffect(() => imageQueue.resumeRequests, [imageQueue, isOnline]);

  useEffect(() => {
    if (isAppActive && idsBySection.every(Boolean)) void savedImageSync.synchronizeImages();
    return savedImageSync.cancelSynchronization;
  }, [idsBySection, isAppActive, isOnline, savedImageSync]);
}

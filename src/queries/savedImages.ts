import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { type Databases, useDatabases } from './databases';
import { useLibraryQuery } from './libraryQuery';
import { createSavedImageSync, type SavedImageSync } from './savedImageSync';
import type { SavedImageUris } from '../services/imageStore';
import { type Services, useServices } from '../services/services';
import { getWorkSummaries } from '../storage/catalogue/workRepository';
import { listSavedWorkIds } from '../storage/library/librarySummary';

const SAVED_IMAGES_KEY = ['savedImages'];

function useSavedImages<Value>(select: (uris: SavedImageUris) => Value): Value | undefined {
  const { imageStore } = useServices();
  return useQuery({
    queryKey: SAVED_IMAGES_KEY,
    queryFn: () => imageStore.listImages(),
    select,
    gcTime: Infinity,
  }).data;
}

export function useSavedImageUri(workId: string): string | undefined {
  return useSavedImages((uris) => uris[workId]);
}

export function useSavedImageCount(): number {
  return useSavedImages((uris) => Object.keys(uris).length) ?? 0;
}

function createLibraryImageSync(
  { imageStore, snapshot }: Services,
  { getCatalogue, getLibrary }: Databases,
  queryClient: QueryClient,
): SavedImageSync {
  return createSavedImageSync({
    imageStore,
    async listRequiredWorkIds() {
      const workIds = await listSavedWorkIds(await getLibrary());
      return workIds.filter((workId) => !snapshot.images[workId]);
    },
    getWorks: async (workIds) => getWorkSummaries(await getCatalogue(), workIds),
    onChange: (uris) => queryClient.setQueryData(SAVED_IMAGES_KEY, uris),
  });
}

/** Keeps the images of favourites, collections and exhibitions in app storage. Mount it once. */
export function useSavedImageSync(): void {
  const services = useServices();
  const databases = useDatabases();
  const queryClient = useQueryClient();
  const [sync] = useState(() => createLibraryImageSync(services, databases, queryClient));
  const { data: savedWorkIds } = useLibraryQuery(['summary', 'savedWorkIds'], listSavedWorkIds);

  useEffect(() => {
    if (savedWorkIds) void sync.synchroniseImages();
    return sync.cancelSynchronisation;
  }, [savedWorkIds, sync]);

  useEffect(
    () =>
      services.device.subscribeToConnectivity((isOnline) => {
        if (isOnline) void sync.resumeDownloads();
      }),
    [services, sync],
  );
}

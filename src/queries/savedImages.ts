import {
  type QueryClient,
  type QueryKey,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { SavedImageUris } from '../services/imageStore';
import { type Services, useServices } from '../services/services';
import { getWork } from '../storage/catalogue/workRepository';
import { listSavedWorkIds, SAVED_WORK_SECTIONS } from '../storage/library/librarySummary';
import { type Databases, useDatabases } from './databases';
import { queryKeys } from './queryKeys';
import { createSavedImageSync, type SavedImageSync } from './savedImageSync';

const SAVED_IMAGES_KEY = queryKeys.service('savedImages');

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

/** One query for each section, so that a write causes a read of only the section it changed. */
function buildWorkIdQueries({
  getLibrary,
}: Databases): { queryKey: QueryKey; queryFn: () => Promise<string[]> }[] {
  return SAVED_WORK_SECTIONS.map((section) => ({
    queryKey: queryKeys.library(section, 'aggregate', 'savedWorkIds'),
    queryFn: async () => listSavedWorkIds(await getLibrary(), section),
  }));
}

function createLibraryImageSync(
  { imageStore, logError, snapshot }: Services,
  databases: Databases,
  queryClient: QueryClient,
): SavedImageSync {
  return createSavedImageSync({
    imageStore,
    logError,
    async listRequiredWorkIds() {
      const workIdsBySection = await Promise.all(
        buildWorkIdQueries(databases).map((query) => queryClient.fetchQuery(query)),
      );
      return workIdsBySection.flat().filter((workId) => !snapshot.images[workId]);
    },
    getWork: async (workId) => getWork(await databases.getCatalogue(), workId),
    onChange: (uris) => queryClient.setQueryData(SAVED_IMAGES_KEY, uris),
  });
}

/** Keeps the images of favourites, collections and exhibitions in app storage. Mount it once. */
export function useSavedImageSync(): void {
  const services = useServices();
  const databases = useDatabases();
  const queryClient = useQueryClient();
  const [sync] = useState(() => createLibraryImageSync(services, databases, queryClient));
  const workIdsBySection = useQueries({
    queries: buildWorkIdQueries(databases),
    combine: (results) => results.map((result) => result.data),
  });

  useEffect(() => {
    if (workIdsBySection.every(Boolean)) void sync.synchronizeImages();
    return sync.cancelSynchronization;
  }, [workIdsBySection, sync]);

  useEffect(
    () =>
      services.device.subscribeToConnectivity((isOnline) => {
        if (isOnline) void sync.resumeDownloads();
      }),
    [services, sync],
  );
}

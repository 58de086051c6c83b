import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { SavedImageUris } from '../../services/imageStore';
import { useServices } from '../../services/services';
import { useDatabases } from '../databases';
import { queryKeys } from '../queryKeys';
import { SAVED_IMAGES_KEY } from './imageRuntime';
import { buildSkippedIdQuery } from './libraryImages';

/** Returns undefined until the saved images are listed. */
export function useSavedImages<Value>(select: (uris: SavedImageUris) => Value): Value | undefined {
  const { imageStore } = useServices();
  return useQuery({
    queryKey: SAVED_IMAGES_KEY,
    queryFn: () => imageStore.listImages(),
    select,
    gcTime: Infinity,
  }).data;
}

export function useSavedImageTotals(): { imageCount: number; byteCount: number } {
  const { imageStore } = useServices();
  const imageCount = useSavedImages((uris) => Object.keys(uris).length) ?? 0;
  const { data: byteCount = 0 } = useQuery({
    queryKey: queryKeys.service('savedImageBytes', imageCount),
    queryFn: () => imageStore.getTotalBytes(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { imageCount, byteCount };
}

export function useSkippedImageCount(): number {
  return useQuery(buildSkippedIdQuery(useDatabases())).data?.length ?? 0;
}

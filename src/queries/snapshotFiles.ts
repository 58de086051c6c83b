import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { GuideTexts } from '../domain/catalogue/guideTexts';
import {
  getGuideTextsFileName,
  getStoriesFileName,
  TOURS_FILE_NAME,
} from '../domain/catalogue/snapshot';
import type { Story } from '../domain/catalogue/story';
import type { Tour } from '../domain/catalogue/tour';
import { useLanguage } from '../i18n/useLanguage';
import { useServices } from '../services/services';
import { queryKeys } from './queryKeys';

/** Parses a snapshot file. The catalogue build has validated it, so the caller states its type. */
export function useSnapshotFileQuery<Content>(
  fileName: string,
  options?: { enabled: boolean },
): UseQueryResult<Content> {
  const { snapshot } = useServices();
  return useQuery({
    queryKey: queryKeys.service('snapshot', fileName),
    queryFn: async () => JSON.parse(await snapshot.readFile(fileName)) as Content,
    ...options,
  });
}

export function useGuideTextsQuery(options?: { enabled: boolean }): UseQueryResult<GuideTexts> {
  return useSnapshotFileQuery(getGuideTextsFileName(useLanguage()), options);
}

/** Returns the model-written description of a bundled work's image, in the app's language. */
export function useImageDescription(workId: string): string | undefined {
  return useGuideTextsQuery().data?.works[workId]?.description.join(' ');
}

/** The stories in the app's language. */
export function useStoriesQuery(): UseQueryResult<Story[]> {
  return useSnapshotFileQuery(getStoriesFileName(useLanguage()));
}

export function useToursQuery(): UseQueryResult<Tour[]> {
  return useSnapshotFileQuery(TOURS_FILE_NAME);
}

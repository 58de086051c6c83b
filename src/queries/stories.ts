import type { UseQueryResult } from '@tanstack/react-query';

import { getStoriesFileName } from '../domain/catalogue/snapshot';
import type { Story } from '../domain/catalogue/story';
import { useLanguage } from '../i18n/useLanguage';
import { useSnapshotFileQuery } from './snapshotFiles';

/** The stories in the app's language. */
export function useStoriesQuery(): UseQueryResult<Story[]> {
  return useSnapshotFileQuery(getStoriesFileName(useLanguage()));
}

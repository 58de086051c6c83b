import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findBundledWork } from '../../../domain/catalogue/bundledWorks';
import type { PlaylistItem } from '../../../domain/playlist';
import { useLanguage } from '../../../i18n/useLanguage';
import { useDatabases } from '../../../queries/databases';
import { queryKeys } from '../../../queries/queryKeys';
import { useGuideTextsQuery } from '../../../queries/snapshotFiles';
import { useServices } from '../../../services/services';
import { getPlace } from '../../../storage/catalogue/places/placeRepository';
import { getWork } from '../../../storage/catalogue/workRepository';
import { buildGuide, type Guide, type GuideSubject } from '../model/guide';
import { getCurrentItem, type PlaylistPosition } from '../model/playlistPosition';

/** The data is null for an item whose record is not in the catalogue. */
export interface GuideQuery extends Pick<UseQueryResult<Guide | null>, 'data' | 'error'> {
  refetch: () => void;
}

function useSubjectQuery(item: PlaylistItem | undefined): UseQueryResult<GuideSubject | null> {
  const { snapshot } = useServices();
  const { getCatalogue } = useDatabases();

  async function readSubject({ kind, id }: PlaylistItem): Promise<GuideSubject | null> {
    if (kind === 'place') {
      const place = await getPlace(await getCatalogue(), id);
      return place && { kind, place };
    }
    // A bundled work is available before the import finishes.
    const work = findBundledWork(snapshot, id) ?? (await getWork(await getCatalogue(), id));
    return work && { kind, work };
  }

  return useQuery({
    queryKey: queryKeys.catalogue('guideSubject', item?.kind, item?.id),
    queryFn: item ? () => readSubject(item) : skipToken,
    // A run of cached missing records would be skipped in one render, past React's re-render limit.
    gcTime: 0,
  });
}

/** The guide of the current item in the app's language. It reads nothing while `position` is null. */
export function useGuideQuery(position: PlaylistPosition | null): GuideQuery {
  const { t } = useTranslation();
  const language = useLanguage();
  const subjectQuery = useSubjectQuery(getCurrentItem(position));
  const textsQuery = useGuideTextsQuery({ enabled: position !== null });
  const subject = subjectQuery.data;
  const texts = textsQuery.data;

  const guide = useMemo(() => {
    if (subject === null) return null;
    if (!position || !subject || !texts) return undefined;
    return buildGuide(subject, position, { language, texts, t });
  }, [language, position, subject, t, texts]);

  const { error, refetch } = subjectQuery.error ? subjectQuery : textsQuery;
  return { data: guide, error, refetch: () => void refetch() };
}

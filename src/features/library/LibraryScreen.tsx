import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { useLibraryCountsQuery } from '../../queries/libraryCounts';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { RecentWorks } from './RecentWorks';
import { SectionTiles } from './SectionTiles';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: counts, error, refetch } = useLibraryCountsQuery();
  return (
    <ScrollScreen>
      <ScreenTitle title={t('common.tabs.Library')} subtitle={t('library.subtitle')} />
      {error && <ErrorState error={error} onRetry={refetch} />}
      <RecentWorks />
      {counts && <SectionTiles counts={counts} />}
    </ScrollScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/states/ErrorState';
import { useLibraryCountsQuery } from '../../queries/libraryCounts';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { RecentWorks } from './history/RecentWorks';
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

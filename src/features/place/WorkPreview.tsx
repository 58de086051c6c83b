import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkCarousel } from '../../components/work/WorkCarousel';
import type { WorkSummary } from '../../domain/catalogue/work';
import { useOfflineOrder } from '../../queries/images/offlineOrder';
import { TextLink } from '../../ui/controls/TextLink';

const MAX_CAROUSEL_WORK_COUNT = 8;

interface WorkPreviewProps {
  works: WorkSummary[];
  /** The length of the list that `onShowAll` opens. */
  totalCount: number;
  onShowAll: () => void;
}

/** The first of `works`, and a link to the whole list when there are more. */
export function WorkPreview({ works, totalCount, onShowAll }: WorkPreviewProps): ReactNode {
  const { t } = useTranslation();
  const firstWorks = useOfflineOrder(works).slice(0, MAX_CAROUSEL_WORK_COUNT);

  return (
    <>
      <WorkCarousel items={firstWorks.map((work) => ({ work }))} />
      {works.length > firstWorks.length && (
        <TextLink label={t('place.showAllWorks', { workCount: totalCount })} onPress={onShowAll} />
      )}
    </>
  );
}

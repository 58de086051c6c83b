import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogueCountsQuery } from '../../queries/catalogueCounts';
import { Notice } from '../../ui/Notice';

/** States how many works the colour filter covers, unless it covers all. */
export function ColourCoverageNotice(): ReactNode {
  const { t } = useTranslation();
  const { data: counts } = useCatalogueCountsQuery();
  if (!counts) return null;

  const colouredCount = counts.colouredWorkCount;
  const totalCount = counts.artworkCount + counts.photoCount;
  if (colouredCount === totalCount) return null;
  return <Notice message={t('explore.colourCoverage', { colouredCount, totalCount })} />;
}

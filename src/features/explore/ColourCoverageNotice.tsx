import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkQuery } from '../../domain/search/workQuery';
import { useWorkSearchQuery } from '../../queries/works';
import { Notice } from '../../ui/feedback/Notice';
import { useFilterOptionsQuery } from './useFilterOptionsQuery';

/** States how many works of `kind` the colour filter covers, unless it covers all. */
export function ColourCoverageNotice({ kind }: Pick<WorkQuery, 'kind'>): ReactNode {
  const { t } = useTranslation();
  const unfilteredQuery = { kind, text: '', filters: {} };
  const colourOptions = useFilterOptionsQuery(unfilteredQuery, 'colour').data?.options;
  const totalCount = useWorkSearchQuery(unfilteredQuery).data?.totalCount;
  if (!colourOptions || totalCount === undefined) return null;

  const colouredCount = colourOptions.reduce((sum, { workCount }) => sum + workCount, 0);
  if (colouredCount === totalCount) return null;
  return <Notice message={t('explore.colourCoverage', { colouredCount, totalCount })} />;
}

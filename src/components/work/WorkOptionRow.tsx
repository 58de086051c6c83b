import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkSummary } from '../../domain/catalogue/work';
import { formatWorkByline, formatWorkTitle } from '../../i18n/workLabels';
import { OptionRow } from '../../ui/lists/OptionRow';
import { WorkThumbnail } from './WorkThumbnail';

interface WorkOptionRowProps {
  /** Null when the catalogue no longer has the work. */
  work: WorkSummary | null;
  isChecked: boolean;
  onPress: () => void;
}

export function WorkOptionRow({ work, ...rowProps }: WorkOptionRowProps): ReactNode {
  const { t } = useTranslation();
  if (!work)
    return <OptionRow role="checkbox" title={t('common.noLongerAvailable')} {...rowProps} />;

  return (
    <OptionRow
      role="checkbox"
      title={formatWorkTitle(work, t)}
      subtitle={formatWorkByline(work, t)}
      leading={<WorkThumbnail work={work} />}
      {...rowProps}
    />
  );
}

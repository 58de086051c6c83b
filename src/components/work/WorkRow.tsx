import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkSummary } from '../../domain/catalogue/work';
import { formatWorkByline, formatWorkTitle } from '../../i18n/workLabels';
import { ListRow, type ListRowProps } from '../../ui/lists/ListRow';
import { WorkThumbnail } from './WorkThumbnail';

interface WorkRowProps extends Omit<ListRowProps, 'leading' | 'title'> {
  work: WorkSummary;
}

export function WorkRow({ work, ...rowProps }: WorkRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={formatWorkTitle(work, t)}
      subtitle={formatWorkByline(work, t)}
      leading={<WorkThumbnail work={work} />}
      {...rowProps}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WorkSummary } from '../domain/work';
import { formatWorkByline, formatWorkTitle } from '../i18n/workLabels';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { WorkImage } from './WorkImage';

interface WorkRowProps extends Omit<ListRowProps, 'leading' | 'title'> {
  work: WorkSummary;
}

export function WorkRow({ work, ...rowProps }: WorkRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={formatWorkTitle(work, t)}
      subtitle={formatWorkByline(work, t)}
      leading={<WorkImage work={work} rendition="thumbnail" isCompact style={styles.thumbnail} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 54, width: 72 },
});

import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatWorkDate } from '../../../i18n/workLabels';
import { Section } from '../../../ui/layout/Section';
import { Grid, type GridProps } from '../../../ui/lists/Grid';
import { WorkCard } from '../WorkCard';
import type { WorkGridItem } from './workHeadings';

interface WorkGridProps extends Omit<
  GridProps<WorkGridItem>,
  'isHeading' | 'keyExtractor' | 'renderCell'
> {
  /** The cards of this artist show only the date below the title. */
  omittedArtistName?: string;
}

function isHeading(item: WorkGridItem): item is string {
  return typeof item === 'string';
}

function getItemKey(item: WorkGridItem): string {
  return isHeading(item) ? item : item.id;
}

export function WorkGrid({ omittedArtistName, ...gridProps }: WorkGridProps): ReactNode {
  const { t } = useTranslation();
  const renderCell = useCallback(
    (item: WorkGridItem) => {
      if (isHeading(item)) return <Section title={item} hasTopMargin={false} />;
      const omitsArtist = item.artistName === omittedArtistName;
      return (
        <WorkCard work={item} caption={omitsArtist ? formatWorkDate(item.date, t) : undefined} />
      );
    },
    [omittedArtistName, t],
  );

  return (
    <Grid keyExtractor={getItemKey} isHeading={isHeading} renderCell={renderCell} {...gridProps} />
  );
}

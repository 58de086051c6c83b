import type { ReactNode } from 'react';

import type { WorkSummary } from '../../domain/catalogue/work';
import { Grid, type GridProps } from '../../ui/lists/Grid';
import { WorkCard } from './WorkCard';

type WorkGridProps = Omit<GridProps<WorkSummary>, 'keyExtractor' | 'renderCell'>;

function getWorkId(work: WorkSummary): string {
  return work.id;
}

function renderWorkCard(work: WorkSummary): ReactNode {
  return <WorkCard work={work} />;
}

export function WorkGrid(gridProps: WorkGridProps): ReactNode {
  return <Grid keyExtractor={getWorkId} renderCell={renderWorkCard} {...gridProps} />;
}

import type { ReactElement, ReactNode } from 'react';

import type { WorkSummary } from '../../../domain/catalogue/work';
import { List, type ListProps } from '../../../ui/lists/List';
import { WorkOptionRow } from '../WorkOptionRow';
import { WorkRow } from '../WorkRow';

interface Candidate {
  work: WorkSummary;
  /** Replaces the artist and date. */
  subtitle?: string;
}

export interface SelectionProps {
  /** When it is given, the rows are checkboxes. */
  checkedIds?: string[];
  excludedIds?: string[];
  onSelect: (workId: string) => void;
}

interface CandidateListProps
  extends SelectionProps, Pick<ListProps<Candidate>, 'ListHeaderComponent' | 'onEndReached'> {
  candidates: Candidate[];
  emptyState?: ReactElement;
}

export function CandidateList({
  candidates,
  checkedIds,
  excludedIds = [],
  emptyState,
  onSelect,
  ...listProps
}: CandidateListProps): ReactNode {
  function renderCandidate({ item }: { item: Candidate }): ReactElement {
    const { work } = item;
    const selectWork = (): void => onSelect(work.id);
    if (!checkedIds) return <WorkRow {...item} onPress={selectWork} />;
    return (
      <WorkOptionRow work={work} isChecked={checkedIds.includes(work.id)} onPress={selectWork} />
    );
  }

  return (
    <List
      data={candidates.filter(({ work }) => !excludedIds.includes(work.id))}
      keyExtractor={({ work }) => work.id}
      renderItem={renderCandidate}
      ListEmptyComponent={emptyState}
      {...listProps}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';

import { QueryContent } from '../../components/states/QueryContent';
import { WorkRow } from '../../components/work/WorkRow';
import type { WorkSummary } from '../../domain/catalogue/work';
import { usePagedWorkReferences } from '../../queries/workReferences';
import { List } from '../../ui/lists/List';

interface Candidate {
  work: WorkSummary;
  /** Replaces the artist and date. */
  subtitle?: string;
}

interface CommonProps {
  excludedWorkIds: string[];
  emptyState: ReactElement;
  onSelect: (workId: string) => void;
}

export function CandidateList({
  candidates,
  excludedWorkIds,
  emptyState,
  onSelect,
  onEndReached,
}: CommonProps & { candidates: Candidate[]; onEndReached?: () => void }): ReactNode {
  return (
    <List
      data={candidates.filter(({ work }) => !excludedWorkIds.includes(work.id))}
      keyExtractor={({ work }) => work.id}
      renderItem={({ item }) => <WorkRow {...item} onPress={() => onSelect(item.work.id)} />}
      onEndReached={onEndReached}
      ListEmptyComponent={emptyState}
    />
  );
}

/** Omits each id in `workIds` that is not in the catalogue. */
export function SavedCandidateList({
  workIds,
  ...listProps
}: CommonProps & { workIds: string[] }): ReactNode {
  const { referencesQuery, loadMoreReferences } = usePagedWorkReferences(workIds);
  return (
    <QueryContent query={referencesQuery}>
      {(references) => (
        <CandidateList
          candidates={references.flatMap(({ work }) => (work ? [{ work }] : []))}
          onEndReached={loadMoreReferences}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { WorkRow } from '../../components/WorkRow';
import type { WorkSummary } from '../../domain/work';
import { useWorkReferencesQuery } from '../../queries/workReferences';
import { List } from '../../ui/List';

interface Candidate {
  work: WorkSummary;
  /** Replaces the artist and years. */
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
}: CommonProps & { candidates: Candidate[] }): ReactNode {
  return (
    <List
      data={candidates.filter(({ work }) => !excludedWorkIds.includes(work.id))}
      keyExtractor={({ work }) => work.id}
      renderItem={({ item }) => <WorkRow {...item} onPress={() => onSelect(item.work.id)} />}
      ListEmptyComponent={emptyState}
    />
  );
}

/** Offers those of `workIds` that the catalogue still has. */
export function SavedCandidateList({
  workIds,
  ...listProps
}: CommonProps & { workIds: string[] }): ReactNode {
  const referencesQuery = useWorkReferencesQuery(workIds);
  return (
    <QueryContent query={referencesQuery}>
      {(references) => (
        <CandidateList
          candidates={references.flatMap(({ work }) => (work ? [{ work }] : []))}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}

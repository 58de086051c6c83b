import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkDetail } from '../../../domain/catalogue/work';
import { formatConnectionReason } from '../../../i18n/connectionLabels';
import { loadNextPage } from '../../../queries/catalogueQuery';
import { usePagedWorkReferences } from '../../../queries/workReferences';
import { useConnectionsQuery, useWorkSearchQuery } from '../../../queries/works';
import { SearchField } from '../../../ui/controls/SearchField';
import { ContentColumn } from '../../../ui/layout/ContentColumn';
import { ResultSummary } from '../../../ui/lists/ResultSummary';
import { QueryContent } from '../../states/QueryContent';
import { CandidateList, type SelectionProps } from './CandidateList';

interface TabProps extends SelectionProps {
  emptyState: ReactElement;
}

export function SearchTab(selectionProps: Omit<SelectionProps, 'excludedIds'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchQuery = useWorkSearchQuery({ text, filters: {} });

  return (
    <>
      <ContentColumn>
        <SearchField placeholder={t('explore.searchWorks')} value={text} onChangeText={setText} />
      </ContentColumn>
      <QueryContent query={searchQuery}>
        {({ items, totalCount, correctedText }) => (
          <CandidateList
            key={text}
            candidates={items.map((work) => ({ work }))}
            onEndReached={() => loadNextPage(searchQuery)}
            ListHeaderComponent={
              <ResultSummary
                countLabel={t('common.workCount', { count: totalCount })}
                correctedText={correctedText}
              />
            }
            {...selectionProps}
          />
        )}
      </QueryContent>
    </>
  );
}

export function ConnectionsTab({
  referenceWork,
  ...tabProps
}: TabProps & { referenceWork: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const connectionsQuery = useConnectionsQuery(referenceWork);
  return (
    <QueryContent query={connectionsQuery}>
      {(connections) => (
        <CandidateList
          candidates={connections.map(({ work, reason }) => ({
            work,
            subtitle: formatConnectionReason(reason, t),
          }))}
          {...tabProps}
        />
      )}
    </QueryContent>
  );
}

/** Omits each id in `workIds` that is not in the catalogue. */
function SavedCandidateList({ workIds, ...tabProps }: TabProps & { workIds: string[] }): ReactNode {
  const { referencesQuery, loadMoreReferences } = usePagedWorkReferences(workIds);
  return (
    <QueryContent query={referencesQuery}>
      {(references) => (
        <CandidateList
          candidates={references.flatMap(({ work }) => (work ? [{ work }] : []))}
          onEndReached={loadMoreReferences}
          {...tabProps}
        />
      )}
    </QueryContent>
  );
}

export function LibraryTab({
  query,
  ...tabProps
}: TabProps & { query: UseQueryResult<{ workId: string }[]> }): ReactNode {
  return (
    <QueryContent query={query}>
      {(entries) => (
        <SavedCandidateList workIds={entries.map(({ workId }) => workId)} {...tabProps} />
      )}
    </QueryContent>
  );
}

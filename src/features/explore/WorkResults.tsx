import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useResultListRef } from './useResultListRef';
import { QueryContent } from '../../components/QueryContent';
import { WorkGrid } from '../../components/WorkGrid';
import type { WorkQuery } from '../../domain/search/workQuery';
import type { WorkSummary } from '../../domain/work';
import { loadNextPage } from '../../queries/catalogueQuery';
import { useWorkSearchQuery } from '../../queries/works';
import type { Action } from '../../ui/action';
import { EmptyState } from '../../ui/EmptyState';
import { ResultSummary } from '../../ui/ResultSummary';

interface WorkResultsProps {
  query: WorkQuery;
  /** Offered when nothing matches. */
  resetAction?: Action;
}

export function WorkResults({ query, resetAction }: WorkResultsProps): ReactNode {
  const { t } = useTranslation();
  const searchQuery = useWorkSearchQuery(query);
  const gridRef = useResultListRef<WorkSummary>(JSON.stringify(query));

  return (
    <QueryContent query={searchQuery}>
      {({ items, totalCount, correctedText }) => (
        <WorkGrid
          ref={gridRef}
          data={items}
          onEndReached={() => loadNextPage(searchQuery)}
          ListHeaderComponent={
            <ResultSummary
              countLabel={t('common.workCount', { count: totalCount })}
              correctedText={correctedText}
            />
          }
          ListEmptyComponent={
            <EmptyState icon={SearchX} title={t('explore.noWorks')} action={resetAction} />
          }
        />
      )}
    </QueryContent>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/states/QueryContent';
import { WorkGrid } from '../../components/work/WorkGrid';
import type { WorkSummary } from '../../domain/catalogue/work';
import type { WorkQuery } from '../../domain/search/workQuery';
import { useResultListRef } from '../../hooks/useResultListRef';
import { loadNextPage } from '../../queries/catalogueQuery';
import { useWorkSearchQuery } from '../../queries/works';
import { ResultSummary } from '../../ui/lists/ResultSummary';
import { NameMatchRows } from './NameMatchRows';

interface WorkResultsProps {
  query: WorkQuery;
  emptyState: ReactElement;
}

export function WorkResults({ query, emptyState }: WorkResultsProps): ReactNode {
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
            <>
              <NameMatchRows text={query.text} correctedText={correctedText} />
              <ResultSummary
                countLabel={t('common.workCount', { count: totalCount })}
                correctedText={correctedText}
              />
            </>
          }
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryContent>
  );
}

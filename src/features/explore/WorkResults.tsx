import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/states/QueryContent';
import { WorkGrid } from '../../components/work/list/WorkGrid';
import { insertHeadings, type WorkGridItem } from '../../components/work/list/workHeadings';
import { WorkListSummary } from '../../components/work/list/WorkListSummary';
import type { WorkOrder, WorkQuery } from '../../domain/search/workQuery';
import { useResultListRef } from '../../hooks/useResultListRef';
import { loadNextPage } from '../../queries/catalogueQuery';
import { useWorkSearchQuery } from '../../queries/works';
import { NameMatchRows } from './NameMatchRows';
import { StoryRow } from './StoryRow';

const ARTWORK_ORDERS: WorkOrder[] = ['relevance', 'oldest', 'newest'];
const PHOTO_ORDERS: WorkOrder[] = [...ARTWORK_ORDERS, 'journey'];

interface WorkResultsProps {
  query: WorkQuery;
  emptyState: ReactElement;
}

export function WorkResults({ query, emptyState }: WorkResultsProps): ReactNode {
  const { t } = useTranslation();
  const [selectedOrder, setSelectedOrder] = useState<WorkOrder>();
  const orders = query.kind === 'photo' ? PHOTO_ORDERS : ARTWORK_ORDERS;
  const defaultOrder = query.filters.journey ? 'journey' : 'relevance';
  const order = orders.find((option) => option === selectedOrder) ?? defaultOrder;
  const searchQuery = useWorkSearchQuery({ ...query, order });
  const gridRef = useResultListRef<WorkGridItem>(JSON.stringify(query));

  return (
    <QueryContent query={searchQuery}>
      {(page) => (
        <WorkGrid
          ref={gridRef}
          data={insertHeadings(page, order, t)}
          onEndReached={() => loadNextPage(searchQuery)}
          ListHeaderComponent={
            <>
              <NameMatchRows text={query.text} correctedText={page.correctedText} />
              <StoryRow query={query} />
              <WorkListSummary
                page={page}
                orders={orders}
                order={order}
                isSearching={query.text.trim() !== ''}
                onChangeOrder={setSelectedOrder}
              />
            </>
          }
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryContent>
  );
}

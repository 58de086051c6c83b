import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkFilters, WorkOrder } from '../../../domain/search/workQuery';
import { loadNextPage } from '../../../queries/catalogueQuery';
import { useLeadingWorkIds } from '../../../queries/images/offlineOrder';
import { useIsOnline } from '../../../queries/useIsOnline';
import { useWorkSearchQuery } from '../../../queries/works';
import { SearchField } from '../../../ui/controls/SearchField';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { ScreenTitle } from '../../../ui/layout/ScreenTitle';
import { QueryContent } from '../../states/QueryContent';
import { WorkGrid } from './WorkGrid';
import { insertHeadings } from './workHeadings';
import { type ListOrder, WorkListSummary } from './WorkListSummary';

export interface WorkListProps {
  title: string;
  subtitle?: string;
  filters: WorkFilters;
  /** The first is the default. */
  orders: readonly [WorkOrder, ...WorkOrder[]];
  isSearchable?: boolean;
  omittedArtistName?: string;
  /** Rendered above the works, except during a search. */
  children?: ReactNode;
}

/** A screen of the works that match `filters`, with search and sorting. */
export function WorkList({
  title,
  subtitle,
  filters,
  orders,
  isSearchable = true,
  omittedArtistName,
  children,
}: WorkListProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [selectedOrder, setSelectedOrder] = useState<ListOrder>();
  const isOnline = useIsOnline();
  const leadingWorkIds = useLeadingWorkIds();

  const isSearching = text.trim() !== '';
  const listOrders = isOnline || isSearching ? orders : (['stored', ...orders] as const);
  const order = listOrders.find((option) => option === selectedOrder) ?? listOrders[0];
  const worksQuery = useWorkSearchQuery(
    order === 'stored'
      ? { text, filters, order: orders[0], leadingWorkIds }
      : { text, filters, order },
  );

  return (
    <QueryContent query={worksQuery}>
      {(page) => (
        <WorkGrid
          data={order === 'stored' ? page.items : insertHeadings(page, order, t)}
          omittedArtistName={omittedArtistName}
          onEndReached={() => loadNextPage(worksQuery)}
          ListHeaderComponent={
            <>
              <ScreenTitle variant="title" title={title} subtitle={subtitle} />
              {isSearchable && (
                <SearchField
                  placeholder={t('work.list.search')}
                  value={text}
                  onChangeText={setText}
                />
              )}
              {!isSearching && children}
              <WorkListSummary<ListOrder>
                page={page}
                orders={listOrders}
                order={order}
                isSearching={isSearching}
                onChangeOrder={setSelectedOrder}
              />
            </>
          }
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={t('explore.noWorks')}
              action={
                isSearching
                  ? { label: t('work.list.showAll'), onPress: () => setText('') }
                  : undefined
              }
            />
          }
        />
      )}
    </QueryContent>
  );
}

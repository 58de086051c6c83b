import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WishlistNoteSheet } from '../../components/place/WishlistNoteSheet';
import { QueryContent } from '../../components/states/QueryContent';
import type { PlaceSummary } from '../../domain/catalogue/place';
import type { WishlistItem } from '../../domain/library/records';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useSheetState } from '../../hooks/useSheetState';
import { useWishlistRemoval } from '../../hooks/useWishlistRemoval';
import { loadNextPage } from '../../queries/catalogueQuery';
import { useLibraryCountsQuery } from '../../queries/libraryCounts';
import { usePlaceLookupQuery } from '../../queries/places';
import { useWishlistQuery } from '../../queries/wishlist';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { List } from '../../ui/lists/List';
import { WishlistRow } from './WishlistRow';

interface WishlistContentProps {
  items: WishlistItem[];
  placesById: Map<string, PlaceSummary>;
  onEndReached: () => void;
}

function WishlistContent({ items, placesById, onEndReached }: WishlistContentProps): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const removeItem = useWishlistRemoval({ alwaysConfirms: true });
  const noteSheet = useSheetState({ placeId: '', note: '' });
  const itemCount = useLibraryCountsQuery().data?.wishlistItems;
  const countLabel = itemCount ? t('wishlist.placeCount', { count: itemCount }) : '';

  return (
    <>
      <List
        data={items}
        keyExtractor={(item) => item.placeId}
        renderItem={({ item: { placeId, note } }) => (
          <WishlistRow
            place={placesById.get(placeId) ?? null}
            note={note}
            onEditNote={() => noteSheet.openSheet({ placeId, note })}
            onRemove={() => removeItem({ placeId, note })}
          />
        )}
        onEndReached={onEndReached}
        ListHeaderComponent={<ScreenTitle title={t('wishlist.title')} subtitle={countLabel} />}
        ListEmptyComponent={
          <EmptyState
            icon={MapPin}
            title={t('wishlist.emptyTitle')}
            message={t('wishlist.emptyMessage')}
            action={{ label: t('wishlist.openMap'), onPress: () => openTab('Map') }}
          />
        }
      />
      <WishlistNoteSheet
        item={noteSheet.target}
        title={placesById.get(noteSheet.target.placeId)?.name ?? t('wishlist.editNote')}
        isOpen={noteSheet.isOpen}
        onClose={noteSheet.closeSheet}
      />
    </>
  );
}

export function WishlistScreen(): ReactNode {
  const wishlistQuery = useWishlistQuery();
  const placesQuery = usePlaceLookupQuery();
  return (
    <QueryContent query={wishlistQuery}>
      {(items) => (
        <QueryContent query={placesQuery}>
          {(placesById) => (
            <WishlistContent
              items={items}
              placesById={placesById}
              onEndReached={() => loadNextPage(wishlistQuery)}
            />
          )}
        </QueryContent>
      )}
    </QueryContent>
  );
}

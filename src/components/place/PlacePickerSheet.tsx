import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlaceSummary } from '../../domain/catalogue/place';
import { getDistanceKm } from '../../domain/map/coordinates';
import { listSuggestedPlaces } from '../../domain/places/suggestedPlaces';
import { formatDistance } from '../../i18n/placeLabels';
import { useLanguage } from '../../i18n/useLanguage';
import { loadNextPage } from '../../queries/catalogueQuery';
import { useAllPlacesQuery, usePlaceLookupQuery, usePlaceSearchQuery } from '../../queries/places';
import { useWishlistQuery } from '../../queries/wishlist';
import { SearchField } from '../../ui/controls/SearchField';
import { SegmentedTabs } from '../../ui/controls/SegmentedTabs';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { Sheet } from '../../ui/layout/Sheet';
import { List, type ListProps } from '../../ui/lists/List';
import { ResultSummary } from '../../ui/lists/ResultSummary';
import { spacing } from '../../ui/tokens';
import { QueryContent } from '../states/QueryContent';
import { PlaceRow } from './PlaceRow';

const TABS = ['search', 'wishlist'] as const;

interface PlacePickerProps {
  /** The route that the place will extend. Each row shows its distance from the route's end. */
  routePlaces?: readonly PlaceSummary[];
  onSelect: (placeId: string) => void;
}

interface TabProps extends PlacePickerProps {
  placesById: Map<string, PlaceSummary>;
}

type PlaceListProps = TabProps & {
  placeIds: string[];
} & Pick<ListProps<PlaceSummary>, 'ListEmptyComponent' | 'ListHeaderComponent' | 'onEndReached'>;

function PlaceList({
  placesById,
  placeIds,
  routePlaces,
  onSelect,
  ...slotProps
}: PlaceListProps): ReactNode {
  const language = useLanguage();
  const origin = routePlaces?.at(-1);
  return (
    <List
      data={placeIds.flatMap((placeId) => placesById.get(placeId) ?? [])}
      keyExtractor={(place) => place.id}
      renderItem={({ item }) => (
        <PlaceRow
          place={item}
          detail={origin && formatDistance(getDistanceKm(origin, item), language)}
          onPress={() => onSelect(item.id)}
        />
      )}
      {...slotProps}
    />
  );
}

function SuggestionList(props: TabProps): ReactNode {
  const { t } = useTranslation();
  const { routePlaces = [] } = props;
  return (
    <QueryContent query={useAllPlacesQuery()}>
      {(places) => (
        <PlaceList
          {...props}
          placeIds={listSuggestedPlaces(places, routePlaces).map((place) => place.id)}
          ListHeaderComponent={
            <ResultSummary
              countLabel={t(routePlaces.length > 0 ? 'map.suggestionsNear' : 'map.suggestions')}
              correctedText={null}
            />
          }
        />
      )}
    </QueryContent>
  );
}

interface SearchResultListProps extends TabProps {
  text: string;
  onClear: () => void;
}

function SearchResultList({ text, onClear, ...props }: SearchResultListProps): ReactNode {
  const { t } = useTranslation();
  const clearAction = { label: t('common.clearSearch'), onPress: onClear };
  return (
    <QueryContent query={usePlaceSearchQuery(text)}>
      {({ placeIds, correctedText }) => (
        <PlaceList
          // A new search starts at the top of the list.
          key={text}
          {...props}
          placeIds={placeIds}
          ListHeaderComponent={
            <ResultSummary
              countLabel={t('map.placeCount', { count: placeIds.length })}
              correctedText={correctedText}
            />
          }
          ListEmptyComponent={
            <EmptyState icon={SearchX} title={t('map.noPlaces')} action={clearAction} />
          }
        />
      )}
    </QueryContent>
  );
}

function SearchTab(props: TabProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <>
      <ContentColumn style={styles.searchField}>
        <SearchField placeholder={t('map.searchPlaces')} value={text} onChangeText={setText} />
      </ContentColumn>
      {text.trim() === '' ? (
        <SuggestionList {...props} />
      ) : (
        <SearchResultList {...props} text={text} onClear={() => setText('')} />
      )}
    </>
  );
}

function WishlistTab(props: TabProps): ReactNode {
  const { t } = useTranslation();
  const wishlistQuery = useWishlistQuery();
  return (
    <QueryContent query={wishlistQuery}>
      {(items) => (
        <PlaceList
          {...props}
          placeIds={items.map((item) => item.placeId)}
          onEndReached={() => loadNextPage(wishlistQuery)}
          ListEmptyComponent={
            <EmptyState
              icon={Bookmark}
              title={t('wishlist.emptyTitle')}
              message={t('wishlist.emptyMessage')}
            />
          }
        />
      )}
    </QueryContent>
  );
}

function PlacePicker(props: PlacePickerProps): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('search');
  const SelectedTab = tab === 'search' ? SearchTab : WishlistTab;
  return (
    <>
      <ContentColumn>
        <SegmentedTabs
          segments={TABS}
          selectedSegment={tab}
          getLabel={(segment) => t(segment === 'search' ? 'dayPlanner.search' : 'wishlist.title')}
          onSelect={setTab}
        />
      </ContentColumn>
      <QueryContent query={usePlaceLookupQuery()}>
        {(placesById) => <SelectedTab placesById={placesById} {...props} />}
      </QueryContent>
    </>
  );
}

interface PlacePickerSheetProps extends PlacePickerProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Selects one place, by search or from the wishlist. */
export function PlacePickerSheet({
  routePlaces,
  onSelect,
  ...sheetProps
}: PlacePickerSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <PlacePicker routePlaces={routePlaces} onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingTop: spacing.sm },
});

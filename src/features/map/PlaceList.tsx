import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceSummary } from '../../domain/catalogue/place';
import { useResultListRef } from '../../hooks/useResultListRef';
import type { DevicePosition } from '../../services/location';
import type { Action } from '../../ui/controls/action';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { List } from '../../ui/lists/List';
import { PlaceResultRow } from './PlaceResultRow';

interface PlaceListProps {
  places: PlaceSummary[];
  position: DevicePosition | null;
  header: ReactElement;
  /** The action of the empty state. */
  resetAction: Action;
}

export function PlaceList({ places, position, header, resetAction }: PlaceListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useResultListRef<PlaceSummary>(places);

  return (
    <List
      ref={listRef}
      data={places}
      keyExtractor={(place) => place.id}
      renderItem={({ item }) => <PlaceResultRow place={item} position={position} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={t('map.noPlaces')} action={resetAction} />
      }
    />
  );
}

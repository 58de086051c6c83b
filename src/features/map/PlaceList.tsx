import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../domain/map/coordinates';
import { useResultListRef } from '../../hooks/useResultListRef';
import { useLanguage } from '../../i18n/useLanguage';
import type { DevicePosition } from '../../services/location';
import type { Action } from '../../ui/controls/action';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Notice } from '../../ui/feedback/Notice';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/lists/List';
import { buildListItems, type PlaceListItem } from './model/listItems';
import type { PlaceFilters } from './model/placeFilters';
import { PlaceResultRow } from './PlaceResultRow';
import { PlaceResultSummary } from './PlaceResultSummary';
import type { PlaceResults } from './usePlaceResults';

interface PlaceListProps {
  results: PlaceResults;
  filters: PlaceFilters;
  hasSearchText: boolean;
  position: DevicePosition | null;
  /** Without tiles and `position`, distances are measured from it. */
  mapCenter: Coordinates;
  areTilesAvailable: boolean;
  /** The action of the empty state. */
  resetAction: Action;
}

export function PlaceList({
  results,
  filters,
  hasSearchText,
  position,
  mapCenter,
  areTilesAvailable,
  resetAction,
}: PlaceListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const listRef = useResultListRef<PlaceListItem>(results);
  const isFromMapCenter = !position && !areTilesAvailable;
  const origin = isFromMapCenter ? mapCenter : position;
  const items = useMemo(
    () => buildListItems(results.places, { filters, hasSearchText, origin, language }),
    [filters, hasSearchText, language, origin, results],
  );

  function renderItem({ item }: { item: PlaceListItem }): ReactElement {
    if (typeof item === 'string') return <Section title={item} />;
    return <PlaceResultRow place={item} origin={origin} />;
  }

  return (
    <List
      ref={listRef}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {!areTilesAvailable && !hasSearchText && <Notice message={t('map.tilesUnavailable')} />}
          <PlaceResultSummary
            results={results}
            filters={filters}
            note={isFromMapCenter ? t('map.distancesFromCenter') : undefined}
          />
        </>
      }
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={t('map.noPlaces')} action={resetAction} />
      }
    />
  );
}

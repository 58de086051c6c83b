import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/states/QueryContent';
import type { PlaceSummary } from '../../domain/catalogue/place';
import { useOpenPlaceIdsQuery, usePlaceSearchQuery } from '../../queries/places';
import { useZurichDate } from '../../services/useZurichDate';
import { IconButton } from '../../ui/controls/IconButton';
import { SearchField } from '../../ui/controls/SearchField';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { Sheet } from '../../ui/layout/Sheet';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import { FilterChips } from './FilterChips';
import { countActiveFilters, EMPTY_FILTERS, type Area } from './model/placeFilters';
import { CantonPicker } from './near-me/CantonPicker';
import { useNearMe } from './near-me/useNearMe';
import { PlaceResultsView } from './PlaceResultsView';
import { useViewMode } from './useViewMode';

/** The search text, the filters and the view mode, with their controls. */
export function PlaceBrowser({ allPlaces }: { allPlaces: PlaceSummary[] }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const { viewMode, setViewMode, areTilesAvailable } = useViewMode(text.trim());
  const searchQuery = usePlaceSearchQuery(text);
  const today = useZurichDate();
  const openPlaceIdsQuery = useOpenPlaceIdsQuery(filters.isOpenToday ? today : null);

  function showAreaResults(area: Area): void {
    setText('');
    setFilters((current) => ({ ...current, area }));
    setViewMode('list');
  }

  const nearMe = useNearMe(allPlaces, (origin) => showAreaResults({ kind: 'nearby', origin }));
  const resetAction =
    countActiveFilters(filters) > 0
      ? { label: t('map.clearFilters'), onPress: () => setFilters(EMPTY_FILTERS) }
      : { label: t('common.clearSearch'), onPress: () => setText('') };

  return (
    <>
      <ContentColumn style={styles.controls}>
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField placeholder={t('map.searchPlaces')} value={text} onChangeText={setText} />
          </View>
          <View style={[styles.viewToggle, { backgroundColor: palette.surface }]}>
            {viewMode === 'map' ? (
              <IconButton
                label={t('map.showList')}
                icon={ListIcon}
                onPress={() => setViewMode('list')}
              />
            ) : (
              <IconButton
                label={t('map.showMap')}
                icon={MapIcon}
                onPress={() => setViewMode('map')}
              />
            )}
          </View>
        </View>
        <FilterChips
          filters={filters}
          isLocating={nearMe.isLocating}
          onChange={setFilters}
          onPressNearMe={() => void nearMe.requestPosition()}
        />
      </ContentColumn>
      <QueryContent query={searchQuery}>
        {(searchResult) => (
          <QueryContent query={openPlaceIdsQuery}>
            {({ openPlaceIds }) => (
              <PlaceResultsView
                allPlaces={allPlaces}
                openPlaceIds={openPlaceIds}
                searchResult={searchResult}
                hasSearchText={text.trim() !== ''}
                filters={filters}
                position={nearMe.position}
                viewMode={viewMode}
                areTilesAvailable={areTilesAvailable}
                resetAction={resetAction}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
      <Sheet
        title={t('map.chooseCanton')}
        isOpen={nearMe.isPickerOpen}
        onClose={nearMe.closePicker}
      >
        <CantonPicker
          failure={nearMe.failure}
          onSelect={(canton) => {
            nearMe.closePicker();
            showAreaResults({ kind: 'canton', canton });
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xxs, paddingBottom: spacing.xxs },
  searchRow: { flexDirection: 'row', gap: spacing.xs },
  searchField: { flex: 1 },
  viewToggle: { justifyContent: 'center' },
});

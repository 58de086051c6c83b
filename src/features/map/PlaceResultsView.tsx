import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../domain/catalogue/place';
import type { DevicePosition } from '../../services/location';
import type { PlaceSearchResult } from '../../storage/catalogue/search/searchPlaces';
import type { Action } from '../../ui/controls/action';
import { Notice } from '../../ui/feedback/Notice';
import { ResultSummary } from '../../ui/lists/ResultSummary';
import type { PlaceFilters } from './model/placeFilters';
import { PlaceList } from './PlaceList';
import { PlacesMap } from './PlacesMap';
import { usePlaceResults } from './usePlaceResults';
import type { ViewMode } from './useViewMode';

interface PlaceResultsViewProps {
  allPlaces: PlaceSummary[];
  searchResult: PlaceSearchResult;
  filters: PlaceFilters;
  position: DevicePosition | null;
  viewMode: ViewMode;
  areTilesAvailable: boolean;
  resetAction: Action;
}

/** The matching places, as a map or as a list. */
export function PlaceResultsView({
  allPlaces,
  searchResult,
  filters,
  position,
  viewMode,
  areTilesAvailable,
  resetAction,
}: PlaceResultsViewProps): ReactNode {
  const { t } = useTranslation();
  const results = usePlaceResults(allPlaces, searchResult.placeIds, filters);
  const { places, radiusKm } = results;
  const count = places.length;
  const countLabel = radiusKm
    ? t('map.nearbyCount', { count, radiusKm })
    : t('map.placeCount', { count });
  const summary = (
    <ResultSummary countLabel={countLabel} correctedText={searchResult.correctedText} />
  );
  const listHeader = (
    <>
      {!areTilesAvailable && <Notice message={t('map.tilesUnavailable')} />}
      {summary}
    </>
  );

  return (
    <View style={styles.container}>
      <PlacesMap
        isVisible={viewMode === 'map'}
        results={results}
        position={position}
        summary={summary}
        resetAction={resetAction}
      />
      {viewMode === 'list' && (
        <PlaceList
          places={places}
          position={position}
          header={listHeader}
          resetAction={resetAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SWITZERLAND_CENTER } from '../../domain/map/bounds';
import type { DevicePosition } from '../../services/location';
import type { Action } from '../../ui/controls/action';
import { PlaceList } from './PlaceList';
import { PlaceResultSummary } from './PlaceResultSummary';
import { PlacesMap } from './PlacesMap';
import { usePlaceResults, type PlaceResultInputs } from './usePlaceResults';
import type { ViewMode } from './useViewMode';

interface PlaceResultsViewProps extends PlaceResultInputs {
  hasSearchText: boolean;
  position: DevicePosition | null;
  viewMode: ViewMode;
  areTilesAvailable: boolean;
  resetAction: Action;
}

/** The matching places, as a map or as a list. */
export function PlaceResultsView({
  hasSearchText,
  position,
  viewMode,
  areTilesAvailable,
  resetAction,
  ...inputs
}: PlaceResultsViewProps): ReactNode {
  const results = usePlaceResults(inputs);
  const [mapCenter, setMapCenter] = useState(SWITZERLAND_CENTER);

  return (
    <View style={styles.container}>
      <PlacesMap
        isVisible={viewMode === 'map'}
        results={results}
        position={position}
        summary={<PlaceResultSummary results={results} filters={inputs.filters} />}
        resetAction={resetAction}
        onChangeCenter={setMapCenter}
      />
      {viewMode === 'list' && (
        <PlaceList
          results={results}
          filters={inputs.filters}
          hasSearchText={hasSearchText}
          position={position}
          mapCenter={mapCenter}
          areTilesAvailable={areTilesAvailable}
          resetAction={resetAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

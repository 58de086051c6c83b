import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { reorderStops, type PlanEdit } from '../../domain/library/planEdits';
import type { PlaceStop } from '../../domain/planning/schedule';
import { TRAVEL_SPEED_KMH } from '../../domain/planning/travel';
import { formatDistance } from '../../i18n/placeLabels';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { findShortestOrder, getRouteLengthKm } from './model/shortestOrder';

/** The first stop is fixed, so fewer stops have only one order. */
const MIN_REORDERABLE_STOP_COUNT = 3;

interface RouteSummaryProps {
  stops: PlaceStop[];
  /** Reports its own failure in an alert. */
  onSaveEdit: (edit: PlanEdit) => Promise<void>;
}

/** States how the times are estimated, and offers the shortest order. */
export function RouteSummary({ stops, onSaveEdit }: RouteSummaryProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dialogs } = useServices();
  const points = stops.map(({ id, place }) => ({ stopId: id, lat: place.lat, lon: place.lon }));
  const travelNote = t('dayPlanner.travelNote', {
    distance: formatDistance(getRouteLengthKm(points), language),
    speedKmh: TRAVEL_SPEED_KMH,
  });

  function applyShortestOrder(): void {
    const orderedPoints = findShortestOrder(points);
    if (orderedPoints.every((point, index) => point === points[index])) {
      dialogs.showToast(t('dayPlanner.noShorterOrder'));
      return;
    }
    onSaveEdit(reorderStops(orderedPoints.map((point) => point.stopId))).then(
      () => dialogs.showToast(t('dayPlanner.reordered')),
      () => undefined,
    );
  }

  return (
    <View style={styles.summary}>
      <Text variant="caption" colour="textSecondary">
        {t('dayPlanner.timeZoneNote')}
        {stops.length > 1 && ` ${travelNote}`}
      </Text>
      {stops.length >= MIN_REORDERABLE_STOP_COUNT && (
        <>
          <Button label={t('dayPlanner.shortestOrder')} icon={Route} onPress={applyShortestOrder} />
          <Text variant="caption" colour="textSecondary">
            {t('dayPlanner.shortestOrderNote')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, marginTop: spacing.md },
});

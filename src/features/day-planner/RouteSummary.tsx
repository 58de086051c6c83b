import { useMutation } from '@tanstack/react-query';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOfferUndo } from '../../components/undo/useOfferUndo';
import type { DayPlanInput } from '../../domain/library/dayPlan';
import { reorderStops, restoreStopOrder, type PlanEdit } from '../../domain/library/planEdits';
import { getRouteLengthKm, listScheduledLegs, type Schedule } from '../../domain/planning/schedule';
import { TRAVEL_SPEED_KMH } from '../../domain/planning/travel';
import { formatDistance } from '../../i18n/placeLabels';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/Button';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { findShortestRoute, listMovableStops } from './model/shortestRoute';

interface RouteSummaryProps {
  plan: DayPlanInput;
  schedule: Schedule;
  /** Reports its own failure in an alert. */
  onSaveEdit: (edit: PlanEdit) => Promise<void>;
}

/** States where the times and hours come from, and offers the shortest route. */
export function RouteSummary({ plan, schedule, onSaveEdit }: RouteSummaryProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dialogs } = useServices();
  const offerUndo = useOfferUndo();
  const reordering = useMutation({
    async mutationFn() {
      const stopIds = await findShortestRoute(plan, schedule);
      if (!stopIds) return dialogs.showToast(t('dayPlanner.noShorterRoute'));
      await onSaveEdit(reorderStops(stopIds));
      offerUndo({
        message: t('dayPlanner.reordered'),
        undoChange: () => onSaveEdit(restoreStopOrder(plan)),
      });
    },
    meta: { suppressesErrorAlert: true },
  });
  const lengthKm = getRouteLengthKm(schedule);
  const isReorderable = listMovableStops(plan, schedule).length > 1;
  const hasEstimate = listScheduledLegs(schedule).some((leg) => leg.isEstimate);
  const sentences = [
    lengthKm > 0 &&
      t(hasEstimate ? 'dayPlanner.estimatedRouteLength' : 'dayPlanner.routeLength', {
        distance: formatDistance(lengthKm, language),
        speedKmh: TRAVEL_SPEED_KMH,
      }),
    lengthKm > 0 && t('dayPlanner.leg.hint'),
    t('dayPlanner.timeZoneNote'),
    schedule.stops.some((stop) => stop.place?.openingHours) && t('dayPlanner.hours.credit'),
  ];

  return (
    <Section
      title={t('dayPlanner.route')}
      footnote={isReorderable ? t('dayPlanner.shortestRouteNote') : undefined}
    >
      <Text variant="caption" colour="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </Text>
      {isReorderable && (
        <Button
          label={t('dayPlanner.shortestRoute')}
          icon={Route}
          isBusy={reordering.isPending}
          onPress={reordering.mutate}
          style={styles.button}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});

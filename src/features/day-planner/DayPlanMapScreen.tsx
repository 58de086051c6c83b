import type { StaticScreenProps } from '@react-navigation/native';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteMap } from '../../components/map/RouteMap';
import { PlaceRow } from '../../components/place/PlaceRow';
import type { Place } from '../../domain/catalogue/place';
import type { DayPlan, EndpointRole, PlanEndpoint } from '../../domain/library/dayPlan';
import { buildSchedule, listPlaceStops } from '../../domain/planning/schedule';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { formatPlanTitle, formatZurichTime } from '../../i18n/planLabels';
import { Icon } from '../../ui/Icon';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { DayPlanContent } from './DayPlanContent';

interface EndpointLineProps {
  endpointRole: EndpointRole;
  endpoint: PlanEndpoint | null;
  time: Date;
}

function EndpointLine({ endpointRole, endpoint, time }: EndpointLineProps): ReactNode {
  const { t } = useTranslation();
  if (!endpoint) return null;
  return (
    <View style={styles.endpoint}>
      <Icon icon={TrainFront} colour="textSecondary" />
      <Text colour="textSecondary" style={styles.endpointText}>
        {`${t(`dayPlanner.${endpointRole}.label`)} ${formatZurichTime(time)} · ${endpoint.name}`}
      </Text>
    </View>
  );
}

function PlanMap({ plan, places }: { plan: DayPlan; places: Place[] }): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const schedule = useMemo(() => buildSchedule(plan, places), [plan, places]);
  const stops = useMemo(() => listPlaceStops(schedule), [schedule]);
  const stopPlaces = useMemo(() => stops.map((stop) => stop.place), [stops]);

  return (
    <>
      <RouteMap
        places={stopPlaces}
        origin={plan.origin}
        destination={plan.destination}
        onPressPlace={openPlace}
        style={styles.map}
      />
      <View style={styles.legend}>
        <ScrollScreen>
          <ScreenTitle title={formatPlanTitle(plan, t)} variant="title" />
          <EndpointLine endpointRole="origin" endpoint={plan.origin} time={schedule.start} />
          {stops.map(({ id, place, start }, index) => (
            <PlaceRow
              key={id}
              place={place}
              leading={
                <Text variant="title" style={styles.stopNumber}>
                  {index + 1}
                </Text>
              }
              detail={formatZurichTime(start)}
              onPress={() => openPlace(place.id)}
            />
          ))}
          <EndpointLine
            endpointRole="destination"
            endpoint={plan.destination}
            time={schedule.end}
          />
        </ScrollScreen>
      </View>
    </>
  );
}

export function DayPlanMapScreen({ route }: StaticScreenProps<{ planId: string }>): ReactNode {
  return (
    <DayPlanContent planId={route.params.planId}>
      {(plan, places) => <PlanMap plan={plan} places={places} />}
    </DayPlanContent>
  );
}

const styles = StyleSheet.create({
  // Yoga adds the flex share to the map's own `minHeight`.
  map: { flex: 3, minHeight: 0 },
  legend: { flex: 2, paddingTop: spacing.md },
  endpoint: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  endpointText: { flex: 1, marginLeft: spacing.xs },
  stopNumber: { minWidth: spacing.xl },
});

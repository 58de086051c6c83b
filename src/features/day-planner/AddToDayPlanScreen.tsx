import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderActions } from '../../components/HeaderActions';
import { QueryContent } from '../../components/states/QueryContent';
import type { PlaceSummary } from '../../domain/catalogue/place';
import type { DayPlanInput } from '../../domain/library/dayPlan';
import { appendStop, createStop, isPlanFull } from '../../domain/library/planEdits';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useNavigationGuard } from '../../hooks/useNavigationGuard';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { loadNextPage } from '../../queries/catalogueQuery';
import {
  useCreateDayPlanMutation,
  useDayPlansQuery,
  useUpdateDayPlanMutation,
} from '../../queries/dayPlans';
import { usePlaceQuery } from '../../queries/places';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { Icon } from '../../ui/Icon';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/lists/List';
import { PlanRow } from './PlanRow';

interface PlanPickerProps {
  place: PlaceSummary;
  plans: DayPlanInput[];
  onEndReached: () => void;
}

function PlanPicker({ place, plans, onEndReached }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { device, dialogs } = useServices();
  const { mutateAsync: createPlan } = useCreateDayPlanMutation();
  const { mutateAsync: updatePlan } = useUpdateDayPlanMutation();
  const guardWrite = useWriteGuard();
  const guardNavigation = useNavigationGuard();

  /** Each write closes this screen, so a tap during the transition must not start another. */
  function saveAndNavigate<Result>(
    write: () => Promise<Result>,
    navigate: (result: Result) => void,
  ): void {
    guardNavigation(() => guardWrite(write, (result) => guardNavigation(() => navigate(result))));
  }

  function addToNewPlan(): void {
    saveAndNavigate(
      () => createPlan({ title: '', stops: [{ placeId: place.id }] }),
      (planId) => navigation.dispatch(StackActions.replace('DayPlan', { planId })),
    );
  }

  function handleStopAdded(): void {
    dialogs.showToast(t('dayPlanner.added'));
    closeScreen();
  }

  function addToPlan(planId: string): void {
    const edit = appendStop(createStop(device.createUuid(), place.id));
    saveAndNavigate(() => updatePlan({ planId, edit }), handleStopAdded);
  }

  function getStatusLabel(plan: DayPlanInput): string | undefined {
    if (isPlanFull(plan)) return t('dayPlanner.full');
    const hasPlace = plan.stops.some((stop) => stop.placeId === place.id);
    return hasPlace ? t('dayPlanner.alreadyIncluded') : undefined;
  }

  return (
    <List
      data={plans}
      onEndReached={onEndReached}
      keyExtractor={(plan) => plan.id}
      renderItem={({ item }) => (
        <PlanRow
          plan={item}
          statusLabel={getStatusLabel(item)}
          indicator={<Icon icon={Plus} />}
          disabled={isPlanFull(item)}
          onPress={() => addToPlan(item.id)}
        />
      )}
      ListHeaderComponent={
        <>
          <ScreenTitle title={t('place.addToDayPlan')} subtitle={place.name} />
          <Button label={t('dayPlanner.create')} variant="primary" onPress={addToNewPlan} />
          {plans.length > 0 && <Section title={t('dayPlanner.existingPlans')} />}
        </>
      }
    />
  );
}

export function AddToDayPlanScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const placeQuery = usePlaceQuery(route.params.placeId);
  const plansQuery = useDayPlansQuery();

  return (
    <>
      <HeaderActions>
        <IconButton label={t('common.close')} icon={X} onPress={closeScreen} />
      </HeaderActions>
      <QueryContent query={placeQuery}>
        {(place) => (
          <QueryContent query={plansQuery}>
            {(plans) => (
              <PlanPicker
                key={place.id}
                place={place}
                plans={plans}
                onEndReached={() => loadNextPage(plansQuery)}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </>
  );
}

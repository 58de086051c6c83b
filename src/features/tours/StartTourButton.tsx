import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateDayPlanMutation } from '../../queries/dayPlans';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';

interface StartTourButtonProps {
  title: string;
  placeIds: string[];
}

export function StartTourButton({ title, placeIds }: StartTourButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  const { mutate: createDayPlan, isPending } = useCreateDayPlanMutation();
  // Both taps of a double tap use this id, so they create one plan.
  const [planId, setPlanId] = useState(() => device.createUuid());

  function openDayPlan(): void {
    setPlanId(device.createUuid());
    navigation.navigate('DayPlan', { planId });
  }

  return (
    <Button
      variant="primary"
      label={t('tours.startAsDayPlan')}
      isBusy={isPending}
      isDisabled={placeIds.length === 0}
      onPress={() => createDayPlan({ planId, title, placeIds }, { onSuccess: openDayPlan })}
    />
  );
}

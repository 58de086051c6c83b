import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCreateDayPlanMutation } from '../queries/dayPlans';
import { useServices } from '../services/services';

interface DayPlanStarter {
  /** Creates a plan and opens it. */
  startDayPlan: (content: { title: string; placeIds: string[] }) => void;
  isPending: boolean;
}

export function useStartDayPlan(): DayPlanStarter {
  const navigation = useNavigation();
  const { device } = useServices();
  const { mutate: createDayPlan, isPending } = useCreateDayPlanMutation();
  // Both taps of a double tap use this id, so they create one plan.
  const [planId, setPlanId] = useState(() => device.createUuid());

  function openDayPlan(): void {
    setPlanId(device.createUuid());
    navigation.navigate('DayPlan', { planId });
  }

  return {
    startDayPlan: (content) => createDayPlan({ planId, ...content }, { onSuccess: openDayPlan }),
    isPending,
  };
}

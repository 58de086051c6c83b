import { useNavigation } from '@react-navigation/native';

import { useCreateDayPlanMutation } from '../queries/dayPlans';
import { useServices } from '../services/services';
import { useNavigationGuard } from './useNavigationGuard';
import { useWriteGuard } from './useWriteGuard';

interface DayPlanStarter {
  /** Creates a plan and opens it. */
  startDayPlan: (content: { title: string; placeIds: string[] }) => void;
  isPending: boolean;
}

export function useStartDayPlan(): DayPlanStarter {
  const navigation = useNavigation();
  const guardNavigation = useNavigationGuard();
  const { device } = useServices();
  const { mutateAsync: createDayPlan, isPending } = useCreateDayPlanMutation();
  const guardWrite = useWriteGuard();

  return {
    startDayPlan(content) {
      const planId = device.createUuid();
      void guardWrite(
        () => createDayPlan({ planId, ...content }),
        () => guardNavigation(() => navigation.navigate('DayPlan', { planId })),
      );
    },
    isPending,
  };
}

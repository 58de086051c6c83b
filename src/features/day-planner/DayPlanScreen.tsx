import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DayPlanContent } from './DayPlanContent';
import { PlanEditor } from './PlanEditor';

export function DayPlanScreen({ route }: StaticScreenProps<{ planId: string }>): ReactNode {
  return (
    <DayPlanContent planId={route.params.planId}>
      {(plan, places) => <PlanEditor key={plan.id} plan={plan} places={places} />}
    </DayPlanContent>
  );
}

import { AddToDayPlanScreen } from '../features/day-planner/AddToDayPlanScreen';
import { DayPlanMapScreen } from '../features/day-planner/DayPlanMapScreen';
import { DayPlanScreen } from '../features/day-planner/DayPlanScreen';
import { DayPlansScreen } from '../features/day-planner/DayPlansScreen';

export const plannerScreens = {
  DayPlans: { screen: DayPlansScreen, linking: 'day-plans' },
  DayPlan: { screen: DayPlanScreen, linking: 'day-plans/:planId' },
  DayPlanMap: { screen: DayPlanMapScreen, linking: 'day-plans/:planId/map' },
  AddToDayPlan: {
    screen: AddToDayPlanScreen,
    linking: 'place/:placeId/add',
    options: { presentation: 'modal' } as const,
  },
};

import {
  buildStops,
  buildThreeStopPlan,
  PLAN_PLACES,
} from '../../../../test/builders/dayPlanFixtures';
import { buildBreak } from '../../../../test/builders/libraryBuilders';
import { buildSchedule } from '../../../domain/planning/schedule';
import { findLunchIndex } from './lunchIndex';

it.each([
  ['follows the stop that ends at 12:15', buildStops(1, 2, 3), 2],
  ['is null for a plan that ends at 10:30', buildStops(1), null],
  ['is null for a plan with a lunch break', [...buildStops(1, 2), buildBreak()], null],
])('the lunch index %s', (_, stops, expectedIndex) => {
  const schedule = buildSchedule(buildThreeStopPlan({ stops }), PLAN_PLACES);

  expect(findLunchIndex(schedule)).toBe(expectedIndex);
});

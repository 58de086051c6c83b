import { buildThreeStopPlan, PLAN_PLACES } from '../../test/builders/dayPlanFixtures';
import { buildEndpoint } from '../../test/builders/libraryBuilders';
import { buildSchedule } from '../domain/planning/schedule';
import { createI18n } from './createI18n';
import { formatPlanProgress } from './planLabels';

it.each([
  ['07:00', 'Next at 09:00: Burg Eins'],
  ['09:30', 'Next at 10:45: Burg Zwei'],
  ['13:00', 'Until 14:00: Burg Drei'],
  ['14:10', 'Next at 15:00: Seedorf, Post'],
  ['15:00', 'No more stops today'],
])('formats the progress of a plan at %s as "%s"', (time, expectedText) => {
  const plan = buildThreeStopPlan({
    destination: buildEndpoint(),
    legDurations: [{ fromId: 'stop-3', toId: 'endpoint-8500001', durationMin: 60 }],
  });
  const now = new Date(`2027-05-15T${time}+02:00`);

  const text = formatPlanProgress(buildSchedule(plan, PLAN_PLACES), now, createI18n('en').t);

  expect(text).toBe(expectedText);
});

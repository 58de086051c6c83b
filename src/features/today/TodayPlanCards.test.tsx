import { screen } from '@testing-library/react-native';

import { buildThreeStopPlan } from '../../../test/builders/dayPlanFixtures';
import { renderWithPlans } from '../../../test/controls/dayPlanControls';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { pressControl } from '../../../test/renderApp';
import { addDays, getZurichDate } from '../../domain/time/zurichTime';

const TODAY = getZurichDate(createFakeClock().getCurrentTime());

beforeEach(() =>
  renderWithPlans('today', [
    buildThreeStopPlan({ title: 'Castles', date: TODAY, startMinuteOfDay: 18 * 60 }),
    buildThreeStopPlan({ id: 'plan-2', title: 'Museums', date: addDays(TODAY, 1) }),
  ]),
);

it('shows only today’s plan, with its next stop', async () => {
  await screen.findByText('Next at 18:00: Burg Eins');

  expect(screen.getByText(/^Today: /)).toHaveTextContent('Today: Castles');
});

it('opens the plan', async () => {
  await pressControl(/^Today: Castles/);

  expect(await screen.findByRole('heading', { name: 'Castles' })).toBeOnTheScreen();
});

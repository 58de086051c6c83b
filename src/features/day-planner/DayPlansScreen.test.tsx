import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../test/builders/catalogueBuilders';
import { buildStops, buildThreeStopPlan } from '../../../test/builders/dayPlanFixtures';
import { renderWithPlans } from '../../../test/controls/dayPlanControls';
import { doubleTapControl } from '../../../test/controls/libraryControls';
import { pressControl } from '../../../test/renderApp';
import { listDayPlans } from '../../storage/library/dayPlanRepository';

describe('Day plans', () => {
  it('opens only one new plan on a double tap', async () => {
    const { library } = await renderWithPlans('day-plans', []);

    await doubleTapControl('New day plan');

    expect(await screen.findByRole('heading', { name: 'No stops yet' })).toBeOnTheScreen();
    expect(await listDayPlans(library)).toMatchObject([{ date: '2027-01-08', stops: [] }]);
  });

  it('lists a plan with its date and its stops', async () => {
    await renderWithPlans('day-plans', [buildThreeStopPlan({ stops: buildStops(2, 1) })]);

    const row = await screen.findByRole('button', { name: /Burg Zwei, Burg Eins/ });

    expect(row).toHaveTextContent(/15 May 2027\s2 stops/);
  });

  it('names a stop that was saved under a merged id', async () => {
    const places = [buildPlace({ id: 'kgs-1', mergedIds: ['kgs-2'], name: 'Burg Eins' })];

    await renderWithPlans('day-plans', [buildThreeStopPlan({ stops: buildStops(2) })], { places });

    expect(await screen.findByRole('button', { name: /Burg Eins/ })).toBeOnTheScreen();
  });

  it('opens one of several plans', async () => {
    const plans = [buildThreeStopPlan(), buildThreeStopPlan({ id: 'plan-2', title: 'Autumn' })];
    await renderWithPlans('day-plans', plans);

    await pressControl(/^Autumn/);

    expect(await screen.findByRole('heading', { name: 'Autumn' })).toBeOnTheScreen();
  });

  it('no longer lists a plan after its deletion', async () => {
    await renderWithPlans('day-plans', [buildThreeStopPlan({ title: 'Autumn' })]);
    await pressControl(/^Autumn/);

    await pressControl('Delete plan');

    expect(await screen.findByRole('heading', { name: 'No day plans yet' })).toBeOnTheScreen();
  });
});

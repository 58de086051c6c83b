import { screen, waitFor } from '@testing-library/react-native';

import { buildStops, buildThreeStopPlan } from '../../../test/builders/dayPlanFixtures';
import { buildStop } from '../../../test/builders/libraryBuilders';
import { getStopNames, renderWithPlans } from '../../../test/controls/dayPlanControls';
import { doubleTapControl } from '../../../test/controls/libraryControls';
import { pressControl } from '../../../test/renderApp';
import { listDayPlans } from '../../storage/library/dayPlanRepository';

async function openFromPlace(plans) {
  const context = await renderWithPlans('place/kgs-2', plans);
  await pressControl('Add to day plan');
  return context;
}

describe('Add to day plan', () => {
  it('opens a new plan with the place', async () => {
    await openFromPlace([]);

    await pressControl('New day plan');

    await waitFor(() => expect(getStopNames()).toEqual(['Burg Zwei']));
  });

  it('creates one plan on a double tap', async () => {
    const { library } = await openFromPlace([]);

    await doubleTapControl('New day plan');

    await screen.findByLabelText('Start time');
    expect(await listDayPlans(library)).toHaveLength(1);
  });

  it('appends the place to an existing plan', async () => {
    const { library } = await openFromPlace([
      buildThreeStopPlan({ title: 'Autumn', stops: buildStops(1) }),
    ]);

    await pressControl(/^Autumn/);

    await screen.findByRole('heading', { name: 'Burg Zwei' });
    expect(await listDayPlans(library)).toMatchObject([
      { stops: [{ placeId: 'kgs-1' }, { placeId: 'kgs-2' }] },
    ]);
  });

  it('appends one stop on a double tap', async () => {
    const { library } = await openFromPlace([
      buildThreeStopPlan({ title: 'Autumn', stops: buildStops(1) }),
    ]);

    await doubleTapControl(/^Autumn/);

    await screen.findByRole('heading', { name: 'Burg Zwei' });
    expect((await listDayPlans(library))[0].stops).toHaveLength(2);
  });

  it('closes after the addition', async () => {
    await openFromPlace([buildThreeStopPlan({ title: 'Autumn', stops: [] })]);

    await pressControl(/^Autumn/);

    await waitFor(() => expect(screen.queryByText('Your day plans')).not.toBeOnTheScreen());
  });

  it('confirms the addition with a toast', async () => {
    const { dialogs } = await openFromPlace([buildThreeStopPlan({ title: 'Autumn', stops: [] })]);

    await pressControl(/^Autumn/);

    await waitFor(() => expect(dialogs.showToast).toHaveBeenCalledWith('Added to day plan'));
  });

  it('marks a plan that already includes the place', async () => {
    await openFromPlace([buildThreeStopPlan()]);

    expect(
      await screen.findByRole('button', { name: /Already includes this place/ }),
    ).toBeEnabled();
  });

  it('disables a full plan', async () => {
    const stops = Array.from({ length: 20 }, (_, index) => buildStop({ id: `stop-${index}` }));

    await openFromPlace([buildThreeStopPlan({ stops })]);

    expect(await screen.findByRole('button', { name: /This day plan is full/ })).toBeDisabled();
  });
});

import { screen } from '@testing-library/react-native';

import type { PortableDayPlan } from '../../src/domain/library/dayPlan';
import { upsertDayPlans } from '../../src/storage/library/dayPlanRepository';
import { openLibrary } from '../../src/storage/library/openLibrary';
import { buildThreeStopPlan, PLAN_PLACES } from '../builders/dayPlanFixtures';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeSnapshotOptions } from '../fakes/fakeSnapshot';
import { pressControl, renderApp } from '../renderApp';

/** Launches the app at `link`, with `plans` in its library and `PLAN_PLACES` in its catalogue. */
export async function renderWithPlans(
  link: string,
  plans: PortableDayPlan[],
  catalogue: FakeSnapshotOptions = {},
) {
  const services = createFakeServices({ places: PLAN_PLACES, ...catalogue });
  const library = await openLibrary(services.sqliteDriver);
  await upsertDayPlans(library, plans);
  await renderApp({ services, link });
  return { ...services, library };
}

export async function renderDayPlan(
  overrides: Partial<PortableDayPlan> = {},
  catalogue: FakeSnapshotOptions = {},
) {
  const context = await renderWithPlans(
    'day-plans/plan-1',
    [buildThreeStopPlan(overrides)],
    catalogue,
  );
  await screen.findByLabelText('Start time');
  return context;
}

/** Presses the export button, and waits for the confirmation. */
export async function exportToCalendar() {
  await pressControl(/^Add selected to calendar/);
  await screen.findByText(/saved in/);
}

export function getStopNames() {
  return screen
    .queryAllByLabelText(/^Reorder: /)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).replace('Reorder: ', ''));
}

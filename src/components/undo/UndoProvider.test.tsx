import { screen, waitFor } from '@testing-library/react-native';

import { buildDayPlan, buildExhibition, buildStop } from '../../../test/builders/libraryBuilders';
import { renderWithLibrary } from '../../../test/controls/libraryControls';
import { simulateFullDisk } from '../../../test/database/simulateFullDisk';
import { pressControl } from '../../../test/renderApp';
import { listDayPlans } from '../../storage/library/dayPlanRepository';
import { listExhibitions } from '../../storage/library/exhibitionRepository';

// The row of a record that the catalogue lacks shows its Remove button without being expanded.
const workIds = ['nb-1', 'missing', 'nb-2'];
const workNotes = [{ workId: 'missing', note: 'The first snow' }];

function renderExhibition(overrides = {}) {
  return renderWithLibrary('library/exhibitions/exhibition-1', {
    exhibitions: [buildExhibition({ workIds, workNotes, ...overrides })],
  });
}

async function undoRemoval() {
  await pressControl('Undo');
  await waitFor(() => expect(screen.queryByText('Undo')).toBeNull());
}

it('restores a removed work at its index, with its note', async () => {
  const { library } = await renderExhibition();
  await pressControl('Remove');

  await undoRemoval();

  expect(await listExhibitions(library)).toMatchObject([{ workIds, workNotes }]);
});

it('restores a removed stop at its index, with its note and its leg', async () => {
  const stops = [buildStop({ id: 'stop-0', placeId: 'missing', note: 'Booked' }), buildStop()];
  const legDurations = [{ fromId: 'stop-0', toId: 'stop-1', durationMin: 25 }];
  const { library } = await renderWithLibrary('day-plans/plan-1', {
    dayPlans: [buildDayPlan({ stops, legDurations })],
  });
  await pressControl('Remove');

  await undoRemoval();

  expect(await listDayPlans(library)).toMatchObject([{ stops, legDurations }]);
});

it('offers no undo for a work without a note', async () => {
  await renderExhibition({ workNotes: [] });

  await pressControl('Remove');

  await waitFor(() => expect(screen.queryByText('No longer available')).toBeNull());
  expect(screen.queryByText('Undo')).toBeNull();
});

it('keeps the offer when the undo cannot be saved', async () => {
  const { dialogs, library } = await renderExhibition();
  await pressControl('Remove');
  await screen.findByText('Undo');
  await simulateFullDisk(library);

  await pressControl('Undo');

  await waitFor(() => expect(dialogs.showAlert).toHaveBeenCalledTimes(1));
  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';

import { buildStops } from '../../../test/builders/dayPlanFixtures';
import { buildStop } from '../../../test/builders/libraryBuilders';
import { exportToCalendar, renderDayPlan } from '../../../test/controls/dayPlanControls';
import { doubleTapControl } from '../../../test/controls/libraryControls';
import { enterText, pressControl } from '../../../test/renderApp';
import { listDayPlans } from '../../storage/library/dayPlanRepository';

describe('exporting', () => {
  it('does not request permission before the button is pressed', async () => {
    const { calendar } = await renderDayPlan();

    expect(calendar.requestPermission).not.toHaveBeenCalled();
  });

  it('is disabled when no stop is checked or exported', async () => {
    await renderDayPlan({ stops: [buildStop({ selected: false })] });

    expect(screen.getByRole('button', { name: 'Add selected to calendar (0)' })).toBeDisabled();
  });

  it('links to the system settings when permission is denied', async () => {
    const { calendar, device } = await renderDayPlan();
    calendar.requestPermission.mockResolvedValue(false);

    await pressControl(/^Add selected/);
    await pressControl('Open system settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/no access to your calendar/);
    expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a failure', async () => {
    const { calendar } = await renderDayPlan();
    calendar.createEvent.mockRejectedValueOnce(new Error('E_EVENT_NOT_SAVED'));

    await pressControl(/^Add selected/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/could not be fully updated/);
  });

  it('succeeds once a denied permission is granted', async () => {
    const { calendar } = await renderDayPlan();
    calendar.requestPermission.mockResolvedValueOnce(false);
    await pressControl(/^Add selected/);
    await screen.findByRole('alert');

    await pressControl(/^Add selected/);

    expect(await screen.findByText('3 events saved in “Home”.')).toBeOnTheScreen();
  });

  it('runs once after a double tap', async () => {
    const { calendar } = await renderDayPlan();

    await doubleTapControl(/^Add selected/);

    await screen.findByText(/saved in/);
    expect(calendar.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('shows that the calendar is up to date', async () => {
    await renderDayPlan();

    await exportToCalendar();

    expect(screen.getByText('Your calendar is up to date.')).toBeOnTheScreen();
  });

  it('offers an update when the date changes', async () => {
    await renderDayPlan();
    await exportToCalendar();

    await enterText('Date', '2027-05-29');

    expect(await screen.findByText('Your calendar is out of date.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Update calendar' })).toBeEnabled();
  });

  it('clears the confirmation when the plan changes', async () => {
    await renderDayPlan();
    await exportToCalendar();

    await enterText('Start time', '10:00');

    await screen.findByLabelText('10:00 to 11:30');
    expect(screen.queryByText(/saved in/)).not.toBeOnTheScreen();
  });
});

describe('the event of a stop unchecked since the export', () => {
  it.each([
    ['deleted when the user agrees', true, /1 event deleted/, ['Burg Eins']],
    ['kept when the user declines', false, /1 earlier event left/, ['Burg Eins', 'Burg Zwei']],
  ])('is %s', async (_, isConfirmed, expectedMessage, expectedTitles) => {
    const { calendar, dialogs } = await renderDayPlan({ stops: buildStops(1, 2) });
    await exportToCalendar();
    await pressControl(/Burg Zwei/, 'checkbox');
    dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

    await pressControl('Update calendar');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(calendar.getEventTitles()).toEqual(expectedTitles);
  });

  it('can be deleted when no stop is checked any more', async () => {
    const { calendar } = await renderDayPlan({ stops: buildStops(1) });
    await exportToCalendar();
    await pressControl(/Burg Eins/, 'checkbox');

    await pressControl('Remove from calendar');

    expect(await screen.findByText('1 event deleted.')).toBeOnTheScreen();
    expect(calendar.getAllEvents()).toEqual([]);
  });
});

it('offers to delete the event of the last stop after the stop is removed', async () => {
  const { calendar } = await renderDayPlan({ stops: buildStops(1) });
  await exportToCalendar();
  await pressControl(/^Burg Eins/);
  await pressControl('Remove');

  await pressControl('Remove from calendar');

  expect(await screen.findByText('1 event deleted.')).toBeOnTheScreen();
  expect(calendar.getAllEvents()).toEqual([]);
});

describe('deleting a plan', () => {
  it('needs no calendar permission when the plan was never exported', async () => {
    const { calendar, library } = await renderDayPlan();

    await pressControl('Delete plan');

    await waitFor(async () => expect(await listDayPlans(library)).toEqual([]));
    expect(calendar.requestPermission).not.toHaveBeenCalled();
  });

  it('keeps the plan when the user cancels', async () => {
    const { dialogs, library } = await renderDayPlan();
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl('Delete plan');

    expect(await listDayPlans(library)).toHaveLength(1);
  });

  it.each([
    ['deletes its events when the user agrees', true, 0],
    ['keeps its events when the user declines', false, 3],
  ])('%s', async (_, deletesEvents, expectedEventCount) => {
    const { calendar, dialogs, library } = await renderDayPlan();
    await exportToCalendar();
    dialogs.requestConfirmation.mockResolvedValueOnce(true).mockResolvedValueOnce(deletesEvents);

    await pressControl('Delete plan');

    await waitFor(async () => expect(await listDayPlans(library)).toEqual([]));
    expect(calendar.getAllEvents()).toHaveLength(expectedEventCount);
  });

  it('deletes events whose ids a backup has not restored', async () => {
    const { calendar, library } = await renderDayPlan();
    await exportToCalendar();
    await library.execute('DELETE FROM stop_events');

    await pressControl('Delete plan');

    await waitFor(() => expect(calendar.getAllEvents()).toEqual([]));
  });

  it('keeps the plan when its events cannot be deleted', async () => {
    const { calendar, library } = await renderDayPlan();
    await exportToCalendar();
    calendar.requestPermission.mockResolvedValue(false);

    await pressControl('Delete plan');

    expect(await screen.findByRole('alert')).toHaveTextContent(/no access to your calendar/);
    expect(await listDayPlans(library)).toHaveLength(1);
  });
});

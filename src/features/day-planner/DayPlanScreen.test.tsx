import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlace, buildWork } from '../../../test/builders/catalogueBuilders';
import { buildStops } from '../../../test/builders/dayPlanFixtures';
import { buildStop } from '../../../test/builders/libraryBuilders';
import {
  getStopNames,
  renderDayPlan,
  renderWithPlans,
} from '../../../test/controls/dayPlanControls';
import { doubleTapControl } from '../../../test/controls/libraryControls';
import { simulateFullDisk } from '../../../test/database/simulateFullDisk';
import { enterText, pressControl } from '../../../test/renderApp';
import { getDayPlan } from '../../storage/library/dayPlanRepository';
import { addWishlistItem } from '../../storage/library/wishlistRepository';

afterEach(() => act(async () => onlineManager.setOnline(true)));

describe('the timeline', () => {
  it('labels travel as a straight-line estimate', async () => {
    await renderDayPlan();

    expect(screen.getAllByText('10 km · about 15 min')).toHaveLength(2);
    expect(screen.getByText(/20 km in a straight line, estimated at 40 km\/h/)).toBeOnTheScreen();
  });

  it('names no speed when every leg has its own duration', async () => {
    const legDurations = [{ fromId: 'stop-1', toId: 'stop-2', durationMin: 30 }];

    await renderDayPlan({ stops: buildStops(1, 2), legDurations });

    expect(screen.getByText(/^10 km in a straight line\. /)).toBeOnTheScreen();
  });

  it('shows a notice when a plan passes midnight', async () => {
    await renderDayPlan();

    await enterText('Start time', '20:00');

    expect(await screen.findByText(/past midnight. It ends on 16 May at 01:00/)).toBeOnTheScreen();
    expect(screen.getByLabelText('23:30 to 01:00 on day 2')).toBeOnTheScreen();
  });

  it('shows a notice when the clocks change during a plan', async () => {
    await renderDayPlan({ startMinuteOfDay: 60 });

    await enterText('Date', '2027-03-28');

    expect(await screen.findByText(/The clocks change/)).toBeOnTheScreen();
    expect(screen.getByLabelText('01:00 to 03:30')).toBeOnTheScreen();
  });

  it('shows the works pictured near the stops', async () => {
    await renderDayPlan();

    expect(await screen.findByRole('heading', { name: 'Pictured nearby' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Testberg, Schloss/ })).toBeOnTheScreen();
  });

  it('omits a nearby work without a local image while offline', async () => {
    const works = [
      buildWork({ id: 'nb-1', title: 'Bundled view', placeId: 'kgs-1', bundled: true }),
      buildWork({ id: 'nb-2', title: 'Remote view', placeId: 'kgs-1', bundled: false }),
    ];
    onlineManager.setOnline(false);

    await renderDayPlan({}, { works });

    await screen.findByRole('button', { name: /^Bundled view/ });
    expect(screen.queryByRole('button', { name: /^Remote view/ })).not.toBeOnTheScreen();
  });

  it('opens a map with a numbered list of the stops', async () => {
    await renderDayPlan({ stops: buildStops(3, 1) });

    await pressControl('Show on the map');

    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /09:00/ })).toHaveTextContent(/^1Burg Drei/);
    expect(screen.getByRole('button', { name: /11:00/ })).toHaveTextContent(/^2Burg Eins/);
  });

  it('opens the place of a stop', async () => {
    await renderDayPlan();

    await pressControl(/^Burg Zwei/);
    await pressControl(/^View place/);

    expect(await screen.findByRole('heading', { name: 'Burg Zwei' })).toBeOnTheScreen();
  });

  it('shows "No longer available" for an unknown plan', async () => {
    await renderWithPlans('day-plans/unknown', []);

    expect(await screen.findByRole('heading', { name: 'No longer available' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('shifts the later stops when a visit is extended', async () => {
    await renderDayPlan();

    await pressControl(/^Burg Eins/);
    await pressControl('Extend the visit');

    expect(await screen.findByLabelText('09:00 to 10:45')).toBeOnTheScreen();
    expect(screen.getByLabelText('12:45 to 14:15')).toBeOnTheScreen();
  });

  it('saves every one of several edits made before the next render', async () => {
    const { library } = await renderDayPlan();
    await pressControl(/^Burg Eins/);
    await pressControl('Reorder: Burg Drei');

    await act(async () => {
      fireEvent.press(screen.getByRole('button', { name: 'Shorten the visit' }));
      fireEvent.press(screen.getByRole('button', { name: 'Shorten the visit' }));
      fireEvent.press(screen.getByRole('checkbox', { name: /Burg Zwei/ }));
      fireEvent.press(screen.getByRole('button', { name: 'Move up' }));
      fireEvent.changeText(screen.getByLabelText('Date'), '2027-06-01');
    });

    await screen.findByDisplayValue('2027-06-01');
    expect((await getDayPlan(library, 'plan-1')).stops).toMatchObject([
      { id: 'stop-1', durationMin: 60 },
      { id: 'stop-3' },
      { id: 'stop-2', selected: false },
    ]);
  });

  it('reports an edit that cannot be saved', async () => {
    const { dialogs, library } = await renderDayPlan();
    await simulateFullDisk(library);

    await pressControl(/Burg Zwei/, 'checkbox');

    await waitFor(() => expect(dialogs.showAlert).toHaveBeenCalledTimes(1));
  });

  it('shows the stored plan after a failed edit', async () => {
    const { dialogs, library } = await renderDayPlan();
    await simulateFullDisk(library);

    await pressControl(/Burg Zwei/, 'checkbox');
    await waitFor(() => expect(dialogs.showAlert).toHaveBeenCalled());

    expect(screen.getByRole('checkbox', { name: /Burg Zwei/ })).toBeChecked();
  });

  it('removes a stop', async () => {
    await renderDayPlan();

    await pressControl(/^Burg Zwei/);
    await pressControl('Remove');

    await waitFor(() => expect(getStopNames()).toEqual(['Burg Eins', 'Burg Drei']));
  });

  it('offers to remove a stop whose place is missing from the catalogue', async () => {
    await renderDayPlan({ stops: buildStops(1, 404) });
    await screen.findByText('No longer available');

    await pressControl('Remove');

    await waitFor(() => expect(getStopNames()).toEqual(['Burg Eins']));
  });

  it('renames the plan', async () => {
    await renderDayPlan();

    await pressControl('Rename');
    await enterText('Title', 'Castles with Anna');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Castles with Anna' })).toBeOnTheScreen();
  });
});

describe('"Shortest route"', () => {
  it('is not applied without a request', async () => {
    await renderDayPlan({ stops: buildStops(1, 3, 2) });

    expect(getStopNames()).toEqual(['Burg Eins', 'Burg Drei', 'Burg Zwei']);
  });

  it('reorders the stops', async () => {
    await renderDayPlan({ stops: buildStops(1, 3, 2) });

    await pressControl('Shortest route');

    await waitFor(() => expect(getStopNames()).toEqual(['Burg Eins', 'Burg Zwei', 'Burg Drei']));
  });

  it('restores the order and the leg durations on "Undo"', async () => {
    const stops = buildStops(1, 3, 2);
    const legDurations = [{ fromId: 'stop-1', toId: 'stop-3', durationMin: 75 }];
    const { library } = await renderDayPlan({ stops, legDurations });
    await pressControl('Shortest route');

    await pressControl('Undo');

    await waitFor(async () =>
      expect(await getDayPlan(library, 'plan-1')).toMatchObject({ stops, legDurations }),
    );
  });

  it('shows a message when no order is shorter', async () => {
    const { dialogs } = await renderDayPlan();

    await pressControl('Shortest route');

    await waitFor(() => expect(dialogs.showToast).toHaveBeenCalledWith('No shorter route found'));
  });
});

describe('adding a stop', () => {
  it('adds a double-tapped search result once', async () => {
    await renderDayPlan({ stops: buildStops(1) });
    await pressControl('Add a stop');
    await enterText('Name or municipality', 'drei');
    await screen.findByText('1 place');

    await doubleTapControl(/^Burg Drei/);

    await waitFor(() => expect(getStopNames()).toEqual(['Burg Eins', 'Burg Drei']));
  });

  it('suggests places with their distance from the last stop', async () => {
    await renderDayPlan({ stops: buildStops(1, 2) });

    await pressControl('Add a stop');

    expect(await screen.findByRole('button', { name: /^Burg Drei.*10 km/ })).toBeOnTheScreen();
  });

  it('shows the empty state when no place matches the search', async () => {
    await renderDayPlan();
    await pressControl('Add a stop');

    await enterText('Name or municipality', 'qqqzz');

    expect(await screen.findByRole('heading', { name: 'No places match' })).toBeOnTheScreen();
  });

  it('adds a place from the wishlist', async () => {
    const { library } = await renderDayPlan({ stops: buildStops(1) });
    await addWishlistItem(library, 'kgs-2', new Date());
    await pressControl('Add a stop');

    await pressControl('Wishlist', 'tab');
    await pressControl(/^Burg (Zwei|Drei)/);

    await waitFor(() => expect(getStopNames()).toEqual(['Burg Eins', 'Burg Zwei']));
  });

  it('adds a wishlist place that was saved under a merged id', async () => {
    const places = [buildPlace({ id: 'kgs-1', mergedIds: ['kgs-2'], name: 'Burg Eins' })];
    const { library } = await renderDayPlan({ stops: [] }, { places });
    await addWishlistItem(library, 'kgs-2', new Date());
    await pressControl('Add a stop');

    await pressControl('Wishlist', 'tab');
    await pressControl(/^Burg Eins/);

    await waitFor(() => expect(getStopNames()).toEqual(['Burg Eins']));
  });

  it('states the limit when the plan has 20 stops', async () => {
    const stops = Array.from({ length: 20 }, (_, index) => buildStop({ id: `stop-${index}` }));

    await renderDayPlan({ stops });

    expect(screen.getByText(/at most 20 stops/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a stop' })).toBeDisabled();
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import {
  buildOpeningHours,
  buildTransportStop,
  buildWork,
} from '../../../test/builders/catalogueBuilders';
import { buildStops, PLAN_PLACES } from '../../../test/builders/dayPlanFixtures';
import { buildEndpoint } from '../../../test/builders/libraryBuilders';
import { getStopNames, renderDayPlan } from '../../../test/controls/dayPlanControls';
import { getMapOverlay } from '../../../test/controls/mapControls';
import { enterText, pressControl } from '../../../test/renderApp';
import { getDayPlan } from '../../storage/library/dayPlanRepository';
import { palettes } from '../../ui/tokens';

const CATALOGUE = {
  places: [
    {
      ...PLAN_PLACES[0],
      openingHours: buildOpeningHours(),
      nearestStop: { number: 8500011, name: 'Einswil', distanceKm: 0.1 },
    },
    {
      ...PLAN_PLACES[1],
      website: 'https://burg-zwei.example',
      nearestStop: { number: 8500012, name: 'Zweiwil', distanceKm: 0.1 },
    },
  ],
  transportStops: [buildTransportStop({ name: 'Heimdorf', lat: 46.32, lon: PLAN_PLACES[0].lon })],
  works: [
    buildWork({ id: 'nb-1', bundled: true }),
    buildWork({ id: 'nb-2', placeId: 'kgs-2', bundled: false }),
  ],
};

function renderTwoStops(overrides = {}) {
  return renderDayPlan({ stops: buildStops(1, 2), ...overrides }, CATALOGUE);
}

describe('a leg', () => {
  it('opens the timetable', async () => {
    const { device } = await renderTwoStops();

    await pressControl(/^Journey to Burg Zwei/);
    await pressControl('SBB timetable');

    expect(device.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('_I8500011~_I8500012&day=2027-05-15&time=10_30'),
    );
  });

  it('shifts the later stops by the minutes that the user sets', async () => {
    await renderTwoStops();
    await pressControl(/^Journey to Burg Zwei/);

    await enterText('Travel time in minutes', '95');

    expect(await screen.findByLabelText('12:05 to 13:35')).toBeOnTheScreen();
  });

  it('keeps no prefix of invalid minutes', async () => {
    const { library } = await renderTwoStops();
    await pressControl(/^Journey to Burg Zwei/);
    await enterText('Travel time in minutes', '80');
    await screen.findByText('10 km · 80 min');

    await enterText('Travel time in minutes', '800');

    expect(screen.getByText('Enter whole minutes from 0 to 720.')).toBeOnTheScreen();
    await screen.findByText('10 km · about 15 min');
    expect((await getDayPlan(library, 'plan-1')).legDurations).toEqual([]);
  });
});

describe('the endpoints', () => {
  it('starts the plan at a searched transport stop', async () => {
    await renderTwoStops();
    await pressControl('Add the journey there');

    await enterText('Station or stop', 'heim');
    await pressControl('Heimdorf, Train');

    expect(await screen.findByLabelText('09:30 to 11:00')).toBeOnTheScreen();
  });

  it('offers the origin as the destination', async () => {
    await renderTwoStops({ origin: buildEndpoint() });

    await pressControl('Add the journey back');
    await pressControl('Back to Seedorf, Post');

    expect(await screen.findByLabelText(/^Arrival, Seedorf, Post/)).toBeOnTheScreen();
  });

  it('draws the route on the map from the origin to the destination', async () => {
    await renderTwoStops({
      origin: buildEndpoint({ lat: 46.4 }),
      destination: buildEndpoint({ number: 8500002, lat: 46.7 }),
    });

    await pressControl('Show on the map');

    await screen.findByText('Departure 09:00 · Seedorf, Post');
    await screen.findByTestId('map');
    const [line] = getMapOverlay('route-line').data.features;
    expect(line.geometry.coordinates.map(([, lat]) => lat)).toEqual([46.4, 46.5, 46.59, 46.7]);
  });

  it('removes the origin', async () => {
    await renderTwoStops({ origin: buildEndpoint() });

    await pressControl(/^Departure, Seedorf, Post/);
    await pressControl('Remove Seedorf, Post');

    expect(await screen.findByLabelText('09:00 to 10:30')).toBeOnTheScreen();
  });
});

describe('the user’s own content', () => {
  it('inserts lunch at midday', async () => {
    await renderDayPlan();

    await pressControl('Add a break');
    await pressControl('Save');

    await waitFor(() =>
      expect(getStopNames()).toEqual(['Burg Eins', 'Burg Zwei', 'Lunch', 'Burg Drei']),
    );
  });

  it('appends a custom stop', async () => {
    await renderTwoStops();

    await pressControl('Your own stop');
    await enterText('Name or address', 'Playground');
    await pressControl('Save');

    await waitFor(() => expect(getStopNames()).toEqual(['Burg Eins', 'Burg Zwei', 'Playground']));
  });

  it('shows the note of a stop on the timeline', async () => {
    await renderTwoStops();
    await pressControl(/^Burg Eins/);
    await pressControl('Note');

    await enterText('Your note', 'Tickets booked');
    await pressControl('Save');
    await waitFor(() => expect(screen.queryByLabelText('Your note')).not.toBeOnTheScreen());
    await pressControl('Close');

    expect(screen.getByText('Tickets booked')).toBeOnTheScreen();
  });
});

describe('dates and opening hours', () => {
  it('gives the hours of a stop that is closed during its slot', async () => {
    await renderTwoStops();

    expect(screen.getByText('Only open 10:00–17:00')).toBeOnTheScreen();
  });

  it('shows a warning for a stop that is closed on the date', async () => {
    await renderTwoStops({ date: '2027-05-17' });

    expect(screen.getByText(/^Closed on this day/)).toHaveStyle({ color: palettes.light.accent });
  });

  it('links the website of a stop with unknown hours', async () => {
    const { device } = await renderTwoStops();

    await pressControl(/^Burg Zwei/);
    await pressControl('Check hours on the website', 'link');

    expect(device.openUrl).toHaveBeenCalledWith('https://burg-zwei.example');
  });

  it('does not open a website whose scheme is not http or https', async () => {
    const places = [{ ...PLAN_PLACES[0], website: 'tel:123' }];
    const { device } = await renderDayPlan({ stops: buildStops(1) }, { places });

    await pressControl(/^Burg Eins/);
    await pressControl('Check hours on the website', 'link');

    expect(device.openUrl).not.toHaveBeenCalled();
  });

  it('shows a notice for a past date', async () => {
    await renderTwoStops({ date: '2024-05-15' });

    expect(screen.getByText('This date is in the past.')).toBeOnTheScreen();
  });
});

it('shares the plan as text', async () => {
  const { device } = await renderTwoStops();

  await pressControl('Share plan');

  expect(device.shareText).toHaveBeenCalledWith(expect.stringContaining('10:45–12:15 Burg Zwei'));
});

describe('"Save for offline"', () => {
  it('downloads the pictures of the places', async () => {
    const { imageStore } = await renderTwoStops();

    await pressControl('Save for offline');

    expect(await screen.findByText(/available offline/)).toBeOnTheScreen();
    expect(await imageStore.listImages()).toHaveProperty('nb-2');
  });

  it('reports a picture that cannot be loaded', async () => {
    const { imageStore } = await renderTwoStops();
    imageStore.saveImage.mockRejectedValue(new Error('Download failed with status 404'));

    await pressControl('Save for offline');

    expect(await screen.findByText(/Not every picture could be loaded/)).toBeOnTheScreen();
  });
});

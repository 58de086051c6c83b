import { screen, waitFor } from '@testing-library/react-native';

import {
  buildInstitution,
  buildPainting,
  buildPlace,
} from '../../../test/builders/catalogueBuilders';
import { buildDayPlan } from '../../../test/builders/libraryBuilders';
import { SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { getMapPlaceIds, getMapProps, pressMap } from '../../../test/controls/mapControls';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeDevice } from '../../../test/fakes/fakeDevice';
import { pressControl, renderApp } from '../../../test/renderApp';
import { listDayPlans, upsertDayPlans } from '../../storage/library/dayPlanRepository';
import { openLibrary } from '../../storage/library/openLibrary';

function buildLocalizedText(text) {
  return { de: `${text} (de)`, en: text, fr: `${text} (fr)`, it: `${text} (it)` };
}

const PLACES = [
  buildPlace({ id: 'kgs-1', name: 'Burg Eins', lon: 7.1 }),
  buildPlace({ id: 'kgs-2', name: 'Burg Zwei', lon: 7.2 }),
  buildPlace({ id: 'kgs-3', name: 'Burg Drei', lon: 7.9 }),
];

const TOUR = {
  id: 'three-castles',
  theme: 'castle',
  titleByLang: buildLocalizedText('Three castles'),
  introByLang: buildLocalizedText('A day of castles.'),
  coverWorkId: 'nb-1',
  stopIds: ['kgs-3', 'kgs-1', 'kgs-2'],
  startMinuteOfDay: 630,
  season: { firstMonth: 4, lastMonth: 10 },
  stopDetails: {
    'kgs-3': { text: buildLocalizedText('About Burg Drei.'), durationMin: 60 },
    'kgs-1': { text: buildLocalizedText('About Burg Eins.'), durationMin: 45, travelMin: 75 },
    'kgs-2': { text: buildLocalizedText('About Burg Zwei.'), durationMin: 30, travelMin: 20 },
  },
};

async function renderTour(places = PLACES) {
  const services = createFakeServices({ places, tours: [TOUR] });
  await renderApp({ services, link: 'tour/three-castles' });
  await screen.findByTestId('map');
  return services;
}

async function readDayPlans({ sqliteDriver }) {
  return listDayPlans(await openLibrary(sqliteDriver));
}

describe('Tours', () => {
  it('navigates from the Map tab to a tour', async () => {
    await renderApp({
      services: createFakeServices({ places: PLACES, tours: [TOUR] }),
      link: 'map',
    });

    await pressControl('Tours');
    await pressControl('Three castles, Castles · 3 stops · April to October');

    expect(await screen.findByText('A day of castles.')).toBeOnTheScreen();
  });

  it('lists the tours of art museums first', async () => {
    const tours = [TOUR, { ...TOUR, id: 'three-museums', theme: 'paintings' }];

    await renderApp({ services: createFakeServices({ tours }), link: 'tours' });

    const [firstSubtitle] = await screen.findAllByText(/3 stops/);
    expect(firstSubtitle).toHaveTextContent(/^Art museums/);
  });

  it('shows the stops in visiting order, on the map and with their sentences', async () => {
    await renderTour();

    const sentences = screen.getAllByText(/^About Burg/).map((text) => text.props.children);
    expect(sentences).toEqual(['About Burg Drei.', 'About Burg Eins.', 'About Burg Zwei.']);
    expect(getMapPlaceIds('route-stops')).toEqual(TOUR.stopIds);
  });

  it('shows the start time, the season and the time slot of each stop', async () => {
    await renderTour();

    for (const text of [
      /^10:30, until/,
      'April to October',
      '10:30–11:30',
      '12:45–13:30',
      '13:50–14:20',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows only the featured paintings that a stop holds', async () => {
    const services = createFakeServices({
      places: PLACES,
      tours: [TOUR],
      institutions: [
        buildInstitution({ id: 'visited', placeId: 'kgs-1' }),
        buildInstitution({ id: 'other', placeId: null }),
      ],
      works: [
        SAMPLE_DAILY_WORK,
        buildPainting({
          id: 'wd-Q1',
          title: 'Painting A',
          institutionId: 'visited',
          bundled: true,
        }),
        buildPainting({ id: 'wd-Q2', title: 'Painting B', institutionId: 'other', bundled: true }),
      ],
    });

    await renderApp({ services, link: 'tour/three-castles' });

    expect(await screen.findByText(/^Painting/)).toHaveTextContent('Painting A');
  });

  it('plays the stops in visiting order', async () => {
    await renderTour();

    await pressControl('Play all');

    expect(await screen.findByText('1 of 3 · Three castles')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Burg Drei' })).toBeOnTheScreen();
  });

  it('marks the texts as model-written', async () => {
    await renderTour();

    expect(screen.getByText(/written by an AI model/)).toBeOnTheScreen();
  });

  it('shows the texts in the language of the app', async () => {
    const services = createFakeServices({ places: PLACES, tours: [TOUR] });
    services.device = createFakeDevice(['fr-CH']);

    await renderApp({ services, link: 'tour/three-castles' });

    expect(await screen.findByText('About Burg Eins. (fr)')).toBeOnTheScreen();
  });

  it.each([
    ['list', () => pressControl(/^Stop 2: Burg Eins/)],
    ['map', () => pressMap(['kgs-1'])],
  ])('opens a stop from the %s', async (_, pressStop) => {
    await renderTour();

    await pressStop();

    expect(await screen.findByRole('heading', { name: 'Burg Eins' })).toBeOnTheScreen();
  });

  it('zooms in when a press hits several stops', async () => {
    await renderTour();

    await pressMap(['kgs-1', 'kgs-2']);

    const [west, , east] = getMapProps().bounds;
    expect([west, east]).toEqual([7.1, 7.2]);
  });

  it('omits and reports a stop that is missing from the catalogue', async () => {
    await renderTour(PLACES.slice(1));

    expect(screen.getByText('1 stop of this tour is no longer available.')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Stop 2: Burg Zwei/)).toBeOnTheScreen();
  });

  it.each([
    ['all stops', PLACES, ['kgs-3', 'kgs-1', 'kgs-2']],
    ['the remaining stops', PLACES.slice(1), ['kgs-3', 'kgs-2']],
  ])('starts a day plan with %s', async (_, places, expectedPlaceIds) => {
    const services = await renderTour(places);

    await pressControl('Start as day plan');

    await waitFor(() => expect(screen.queryByText('A day of castles.')).not.toBeOnTheScreen());
    expect(await readDayPlans(services)).toMatchObject([
      { title: 'Three castles', stops: expectedPlaceIds.map((placeId) => ({ placeId })) },
    ]);
  });

  it('starts a day plan with the times of the tour, on a date in its season', async () => {
    const services = await renderTour();

    await pressControl('Start as day plan');

    await waitFor(() => expect(screen.queryByText('A day of castles.')).not.toBeOnTheScreen());
    expect(await readDayPlans(services)).toMatchObject([
      {
        date: '2027-04-01',
        startMinuteOfDay: 630,
        stops: [{ durationMin: 60 }, { durationMin: 45 }, { durationMin: 30 }],
        legDurations: [{ durationMin: 75 }, { durationMin: 20 }],
      },
    ]);
  });

  it.each([
    ['opens the existing plan of the tour', false, 1],
    ['creates a second plan of the tour on request', true, 2],
  ])('%s', async (_, isConfirmed, expectedPlanCount) => {
    const services = await renderTour();
    const library = await openLibrary(services.sqliteDriver);
    await upsertDayPlans(library, [buildDayPlan({ tourId: TOUR.id })]);
    services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

    await pressControl('Start as day plan');

    await screen.findByLabelText('Start time');
    expect(await listDayPlans(library)).toHaveLength(expectedPlanCount);
  });

  it('shows "No longer available" for an unknown tour', async () => {
    await renderApp({ link: 'tour/unknown' });

    expect(await screen.findByRole('heading', { name: 'No longer available' })).toBeOnTheScreen();
  });
});

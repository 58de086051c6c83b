import { screen } from '@testing-library/react-native';

import {
  buildInstitution,
  buildPainting,
  buildPlace,
  buildStory,
  buildWork,
} from '../../../test/builders/catalogueBuilders';
import { setAppState } from '../../../test/controls/systemEvents';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';

/** The works of 1, 2 and 3 January 2024. */
const DAILY_WORKS = [1801, 1802, 1803].map((year) =>
  buildWork({
    id: `nb-${year}`,
    title: `Blatt ${year}`,
    date: { year },
    bundled: true,
  }),
);

function createServicesAt(time) {
  const services = createFakeServices({ works: DAILY_WORKS });
  services.clock.setCurrentTime(time);
  return services;
}

describe('Today', () => {
  it('shows the daily work while the import is pending', async () => {
    const services = createServicesAt('2024-01-02T12:00:00Z');
    services.snapshot.readFile = () => new Promise(() => undefined);

    await renderApp({ services });

    expect(screen.getByText('1802')).toBeOnTheScreen();
  });

  it('opens Work detail from the card', async () => {
    await renderApp({ services: createServicesAt('2024-01-02T12:00:00Z') });

    await pressControl('1802');

    expect(await screen.findByRole('heading', { name: 'Blatt 1802' })).toBeOnTheScreen();
  });

  it('lists the work of the previous day with its date', async () => {
    await renderApp({ services: createServicesAt('2024-01-02T12:00:00Z') });

    expect(await screen.findByLabelText('Blatt 1801, 1 January')).toBeOnTheScreen();
  });

  it('changes at Zurich midnight while the app stays open', async () => {
    const services = await renderApp({ services: createServicesAt('2024-01-02T22:59:59.9Z') });

    services.clock.setCurrentTime('2024-01-02T23:00:00Z');

    expect(await screen.findByText('1803')).toBeOnTheScreen();
  });

  it('changes when the app returns to the foreground on a later day', async () => {
    const services = await renderApp({ services: createServicesAt('2024-01-02T12:00:00Z') });
    await setAppState('background');

    services.clock.setCurrentTime('2024-01-03T07:00:00Z');
    await setAppState('active');

    expect(screen.getByText('1803')).toBeOnTheScreen();
  });
});

describe('Below the daily work', () => {
  const place = buildPlace({ name: 'Schloss Testberg' });
  const museum = buildInstitution({ name: 'Museum Testberg', placeId: place.id });
  const works = [
    buildWork({ id: 'nb-1', date: null, placeId: place.id, bundled: true }),
    buildPainting({
      title: 'Abendrot',
      date: { year: 1900 },
      institutionId: museum.id,
      bundled: true,
    }),
  ];
  const workTexts = { 'nb-1': { description: ['A castle.', 'A lake.', 'A boat.'] } };

  beforeEach(async () => {
    const services = createFakeServices({
      works,
      places: [place],
      institutions: [museum],
      stories: [buildStory()],
      guideTexts: { en: { works: workTexts, artists: {}, places: {}, techniques: {} } },
    });
    await renderApp({ services });
  });

  it.each([
    ['the first two sentences of its description', 'A castle. A lake.'],
    ['that it is undated', 'Undated'],
    ['its place', 'Schloss Testberg'],
  ])('Today shows %s', async (_content, expectedText) => {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('a button makes it a favourite', async () => {
    await pressControl('Add to favourites');

    expect(await screen.findByLabelText('Remove from favourites')).toBeOnTheScreen();
  });

  it('a card with the museum opens the painting of the day', async () => {
    await pressControl('Abendrot, 1900, Museum Testberg');

    expect(await screen.findByRole('heading', { name: 'Abendrot' })).toBeOnTheScreen();
  });

  it('a card opens the story of the day', async () => {
    await pressControl('Glaciers, 1 work');

    expect(await screen.findByRole('heading', { name: 'Glaciers' })).toBeOnTheScreen();
  });
});

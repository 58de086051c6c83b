import { screen, waitFor } from '@testing-library/react-native';

import { openLibrary } from '../../src/storage/library/openLibrary';
import { getSetting } from '../../src/storage/library/settingsRepository';
import { buildPlace } from '../builders/catalogueBuilders';
import { openLink } from '../controls/systemEvents';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakePlacesSource } from '../fakes/fakePlacesSource';
import { pressControl, renderApp } from '../renderApp';

const CASTLE = buildPlace({ id: 'kgs-1', name: 'Schloss Testberg', updatedAt: '2026-09-01' });
const VILLAGE = buildPlace({ id: 'isos-1', category: 'townscape', updatedAt: '2026-08-01' });
const SAVED_DATA_MESSAGE = 'Using saved data from 1 September 2026';

async function renderSettings() {
  const kgsSource = createFakePlacesSource('kgs');
  const services = {
    ...createFakeServices({ places: [CASTLE, VILLAGE] }),
    placesSources: [kgsSource, createFakePlacesSource('isos')],
  };
  await renderApp({ services, link: 'settings' });
  await screen.findByText('Inventory of 1 September 2026');
  return { services, kgsSource };
}

describe('a refresh with a server error', () => {
  it('says that saved data is used, for the failed source only', async () => {
    const { kgsSource } = await renderSettings();
    kgsSource.simulateFailure();

    await pressControl('Refresh data');

    expect(await screen.findByText(SAVED_DATA_MESSAGE)).toBeVisible();
    expect(screen.getByText('Inventory of 1 August 2026')).toBeVisible();
  });

  it('keeps the existing places', async () => {
    const { kgsSource } = await renderSettings();
    kgsSource.simulateFailure();
    await pressControl('Refresh data');
    await screen.findByText(SAVED_DATA_MESSAGE);

    await openLink('place/kgs-1');

    expect(await screen.findByRole('heading', { name: CASTLE.name })).toBeVisible();
  });

  it('still shows its message after a restart', async () => {
    const { services, kgsSource } = await renderSettings();
    kgsSource.simulateFailure();
    await pressControl('Refresh data');
    const library = await openLibrary(services.sqliteDriver);
    await waitFor(async () => expect(await getSetting(library, 'queryCache')).toBeTruthy());

    await renderApp({ services, link: 'settings' });

    expect(await screen.findByText(SAVED_DATA_MESSAGE)).toBeVisible();
  });

  it('clears its message when the next refresh succeeds', async () => {
    const { kgsSource } = await renderSettings();
    kgsSource.simulateFailure();
    await pressControl('Refresh data');
    await screen.findByText(/could not be completed/);
    kgsSource.setPlaces([CASTLE]);

    await pressControl('Refresh data');

    await screen.findByText('Last checked: 7 January 2027');
    expect(screen.queryByText(/Using saved data/)).toBeNull();
  });
});

describe('a successful refresh', () => {
  it('shows the new date and number of places', async () => {
    const { kgsSource } = await renderSettings();
    kgsSource.setPlaces([CASTLE, buildPlace({ id: 'kgs-2' })], { date: '2026-12-24' });

    await pressControl('Refresh data');

    expect(await screen.findByText('Inventory of 24 December 2026')).toBeVisible();
    expect(screen.getByText('2 places')).toBeVisible();
  });
});

it('requests no places until the button is pressed', async () => {
  const { kgsSource } = await renderSettings();

  expect(kgsSource.requests).toEqual([]);
});

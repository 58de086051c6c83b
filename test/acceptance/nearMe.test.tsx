import { act, screen } from '@testing-library/react-native';

import { LOCATION_TIMEOUT_MS } from '../../src/features/map/near-me/locateDevice';
import { buildPlace } from '../builders/catalogueBuilders';
import { setFontScale } from '../controls/fontScale';
import { getMapProps } from '../controls/mapControls';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl, renderApp } from '../renderApp';

/** 5.6 km, 1.1 km and 17 km north of the fake position. */
const PLACES = [
  buildPlace({ id: 'kgs-1', name: 'Burg Mittel', lat: 46.8 }),
  buildPlace({ id: 'kgs-2', name: 'Burg Nah', lat: 46.76 }),
  buildPlace({ id: 'kgs-3', name: 'Burg Weit', lat: 46.9, canton: 'LU', category: 'museum' }),
];

function renderMapTab(services = createFakeServices({ places: PLACES })) {
  return renderApp({ services, link: 'map' });
}

async function findRowLabels() {
  const rows = await screen.findAllByRole('button', { name: /^Burg/ });
  return rows.map((row) => row.props.accessibilityLabel.replace(/, .* Testwil \w\w/, ''));
}

function expectCantonPicker(message) {
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Choose a canton' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Zurich')).toBeOnTheScreen();
}

beforeEach(() => setFontScale(1));
afterEach(() => jest.useRealTimers());

describe('Near me without a usable position', () => {
  it('shows a message and the canton picker when location is denied', async () => {
    const { location } = await renderMapTab();
    location.requestPermission.mockResolvedValue(false);

    await pressControl('Near me');

    expectCantonPicker(/not allowed to use your location/);
  });

  it('links to the system settings after a denial', async () => {
    const { device, location } = await renderMapTab();
    location.requestPermission.mockResolvedValue(false);
    await pressControl('Near me');

    await pressControl('Open system settings');

    expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('lists the places of the chosen canton', async () => {
    const { location } = await renderMapTab();
    location.requestPermission.mockResolvedValue(false);
    await pressControl('Near me');

    await pressControl('Lucerne');

    expect(await findRowLabels()).toEqual(['Burg Weit']);
  });

  it.each([
    [/switched off/, (location) => location.isEnabled.mockResolvedValue(false)],
    [
      /not available at the moment/,
      (location) => location.getPosition.mockRejectedValue(new Error('No provider')),
    ],
    [
      /within 25 km of you/,
      (location) =>
        location.getPosition.mockResolvedValue({ lat: 51.5, lon: 0, accuracyMetres: 5 }),
    ],
  ])('shows the canton picker with the message %s', async (message, configureLocation) => {
    const { location } = await renderMapTab();
    configureLocation(location);

    await pressControl('Near me');

    expectCantonPicker(message);
  });

  it('shows the canton picker after the timeout', async () => {
    const { location } = await renderMapTab();
    await screen.findByTestId('map');
    jest.useFakeTimers();
    location.getPosition.mockReturnValue(new Promise(() => undefined));
    await pressControl('Near me');

    await act(() => jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS));

    expectCantonPicker(/took too long/);
  });
});

describe('Near me', () => {
  it('requests no permission before the first press', async () => {
    const { location } = await renderMapTab();

    await screen.findByText('3 places');

    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('makes one request at a time', async () => {
    const { location } = await renderMapTab();
    location.requestPermission.mockReturnValue(new Promise(() => undefined));

    await pressControl('Near me');
    await pressControl('Locating…');

    expect(location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('lists the places within 10 km by distance', async () => {
    await renderMapTab();

    await pressControl('Near me');

    expect(await findRowLabels()).toEqual(['Burg Nah, 1.1 km', 'Burg Mittel, 5.6 km']);
    expect(screen.getByText('2 places within 10 km')).toBeOnTheScreen();
  });

  it('shows the distance below the name with large text', async () => {
    setFontScale(2);
    await renderMapTab();

    await pressControl('Near me');

    expect(await screen.findByText(/^1.1 km · Castle/)).toBeOnTheScreen();
  });

  it('does not move the hidden map to the position', async () => {
    await renderMapTab();
    const map = await screen.findByTestId('map');
    const { bounds } = map.props;

    await pressControl('Near me');

    await screen.findByText('2 places within 10 km');
    expect(map.props.bounds).toBe(bounds);
  });

  it('fits the position and the nearby places when the map is shown', async () => {
    await renderMapTab();
    await pressControl('Near me');

    await pressControl('Show map');

    await screen.findByTestId('map');
    const [, south, , north] = getMapProps().bounds;
    expect([south, north]).toEqual([46.75, 46.8]);
  });

  it('widens to 25 km when nothing matches within 10 km', async () => {
    await renderMapTab();
    await pressControl('Museum');

    await pressControl('Near me');

    expect(await findRowLabels()).toEqual(['Burg Weit, 17 km']);
    expect(screen.getByText('1 place within 25 km')).toBeOnTheScreen();
  });

  it('rounds the distances from an approximate position', async () => {
    const { location } = await renderMapTab();
    location.getPosition.mockResolvedValue({ lat: 46.76, lon: 7.63, accuracyMetres: 2000 });

    await pressControl('Near me');

    expect(await findRowLabels()).toEqual(['Burg Nah, about 1 km', 'Burg Mittel, about 4 km']);
  });

  it('keeps the distances when all of Switzerland is listed again', async () => {
    await renderMapTab();
    await pressControl('Near me');

    await pressControl('Show all of Switzerland');

    expect(await findRowLabels()).toContain('Burg Weit, 17 km');
  });

  it('has no position after a restart', async () => {
    const services = await renderMapTab();
    await pressControl('Near me');

    await renderMapTab(services);
    await pressControl('Show list');

    expect(await findRowLabels()).toEqual(['Burg Mittel', 'Burg Nah', 'Burg Weit']);
  });
});

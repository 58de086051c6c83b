import { act, screen, waitFor } from '@testing-library/react-native';

import { buildOpeningHours, buildPlace } from '../../../test/builders/catalogueBuilders';
import { setFontScale } from '../../../test/controls/fontScale';
import {
  getMapOverlay,
  getMapPlaceIds,
  getMapProps,
  pressMap,
} from '../../../test/controls/mapControls';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';

/** The first two share a point. */
const PLACES = [
  buildPlace({ id: 'kgs-1', name: 'Burg Testberg', category: 'castle' }),
  buildPlace({ id: 'kgs-2', name: 'Grabung Testberg', category: 'archaeology' }),
  buildPlace({
    id: 'kgs-3',
    name: 'Kunsthalle',
    category: 'museum',
    isArtMuseum: true,
    openingHours: buildOpeningHours(),
    municipality: 'Musterdorf',
    lat: 47.4,
    lon: 8.5,
  }),
];

async function renderMapTab({ areTilesAvailable = true } = {}) {
  const services = createFakeServices({ places: PLACES });
  services.tileSource.checkAvailability.mockResolvedValue(areTilesAvailable);
  await renderApp({ services, link: 'map' });
  await (areTilesAvailable ? screen.findByTestId('map') : screen.findByText(/needs a connection/));
  return services;
}

beforeEach(() => setFontScale(1));

describe('Map', () => {
  it('shows every place', async () => {
    await renderMapTab();

    expect(getMapPlaceIds('pins')).toEqual(['kgs-1', 'kgs-2', 'kgs-3']);
  });

  it('shows the attribution', async () => {
    await renderMapTab();

    expect(screen.getByText(/© swisstopo/)).toBeOnTheScreen();
  });

  it('shows the places of any selected category', async () => {
    await renderMapTab();

    await pressControl('Castle');
    await pressControl('Museum');

    expect(getMapPlaceIds('pins')).toEqual(['kgs-1', 'kgs-3']);
  });

  it('keeps the camera when a category is selected', async () => {
    await renderMapTab();
    const { bounds } = getMapProps();

    await pressControl('Castle');

    expect(getMapProps().bounds).toBe(bounds);
  });

  it.each(['kunsthalle', 'Musterdorf'])('moves to the match for "%s"', async (text) => {
    await renderMapTab();

    await enterText('Name or municipality', text);
    await screen.findByText('1 place');
    await pressControl('Show map');

    expect(getMapPlaceIds('pins')).toEqual(['kgs-3']);
    expect(getMapProps().bounds).toEqual(
      [8.5, 47.4, 8.5, 47.4].map((edge) => expect.closeTo(edge, 1)),
    );
  });

  it('lists the matches by name while the user types', async () => {
    await renderMapTab();

    await enterText('Name or municipality', 'testb');

    await screen.findByText('2 places');
    expect(screen.getAllByRole('button', { name: /Testberg/ })).toHaveLength(2);
  });

  it('returns to the map when the search is cleared', async () => {
    await renderMapTab();
    await enterText('Name or municipality', 'testb');

    await pressControl('Clear search');

    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  it.each([
    ['selects a single exact match', 'Kunsthalle', /^1 place/, ['kgs-3']],
    ['labels a corrected match and does not select it', 'Kunsthalke', /“.+” · 1 place/, []],
  ])('%s', async (_, text, expectedSummary, expectedSelection) => {
    await renderMapTab();
    await enterText('Name or municipality', text);

    await pressControl('Show map');

    await screen.findByText(expectedSummary);
    expect(getMapPlaceIds('selection')).toEqual(expectedSelection);
  });

  it('lists the art museums below their town', async () => {
    await renderMapTab();
    await pressControl('Art museum');

    await pressControl('Show list');

    expect(await screen.findByRole('heading', { name: 'Musterdorf' })).toBeOnTheScreen();
  });

  it('shows the places that are open today, and says which are left out', async () => {
    await renderMapTab();

    await pressControl('Open today');

    await waitFor(() => expect(getMapPlaceIds('pins')).toEqual(['kgs-3']));
    expect(screen.getByText(/unknown hours are left out/)).toBeOnTheScreen();
  });

  it('moves an active filter to the start of the row', async () => {
    await renderMapTab();

    await pressControl('Archaeology');

    const [firstChip] = screen.getAllByLabelText(/^(Near me|Archaeology)$/);
    expect(firstChip).toHaveAccessibleName('Archaeology');
  });

  it('names the categories when three filters are active', async () => {
    await renderMapTab();

    for (const label of ['Castle', 'Museum', 'Open today']) await pressControl(label);

    expect(screen.getByText(/^Only: Castle, Museum/)).toBeOnTheScreen();
  });

  it('centres a pressed pin, so that its card does not cover it', async () => {
    await renderMapTab();

    await pressMap(['kgs-3']);

    expect(getMapProps().center).toEqual({ lat: 47.4, lon: 8.5 });
  });

  it('offers to clear the filters when nothing matches', async () => {
    await renderMapTab();
    await pressControl('Monastery');

    await pressControl('Clear filters');

    expect(getMapPlaceIds('pins')).toHaveLength(3);
  });

  it.each(['Burg Testberg', 'Grabung Testberg'])('opens %s from a shared point', async (name) => {
    await renderMapTab();
    await pressMap(['kgs-1', 'kgs-2']);

    await pressControl(name);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it('highlights a pressed pin without rebuilding the other pins', async () => {
    await renderMapTab();
    const pinOverlay = getMapOverlay('pins');

    await pressMap(['kgs-3']);

    expect(getMapPlaceIds('selection')).toEqual(['kgs-3']);
    expect(getMapOverlay('pins')).toBe(pinOverlay);
  });

  it.each([
    ['a press beside the pins', () => pressMap([])],
    ['its close button', () => pressControl('Close')],
    ['a filter that excludes the place', () => pressControl('Castle')],
  ])('closes the card after %s', async (_, closeCard) => {
    await renderMapTab();
    await pressMap(['kgs-3']);

    await closeCard();

    expect(screen.queryByText('Kunsthalle')).not.toBeOnTheScreen();
  });

  it.each([1, 2])('switches to the Dufour map at font scale %d', async (fontScale) => {
    setFontScale(fontScale);
    await renderMapTab();

    await pressControl('Dufour map, 1845–1865');

    expect(getMapProps().tileLayer.source).toBe('dufour');
  });

  it.each([
    ['Zoom in', 1],
    ['Zoom out', -1],
  ])('has a "%s" button', async (label, expectedOffset) => {
    await renderMapTab();

    await pressControl(label);

    expect(getMapProps().zoomOffset).toBe(expectedOffset);
  });

  it.each([
    ['Move west', { east: -0.4, north: 0 }],
    ['Move east', { east: 0.4, north: 0 }],
    ['Move north', { east: 0, north: 0.4 }],
    ['Move south', { east: 0, north: -0.4 }],
  ])('has a "%s" button', async (label, expectedOffset) => {
    await renderMapTab();
    await pressControl('Move the map');

    await pressControl(label);

    expect(getMapProps().panOffset).toEqual(expectedOffset);
  });

  it.each([
    ['camera', 'Zoom in', { zoomOffset: 1 }],
    ['tile set', 'Dufour map, 1845–1865', { tileLayer: { source: 'dufour' } }],
  ])('keeps its %s while the list is shown', async (_, label, expectedProps) => {
    await renderMapTab();
    await pressControl(label);

    await pressControl('Show list');
    await pressControl('Show map');

    expect(getMapProps()).toMatchObject(expectedProps);
  });

  it('is hidden from screen readers while the list is shown', async () => {
    await renderMapTab();

    await pressControl('Show list');

    expect(screen.queryByRole('button', { name: 'Zoom in' })).not.toBeOnTheScreen();
  });

  it('navigates to the day plans', async () => {
    await renderMapTab();

    await pressControl('Day plans');

    expect(await screen.findByRole('heading', { name: 'Day plans' })).toBeOnTheScreen();
  });

  it('opens a place from the list', async () => {
    await renderMapTab();
    await pressControl('Show list');

    await pressControl('Kunsthalle');

    expect(await screen.findByRole('heading', { name: 'Kunsthalle' })).toBeOnTheScreen();
  });
});

describe('Map without tiles', () => {
  it('opens the list automatically', async () => {
    await renderMapTab({ areTilesAvailable: false });

    expect(await screen.findByRole('button', { name: 'Kunsthalle' })).toBeOnTheScreen();
  });

  it('lists the places by distance from the centre of the map', async () => {
    await renderMapTab({ areTilesAvailable: false });
    await pressControl('Show map');
    await screen.findByTestId('map');
    await act(async () => getMapProps().onChangeCenter({ lat: 47.41, lon: 8.5 }));

    await pressControl('Show list');

    const [firstRow] = await screen.findAllByLabelText(/ km$/);
    expect(firstRow).toHaveAccessibleName(/^Kunsthalle.*1.1 km$/);
  });

  it('still shows the outline map on request', async () => {
    await renderMapTab({ areTilesAvailable: false });

    await pressControl('Show map');

    await screen.findByTestId('map');
    expect(getMapPlaceIds('pins')).toHaveLength(3);
  });

  it('removes the notice but keeps the list after reconnection', async () => {
    const { device, tileSource } = await renderMapTab({ areTilesAvailable: false });
    await act(async () => device.setOnline(false));
    tileSource.checkAvailability.mockResolvedValue(true);

    await act(async () => device.setOnline(true));

    await waitFor(() => expect(screen.queryByText(/needs a connection/)).not.toBeOnTheScreen());
    expect(screen.getByText('Kunsthalle')).toBeOnTheScreen();
  });
});

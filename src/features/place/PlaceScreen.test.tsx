import { screen } from '@testing-library/react-native';

import { buildPlace, buildWork } from '../../../test/builders/catalogueBuilders';
import { getMapPlaceIds } from '../../../test/controls/mapControls';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';

async function renderPlace(placeFields = {}, catalogue = {}) {
  const place = buildPlace(placeFields);
  const services = createFakeServices({ places: [place], ...catalogue });
  await renderApp({ services, link: `place/${place.id}` });
  await screen.findByRole('heading', { name: place.name });
  return services;
}

function buildViews(years) {
  return years.map((year) =>
    buildWork({
      id: `nb-${year}`,
      title: `Ansicht ${year}`,
      date: { year },
      placeId: 'kgs-1',
      bundled: true,
    }),
  );
}

describe('Place detail', () => {
  it('shows the inventory entry', async () => {
    await renderPlace({ description: 'Schloss mit Ringmauer' });

    for (const text of [
      'Schloss mit Ringmauer',
      'Castle',
      'Testwil',
      'Bern',
      '46.76000, 7.63000',
      '1 September 2026',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ['kgs-1', /Federal Office for Civil Protection/],
    ['isos-1', /Federal Office of Culture/],
  ])('names the source of %s', async (id, expectedSource) => {
    await renderPlace({ id });

    expect(screen.getByText(expectedSource)).toBeOnTheScreen();
  });

  it('marks approximate coordinates', async () => {
    await renderPlace({ isApproximate: true });

    expect(screen.getByText('46.760, 7.630 (approximate)')).toBeOnTheScreen();
  });

  it('shows the place on a map', async () => {
    await renderPlace();

    await screen.findByTestId('map');
    expect(getMapPlaceIds('pins')).toEqual(['kgs-1']);
  });

  it('lists the works that depict the place, oldest first', async () => {
    await renderPlace({}, { works: buildViews([1850, 1790, 1820]) });

    const titles = await screen.findAllByText(/^Ansicht/);
    expect(titles.map((title) => title.props.children)).toEqual([
      'Ansicht 1790',
      'Ansicht 1820',
      'Ansicht 1850',
    ]);
  });

  it('opens a grid of all works when there are more than eight', async () => {
    const years = Array.from({ length: 9 }, (_, index) => 1801 + index);
    await renderPlace({}, { works: buildViews(years) });

    await pressControl('Show all 9 works', 'link');

    expect(await screen.findByText('9 works, oldest first')).toBeOnTheScreen();
  });

  it('opens directions in the maps app', async () => {
    const { device } = await renderPlace();

    await pressControl('Directions');

    expect(device.openUrl).toHaveBeenCalledWith('https://maps.apple.com/?daddr=46.76,7.63');
  });

  it('opens the choice of a day plan', async () => {
    await renderPlace();

    await pressControl('Add to day plan');

    expect(await screen.findByRole('heading', { name: /day plan/ })).toBeOnTheScreen();
  });

  it('keeps the place on the wishlist after a restart', async () => {
    const services = await renderPlace();
    await pressControl('Add to wishlist');
    await screen.findByLabelText('Remove from wishlist');

    await renderApp({ services, link: 'place/kgs-1' });

    expect(await screen.findByLabelText('Remove from wishlist')).toBeOnTheScreen();
  });

  it('removes the place from the wishlist', async () => {
    await renderPlace();
    await pressControl('Add to wishlist');

    await pressControl('Remove from wishlist');

    expect(await screen.findByLabelText('Add to wishlist')).toBeOnTheScreen();
  });

  it('shows "No longer available" for a place that is missing from the catalogue', async () => {
    await renderApp({ link: 'place/kgs-404' });

    expect(await screen.findByRole('heading', { name: 'No longer available' })).toBeOnTheScreen();
  });
});

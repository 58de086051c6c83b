import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import {
  buildInstitution,
  buildPainting,
  buildPlace,
} from '../../../../test/builders/catalogueBuilders';
import { SAMPLE_DAILY_WORK } from '../../../../test/builders/sampleCatalogue';
import { getListedTexts } from '../../../../test/controls/listControls';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';

function renderMuseumWorks() {
  const services = createFakeServices({
    works: [
      SAMPLE_DAILY_WORK,
      buildPainting({ id: 'wd-Q1', title: 'Bild Gletscher', date: { year: 1880 } }),
      buildPainting({ id: 'wd-Q2', title: 'Bild Wald', date: { year: 1910 }, bundled: true }),
      buildPainting({ id: 'wd-Q3', title: 'Bild Gletscher II', institutionId: null }),
    ],
    institutions: [buildInstitution({ placeId: 'kgs-9' })],
    places: [buildPlace({ id: 'kgs-9' })],
  });
  return renderApp({ services, link: 'place/kgs-9/collection' });
}

function expectTitles(expectedTitles) {
  return waitFor(() => expect(getListedTexts(/^Bild /)).toEqual(expectedTitles));
}

it('lists the featured works of a museum first', async () => {
  await renderMuseumWorks();

  await expectTitles(['Bild Wald', 'Bild Gletscher']);
});

it.each([
  [true, 'Highlights first'],
  [false, 'Offline images first'],
])('with isOnline %s, changes the order from "%s" to the date', async (isOnline, defaultOrder) => {
  onlineManager.setOnline(isOnline);
  await renderMuseumWorks();

  await pressControl(`Sort order: ${defaultOrder}`);
  await pressControl('Oldest first', 'radio');

  await expectTitles(['Bild Gletscher', 'Bild Wald']);
});

it('searches only within the list', async () => {
  await renderMuseumWorks();

  await enterText('Search these works', 'gletscher');

  await expectTitles(['Bild Gletscher']);
});

it('labels a corrected query', async () => {
  await renderMuseumWorks();

  await enterText('Search these works', 'gletshcer');

  expect(await screen.findByText(/Showing results for “gletscher”/)).toBeOnTheScreen();
});

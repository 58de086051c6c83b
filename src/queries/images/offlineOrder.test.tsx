import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { buildWork } from '../../../test/builders/catalogueBuilders';
import { buildWorkIds, EARLIER_TIME } from '../../../test/builders/libraryBuilders';
import { SAMPLE_ARTIST, SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { addFavourite } from '../../storage/library/favouriteRepository';
import { openLibrary } from '../../storage/library/openLibrary';

const { placeId } = SAMPLE_DAILY_WORK;

/** More than one page. Only the image of the last one is saved. */
const REMOTE_WORKS = buildWorkIds(45).map((id, index) =>
  buildWork({ id, title: `Blatt ${index + 10}`, artistIds: [SAMPLE_ARTIST.id], placeId }),
);

async function renderOffline(link) {
  const dailyWork = buildWork({ id: 'nb-100', title: 'Tageswerk', bundled: true });
  const services = createFakeServices({ works: [dailyWork, ...REMOTE_WORKS] });
  await addFavourite(await openLibrary(services.sqliteDriver), 'nb-45', EARLIER_TIME);
  await services.imageStore.saveImage('nb-45');
  onlineManager.setOnline(false);
  await renderApp({ services, link });
}

it.each([
  [`artist/${SAMPLE_ARTIST.id}`, 'Blatt 54'],
  [`place/${placeId}`, 'Blatt 54'],
  [`place/${placeId}/works`, 'Blatt 54'],
  ['explore', 'Blatt 10'],
])('begins the works of %s with %s while offline', async (link, expectedTitle) => {
  await renderOffline(link);

  await waitFor(() =>
    expect(screen.getAllByText(/^Blatt \d+$/)[0]).toHaveTextContent(expectedTitle),
  );
});

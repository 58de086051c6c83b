import { screen } from '@testing-library/react-native';

import { addFavourite } from '../../src/storage/library/favouriteRepository';
import { openLibrary } from '../../src/storage/library/openLibrary';
import { buildWork } from '../builders/catalogueBuilders';
import { SAMPLE_ARTIST, SAMPLE_DAILY_WORK } from '../builders/sampleCatalogue';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl, renderApp } from '../renderApp';

/** Presses "Play all" on the favourites `workIds`. The catalogue has `nb-1` and `nb-2`. */
export async function playFavourites(workIds: string[], serviceOverrides = {}) {
  const works = [SAMPLE_DAILY_WORK, buildWork({ id: 'nb-2', artistIds: [SAMPLE_ARTIST.id] })];
  const services = { ...createFakeServices({ works }), ...serviceOverrides };
  const library = await openLibrary(services.sqliteDriver);
  for (const [index, workId] of workIds.entries()) {
    await addFavourite(library, workId, new Date(workIds.length - index));
  }
  await renderApp({ services, link: 'library/favourites' });
  await pressControl('Play all');
  await screen.findByRole('button', { name: 'Pause', disabled: false });
  return services;
}

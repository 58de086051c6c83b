import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPlace, buildWork } from '../../../test/builders/catalogueBuilders';
import {
  buildCollection,
  buildDayPlan,
  buildExhibition,
  EARLIER_TIME,
} from '../../../test/builders/libraryBuilders';
import { renderWithLibrary } from '../../../test/controls/libraryControls';
import { setAppState } from '../../../test/controls/systemEvents';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';
import { setPlanSavedOffline, upsertDayPlans } from '../../storage/library/dayPlanRepository';
import { addFavourite } from '../../storage/library/favouriteRepository';
import { openLibrary } from '../../storage/library/openLibrary';

const BUNDLED_WORK = buildWork({ id: 'nb-1', bundled: true });
const REMOTE_WORK = buildWork({ id: 'nb-2' });

let services: ReturnType<typeof createFakeServices>;

beforeEach(async () => {
  const works = [BUNDLED_WORK, REMOTE_WORK];
  services = createFakeServices({ works });
  const library = await openLibrary(services.sqliteDriver);
  for (const { id } of works) await addFavourite(library, id, EARLIER_TIME);
});

function waitForSavedImages(expectedWorkIds: string[]) {
  return waitFor(async () =>
    expect(Object.keys(await services.imageStore.listImages())).toEqual(expectedWorkIds),
  );
}

it('saves at launch the images of the favourites that are not bundled', async () => {
  await renderApp({ services });

  await waitForSavedImages([REMOTE_WORK.id]);
});

it.each([
  ['a collection', { collections: [buildCollection({ workIds: [REMOTE_WORK.id] })] }],
  ['an exhibition', { exhibitions: [buildExhibition({ workIds: [REMOTE_WORK.id] })] }],
])('saves the image of a work that is only in %s', async (_name, records) => {
  ({ services } = await renderWithLibrary('today', records));

  await waitForSavedImages([REMOTE_WORK.id]);
});

it.each([
  [true, ['kgs-1']],
  [false, []],
])('for a plan with isSavedOffline %s keeps the images %j', async (isSavedOffline, expectedIds) => {
  const place = buildPlace({ id: 'kgs-1', photograph: { commonsFileName: 'Castle.jpg' } });
  services = createFakeServices({ places: [place] });
  await services.imageStore.saveImage('nb-9');
  const library = await openLibrary(services.sqliteDriver);
  await upsertDayPlans(library, [buildDayPlan({ id: 'plan-1' })]);
  await setPlanSavedOffline(library, 'plan-1', isSavedOffline);

  await renderApp({ services });

  await waitForSavedImages(expectedIds);
});

it('deletes the image of a removed favourite', async () => {
  await renderApp({ services, link: `work/${REMOTE_WORK.id}` });
  await waitForSavedImages([REMOTE_WORK.id]);

  await pressControl(/Remove from favourites/);

  await waitForSavedImages([]);
});

it('retries a failed download after reconnection', async () => {
  services.imageStore.saveImage.mockRejectedValueOnce(new Error('Unable to resolve host'));
  await renderApp({ services });
  await waitFor(() => expect(services.imageStore.saveImage).toHaveBeenCalled());

  await act(async () => services.device.setOnline(false));
  await act(async () => services.device.setOnline(true));

  await waitForSavedImages([REMOTE_WORK.id]);
});

it('counts saved and bundled images in Settings', async () => {
  await renderApp({ services, link: 'settings' });

  expect(await screen.findByText(/2 stored images/)).toBeOnTheScreen();
});

it('retries a failed download when the app returns to the foreground', async () => {
  services.imageStore.saveImage.mockRejectedValueOnce(new Error('Unable to resolve host'));
  await renderApp({ services });
  await waitFor(() => expect(services.imageStore.saveImage).toHaveBeenCalled());

  await setAppState('background');
  await setAppState('active');

  await waitForSavedImages([REMOTE_WORK.id]);
});

it('shows the size of the saved images in Settings', async () => {
  await renderApp({ services, link: 'settings' });

  expect(await screen.findByText(/^1 image, 2\sMB$/)).toBeOnTheScreen();
});

describe('after "Remove saved images" and a restart', () => {
  beforeEach(async () => {
    await renderApp({ services, link: 'settings' });
    await pressControl('Remove saved images');
    await screen.findByText(/1 image missing/);
    await renderApp({ services, link: 'settings' });
    await screen.findByText(/1 image missing/);
  });

  it('has no saved image', async () => {
    expect(await services.imageStore.listImages()).toEqual({});
  });

  it('downloads the images again on request', async () => {
    await pressControl('Download missing images');

    await waitForSavedImages([REMOTE_WORK.id]);
  });
});

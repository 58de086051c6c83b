import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { buildWork } from '../../../test/builders/catalogueBuilders';
import { EARLIER_TIME } from '../../../test/builders/libraryBuilders';
import { SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderImageHook } from '../../../test/renderImageHook';
import { addFavourite } from '../../storage/library/favouriteRepository';
import { openLibrary } from '../../storage/library/openLibrary';
import { useSaveImages } from './useSaveImages';

const WORKS = [SAMPLE_DAILY_WORK, buildWork({ id: 'nb-2' })];

let services;
let result;

beforeEach(async () => {
  onlineManager.setOnline(true);
  services = createFakeServices({ works: WORKS });
  const library = await openLibrary(services.sqliteDriver);
  const referenceImages = () => addFavourite(library, 'nb-2', EARLIER_TIME);
  result = await renderImageHook(services, () => useSaveImages(WORKS, referenceImages));
});

it('counts a bundled image as saved', () => {
  expect(result.current).toMatchObject({ status: 'idle', savedCount: 1, missingBytes: 250_000 });
});

it('is complete after the downloads', async () => {
  await act(async () => result.current.saveImages());

  await waitFor(() => expect(result.current).toMatchObject({ status: 'complete', savedCount: 2 }));
});

it.each([
  ['failed', true],
  ['offline', false],
])('is %s after a failed download when isOnline is %s', async (expectedStatus, isOnline) => {
  onlineManager.setOnline(isOnline);
  services.imageStore.saveImage.mockRejectedValue(new Error('response has status 404'));

  await act(async () => result.current.saveImages());

  await waitFor(() => expect(result.current.status).toBe(expectedStatus));
});

it('is idle after cancellation', async () => {
  services.imageStore.saveImage.mockImplementation(
    (_id, _url, signal) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  await act(async () => result.current.saveImages());
  await waitFor(() => expect(result.current.status).toBe('saving'));

  await act(async () => result.current.cancelSaving());

  await waitFor(() => expect(result.current.status).toBe('idle'));
});

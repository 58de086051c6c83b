import { waitFor } from '@testing-library/react-native';

import { buildWork } from '../../../test/builders/catalogueBuilders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderImageHook } from '../../../test/renderImageHook';
import { useLoadImageDataUri } from './useLoadImageDataUri';

it.each([
  ['bundled', 'nb-1', /^\d+$/],
  ['saved', 'nb-2', /^file:/],
  ['remote', 'nb-3', /width=500$/],
])('encodes the %s image of %s', async (_kind, id, expectedLocation) => {
  const services = createFakeServices();
  await services.imageStore.saveImage('nb-2');

  const result = await renderImageHook(services, useLoadImageDataUri);

  // The fake encodes the image's location in place of its pixels.
  await waitFor(async () => {
    const [, base64] = (await result.current(buildWork({ id }))).split(',');
    expect(atob(base64)).toMatch(expectedLocation);
  });
});

it('returns null for an image that cannot be loaded', async () => {
  const services = createFakeServices();
  services.imageStore.encodeImage.mockRejectedValue(new Error('status code 404'));

  const result = await renderImageHook(services, useLoadImageDataUri);

  expect(await result.current(buildWork({ id: 'nb-3' }))).toBeNull();
});

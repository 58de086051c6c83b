import sharp from 'sharp';

import {
  buildCuratedDailyWork,
  createFakeReporter,
  createSolidImage,
} from '../../test/builders/catalogueFixtures';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { renderImages } from './renderImages';

async function renderImage(width: number, height: number) {
  const work = buildCuratedDailyWork();
  const files = new Map([[work.imageFile, await createSolidImage('#5b86b8', width, height)]]);
  const images = await renderImages(
    [work],
    files,
    createTemporaryDirectory(),
    createFakeReporter(),
  );
  return images[0];
}

it('does not enlarge a small display image', async () => {
  expect(await renderImage(800, 600)).toMatchObject({ workId: 'nb-1', width: 800, height: 600 });
});

it('renders the thumbnail as a JPEG of 480 px on the long side', async () => {
  const { thumbnail } = await renderImage(600, 800);

  expect(await sharp(thumbnail).metadata()).toMatchObject({
    format: 'jpeg',
    width: 360,
    height: 480,
  });
});

import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';

import { createSolidImage } from '../../test/builders/catalogueFixtures';
import { measureImage } from './measureImage';

const BLUE = '#5b86b8';
const BROWN = '#7a5535';

async function measureColour(image: Uint8Array, hasMargins = false) {
  return (await measureImage(image, { hasMargins })).colour;
}

it.each([
  ['red', '#b5382c'],
  ['orange', '#e69a50'],
  ['yellow', '#e8cf5a'],
  ['olive', '#7d7a3c'],
  ['green', '#4c8046'],
  ['turquoise', '#5fb0a8'],
  ['blue', BLUE],
  ['pink', '#e8b4b0'],
  ['brown', BROWN],
  ['cream', '#f3e4c4'],
  ['blackAndWhite', '#909090'],
])('measures %s for %s', async (expectedColour, background) => {
  expect(await measureColour(await createSolidImage(background))).toBe(expectedColour);
});

it.each([
  { sky: BLUE, skyHeight: 40, expectedColour: 'blue' },
  { sky: BLUE, skyHeight: 5, expectedColour: 'brown' },
  { sky: '#ffffff', skyHeight: 50, expectedColour: 'brown' },
  { sky: '#a0a09a', skyHeight: 90, expectedColour: 'grey' },
])(
  'measures $expectedColour for brown ground under $skyHeight% of $sky',
  async ({ sky, skyHeight, expectedColour }) => {
    const ground = await createSolidImage(BROWN, 100, 100 - skyHeight);
    const image = await sharp(ground).extend({ top: skyHeight, background: sky }).toBuffer();

    expect(await measureColour(image)).toBe(expectedColour);
  },
);

it('ignores the margins of a full sheet', async () => {
  const innerImage = await createSolidImage(BROWN, 70, 70);
  const margins = { top: 15, right: 15, bottom: 15, left: 15, background: BLUE };
  const sheet = await sharp(innerImage).extend(margins).toBuffer();

  expect(await measureColour(sheet, true)).toBe('brown');
});

it('reads a JPEG with one channel', async () => {
  const image = await sharp(await createSolidImage(BLUE))
    .toColourspace('b-w')
    .jpeg()
    .toBuffer();

  expect(await measureColour(image)).toBe('blackAndWhite');
});

it("encodes the image's colour in the ThumbHash", async () => {
  const image = await createSolidImage('#0000ff', 1400, 900);

  const { thumbHash } = await measureImage(image, { hasMargins: false });

  expect(thumbHashToAverageRGBA(Buffer.from(thumbHash, 'base64'))).toMatchObject({
    r: expect.closeTo(0, 1),
    b: expect.closeTo(1, 1),
  });
});

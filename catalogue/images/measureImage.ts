import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import type { ImageMetrics } from '../curated/imageMetrics';
import { selectImageColour } from './selectColour';

/** The largest image that ThumbHash accepts. */
const SAMPLE_SIDE = 100;

/** The fraction of a full sheet's width and height, on each side, that is paper and caption. */
const MARGIN_FRACTION = 0.15;

/** The ThumbHash covers the whole image. With `hasMargins`, the colour covers only its centre. */
export async function measureImage(
  image: Uint8Array,
  { hasMargins }: { hasMargins: boolean },
): Promise<ImageMetrics> {
  const { data: rgba, info } = await sharp(image)
    .resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'inside' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  const { width, height } = info;
  const left = hasMargins ? Math.floor(width * MARGIN_FRACTION) : 0;
  const top = hasMargins ? Math.floor(height * MARGIN_FRACTION) : 0;
  const centreRgba = await sharp(rgba, { raw: { width, height, channels: 4 } })
    .extract({ left, top, width: width - 2 * left, height: height - 2 * top })
    .toBuffer();

  return {
    colour: selectImageColour(centreRgba),
    thumbHash: Buffer.from(rgbaToThumbHash(width, height, rgba)).toString('base64'),
  };
}

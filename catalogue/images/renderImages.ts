import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { writeFileAtomically } from '../atomicFile';
import type { Reporter } from '../reporter';
import { computeSha256 } from '../sha256';
import type { SourceFiles } from '../sources/sourceFiles';

interface Rendition {
  format: 'jpeg' | 'webp';
  maxSide: number;
  quality: number;
}

const DISPLAY: Rendition = { format: 'webp', maxSide: 1400, quality: 72 };
/** JPEG, because the widgets display it too. */
const THUMBNAIL: Rendition = { format: 'jpeg', maxSide: 480, quality: 74 };
/** Encodes about twice as fast as the default of 4, for slightly larger files. */
const WEBP_EFFORT = 2;
const MAX_TOTAL_BYTE_COUNT = 42_000_000;

/** A bundled work's image files, and the pixel size of `display`. */
export interface RenderedImage {
  workId: string;
  display: Uint8Array;
  thumbnail: Uint8Array;
  width: number;
  height: number;
}

/** Renders the works whose image is in `files`. */
export async function renderImages(
  bundledWorks: { id: string; imageFile: string }[],
  files: SourceFiles,
  cacheDirectory: string,
  reporter: Reporter,
): Promise<RenderedImage[]> {
  const originals = bundledWorks.flatMap(({ id, imageFile }) => {
    const bytes = files.get(imageFile);
    return bytes ? [{ workId: id, bytes }] : [];
  });
  const images = await reporter.trackProgress('Rendering images', originals.length, (advance) =>
    Promise.all(
      originals.map(async ({ workId, bytes }) => {
        const display = await renderImage(bytes, DISPLAY, cacheDirectory);
        advance(1);
        const thumbnail = await renderImage(bytes, THUMBNAIL, cacheDirectory);
        const { width, height } = await sharp(display).metadata();
        return { workId, display, thumbnail, width, height };
      }),
    ),
  );

  const byteCount = countImageBytes(images);
  if (byteCount > MAX_TOTAL_BYTE_COUNT) {
    throw new Error(`Bundled images have ${byteCount} bytes; the limit is ${MAX_TOTAL_BYTE_COUNT}`);
  }
  return images;
}

export function countImageBytes(images: RenderedImage[]): number {
  return images.reduce((sum, image) => sum + image.display.length + image.thumbnail.length, 0);
}

/** Encoding takes most of a build's time, so results are cached by their inputs. */
async function renderImage(
  original: Uint8Array,
  { format, maxSide, quality }: Rendition,
  cacheDirectory: string,
): Promise<Uint8Array> {
  const cachePath = path.join(
    cacheDirectory,
    `${computeSha256(original)}-${maxSide}-${quality}.${format}`,
  );
  if (existsSync(cachePath)) return readFileSync(cachePath);

  const image = await sharp(original)
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format, { quality, mozjpeg: true, effort: WEBP_EFFORT })
    .toBuffer();
  writeFileAtomically(cachePath, image);
  return image;
}

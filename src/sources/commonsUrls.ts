import type { WorkSummary } from '../domain/catalogue/work';

export const COMMONS_ORIGIN = 'https://commons.wikimedia.org';

/** The HTTP statuses for a deleted file or a failed rendition. */
export const UNAVAILABLE_IMAGE_STATUSES: readonly (number | null)[] = [400, 404, 410, 500];

/** Wikimedia rejects every other thumbnail width. */
const STANDARD_WIDTHS = [1920, 1280, 960, 500, 330, 250, 120, 60, 40] as const;
const MIN_STANDARD_WIDTH = 20;

const MAX_WIDTH_BY_RENDITION = { thumbnail: 500, display: 1280, zoom: 1920 } as const;

/** The zoom view decodes its image at full size, and a larger bitmap can crash Android. */
const MAX_PIXEL_COUNT = 12_000_000;

export type ImageRendition = keyof typeof MAX_WIDTH_BY_RENDITION;

interface CommonsScan extends Pick<WorkSummary, 'scanWidth' | 'scanHeight'> {
  commonsFileName: string;
}

function selectWidth({ scanWidth, scanHeight }: CommonsScan, rendition: ImageRendition): number {
  const aspectRatio = scanWidth && scanHeight ? scanWidth / scanHeight : 1;
  const maxWidth = Math.min(
    MAX_WIDTH_BY_RENDITION[rendition],
    scanWidth ?? Infinity,
    Math.sqrt(MAX_PIXEL_COUNT * aspectRatio),
  );
  return STANDARD_WIDTHS.find((width) => width <= maxWidth) ?? MIN_STANDARD_WIDTH;
}

export function buildCommonsImagePath(commonsFileName: string, width: number): string {
  return `/wiki/Special:FilePath/${encodeURIComponent(commonsFileName)}?width=${width}`;
}

/** Returns a URL that redirects to a JPEG no wider than the scan. */
export function buildCommonsImageUrl(scan: CommonsScan, rendition: ImageRendition): string {
  return COMMONS_ORIGIN + buildCommonsImagePath(scan.commonsFileName, selectWidth(scan, rendition));
}

export function buildCommonsPageUrl(commonsFileName: string): string {
  return `${COMMONS_ORIGIN}/wiki/File:${encodeURIComponent(commonsFileName.replaceAll(' ', '_'))}`;
}

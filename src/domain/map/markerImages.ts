import type { PlaceCategory } from '../catalogue/place';

// Numbers are bundled images, because a text layer whose glyphs cannot be fetched also hides the
// other layers of its source.

/** Image pixels per point. */
export const MARKER_PIXEL_RATIO = 3;

/** White has a contrast above 5:1 on each colour. */
export const CATEGORY_COLOURS: Record<PlaceCategory, string> = {
  townscape: '#2F6B4F',
  museum: '#24558F',
  castle: '#A04A1C',
  monastery: '#6B3F8C',
  archive: '#0F6A78',
  archaeology: '#75601A',
};

/** Stop numbers and exact cluster sizes. */
export const MARKER_NUMBERS = Array.from({ length: 20 }, (_, index) => index + 1);

/** A cluster with more places than one of these is labelled with it, as in "50+". */
export const CLUSTER_THRESHOLDS = [20, 50, 100, 200, 500];

export function getCategoryImageName(category: PlaceCategory): string {
  return `category-${category}`;
}

export function getNumberImageName(markerNumber: number): string {
  return `number-${markerNumber}`;
}

export function getThresholdImageName(threshold: number): string {
  return `over-${threshold}`;
}

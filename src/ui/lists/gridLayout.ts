import { layout } from '../tokens';

const MIN_PHONE_CELL_WIDTH = 130;
const MIN_TABLET_CELL_WIDTH = 190;
const MAX_PHONE_COLUMN_COUNT = 2;

function countFittingColumns(windowWidth: number, minCellWidth: number): number {
  const availableWidth = windowWidth - 2 * layout.margin + layout.gutter;
  return Math.floor(availableWidth / (minCellWidth + layout.gutter));
}

/** Returns 2 on a phone, more on a tablet, and fewer when large text needs wider cells. */
export function getGridColumnCount(windowWidth: number, fontScale: number): number {
  const phoneColumnCount = countFittingColumns(windowWidth, MIN_PHONE_CELL_WIDTH * fontScale);
  const tabletColumnCount = countFittingColumns(windowWidth, MIN_TABLET_CELL_WIDTH * fontScale);
  return Math.max(1, Math.min(phoneColumnCount, MAX_PHONE_COLUMN_COUNT), tabletColumnCount);
}

export interface RowRange {
  limit: number;
  offset: number;
}

export const LIBRARY_PAGE_SIZE = 100;

/** SQLite reads a negative LIMIT as no limit. */
export const ALL_ROWS: RowRange = { limit: -1, offset: 0 };

import type { CantonCode } from '../catalogue/canton';
import type { ColourId } from '../catalogue/colour';
import type { ThemeId } from '../catalogue/theme';
import type { WorkKind } from '../catalogue/work';

export const PAGE_SIZE = 40;

/** Filters combine with AND. */
export interface WorkFilters {
  artistId?: string;
  /** 18 is 1700–1799. */
  century?: number;
  canton?: CantonCode;
  colour?: ColourId;
  theme?: ThemeId;
  /** The id of an institution or of a holding collection. */
  holderId?: string;
  /** The place that keeps the works, for any institution. */
  holderPlaceId?: string;
}

export interface WorkQuery {
  kind?: WorkKind;
  /** Any string. A blank one matches every work. */
  text: string;
  filters: WorkFilters;
  /** Works that precede the others. Ignored when `text` has a search term. */
  leadingWorkIds?: string[];
}

export interface ResultPage<Item> {
  items: Item[];
  /** The number of items on all pages. */
  totalCount: number;
  /** The text that was searched for, when it differs from the typed text. */
  correctedText: string | null;
}

import type { CountryCode } from '../catalogue/annotations/country';
import type { JourneyId } from '../catalogue/annotations/journey';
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
  /** 1930 is 1930–1939. A date range matches each decade that it overlaps. */
  decade?: number;
  canton?: CantonCode;
  country?: CountryCode;
  journey?: JourneyId;
  /** The place that the works depict. */
  placeId?: string;
  colour?: ColourId;
  theme?: ThemeId;
  /** The id of an institution or of a holding collection. */
  holderId?: string;
  /** The place that keeps the works, for any institution. */
  holderPlaceId?: string;
}

/** Without a search term, `relevance` is the browse order, which begins with the bundled works. */
export type WorkOrder = 'relevance' | 'oldest' | 'newest' | 'journey';

export interface WorkQuery {
  kind?: WorkKind;
  /** Any string. A blank one matches every work. */
  text: string;
  filters: WorkFilters;
  /** Defaults to `relevance`. */
  order?: WorkOrder;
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

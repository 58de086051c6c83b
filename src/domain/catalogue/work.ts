import type { ArtistReference } from './artist';
import type { CantonCode } from './canton';
import type { ColourId } from './colour';
import type { ThemeId } from './theme';

export type WorkKind = 'artwork' | 'photo';

export const WORK_SOURCE_IDS = [
  'gugelmann',
  'swissViews',
  'vanBerchem',
  'spelterini',
  'schwarzenbach',
] as const;

/** The collection of the Swiss National Library that holds a work. */
export type WorkSourceId = (typeof WORK_SOURCE_IDS)[number];

/** A catalogue record. A text field that the sources do not record is an empty string. */
export interface Work {
  /** `nb-<HelveticArchives id>`. */
  id: string;
  kind: WorkKind;
  title: string;
  /** The principal artist is first. */
  artistIds: string[];
  /** The date in the catalogue's language, such as `1790–1797` or `Mai 1939`. */
  dateText: string;
  /** Null when the work is undated, or dated only as "before `yearTo`". */
  yearFrom: number | null;
  /** Null when the work is undated, or dated only as "from `yearFrom`". */
  yearTo: number | null;
  canton: CantonCode | null;
  /** The heritage place that the work depicts. */
  placeId: string | null;
  themes: ThemeId[];
  colour: ColourId | null;
  technique: string;
  /** Physical dimensions. */
  dimensions: string;
  source: WorkSourceId;
  shelfMark: string;
  /** The record's own rights statement. */
  rights: string;
  catalogueText: string;
  /** The scan's name on Wikimedia Commons, decoded and without the `File:` prefix. */
  commonsFileName: string;
  scanWidth: number | null;
  scanHeight: number | null;
  /** Base64. */
  thumbHash: string | null;
  /** True for a daily work. */
  bundled: boolean;
}

/** The fields that a grid cell or list row displays. */
export interface WorkSummary extends Pick<
  Work,
  | 'id'
  | 'kind'
  | 'title'
  | 'yearFrom'
  | 'yearTo'
  | 'canton'
  | 'source'
  | 'shelfMark'
  | 'commonsFileName'
  | 'scanWidth'
  | 'scanHeight'
  | 'thumbHash'
> {
  /** The principal artist's name, or an empty string. */
  artistName: string;
}

export interface WorkDetail extends Work, WorkSummary {
  /** In the order of `artistIds`. */
  artists: ArtistReference[];
}

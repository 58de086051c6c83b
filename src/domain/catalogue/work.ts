import type { WorkAnnotations } from './annotations/workAnnotations';
import type { ArtistReference } from './artist';
import type { CantonCode } from './canton';
import type { ColourId } from './colour';
import type { Institution } from './institution';
import type { PaintingFacts } from './paintings/paintingFacts';
import type { ThemeId } from './theme';
import type { WorkDate } from './workDate';

export type WorkKind = 'artwork' | 'photo';

/** A key of `HOLDING_COLLECTIONS`. */
export type HoldingCollectionId =
  'gugelmann' | 'swissViews' | 'vanBerchem' | 'spelterini' | 'schwarzenbach';

/** A key of `WORK_SOURCES`. */
export type WorkSourceId = HoldingCollectionId | 'wikidata' | 'federalArt' | 'commons';

/** A catalogue record. A text field that the sources do not record is an empty string. */
export interface Work extends WorkAnnotations, PaintingFacts {
  /** The publisher's id with a prefix, such as `nb-<HelveticArchives id>`. */
  id: string;
  kind: WorkKind;
  title: string;
  /** The principal artist is first. */
  artistIds: string[];
  date: WorkDate | null;
  canton: CantonCode | null;
  /** The heritage place that the work depicts. */
  placeId: string | null;
  themes: ThemeId[];
  colour: ColourId | null;
  technique: string;
  /** Physical dimensions. */
  dimensions: string;
  source: WorkSourceId;
  /** The holder of the original, which can differ from the publisher of the record. */
  institutionId: string | null;
  /** The National Library's shelf mark or a museum's inventory number. */
  shelfMark: string;
  /** The record's own rights statement. */
  rights: string;
  catalogueText: string;
  /** The decoded name on Wikimedia Commons, without `File:`. Only a bundled work can lack one. */
  commonsFileName: string | null;
  scanWidth: number | null;
  scanHeight: number | null;
  /** Base64. */
  thumbHash: string | null;
  /** True for a daily work and for a featured work. */
  bundled: boolean;
  /** The bundled image includes a caption or signature with the place, the artist or the year. */
  hasCaption: boolean;
}

/** The fields that a grid cell or list row displays. */
export interface WorkSummary extends Pick<
  Work,
  | 'id'
  | 'kind'
  | 'title'
  | 'date'
  | 'canton'
  | 'colour'
  | 'journey'
  | 'source'
  | 'institutionId'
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
  institution: Institution | null;
}

import type { Coordinates } from '../../map/coordinates';
import type { CountryCode } from './country';
import type { Credit } from './credit';
import type { JourneyId } from './journey';
import type { Technique } from './technique';

export interface Settlement extends Coordinates {
  name: string;
}

/** Structured values that only some works have. A field is absent where it does not apply. */
export interface WorkAnnotations {
  /** The work's `technique` as fixed vocabulary. Absent when that text has an unknown term. */
  techniques?: Technique[];
  /** The work's `rights` state that it is in the public domain. */
  isPublicDomain?: true;
  /** The work's `catalogueText` contains a racist term. */
  hasRacistTerms?: true;
  /** The first of the work's artists who died before its date. */
  posthumousArtistId?: string;
  credits?: Credit[];
  /** The depicted settlement of a work without a `placeId`. */
  settlement?: Settlement;
  journey?: JourneyId;
  /** The record marks `journey` with a question mark. */
  isJourneyUncertain?: true;
  country?: CountryCode;
  /** Shared by the sheets of a volume or a series, of which the catalogue has at least two. */
  seriesKey?: string;
  /** The sheet's position among the works with its `seriesKey`, from 0. */
  seriesIndex?: number;
  /** As recorded, which can include the sheet's number. */
  seriesTitle?: string;
  /** Shared by the versions of one view, of which the catalogue has at least two. */
  viewKey?: string;
}

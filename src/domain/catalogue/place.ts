import type { Coordinates } from '../map/coordinates';
import type { IsoDate } from '../time/zurichTime';
import type { CantonCode } from './canton';
import type { OpeningHours } from './openingHours';
import type { NearestStop } from './transportStop';

export const PLACE_CATEGORIES = [
  'townscape',
  'museum',
  'castle',
  'monastery',
  'archive',
  'archaeology',
] as const;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const PLACE_SOURCE_IDS = ['kgs', 'isos'] as const;

/** A federal inventory: KGS lists cultural property, ISOS lists townscapes. */
export type PlaceSourceId = (typeof PLACE_SOURCE_IDS)[number];

/** A photograph on Wikimedia Commons. Its licence requires `author` and `licence` beside it. */
export interface PlacePhotograph {
  commonsFileName: string;
  /** Width divided by height. */
  aspectRatio: number;
  author: string;
  licence: string;
  pageUrl: string;
}

/** The beginning of a German Wikipedia article. CC BY-SA 4.0 requires its title and link. */
export interface WikipediaSummary {
  text: string;
  articleTitle: string;
  articleUrl: string;
}

/** What an inventory or a curated entry states about a place. */
interface PlaceFacts extends Coordinates {
  /** `kgs-<object number>`, `isos-<site number>` or `osm-<n, w or r><element number>`. */
  id: string;
  category: PlaceCategory;
  name: string;
  municipality: string;
  canton: CantonCode;
  /** True when the coordinates are not the inventory's own. */
  isApproximate: boolean;
  /** The inventory's description, in its original language. Empty for `osm-`. */
  description: string;
  /** ISO date of the source file. */
  updatedAt: string;
  /**
   * Set when the name and category come from `content/`, in which case a refresh keeps both. A
   * required place, to which a tour or a work refers, is also kept when its source omits it.
   */
  curation?: 'override' | 'required';
}

/** Null means unknown. */
export interface Place extends PlaceFacts {
  /** Begins with `category`. A castle that houses a museum has both. */
  categories: PlaceCategory[];
  /** The other ids of this site. Each of them resolves to this place. */
  mergedIds: string[];
  /** Searched, but not shown. */
  alternativeNames: string[];
  isArtMuseum: boolean;
  /** From 0 to 100. A better-known place has a higher value. */
  prominence: number;
  /** An `http` or `https` URL. */
  website: string | null;
  openingHours: OpeningHours | null;
  hasFee: boolean | null;
  isWheelchairAccessible: boolean | null;
  photograph: PlacePhotograph | null;
  summary: WikipediaSummary | null;
  nearestStop: NearestStop | null;
}

/** What a map pin or a list row needs. */
export type PlaceSummary = Coordinates &
  Pick<
    Place,
    | 'id'
    | 'category'
    | 'categories'
    | 'name'
    | 'municipality'
    | 'canton'
    | 'isArtMuseum'
    | 'prominence'
  >;

/** Describes the inventory file that a source's saved places come from. */
export interface PlaceSourceState {
  sourceId: PlaceSourceId;
  date: IsoDate;
  /** Null for places from the snapshot. */
  etag: string | null;
  placeCount: number;
}

export function isPlaceFromSource(
  place: Pick<Place, 'id'>,
  sourceId: PlaceSourceId | 'osm',
): boolean {
  return place.id.startsWith(`${sourceId}-`);
}

/** Returns a place without visitor information. */
export function createPlace(facts: PlaceFacts): Place {
  return {
    ...facts,
    categories: [facts.category],
    mergedIds: [],
    alternativeNames: [],
    isArtMuseum: false,
    prominence: 0,
    website: null,
    openingHours: null,
    hasFee: null,
    isWheelchairAccessible: null,
    photograph: null,
    summary: null,
    nearestStop: null,
  };
}

/** Returns every id under which the library or a work can refer to `place`. */
export function listPlaceIds(place: Pick<Place, 'id' | 'mergedIds'>): string[] {
  return [place.id, ...place.mergedIds];
}

/** Unlike `isPlaceFromSource`, it also tests the merged ids. */
export function hasSourceRecord(
  place: Pick<Place, 'id' | 'mergedIds'>,
  sourceId: PlaceSourceId | 'osm',
): boolean {
  return listPlaceIds(place).some((id) => isPlaceFromSource({ id }, sourceId));
}

/** Such a place's visitor information needs the credit "© OpenStreetMap contributors". */
export function hasOpenStreetMapData(place: Pick<Place, 'id' | 'mergedIds'>): boolean {
  return hasSourceRecord(place, 'osm');
}

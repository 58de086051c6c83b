import path from 'node:path';

import { type } from 'arktype';

import { CANTON_CODES } from '../../src/domain/catalogue/canton';
import { createPlace, type Place, PLACE_CATEGORIES } from '../../src/domain/catalogue/place';
import { readJsonFile } from '../json';

/** The date of the KGS file that the required places' facts were checked against. */
export const REQUIRED_PLACES_DATE = '2026-09-26';

const placeIdSchema = type(/^(?:kgs-|isos-|osm-[nwr])\d+$/);

/** The facts with which a place exists in a build without sources. */
export const requiredPlaceSchema = type({
  id: placeIdSchema,
  category: type.enumerated(...PLACE_CATEGORIES),
  name: 'string > 0',
  municipality: 'string > 0',
  canton: type.enumerated(...CANTON_CODES),
  lat: 'number',
  lon: 'number',
  isApproximate: 'boolean',
});

/** Each id has the place's name beside it, which only documents the entry. */
const placeListSchema = type({ '[string]': 'string' }).pipe(
  (names) => Object.keys(names),
  placeIdSchema.array(),
);
const namesSchema = type({ '[string]': type('string > 0').array().atLeastLength(1) });
const joinsSchema = type({ '[string]': placeIdSchema.array() });

/** `reason` only documents the entry. */
const correctionSchema = type({
  '+': 'reject',
  reason: 'string > 0',
  'municipality?': 'string > 0',
  'website?': /^https:\/\/\S+$/,
  'photograph?': 'null',
  // In the syntax of OpenStreetMap's `opening_hours`.
  'hours?': 'string > 0',
});
const correctionsSchema = type({ '[string]': correctionSchema });

/** The model-labelled files of `content/places/`. */
export interface PlaceContent {
  /** By place id: the local name, followed by other names for the search. */
  names: Record<string, string[]>;
  /** By place id: the other records of the site. An empty list prevents a KGS object's join. */
  joins: Record<string, string[]>;
  /** By place id: values that replace those of the sources. */
  corrections: typeof correctionsSchema.infer;
  artMuseumIds: string[];
  /** Castles with a museum that no source lists as one. */
  castleMuseumIds: string[];
  /** The best-known place first. */
  wellKnownIds: string[];
  /** The museums that hold bundled works. */
  requiredPlaces: Place[];
}

export function createRequiredPlace(facts: typeof requiredPlaceSchema.infer): Place {
  return createPlace({
    ...facts,
    description: '',
    updatedAt: REQUIRED_PLACES_DATE,
    curation: 'required',
  });
}

export function readPlaceContent(contentDirectory: string): PlaceContent {
  const getPath = (fileName: string): string => path.join(contentDirectory, 'places', fileName);
  return {
    names: readJsonFile(getPath('names.json'), namesSchema),
    joins: readJsonFile(getPath('joins.json'), joinsSchema),
    corrections: readJsonFile(getPath('corrections.json'), correctionsSchema),
    artMuseumIds: readJsonFile(getPath('art-museums.json'), placeListSchema),
    castleMuseumIds: readJsonFile(getPath('castle-museums.json'), placeListSchema),
    wellKnownIds: readJsonFile(getPath('well-known.json'), placeListSchema),
    requiredPlaces: readJsonFile(getPath('required.json'), requiredPlaceSchema.array()).map(
      createRequiredPlace,
    ),
  };
}

import { readdirSync } from 'node:fs';
import path from 'node:path';

import { type } from 'arktype';

import { CANTON_CODES } from '../../src/domain/catalogue/canton';
import { type Place, PLACE_CATEGORIES } from '../../src/domain/catalogue/place';
import { CONTENT_DIRECTORY } from '../directories';
import { readJsonFile } from '../json';

/** The date of the KGS file that the stops' facts were checked against. */
export const TOUR_STOPS_DATE = '2026-09-26';

const TOURS_DIRECTORY = path.join(CONTENT_DIRECTORY, 'tours');

const localizedTextSchema = type({
  de: 'string > 0',
  en: 'string > 0',
  fr: 'string > 0',
  it: 'string > 0',
});

const stopSchema = type({
  place: {
    id: /^(?:kgs|isos)-\d+$/,
    category: type.enumerated(...PLACE_CATEGORIES),
    name: 'string > 0',
    municipality: 'string > 0',
    canton: type.enumerated(...CANTON_CODES),
    lat: 'number',
    lon: 'number',
    isApproximate: 'boolean',
  },
  text: localizedTextSchema,
});

const tourSchema = type({
  theme: type.enumerated(...PLACE_CATEGORIES, 'prints'),
  coverWorkId: 'string | null',
  title: localizedTextSchema,
  intro: localizedTextSchema,
  stops: stopSchema.array().atLeastLength(3).atMostLength(6),
});

type TourContent = typeof tourSchema.infer & { id: string };

/** Reads and validates `content/tours/`. A file is named `<list position>-<tour id>.json`. */
export function readTourContents(): TourContent[] {
  const fileNames = readdirSync(TOURS_DIRECTORY).filter((fileName) => fileName.endsWith('.json'));
  return fileNames.sort().map((fileName) => ({
    id: path.basename(fileName, '.json').replace(/^\d+-/, ''),
    ...readJsonFile(path.join(TOURS_DIRECTORY, fileName), tourSchema),
  }));
}

/** Returns each place that a tour visits, once. */
export function readTourStops(): Place[] {
  const stops = readTourContents().flatMap((tour) => tour.stops);
  const placesById = new Map(stops.map(({ place }) => [place.id, place]));
  return [...placesById.values()].map((place) => ({
    ...place,
    description: '',
    updatedAt: TOUR_STOPS_DATE,
    curation: 'tour-stop',
  }));
}

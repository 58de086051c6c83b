import path from 'node:path';

import { type } from 'arktype';

import { type Place, PLACE_CATEGORIES } from '../../src/domain/catalogue/place';
import { readNumberedJsonFiles } from '../json';
import { buildLocalizedSchema } from './localizedSchema';
import { createRequiredPlace, requiredPlaceSchema } from './placeContent';

const localizedTextSchema = buildLocalizedSchema(type('string > 0'));
const timeSchema = type(/^(?:[01]\d|2[0-3]):[0-5]\d$/);
const monthSchema = type('1 <= number.integer <= 12');

const stopSchema = type({
  place: requiredPlaceSchema,
  'travelMin?': 'number.integer > 0',
  durationMin: 'number.integer >= 15',
  /** The stop can be visited at any time of day. */
  'isOutdoor?': 'boolean',
  /** An opening time that OpenStreetMap lacks. */
  'opensAt?': timeSchema,
  text: localizedTextSchema,
});

const tourSchema = type({
  theme: type.enumerated(...PLACE_CATEGORIES, 'prints', 'paintings'),
  coverWorkId: 'string | null',
  startTime: timeSchema,
  season: type({ firstMonth: monthSchema, lastMonth: monthSchema }).or('null'),
  title: localizedTextSchema,
  intro: localizedTextSchema,
  stops: stopSchema.array().atLeastLength(3).atMostLength(6),
});

export type TourStopContent = typeof stopSchema.infer;
export type TourContent = typeof tourSchema.infer & { id: string };

export function readTours(contentDirectory: string): TourContent[] {
  return readNumberedJsonFiles(path.join(contentDirectory, 'tours'), tourSchema);
}

/** Returns each place that a tour visits, once. */
export function listTourStops(tours: TourContent[]): Place[] {
  const stops = tours.flatMap((tour) => tour.stops);
  const placesById = new Map(stops.map(({ place }) => [place.id, place]));
  return [...placesById.values()].map(createRequiredPlace);
}

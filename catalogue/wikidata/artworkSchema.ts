import { type } from 'arktype';

const itemIdSchema = type(/^Q\d+$/);

const creatorSchema = type({
  id: itemIdSchema.or('null'),
  'sikartId?': 'number.integer | null',
  name: 'string > 0',
  birthYear: 'number.integer | null',
  deathYear: 'number.integer | null',
});

/** One element of `wikidata-artworks.json`. */
export const artworkSchema = type({
  id: itemIdSchema,
  /** `mul` is Wikidata's default for all languages. */
  labels: type.Record("'de' | 'en' | 'fr' | 'it' | 'mul'", 'string').partial(),
  originalTitle: 'string | null',
  creator: creatorSchema.or('null'),
  year: 'number.integer | null',
  /** The period that `year` stands for. The default is `year`. */
  'yearPrecision?': "'year' | 'decade' | 'century'",
  inventoryNumber: 'string | null',
  heightCm: 'number > 0 | null',
  widthCm: 'number > 0 | null',
  /** This list and the next three have English labels. */
  collections: 'string[]',
  materials: 'string[]',
  genres: 'string[]',
  depicts: 'string[]',
  commonsFileName: 'string > 0',
  imageWidth: 'number.integer > 0 | null',
  imageHeight: 'number.integer > 0 | null',
});

export type WikidataArtwork = typeof artworkSchema.infer;

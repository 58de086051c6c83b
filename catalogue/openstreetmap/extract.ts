import { type } from 'arktype';

import { CANTON_CODES } from '../../src/domain/catalogue/canton';
import { parseJson } from '../json';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';

/** The file does not state its date. `content/sources.json` pins it by its checksum. */
export const EXTRACT_DATE = '2026-11-16';

const sectionSchema = type.enumerated('museen', 'burgen-schloesser');

const rowSchema = type({
  r: sectionSchema,
  id: /^[nwr]\d+$/,
  name: 'string > 0',
  lat: 'number',
  lng: 'number',
  kt: type.enumerated(...CANTON_CODES),
  'ort?': 'string',
  'web?': 'string',
  'hours?': 'string',
  'fee?': 'boolean',
  'wheel?': 'boolean',
  'text?': 'string',
  'wiki?': /^https:\/\//,
  'img?': { page: /^https:\/\//, w: 'number > 0', h: 'number > 0', 'by?': 'string', lic: 'string' },
});

const extractSchema = type({ r: 'string' })
  .array()
  .pipe((rows) => rows.filter((row) => sectionSchema.allows(row.r)), rowSchema.array());

export type ExtractRow = typeof rowSchema.infer;

/** Returns the museums and castles of the OpenStreetMap extract, which also has other sections. */
export function parseExtract(bytes: Uint8Array): ExtractRow[] {
  return parseJson(bytes, extractSchema, SOURCE_FILE_NAMES.openStreetMap);
}

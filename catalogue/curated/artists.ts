import path from 'node:path';

import { type } from 'arktype';

import { readJsonFile } from '../json';

const ARTIST_ID_PATTERN = /^(sik-\d+|wd-Q\d+|nb-artist-[a-z0-9-]+)$/;

const artistSchema = type({
  '+': 'reject',
  id: ARTIST_ID_PATTERN,
  name: 'string > 0',
  birthYear: 'number.integer | null',
  deathYear: 'number.integer | null',
  /** Other spellings in the records of works. */
  'aliases?': 'string[]',
  /** The ids of other records of this person: a Wikidata item, a duplicate or a released id. */
  'mergedIds?': type(ARTIST_ID_PATTERN).array(),
});

export type CuratedArtist = typeof artistSchema.infer;

export function readArtists(contentDirectory: string): CuratedArtist[] {
  return readJsonFile(path.join(contentDirectory, 'artists.json'), artistSchema.array());
}

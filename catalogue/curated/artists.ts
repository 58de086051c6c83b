import path from 'node:path';

import { type } from 'arktype';

import { readJsonFile } from '../json';

const artistSchema = type({
  '+': 'reject',
  id: /^(sik-\d+|nb-artist-[a-z0-9-]+)$/,
  name: 'string > 0',
  birthYear: 'number.integer | null',
  deathYear: 'number.integer | null',
  /** Other spellings in the National Library's records and on Commons. */
  'aliases?': 'string[]',
});

export type CuratedArtist = typeof artistSchema.infer;

export function readArtists(contentDirectory: string): CuratedArtist[] {
  return readJsonFile(path.join(contentDirectory, 'artists.json'), artistSchema.array());
}

import path from 'node:path';

import { type } from 'arktype';

import { CANTON_CODES } from '../../src/domain/catalogue/canton';
import { GENRE_IDS } from '../../src/domain/catalogue/paintings/genre';
import { MATERIAL_IDS } from '../../src/domain/catalogue/paintings/material';
import { THEME_IDS } from '../../src/domain/catalogue/theme';
import { LANGUAGES } from '../../src/domain/language';
import { readJsonFile } from '../json';
import { workDateSchema } from './workDateSchema';

const featuredWorkSchema = type({
  '+': 'reject',
  id: /^(wd-Q\d+|kdb-[\w-]+|commons-[a-z0-9-]+)$/,
  /** The `fileName` of a source. */
  imageFile: 'string > 0',
  /** A legible signature, date or inscription gives the place, the artist or the year. */
  'hasCaption?': 'true',
  source: "'wikidata' | 'federalArt' | 'commons'",
  title: 'string > 0',
  labels: type.Record(type.enumerated(...LANGUAGES), 'string > 0').partial(),
  artistIds: 'string[]',
  date: workDateSchema.or('null'),
  'heightCm?': 'number > 0',
  'widthCm?': 'number > 0',
  'materials?': type.enumerated(...MATERIAL_IDS).array(),
  'genres?': type.enumerated(...GENRE_IDS).array(),
  institutionId: 'string | null',
  'shelfMark?': 'string > 0',
  'creditLine?': 'string > 0',
  'recordUrl?': 'string.url',
  canton: type.enumerated(...CANTON_CODES, null),
  placeId: 'string | null',
  themes: type.enumerated(...THEME_IDS).array(),
  commonsFileName: 'string > 0 | null',
});

export type CuratedFeaturedWork = typeof featuredWorkSchema.infer;

/** Returns the featured works in browse order. */
export function readFeaturedWorks(contentDirectory: string): CuratedFeaturedWork[] {
  const filePath = path.join(contentDirectory, 'featured-works.json');
  return readJsonFile(filePath, featuredWorkSchema.array());
}

import path from 'node:path';

import { type } from 'arktype';

import { CANTON_CODES } from '../../src/domain/catalogue/canton';
import { THEME_IDS } from '../../src/domain/catalogue/theme';
import { readJsonFile } from '../json';
import { workDateSchema } from './workDateSchema';

const dailyWorkSchema = type({
  '+': 'reject',
  id: /^nb-\d+$/,
  /** The `fileName` of a source. */
  imageFile: 'string > 0',
  /** The image includes a caption with the place, the artist or the year. */
  'hasCaption?': 'true',
  title: 'string > 0',
  artistIds: 'string[]',
  date: workDateSchema.or('null'),
  technique: 'string',
  /** Suppresses a National Library description that belongs to another print. */
  'catalogueText?': "''",
  canton: type.enumerated(...CANTON_CODES, null),
  placeId: 'string | null',
  themes: type.enumerated(...THEME_IDS).array(),
  commonsFileName: 'string > 0',
  scanWidth: 'number.integer > 0',
  scanHeight: 'number.integer > 0',
});

export type CuratedDailyWork = typeof dailyWorkSchema.infer;

/** Returns the daily works in rotation order. */
export function readDailyWorks(contentDirectory: string): CuratedDailyWork[] {
  return readJsonFile(path.join(contentDirectory, 'daily-works.json'), dailyWorkSchema.array());
}

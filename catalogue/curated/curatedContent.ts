import { existsSync } from 'node:fs';
import path from 'node:path';

import { type } from 'arktype';

import { CANTON_CODES } from '../../src/domain/catalogue/canton';
import { COLOUR_IDS } from '../../src/domain/catalogue/colour';
import { THEME_IDS } from '../../src/domain/catalogue/theme';
import { readJsonFile, writeJsonFile } from '../json';

const IMAGE_METRICS_FILE_NAME = 'image-metrics.json';
const COMMONS_RECORDS_FILE_NAME = 'commons-records.json';

const sourceSchema = type({
  '+': 'reject',
  fileName: 'string > 0',
  url: 'string.url',
  /** Null for a publisher's current file, whose content changes. */
  sha256: '/^[0-9a-f]{64}$/ | null',
  publisher: 'string > 0',
  terms: 'string > 0',
});

const dailyWorkSchema = type({
  '+': 'reject',
  id: /^nb-\d+$/,
  /** The `fileName` of a source. */
  imageFile: 'string > 0',
  /** The image includes a caption with the place, the artist or the year. */
  'hasCaption?': 'true',
  title: 'string > 0',
  artistIds: 'string[]',
  dateText: 'string',
  yearFrom: 'number.integer | null',
  yearTo: 'number.integer | null',
  technique: 'string',
  /** Suppresses a library description that belongs to another print. */
  'catalogueText?': "''",
  canton: type.enumerated(...CANTON_CODES, null),
  placeId: 'string | null',
  themes: type.enumerated(...THEME_IDS).array(),
  commonsFileName: 'string > 0',
  scanWidth: 'number.integer > 0',
  scanHeight: 'number.integer > 0',
});

const artistSchema = type({
  '+': 'reject',
  id: /^(sik-\d+|nb-artist-[a-z0-9-]+)$/,
  name: 'string > 0',
  birthYear: 'number.integer | null',
  deathYear: 'number.integer | null',
  /** Other spellings in the library's records and on Commons. */
  'aliases?': 'string[]',
});

const imageMetricsSchema = type({
  colour: type.enumerated(...COLOUR_IDS),
  thumbHash: 'string.base64',
});

const commonsRecordSchema = type({
  title: 'string',
  artistNames: 'string[]',
  dateText: 'string',
  yearFrom: 'number.integer | null',
  yearTo: 'number.integer | null',
  catalogueText: 'string',
  rights: 'string',
  scanWidth: 'number.integer | null',
  scanHeight: 'number.integer | null',
});

export type Source = typeof sourceSchema.infer;
export type CuratedDailyWork = typeof dailyWorkSchema.infer;
export type CuratedArtist = typeof artistSchema.infer;
export type ImageMetrics = typeof imageMetricsSchema.infer;
export type CommonsRecord = typeof commonsRecordSchema.infer;

export interface CuratedContent {
  sources: Source[];
  /** In rotation order. */
  dailyWorks: CuratedDailyWork[];
  artists: CuratedArtist[];
  /** By work id. */
  imageMetrics: Record<string, ImageMetrics>;
  /** By work id. Empty until `npm run catalogue:enrich` has run. */
  commonsRecords: Record<string, CommonsRecord>;
}

export function readCuratedContent(contentDirectory: string): CuratedContent {
  const resolvePath = (fileName: string): string => path.join(contentDirectory, fileName);
  const commonsRecordsPath = resolvePath(COMMONS_RECORDS_FILE_NAME);
  return {
    sources: readJsonFile(resolvePath('sources.json'), sourceSchema.array()),
    dailyWorks: readJsonFile(resolvePath('daily-works.json'), dailyWorkSchema.array()),
    artists: readJsonFile(resolvePath('artists.json'), artistSchema.array()),
    imageMetrics: readJsonFile(
      resolvePath(IMAGE_METRICS_FILE_NAME),
      type({ '[string]': imageMetricsSchema }),
    ),
    commonsRecords: existsSync(commonsRecordsPath)
      ? readJsonFile(commonsRecordsPath, type({ '[string]': commonsRecordSchema }))
      : {},
  };
}

export function writeImageMetrics(
  contentDirectory: string,
  imageMetrics: CuratedContent['imageMetrics'],
): void {
  writeJsonFile(path.join(contentDirectory, IMAGE_METRICS_FILE_NAME), sortByKey(imageMetrics));
}

export function writeCommonsRecords(
  contentDirectory: string,
  commonsRecords: CuratedContent['commonsRecords'],
): void {
  writeJsonFile(path.join(contentDirectory, COMMONS_RECORDS_FILE_NAME), sortByKey(commonsRecords));
}

function sortByKey<Value>(valuesByKey: Record<string, Value>): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(valuesByKey).sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1)),
  );
}

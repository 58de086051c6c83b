import { existsSync } from 'node:fs';
import path from 'node:path';

import { type } from 'arktype';

import { readJsonFile, writeSortedJsonFile } from '../json';
import { workDateSchema } from './workDateSchema';

const FILE_NAME = 'commons-records.json';

const commonsRecordSchema = type({
  title: 'string',
  artistNames: 'string[]',
  date: workDateSchema.or('null'),
  catalogueText: 'string',
  rights: 'string',
  scanWidth: 'number.integer | null',
  scanHeight: 'number.integer | null',
});

export type CommonsRecord = typeof commonsRecordSchema.infer;
type RecordsByWorkId = Record<string, CommonsRecord>;

/** Returns no records until `npm run catalogue:enrich` has run. */
export function readCommonsRecords(contentDirectory: string): RecordsByWorkId {
  const filePath = path.join(contentDirectory, FILE_NAME);
  if (!existsSync(filePath)) return {};
  return readJsonFile(filePath, type({ '[string]': commonsRecordSchema }));
}

export function writeCommonsRecords(contentDirectory: string, records: RecordsByWorkId): void {
  writeSortedJsonFile(path.join(contentDirectory, FILE_NAME), records);
}

import path from 'node:path';

import { type } from 'arktype';

import { readJsonFile } from '../json';

const institutionSchema = type({
  '+': 'reject',
  id: /^[a-z0-9-]+$/,
  name: 'string > 0',
  /** The Swiss place that keeps the institution's works. */
  'placeId?': 'string > 0',
  /** Its labels in Wikidata, where they differ from `name`. */
  'labels?': 'string[]',
});

const tableSchema = type({
  institutions: institutionSchema.array(),
  /** Labels that several museums share. They are shown as recorded, and lead to no place. */
  ambiguousLabels: 'string[]',
  /** Labels that name no holder, such as a city. */
  ignoredLabels: 'string[]',
});

export type InstitutionTable = typeof tableSchema.infer;

export function readInstitutionTable(contentDirectory: string): InstitutionTable {
  return readJsonFile(path.join(contentDirectory, 'institutions.json'), tableSchema);
}

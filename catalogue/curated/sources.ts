import path from 'node:path';

import { type } from 'arktype';

import { readJsonFile } from '../json';

const sourceSchema = type({
  '+': 'reject',
  fileName: 'string > 0',
  url: 'string.url',
  /** Null for a publisher's current file, whose content changes. */
  sha256: '/^[0-9a-f]{64}$/ | null',
  publisher: 'string > 0',
  terms: 'string > 0',
  /** The catalogue counts as complete without this source. */
  'isOptional?': 'true',
});

export type Source = typeof sourceSchema.infer;

export function readSources(contentDirectory: string): Source[] {
  return readJsonFile(path.join(contentDirectory, 'sources.json'), sourceSchema.array());
}

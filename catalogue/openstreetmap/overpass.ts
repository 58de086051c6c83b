import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type } from 'arktype';

import type { IsoDate } from '../../src/domain/time/zurichTime';
import { buildUserAgent } from '../../src/sources/userAgent';
import { writeFileAtomically } from '../atomicFile';
import { getErrorMessage } from '../errorMessage';
import { sendRequest } from '../http/request';
import { parseJson } from '../json';
import type { Reporter } from '../reporter';
import type { DownloadOptions } from '../sources/downloadSources';
import { SOURCE_FILE_NAMES, type SourceFiles } from '../sources/sourceFiles';
import { parseExtract } from './extract';

export const OVERPASS_FILE_NAME = 'overpass-tags.json';

export const OVERPASS_URL = 'https://overpass-api.de/api/interpreter';
/** The tags are optional, so a busy server must not delay the build for long. */
const REQUEST_TIMEOUT_MS = 60_000;
const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;

const responseSchema = type({
  osm3s: { timestamp_osm_base: /^\d{4}-\d\d-\d\dT/ },
  // A query that timed out has status 200, a remark, and no or only some elements.
  'remark?': 'never',
  elements: type({
    type: type.enumerated(...ELEMENT_TYPES),
    id: 'number',
    'tags?': { '[string]': 'string' },
  })
    .array()
    .atLeastLength(1),
});

export interface CurrentTags {
  date: IsoDate;
  hours: string | undefined;
  website: string | undefined;
}

/** Returns the tags by the extract's element id, such as `w123`. */
export function parseOverpassResponse(bytes: Uint8Array): Map<string, CurrentTags> {
  const { osm3s, elements } = parseJson(bytes, responseSchema, OVERPASS_FILE_NAME);
  const date = osm3s.timestamp_osm_base.slice(0, 10);
  return new Map(
    elements.map(({ type: elementType, id, tags = {} }) => [
      `${elementType.charAt(0)}${id}`,
      { date, hours: tags.opening_hours, website: tags.website ?? tags['contact:website'] },
    ]),
  );
}

function buildQuery(elementIds: string[]): string {
  const statements = ELEMENT_TYPES.flatMap((elementType) => {
    const numbers = elementIds.filter((id) => id[0] === elementType[0]).map((id) => id.slice(1));
    return numbers.length > 0 ? `${elementType}(id:${numbers.join(',')});` : [];
  });
  return `[out:json][timeout:45];(${statements.join('')});out tags;`;
}

async function downloadTags(
  extract: Uint8Array,
  overpassUrl: string,
  contact: string,
): Promise<Uint8Array> {
  const request = {
    method: 'POST',
    headers: { 'User-Agent': buildUserAgent(contact) },
    body: new URLSearchParams({ data: buildQuery(parseExtract(extract).map((row) => row.id)) }),
  };
  // Not retried: the server's operators block a client that repeats a request within 30 s of a 429.
  const { body } = await sendRequest(overpassUrl, request, REQUEST_TIMEOUT_MS);
  // Keeps an invalid response out of the cache.
  parseOverpassResponse(body);
  return body;
}

/**
 * Returns `files` with the current tags of the extract's elements. They are optional: after a
 * failed request, the build uses the cached response or only the extract.
 */
export async function addOverpassResponse(
  files: SourceFiles,
  options: DownloadOptions,
  reporter: Reporter,
): Promise<SourceFiles> {
  const { cacheDirectory, contact, refreshUnpinned, overpassUrl } = options;
  const extract = files.get(SOURCE_FILE_NAMES.openStreetMap);
  const cachePath = path.join(cacheDirectory, OVERPASS_FILE_NAME);
  if (extract && overpassUrl && (refreshUnpinned || !existsSync(cachePath))) {
    try {
      writeFileAtomically(cachePath, await downloadTags(extract, overpassUrl, contact));
    } catch (error) {
      reporter.logMessage(`Opening hours and websites were not updated: ${getErrorMessage(error)}`);
    }
  }
  if (!existsSync(cachePath)) return files;
  return new Map(files).set(OVERPASS_FILE_NAME, readFileSync(cachePath));
}

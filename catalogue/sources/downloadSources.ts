import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';
import pRetry from 'p-retry';

import { buildUserAgent } from '../../src/sources/userAgent';
import { writeFileAtomically } from '../atomicFile';
import { splitIntoChunks } from '../chunks';
import type { Source } from '../curated/sources';
import { getErrorMessage } from '../errorMessage';
import { type RequestPolicy, retryRequest, sendRequest } from '../http/request';
import type { Reporter } from '../reporter';
import { computeSha256 } from '../sha256';
import { downloadArtworks } from '../wikidata/downloadArtworks';
import { downloadDatastore } from './downloadDatastore';
import {
  DOWNLOAD_MARKER_FILE_NAME,
  SOURCE_FILE_NAMES,
  type SourceResult,
  verifyChecksum,
} from './sourceFiles';

const CONCURRENT_DOWNLOAD_COUNT = 4;

export interface DownloadOptions {
  cacheDirectory: string;
  /** An e-mail address or URL for the User-Agent. */
  contact: string;
  /** Ignores the cached copies of the sources without a checksum. */
  refreshUnpinned: boolean;
  /** The server for current opening hours and websites. Without it, they are not requested. */
  overpassUrl?: string;
  /** A host that does not respond within this timeout counts as unreachable. */
  probeTimeoutMs: number;
  policy: RequestPolicy;
  /** Replaces the SPARQL endpoint in `content/sources.json`. */
  wikidataUrl?: string;
  wikidataPolicy: RequestPolicy;
  /** A query result with fewer records is a failed download, and is not cached. */
  minRecordCounts: { paintings: number; artists: number };
}

/** Returns each source from the cache or from its URL. A failed download is a missing source. */
export async function downloadSources(
  sources: Source[],
  options: DownloadOptions,
  reporter: Reporter,
): Promise<SourceResult[]> {
  const results: SourceResult[] = [];
  const uncachedSources: Source[] = [];
  for (const source of sources) {
    const bytes = readCachedFile(source, options);
    if (bytes) results.push({ fileName: source.fileName, bytes });
    else uncachedSources.push({ ...source, url: selectUrl(source, options) });
  }
  if (uncachedSources.length === 0) return results;

  const unreachableOrigins = await findUnreachableOrigins(uncachedSources, options);
  const tryDownload = async (source: Source): Promise<SourceResult> => {
    const { fileName } = source;
    const { origin } = new URL(source.url);
    if (unreachableOrigins.has(origin)) return { fileName, reason: `${origin} is unreachable` };
    try {
      const bytes = await downloadSource(source, options, reporter);
      writeCachedFile(fileName, bytes, options);
      return { fileName, bytes };
    } catch (error) {
      return { fileName, reason: getErrorMessage(error) };
    }
  };

  const fileSources = uncachedSources.filter((source) => !isWikidata(source));
  await reporter.trackProgress('Downloading sources', fileSources.length, async (advance) => {
    for (const batch of splitIntoChunks(fileSources, CONCURRENT_DOWNLOAD_COUNT)) {
      results.push(...(await Promise.all(batch.map(tryDownload))));
      advance(batch.length);
    }
  });
  // The queries run last, because they have their own progress bars.
  const wikidataSource = uncachedSources.find(isWikidata);
  if (wikidataSource) results.push(await tryDownload(wikidataSource));
  return results;
}

function isWikidata(source: Source): boolean {
  return source.fileName === SOURCE_FILE_NAMES.wikidata;
}

function selectUrl(source: Source, { wikidataUrl }: DownloadOptions): string {
  return wikidataUrl && isWikidata(source) ? wikidataUrl : source.url;
}

function readCachedFile({ fileName, sha256 }: Source, options: DownloadOptions): Uint8Array | null {
  const filePath = path.join(options.cacheDirectory, fileName);
  if (!existsSync(filePath)) return null;

  const bytes = readFileSync(filePath);
  const isCurrent = sha256 === null ? !options.refreshUnpinned : computeSha256(bytes) === sha256;
  return isCurrent ? bytes : null;
}

function writeCachedFile(fileName: string, bytes: Uint8Array, options: DownloadOptions): void {
  writeFileAtomically(path.join(options.cacheDirectory, fileName), bytes);
  const markerPath = path.join(options.cacheDirectory, DOWNLOAD_MARKER_FILE_NAME);
  writeFileAtomically(markerPath, new Date().toISOString());
}

/** One short probe per host lets an offline build skip the timeouts and retries of every file. */
async function findUnreachableOrigins(
  sources: Source[],
  { contact, probeTimeoutMs }: DownloadOptions,
): Promise<Set<string>> {
  const origins = new Set(sources.map((source) => new URL(source.url).origin));
  const headers = { 'User-Agent': buildUserAgent(contact) };
  const signal = AbortSignal.timeout(probeTimeoutMs);
  const probeOrigin = (origin: string): Promise<Response> =>
    pRetry(() => fetch(origin, { method: 'HEAD', redirect: 'manual', headers, signal }), {
      retries: 2,
      minTimeout: 250,
      signal,
    });

  const probes = await Promise.allSettled([...origins].map(probeOrigin));
  return new Set([...origins].filter((_, index) => probes[index]?.status === 'rejected'));
}

async function downloadSource(
  source: Source,
  { contact, policy, wikidataPolicy, minRecordCounts }: DownloadOptions,
  reporter: Reporter,
): Promise<Uint8Array> {
  if (isWikidata(source)) {
    const endpoint = { url: source.url, contact, policy: wikidataPolicy };
    return downloadArtworks(endpoint, minRecordCounts.paintings, reporter);
  }
  const headers = { 'User-Agent': buildUserAgent(contact) };
  const fetchBytes = async (url: string): Promise<Uint8Array> => {
    const response = await retryRequest(
      () => sendRequest(url, { headers }, policy.timeoutMs),
      policy,
    );
    return response.body;
  };

  const bytes =
    source.fileName === SOURCE_FILE_NAMES.sikart
      ? await downloadDatastore(source.url, minRecordCounts.artists, fetchBytes)
      : await fetchBytes(source.url);
  verifyChecksum(source, bytes);
  // The archives have no checksum. Reading the index keeps an error page out of the cache.
  if (source.fileName.endsWith('.zip')) unzipSync(bytes, { filter: () => false });
  return bytes;
}

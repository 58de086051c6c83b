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
import { downloadDatastore } from './downloadDatastore';
import { SOURCE_FILE_NAMES, type SourceResult, verifyChecksum } from './sourceFiles';

const CONCURRENT_DOWNLOAD_COUNT = 4;
const HEADERS = { 'User-Agent': buildUserAgent() };

export interface DownloadOptions {
  cacheDirectory: string;
  /** Ignores the cached copies of the sources without a checksum. */
  refreshUnpinned: boolean;
  /** The server for current opening hours and websites. Without it, they are not requested. */
  overpassUrl?: string;
  /** A host that does not respond within this timeout counts as unreachable. */
  probeTimeoutMs: number;
  policy: RequestPolicy;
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
    else uncachedSources.push(source);
  }
  if (uncachedSources.length === 0) return results;

  const unreachableOrigins = await findUnreachableOrigins(uncachedSources, options.probeTimeoutMs);
  const tryDownload = async (source: Source): Promise<SourceResult> => {
    const { fileName } = source;
    const { origin } = new URL(source.url);
    if (unreachableOrigins.has(origin)) return { fileName, reason: `${origin} is unreachable` };
    try {
      return { fileName, bytes: await downloadToCache(source, options) };
    } catch (error) {
      return { fileName, reason: getErrorMessage(error) };
    }
  };

  await reporter.trackProgress('Downloading sources', uncachedSources.length, async (advance) => {
    for (const batch of splitIntoChunks(uncachedSources, CONCURRENT_DOWNLOAD_COUNT)) {
      results.push(...(await Promise.all(batch.map(tryDownload))));
      advance(batch.length);
    }
  });
  return results;
}

function readCachedFile({ fileName, sha256 }: Source, options: DownloadOptions): Uint8Array | null {
  const filePath = path.join(options.cacheDirectory, fileName);
  if (!existsSync(filePath)) return null;

  const bytes = readFileSync(filePath);
  const isCurrent = sha256 === null ? !options.refreshUnpinned : computeSha256(bytes) === sha256;
  return isCurrent ? bytes : null;
}

/** One short probe per host lets an offline build skip the timeouts and retries of every file. */
async function findUnreachableOrigins(sources: Source[], timeoutMs: number): Promise<Set<string>> {
  const origins = new Set(sources.map((source) => new URL(source.url).origin));
  const signal = AbortSignal.timeout(timeoutMs);
  const probeOrigin = (origin: string): Promise<Response> =>
    pRetry(() => fetch(origin, { method: 'HEAD', redirect: 'manual', headers: HEADERS, signal }), {
      retries: 2,
      minTimeout: 250,
      signal,
    });

  const probes = await Promise.allSettled([...origins].map(probeOrigin));
  return new Set([...origins].filter((_, index) => probes[index]?.status === 'rejected'));
}

async function downloadToCache(source: Source, options: DownloadOptions): Promise<Uint8Array> {
  if (source.fileName === SOURCE_FILE_NAMES.wikidata) {
    throw new Error(`${source.url} is a query service, not a file`);
  }
  const { policy, cacheDirectory } = options;
  const fetchBytes = async (url: string): Promise<Uint8Array> => {
    const response = await retryRequest(
      () => sendRequest(url, { headers: HEADERS }, policy.timeoutMs),
      policy,
    );
    return response.body;
  };

  const bytes =
    source.fileName === SOURCE_FILE_NAMES.sikart
      ? await downloadDatastore(source.url, fetchBytes)
      : await fetchBytes(source.url);
  verifyChecksum(source, bytes);
  // The archives have no checksum. Reading the index keeps an error page out of the cache.
  if (source.fileName.endsWith('.zip')) unzipSync(bytes, { filter: () => false });

  writeFileAtomically(path.join(cacheDirectory, source.fileName), bytes);
  return bytes;
}

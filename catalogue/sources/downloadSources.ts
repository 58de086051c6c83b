import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';

import { writeFileAtomically } from '../atomicFile';
import { splitIntoChunks } from '../chunks';
import type { Source } from '../curated/sources';
import { getErrorMessage } from '../errorMessage';
import { findUnreachableOrigins } from '../http/findUnreachableOrigins';
import { type ClientOptions, fetchBody, type RequestPolicy } from '../http/request';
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

export interface DownloadOptions extends ClientOptions {
  cacheDirectory: string;
  /** Ignores the cached copies of the sources without a checksum. */
  refreshUnpinned: boolean;
  /** The server for current opening hours and websites. Without it, they are not requested. */
  overpassUrl?: string;
  /** A host that does not respond within this timeout counts as unreachable. */
  probeTimeoutMs: number;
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

  const urls = uncachedSources.map((source) => source.url);
  const unreachableOrigins = await findUnreachableOrigins(urls, options);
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

async function downloadSource(
  source: Source,
  options: DownloadOptions,
  reporter: Reporter,
): Promise<Uint8Array> {
  const { fileName, url } = source;
  const { contact, wikidataPolicy, minRecordCounts } = options;
  if (isWikidata(source)) {
    const endpoint = { url, contact, policy: wikidataPolicy };
    return downloadArtworks(endpoint, minRecordCounts.paintings, reporter);
  }
  if (fileName === SOURCE_FILE_NAMES.sikart) {
    return downloadDatastore(url, options, minRecordCounts.artists);
  }

  const bytes = await fetchBody(url, options);
  verifyChecksum(source, bytes);
  // The archives have no checksum. Reading the index keeps an error page out of the cache.
  if (fileName.endsWith('.zip')) unzipSync(bytes, { filter: () => false });
  return bytes;
}

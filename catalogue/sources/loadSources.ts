import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import appIdentity from '../../src/domain/appIdentity.json';
import type { Source } from '../curated/sources';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../directories';
import type { RequestPolicy } from '../http/request';
import { addOverpassResponse, OVERPASS_FILE_NAME, OVERPASS_URL } from '../openstreetmap/overpass';
import type { Reporter } from '../reporter';
import { MIN_RECORD_COUNTS } from '../validateCatalogue';
import { type DownloadOptions, downloadSources } from './downloadSources';
import {
  DOWNLOAD_MARKER_FILE_NAME,
  type MissingSource,
  type SourceFiles,
  type SourceResult,
  verifyChecksum,
} from './sourceFiles';

const DEFAULT_MIRROR_DIRECTORY = '../shared/source-mirror';

const WIKIDATA_POLICY: RequestPolicy = {
  // The service ends a query after 60 s.
  timeoutMs: 70_000,
  retryCount: 4,
  retryDelayMs: 2000,
  maxRetryAfterMs: 300_000,
};

/** A build that can continue without the paintings does not wait long for them. */
const FAIL_FAST_WIKIDATA_POLICY: RequestPolicy = {
  timeoutMs: 30_000,
  retryCount: 1,
  retryDelayMs: 1000,
  maxRetryAfterMs: 10_000,
  maxRetryTimeMs: 15_000,
};

export type SourceOrigin = { mirrorDirectory: string } | DownloadOptions;

export interface LoadedSources {
  files: SourceFiles;
  missingSources: MissingSource[];
  /** The files come from their URLs, directly or through a copy of the download cache. */
  isDownloaded: boolean;
}

/** Selects the mirror when its directory exists, and the publishers' URLs otherwise. */
export function selectSourceOrigin({
  forceDownload,
  allowMissingSources = false,
}: {
  forceDownload: boolean;
  allowMissingSources?: boolean;
}): SourceOrigin {
  const mirrorDirectory = path.resolve(
    ROOT_DIRECTORY,
    process.env.CATALOGUE_MIRROR_DIR || DEFAULT_MIRROR_DIRECTORY,
  );
  if (!forceDownload && existsSync(mirrorDirectory)) return { mirrorDirectory };
  return {
    cacheDirectory: path.join(CACHE_DIRECTORY, 'downloads'),
    contact: process.env.CATALOGUE_CONTACT || appIdentity.userAgentContact,
    refreshUnpinned: forceDownload,
    overpassUrl: OVERPASS_URL,
    probeTimeoutMs: 4000,
    policy: { timeoutMs: 300_000, retryCount: 3, retryDelayMs: 1000, maxRetryAfterMs: 60_000 },
    wikidataUrl: process.env.CATALOGUE_WIKIDATA_URL,
    wikidataPolicy: allowMissingSources ? FAIL_FAST_WIKIDATA_POLICY : WIKIDATA_POLICY,
    minRecordCounts: MIN_RECORD_COUNTS,
  };
}

export async function loadSources(
  sources: Source[],
  origin: SourceOrigin,
  reporter: Reporter,
): Promise<LoadedSources> {
  const isMirror = 'mirrorDirectory' in origin;
  const results = isMirror
    ? sources.map((source) => readMirrorFile(source, origin.mirrorDirectory))
    : await downloadSources(sources, origin, reporter);

  const files = new Map<string, Uint8Array>();
  const missingSources: MissingSource[] = [];
  const optionalFileNames = sources
    .filter((source) => source.isOptional)
    .map((source) => source.fileName);
  for (const result of results) {
    if ('bytes' in result) {
      files.set(result.fileName, result.bytes);
    } else if (optionalFileNames.includes(result.fileName)) {
      reporter.logMessage(
        `Continuing without the optional source ${result.fileName}: ${result.reason}`,
      );
    } else {
      missingSources.push(result);
    }
  }
  if (!isMirror) {
    const filesWithTags = await addOverpassResponse(files, origin, reporter);
    return { files: filesWithTags, missingSources, isDownloaded: true };
  }
  const overpassPath = path.join(origin.mirrorDirectory, OVERPASS_FILE_NAME);
  if (existsSync(overpassPath)) files.set(OVERPASS_FILE_NAME, readFileSync(overpassPath));
  const isDownloaded = existsSync(path.join(origin.mirrorDirectory, DOWNLOAD_MARKER_FILE_NAME));
  return { files, missingSources, isDownloaded };
}

/** Loads the sources named in `fileNames`, and throws when one of them is missing. */
export async function loadRequiredFiles(
  sources: Source[],
  fileNames: readonly string[],
  reporter: Reporter,
): Promise<SourceFiles> {
  const { files, missingSources } = await loadSources(
    sources.filter((source) => fileNames.includes(source.fileName)),
    selectSourceOrigin({ forceDownload: false }),
    reporter,
  );
  if (missingSources.length > 0) throw new Error(formatMissingSources(missingSources));
  return files;
}

export function formatMissingSources(missingSources: MissingSource[]): string {
  const reasons = new Set(missingSources.map((source) => source.reason));
  const lines = [...reasons].map((reason) => {
    const fileNames = missingSources
      .filter((source) => source.reason === reason)
      .map((source) => source.fileName);
    return `- ${reason}: ${fileNames.join(', ')}`;
  });
  return [`Missing sources (${missingSources.length}):`, ...lines].join('\n');
}

function readMirrorFile(source: Source, mirrorDirectory: string): SourceResult {
  const { fileName } = source;
  const filePath = path.join(mirrorDirectory, fileName);
  if (!existsSync(filePath)) return { fileName, reason: `Not in the mirror ${mirrorDirectory}` };

  const bytes = readFileSync(filePath);
  verifyChecksum(source, bytes);
  return { fileName, bytes };
}

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Source } from '../curated/sources';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../directories';
import { addOverpassResponse, OVERPASS_URL } from '../openstreetmap/overpass';
import type { Reporter } from '../reporter';
import { type DownloadOptions, downloadSources } from './downloadSources';
import {
  type MissingSource,
  type SourceFiles,
  type SourceResult,
  verifyChecksum,
} from './sourceFiles';

const DEFAULT_MIRROR_DIRECTORY = '../shared/source-mirror';

export type SourceOrigin = { mirrorDirectory: string } | DownloadOptions;

export interface LoadedSources {
  files: SourceFiles;
  missingSources: MissingSource[];
  isMirror: boolean;
}

/** Selects the mirror when its directory exists, and the publishers' URLs otherwise. */
export function selectSourceOrigin({ forceDownload }: { forceDownload: boolean }): SourceOrigin {
  const mirrorDirectory = path.resolve(
    ROOT_DIRECTORY,
    process.env.CATALOGUE_MIRROR_DIR || DEFAULT_MIRROR_DIRECTORY,
  );
  if (!forceDownload && existsSync(mirrorDirectory)) return { mirrorDirectory };
  return {
    cacheDirectory: path.join(CACHE_DIRECTORY, 'downloads'),
    refreshUnpinned: forceDownload,
    overpassUrl: OVERPASS_URL,
    probeTimeoutMs: 4000,
    policy: { timeoutMs: 300_000, retryCount: 3, retryDelayMs: 1000, maxRetryAfterMs: 60_000 },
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
  return {
    files: isMirror ? files : await addOverpassResponse(files, origin, reporter),
    missingSources,
    isMirror,
  };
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

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Source } from '../curated/sources';
import { addOverpassResponse, OVERPASS_FILE_NAME } from '../openstreetmap/overpass';
import type { Reporter } from '../reporter';
import { downloadSources } from './downloadSources';
import {
  DOWNLOAD_MARKER_FILE_NAME,
  type MissingSource,
  type SourceFiles,
  type SourceResult,
  verifyChecksum,
} from './sourceFiles';
import { selectSourceOrigin, type SourceOrigin } from './sourceOrigin';

export interface LoadedSources {
  files: SourceFiles;
  missingSources: MissingSource[];
  /** The files come from their URLs, directly or through a copy of the download cache. */
  isDownloaded: boolean;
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

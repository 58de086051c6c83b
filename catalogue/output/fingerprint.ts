import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { computeSha256 } from '../sha256';
import type { LoadedSources } from '../sources/loadSources';

/** Hashes everything that determines a build's output, including which sources are present. */
export function computeFingerprint(
  { files, isDownloaded }: LoadedSources,
  contentDirectory: string,
  toolFilePaths: string[],
): string {
  const contentFilePaths = readdirSync(contentDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const localHashes = [...contentFilePaths, ...toolFilePaths].map(
    (filePath) =>
      `${path.relative(contentDirectory, filePath)} ${computeSha256(readFileSync(filePath))}`,
  );
  const sourceHashes = [...files].map(([fileName, bytes]) => `${fileName} ${computeSha256(bytes)}`);
  return computeSha256(JSON.stringify([isDownloaded, localHashes.sort(), sourceHashes.sort()]));
}

import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

/** Has the fingerprint of the inputs on its first line, then one output path per line. */
const STAMP_FILE_NAME = 'build.stamp';

/** File contents by path relative to the output directory. */
export type OutputFiles = Record<string, string | Uint8Array>;

export interface OutputLocation {
  outputDirectory: string;
  /** Holds the staging directory, so it must be on the file system of `outputDirectory`. */
  cacheDirectory: string;
}

/** True when `outputDirectory` was built from inputs with `fingerprint` and lacks no file. */
export function isOutputCurrent(outputDirectory: string, fingerprint: string): boolean {
  const stampPath = path.join(outputDirectory, STAMP_FILE_NAME);
  if (!existsSync(stampPath)) return false;

  const [builtFingerprint, ...filePaths] = readFileSync(stampPath, 'utf8').split('\n');
  return (
    builtFingerprint === fingerprint &&
    filePaths.every((filePath) => existsSync(path.join(outputDirectory, filePath)))
  );
}

/** Writes to a staging directory and swaps it in, so a failure leaves the previous output. */
export function replaceOutput(
  files: OutputFiles,
  fingerprint: string,
  { outputDirectory, cacheDirectory }: OutputLocation,
): void {
  mkdirSync(cacheDirectory, { recursive: true });
  const stagingDirectory = mkdtempSync(path.join(cacheDirectory, 'staging-'));
  const nextDirectory = path.join(stagingDirectory, 'next');
  const previousDirectory = path.join(stagingDirectory, 'previous');
  const stamp = [fingerprint, ...Object.keys(files)].join('\n');
  try {
    writeFiles(nextDirectory, { ...files, [STAMP_FILE_NAME]: stamp });
    if (existsSync(outputDirectory)) renameSync(outputDirectory, previousDirectory);
    renameSync(nextDirectory, outputDirectory);
  } catch (error) {
    if (existsSync(previousDirectory)) renameSync(previousDirectory, outputDirectory);
    throw error;
  } finally {
    rmSync(stagingDirectory, { recursive: true, force: true });
  }
}

function writeFiles(directory: string, files: OutputFiles): void {
  for (const [relativePath, data] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, data);
  }
}

import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes through a temporary file, so an interruption never leaves `filePath` truncated. */
export function writeFileAtomically(filePath: string, data: Uint8Array | string): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, data);
  renameSync(temporaryPath, filePath);
}

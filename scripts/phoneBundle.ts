import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTE_COUNT = 7_000_000;
const MAX_ASSET_BYTE_COUNT = 30_000_000;

/** The project's tooling, and the packages that only the browser preview and the tests use. */
const FORBIDDEN_MODULE_PATTERN =
  /^\/?(bench|catalogue|dev|e2e|plugins|scripts|test)\/|^\/?src\/.+\.test\.tsx?$|node_modules\/(@sqlite\.org|@testing-library|better-sqlite3|maplibre-gl|react-native-web)\//;

export interface PhoneBundle {
  /** Relative to the project root. */
  modulePaths: string[];
  bytecodeByteCount: number;
  assetByteCount: number;
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** Reads the output of `expo export --source-maps`. */
export function readPhoneBundle(exportDirectory: string, platform: string): PhoneBundle {
  const readJson = (filePath: string): unknown =>
    JSON.parse(readFileSync(path.join(exportDirectory, filePath), 'utf8'));
  const getByteCount = (filePath: string): number =>
    statSync(path.join(exportDirectory, filePath)).size;

  const files = (readJson('metadata.json') as ExportMetadata).fileMetadata[platform];
  if (!files) throw new Error(`${exportDirectory} has no bundle for platform ${platform}`);
  const assetPaths = [...new Set(files.assets.map((asset) => asset.path))];
  return {
    modulePaths: (readJson(`${files.bundle}.map`) as { sources: string[] }).sources,
    bytecodeByteCount: getByteCount(files.bundle),
    assetByteCount: assetPaths.reduce((sum, assetPath) => sum + getByteCount(assetPath), 0),
  };
}

/** Returns one message for each rule that `bundle` breaks. */
export function listViolations({
  modulePaths,
  bytecodeByteCount,
  assetByteCount,
}: PhoneBundle): string[] {
  const violations = modulePaths
    .filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `Bundle contains ${modulePath}`);
  // With another path format the pattern would match nothing.
  if (!modulePaths.includes('/src/App.tsx'))
    violations.push('Source map does not list /src/App.tsx');
  if (bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    violations.push(
      `Bytecode has ${bytecodeByteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
  if (assetByteCount > MAX_ASSET_BYTE_COUNT) {
    violations.push(`Assets have ${assetByteCount} bytes; the limit is ${MAX_ASSET_BYTE_COUNT}`);
  }
  return violations;
}

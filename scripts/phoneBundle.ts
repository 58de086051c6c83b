import { readFileSync } from 'node:fs';
import path from 'node:path';
import { deflateRawSync } from 'node:zlib';

const MAX_BYTECODE_BYTE_COUNT = 7_000_000;
/** Applies to the deflated size, because IPA and Android packages are ZIP archives. */
const MAX_ASSET_BYTE_COUNT = 50_000_000;

/** The project's tooling, and the packages that only the browser preview and the tests use. */
const FORBIDDEN_MODULE_PATTERN =
  /^\/?(bench|catalogue|dev|e2e|plugins|scripts|test)\/|^\/?src\/.+\.test\.tsx?$|node_modules\/(@sqlite\.org|@testing-library|better-sqlite3|maplibre-gl|react-native-web)\//;

export interface PhoneBundle {
  /** Relative to the project root. */
  modulePaths: string[];
  bytecodeByteCount: number;
  assetByteCount: number;
  deflatedAssetByteCount: number;
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** Reads the output of `expo export --source-maps`. */
export function readPhoneBundle(exportDirectory: string, platform: string): PhoneBundle {
  const readFile = (filePath: string): Buffer => readFileSync(path.join(exportDirectory, filePath));
  const readJson = (filePath: string): unknown => JSON.parse(readFile(filePath).toString());

  const files = (readJson('metadata.json') as ExportMetadata).fileMetadata[platform];
  if (!files) throw new Error(`${exportDirectory} has no bundle for platform ${platform}`);
  const assets = [...new Set(files.assets.map((asset) => asset.path))].map(readFile);
  return {
    modulePaths: (readJson(`${files.bundle}.map`) as { sources: string[] }).sources,
    bytecodeByteCount: readFile(files.bundle).length,
    assetByteCount: assets.reduce((sum, asset) => sum + asset.length, 0),
    deflatedAssetByteCount: assets.reduce((sum, asset) => sum + deflateRawSync(asset).length, 0),
  };
}

/**
 * Returns one message for each rule that the bundle breaks. `unlinkedPackages` have no native module
 * on the bundle's platform, so importing one throws.
 */
export function listViolations(
  { modulePaths, bytecodeByteCount, deflatedAssetByteCount }: PhoneBundle,
  unlinkedPackages: string[] = [],
): string[] {
  const isUnlinked = (modulePath: string): boolean =>
    unlinkedPackages.some((name) => modulePath.includes(`node_modules/${name}/`));
  const violations = modulePaths
    .filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath) || isUnlinked(modulePath))
    .map((modulePath) => `Bundle contains ${modulePath}`);
  // With another path format the pattern would match nothing.
  if (!modulePaths.includes('/src/App.tsx'))
    violations.push('Source map does not list /src/App.tsx');
  if (bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    violations.push(
      `Bytecode has ${bytecodeByteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
  if (deflatedAssetByteCount > MAX_ASSET_BYTE_COUNT) {
    violations.push(
      `Deflated assets have ${deflatedAssetByteCount} bytes; the limit is ${MAX_ASSET_BYTE_COUNT}`,
    );
  }
  return violations;
}

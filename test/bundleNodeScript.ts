import { buildSync } from 'esbuild';

/**
 * Compiles the TypeScript at `entryPath` to one CommonJS file. Node starts it several times faster
 * than through tsx, and also under `--jitless`, which disables the WebAssembly that tsx needs.
 */
export function bundleNodeScript(entryPath: string, outputPath: string): void {
  // A native addon cannot be bundled. Its absolute path resolves from any `outputPath`.
  const addonPath = require.resolve('better-sqlite3');
  buildSync({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    alias: { 'better-sqlite3': addonPath },
    external: [addonPath],
    logLevel: 'error',
  });
}

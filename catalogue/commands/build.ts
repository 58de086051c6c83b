import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  CACHE_DIRECTORY,
  CONTENT_DIRECTORY,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
} from '../directories';
import { generateSnapshot } from '../generateSnapshot';
import { consoleReporter } from '../reporter';
import { selectSourceOrigin } from '../sources/sourceOrigin';
import { runCommand } from './runCommand';

/** Lists the project's modules that this process loaded. The lock file covers the dependencies. */
function listToolFilePaths(): string[] {
  const modulePaths = Object.keys(require.cache).filter((key) => !key.includes('node_modules'));
  return [...modulePaths, path.join(ROOT_DIRECTORY, 'package-lock.json')];
}

runCommand(async () => {
  const { values: flags } = parseArgs({
    options: {
      'if-stale': { type: 'boolean', default: false },
      'allow-missing-sources': { type: 'boolean', default: false },
      download: { type: 'boolean', default: false },
    },
  });
  const allowMissingSources = flags['allow-missing-sources'];
  await generateSnapshot(
    {
      contentDirectory: CONTENT_DIRECTORY,
      outputDirectory: OUTPUT_DIRECTORY,
      cacheDirectory: CACHE_DIRECTORY,
      sourceOrigin: selectSourceOrigin({ forceDownload: flags.download, allowMissingSources }),
      toolFilePaths: listToolFilePaths(),
      onlyIfStale: flags['if-stale'],
      allowMissingSources,
    },
    consoleReporter,
  );
});

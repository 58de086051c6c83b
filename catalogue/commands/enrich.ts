import { parseArgs } from 'node:util';

import appIdentity from '../../src/domain/appIdentity.json';
import { COMMONS_ORIGIN } from '../../src/sources/commonsUrls';
import { createCommonsClient } from '../commons/commonsClient';
import { enrichCatalogue } from '../commons/enrichCatalogue';
import { readCuratedContent } from '../curated/curatedContent';
import { CONTENT_DIRECTORY } from '../directories';
import {
  readNationalLibraryRecords,
  RECORD_FILE_NAMES,
} from '../national-library/readNationalLibraryRecords';
import { consoleReporter } from '../reporter';
import { loadRequiredFiles } from '../sources/loadSources';
import { runCommand } from './runCommand';

/** Wikimedia allows 200 requests a minute, and with its redirects a thumbnail takes up to three. */
const REQUEST_INTERVAL_MS = 900;

runCommand(async () => {
  const { values: flags } = parseArgs({
    options: {
      contact: { type: 'string', default: appIdentity.userAgentContact },
      'commons-url': { type: 'string', default: COMMONS_ORIGIN },
    },
  });
  const client = createCommonsClient({
    baseUrl: flags['commons-url'],
    contact: flags.contact,
    requestIntervalMs: REQUEST_INTERVAL_MS,
    policy: { timeoutMs: 60_000, retryCount: 5, retryDelayMs: 2000, maxRetryAfterMs: 900_000 },
  });

  const { sources } = readCuratedContent(CONTENT_DIRECTORY);
  const files = await loadRequiredFiles(sources, RECORD_FILE_NAMES, consoleReporter);
  await enrichCatalogue(readNationalLibraryRecords(files), {
    contentDirectory: CONTENT_DIRECTORY,
    client,
    reporter: consoleReporter,
  });
  consoleReporter.logMessage('Run `npm run catalogue` to merge the results.');
});

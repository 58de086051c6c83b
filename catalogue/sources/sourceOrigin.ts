import { existsSync } from 'node:fs';
import path from 'node:path';

import appIdentity from '../../src/domain/appIdentity.json';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../directories';
import type { RequestPolicy } from '../http/request';
import { OVERPASS_URL } from '../openstreetmap/overpass';
import { MIN_RECORD_COUNTS } from '../validateCatalogue';
import type { DownloadOptions } from './downloadSources';

const DEFAULT_MIRROR_DIRECTORY = '../shared/source-mirror';

const WIKIDATA_POLICY: RequestPolicy = {
  // The service ends a query after 60 s.
  timeoutMs: 70_000,
  retryCount: 4,
  retryDelayMs: 2000,
  maxRetryAfterMs: 300_000,
};

/** A build that can continue without the paintings does not wait long for them. */
const FAIL_FAST_WIKIDATA_POLICY: RequestPolicy = {
  timeoutMs: 30_000,
  retryCount: 1,
  retryDelayMs: 1000,
  maxRetryAfterMs: 10_000,
  maxRetryTimeMs: 15_000,
};

export type SourceOrigin = { mirrorDirectory: string } | DownloadOptions;

/** Selects the mirror when its directory exists, and the publishers' URLs otherwise. */
export function selectSourceOrigin({
  forceDownload,
  allowMissingSources = false,
}: {
  forceDownload: boolean;
  allowMissingSources?: boolean;
}): SourceOrigin {
  const mirrorDirectory = path.resolve(
    ROOT_DIRECTORY,
    process.env.CATALOGUE_MIRROR_DIR || DEFAULT_MIRROR_DIRECTORY,
  );
  if (!forceDownload && existsSync(mirrorDirectory)) return { mirrorDirectory };
  return {
    cacheDirectory: path.join(CACHE_DIRECTORY, 'downloads'),
    contact: process.env.CATALOGUE_CONTACT || appIdentity.userAgentContact,
    refreshUnpinned: forceDownload,
    overpassUrl: OVERPASS_URL,
    probeTimeoutMs: 4000,
    policy: { timeoutMs: 300_000, retryCount: 3, retryDelayMs: 1000, maxRetryAfterMs: 60_000 },
    wikidataUrl: process.env.CATALOGUE_WIKIDATA_URL,
    wikidataPolicy: allowMissingSources ? FAIL_FAST_WIKIDATA_POLICY : WIKIDATA_POLICY,
    minRecordCounts: MIN_RECORD_COUNTS,
  };
}

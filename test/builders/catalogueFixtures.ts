import { writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import type { CuratedDailyWork } from '../../catalogue/curated/dailyWorks';
import type { RequestPolicy } from '../../catalogue/http/request';
import type { Reporter } from '../../catalogue/reporter';
import { createTemporaryDirectory } from '../temporaryDirectory';

export const FAST_REQUEST_POLICY: RequestPolicy = {
  timeoutMs: 30_000,
  retryCount: 2,
  retryDelayMs: 1,
  maxRetryAfterMs: 5000,
};

export function createFakeReporter(): Reporter & { messages: string[] } {
  const messages: string[] = [];
  return {
    messages,
    logMessage: (message) => messages.push(message),
    trackProgress: (_label, _totalCount, task) => task(() => undefined),
  };
}

export function buildCuratedDailyWork(overrides: Partial<CuratedDailyWork> = {}): CuratedDailyWork {
  return {
    id: 'nb-1',
    imageFile: 'prints/test.jpg',
    title: 'Testansicht',
    artistIds: [],
    date: null,
    technique: '',
    canton: null,
    placeId: null,
    themes: [],
    commonsFileName: 'CH-NB - Collection Gugelmann - GS-GUGE-TEST-1.tif',
    scanWidth: 4000,
    scanHeight: 3000,
    ...overrides,
  };
}

/** Creates a content directory that is empty apart from `dailyWorks`. */
export function createContentDirectory(dailyWorks: CuratedDailyWork[] = []) {
  const directory = createTemporaryDirectory();
  const files = { sources: [], artists: [], 'daily-works': dailyWorks, 'image-metrics': {} };
  for (const [baseName, value] of Object.entries(files)) {
    writeFileSync(path.join(directory, `${baseName}.json`), JSON.stringify(value));
  }
  return directory;
}

export function createSolidImage(background: string, width = 120, height = 80) {
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
}

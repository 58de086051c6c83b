import { UNAVAILABLE_IMAGE_STATUSES } from '../../src/sources/commonsUrls';
import { splitIntoChunks } from '../chunks';
import { readCommonsRecords, writeCommonsRecords } from '../curated/commonsRecords';
import { readDailyWorks } from '../curated/dailyWorks';
import { readImageMetrics, writeImageMetrics } from '../curated/imageMetrics';
import { getErrorMessage } from '../errorMessage';
import { RequestError } from '../http/request';
import { measureImage } from '../images/measureImage';
import type { Reporter } from '../reporter';
import type { SourceWorkRecord } from '../works/sourceWorkRecord';
import { type CommonsClient, MAX_FILES_PER_QUERY } from './commonsClient';

const THUMBNAILS_PER_SAVE = 20;

type Scan = Pick<SourceWorkRecord, 'id' | 'commonsFileName'>;

interface EnrichmentContext {
  contentDirectory: string;
  client: CommonsClient;
  reporter: Reporter;
}

/**
 * Fetches the records and image metrics that `contentDirectory` lacks. Results are saved after each
 * batch, so the next run resumes an interrupted one.
 */
export async function enrichCatalogue(scans: Scan[], context: EnrichmentContext): Promise<void> {
  const problems: string[] = [];
  const reportProblem = (scan: Scan, problem: string): void => {
    problems.push(`${scan.id} (${scan.commonsFileName}): ${problem}`);
  };
  try {
    await fetchRecords(scans, context, reportProblem);
    await measureThumbnails(scans, context, reportProblem);
  } finally {
    context.reporter.logMessage([`Reported files: ${problems.length}`, ...problems].join('\n- '));
  }
}

async function fetchRecords(
  scans: Scan[],
  { contentDirectory, client, reporter }: EnrichmentContext,
  reportProblem: (scan: Scan, problem: string) => void,
): Promise<void> {
  const commonsRecords = readCommonsRecords(contentDirectory);
  const pendingScans = scans.filter(({ id }) => !commonsRecords[id]);

  await reporter.trackProgress('Fetching records', pendingScans.length, async (advance) => {
    for (const batch of splitIntoChunks(pendingScans, MAX_FILES_PER_QUERY)) {
      const files = await client.fetchFiles(batch.map((scan) => scan.commonsFileName));
      for (const scan of batch) {
        const file = files.get(scan.commonsFileName);
        if (file) commonsRecords[scan.id] = file.record;
        else reportProblem(scan, 'missing on Commons');
        if (file?.redirectTitle) reportProblem(scan, `renamed to ${file.redirectTitle}`);
      }
      writeCommonsRecords(contentDirectory, commonsRecords);
      advance(batch.length);
    }
  });
}

async function measureThumbnails(
  scans: Scan[],
  { contentDirectory, client, reporter }: EnrichmentContext,
  reportProblem: (scan: Scan, problem: string) => void,
): Promise<void> {
  const commonsRecords = readCommonsRecords(contentDirectory);
  const imageMetrics = readImageMetrics(contentDirectory);
  // The app shows a daily work's cropped image, so `catalogue:measure` measures that one.
  const dailyWorkIds = new Set(readDailyWorks(contentDirectory).map(({ id }) => id));
  const pendingScans = scans.filter(
    ({ id }) => commonsRecords[id] && !imageMetrics[id] && !dailyWorkIds.has(id),
  );

  const measureScan = async (scan: Scan): Promise<void> => {
    try {
      const thumbnail = await client.fetchThumbnail(scan.commonsFileName);
      imageMetrics[scan.id] = await measureImage(thumbnail, { hasMargins: true });
    } catch (error) {
      // Any other failed request is an outage or a block, which affects every further file.
      if (error instanceof RequestError && !UNAVAILABLE_IMAGE_STATUSES.includes(error.status)) {
        throw error;
      }
      reportProblem(scan, getErrorMessage(error));
    }
  };

  await reporter.trackProgress('Measuring thumbnails', pendingScans.length, async (advance) => {
    for (const batch of splitIntoChunks(pendingScans, THUMBNAILS_PER_SAVE)) {
      try {
        for (const scan of batch) await measureScan(scan);
      } finally {
        writeImageMetrics(contentDirectory, imageMetrics);
      }
      advance(batch.length);
    }
  });
}

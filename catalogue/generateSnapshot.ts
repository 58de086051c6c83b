import path from 'node:path';

import { buildCatalogue } from './buildCatalogue';
import { readCuratedContent } from './curated/curatedContent';
import { renderImages } from './images/renderImages';
import { formatCoverageTable } from './output/coverageTable';
import { computeFingerprint } from './output/fingerprint';
import { isOutputCurrent, type OutputLocation, replaceOutput } from './output/outputDirectory';
import { buildSnapshotFiles } from './output/snapshotFiles';
import type { Reporter } from './reporter';
import { formatMissingSources, loadSources } from './sources/loadSources';
import type { SourceOrigin } from './sources/sourceOrigin';
import { reportHoursConflicts } from './tours/tourHours';
import { validateCatalogue } from './validateCatalogue';

interface SnapshotOptions extends OutputLocation {
  contentDirectory: string;
  sourceOrigin: SourceOrigin;
  /** The code of the build. A change in one of these files makes the output stale. */
  toolFilePaths: string[];
  onlyIfStale: boolean;
  allowMissingSources: boolean;
}

export async function generateSnapshot(
  options: SnapshotOptions,
  reporter: Reporter,
): Promise<void> {
  const { contentDirectory, outputDirectory, cacheDirectory } = options;
  const content = readCuratedContent(contentDirectory);
  const sources = await loadSources(content.sources, options.sourceOrigin, reporter);
  const hasAllSources = sources.missingSources.length === 0;
  if (!hasAllSources) {
    const message = formatMissingSources(sources.missingSources);
    if (!options.allowMissingSources) throw new Error(message);
    reporter.logMessage(`${message}\nContinuing with an incomplete catalogue.`);
  }

  const fingerprint = computeFingerprint(sources, contentDirectory, options.toolFilePaths);
  if (options.onlyIfStale && isOutputCurrent(outputDirectory, fingerprint)) {
    reporter.logMessage(`${outputDirectory} is up to date.`);
    return;
  }

  const originLabel = sources.isDownloaded ? 'downloaded' : 'mirrored';
  reporter.logMessage(`Building records from ${sources.files.size} ${originLabel} source files`);
  const catalogue = await buildCatalogue(content, sources, reporter);
  validateCatalogue(catalogue, { hasAllSources });
  if (hasAllSources) reportHoursConflicts(content.tours, catalogue.places, reporter);
  const imageCacheDirectory = path.join(cacheDirectory, 'images');
  const images = await renderImages(
    [...content.dailyWorks, ...content.featuredWorks],
    sources.files,
    imageCacheDirectory,
    reporter,
  );

  const missingFileNames = sources.missingSources.map((source) => source.fileName);
  replaceOutput(buildSnapshotFiles(catalogue, images, missingFileNames), fingerprint, options);
  reporter.logMessage(`Wrote ${outputDirectory}\n\n${formatCoverageTable(catalogue, images)}`);
}

import {
  HOLDERS_FILE_NAME,
  NAMES_FILE_NAME,
  getGuideTextsFileName,
  getStoriesFileName,
  OUTLINES_FILE_NAME,
  SNAPSHOT_FILE_EXTENSION,
  type SnapshotManifest,
  TOURS_FILE_NAME,
  TRANSPORT_STOPS_FILE_NAME,
} from '../../src/domain/catalogue/snapshot';
import type { Work } from '../../src/domain/catalogue/work';
import { getYearBounds } from '../../src/domain/catalogue/workDate';
import { LANGUAGES } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import { formatWorkDate } from '../../src/i18n/workLabels';
import type { Catalogue } from '../buildCatalogue';
import { splitIntoChunks } from '../chunks';
import type { RenderedImage } from '../images/renderImages';
import { buildHolderRecords } from '../search/buildHolderRecords';
import { buildNameRecords } from '../search/buildNameRecords';
import { computeSha256 } from '../sha256';
import type { OutputFiles } from './outputDirectory';
import { buildSnapshotModule, getImagePath } from './snapshotModule';
import { buildWorkIndexFiles, omitIndexFields } from './workIndexFiles';

const RECORDS_PER_FILE = 2000;

/** Returns the content of `generated/`. */
export function buildSnapshotFiles(
  catalogue: Catalogue,
  images: RenderedImage[],
  missingSources: string[],
): OutputFiles {
  const workFiles = buildRecordFiles(
    'works',
    addFlatDateFields(catalogue.works.map(omitIndexFields)),
  );
  const artistFiles = buildRecordFiles('artists', catalogue.artists);
  const placeFiles = buildRecordFiles('places', catalogue.places);
  const dataFiles: Record<string, string> = {
    ...workFiles,
    ...Object.fromEntries(
      buildWorkIndexFiles(catalogue.works).map(([fileName, content]) => [
        fileName,
        formatAsciiJson(content),
      ]),
    ),
    ...artistFiles,
    ...placeFiles,
    [HOLDERS_FILE_NAME]: JSON.stringify(buildHolderRecords(catalogue.institutions)),
    [NAMES_FILE_NAME]: JSON.stringify(buildNameRecords(catalogue)),
    [TOURS_FILE_NAME]: JSON.stringify(catalogue.tours),
    [TRANSPORT_STOPS_FILE_NAME]: JSON.stringify(catalogue.transportStops),
    [OUTLINES_FILE_NAME]: JSON.stringify(catalogue.outlines),
  };
  for (const language of LANGUAGES) {
    dataFiles[getGuideTextsFileName(language)] = JSON.stringify(catalogue.guideTexts[language]);
    dataFiles[getStoriesFileName(language)] = JSON.stringify(catalogue.stories[language]);
  }

  const { placeSourceDates, institutions } = catalogue;
  const manifest: SnapshotManifest = {
    version: computeSha256(JSON.stringify({ dataFiles, placeSourceDates, institutions })),
    workFileNames: Object.keys(workFiles),
    artistFileNames: Object.keys(artistFiles),
    placeFileNames: Object.keys(placeFiles),
    placeSourceDates,
    missingSources,
  };

  const files: OutputFiles = {
    ...dataFiles,
    'snapshot.ts': buildSnapshotModule(manifest, catalogue, images, Object.keys(dataFiles)),
  };
  for (const image of images) {
    files[getImagePath(image, 'display')] = image.display;
    files[getImagePath(image, 'thumbnail')] = image.thumbnail;
  }
  return files;
}

/** `dateText` (German), `yearFrom` and `yearTo` are public fields. The app reads only `date`. */
function addFlatDateFields(works: Work[]): object[] {
  const { t } = createI18n('de');
  return works.map((work) => ({
    ...work,
    dateText: formatWorkDate(work.date, t),
    ...getYearBounds(work.date),
  }));
}

/** JavaScript engines keep an ASCII string in one byte a character, and bind it without transcoding. */
function formatAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function buildRecordFiles(baseName: string, records: object[]): Record<string, string> {
  return Object.fromEntries(
    splitIntoChunks(records, RECORDS_PER_FILE).map((chunk, index) => [
      `${baseName}-${index}.${SNAPSHOT_FILE_EXTENSION}`,
      formatAsciiJson(chunk),
    ]),
  );
}

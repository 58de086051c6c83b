import type { Work } from '../../src/domain/catalogue/work';
import type { ArtistRegistry } from '../artists/artistRegistry';
import type { CommonsRecord } from '../curated/commonsRecords';
import type { CuratedContent } from '../curated/curatedContent';
import type { CuratedDailyWork } from '../curated/dailyWorks';
import { createLibraryRecord, type LibraryRecord } from '../national-library/scanRecord';

interface WorkInputs {
  records: LibraryRecord[];
  content: Pick<CuratedContent, 'dailyWorks' | 'imageMetrics' | 'commonsRecords'>;
  resolveArtistId: ArtistRegistry['resolveArtistId'];
  classifyWork(record: LibraryRecord): Pick<Work, 'canton' | 'themes' | 'placeId'>;
  placeIds: ReadonlySet<string>;
}

/** A provisional inventory number, which the shelf mark repeats. */
const PLACEHOLDER_TITLE_PATTERN = /^Prov\. \d+$/;

/** A field comes from the curated daily work, else the library's record, else Commons. */
export function buildWorks(inputs: WorkInputs): Work[] {
  const { dailyWorks, commonsRecords } = inputs.content;
  const dailyWorksById = new Map(dailyWorks.map((dailyWork) => [dailyWork.id, dailyWork]));
  const recordIds = new Set(inputs.records.map((record) => record.id));
  const curatedOnlyRecords = dailyWorks
    .filter(({ id }) => !recordIds.has(id))
    .map(({ id, commonsFileName }) => createLibraryRecord(id, commonsFileName));

  return [...inputs.records, ...curatedOnlyRecords].map((libraryRecord) => {
    const commonsRecord = commonsRecords[libraryRecord.id];
    const record = commonsRecord ? completeRecord(libraryRecord, commonsRecord) : libraryRecord;
    const title = [libraryRecord.title, commonsRecord?.title ?? ''].find(isRealTitle) ?? '';
    return buildWork({ ...record, title }, dailyWorksById.get(record.id), inputs);
  });
}

function isRealTitle(title: string): boolean {
  return title !== '' && !PLACEHOLDER_TITLE_PATTERN.test(title);
}

function completeRecord(record: LibraryRecord, commonsRecord: CommonsRecord): LibraryRecord {
  const { dateText, yearFrom, yearTo } = record.dateText ? record : commonsRecord;
  return {
    ...record,
    artistNames: record.artistNames.length > 0 ? record.artistNames : commonsRecord.artistNames,
    dateText,
    yearFrom,
    yearTo,
    catalogueText: record.catalogueText || commonsRecord.catalogueText,
    rights: record.rights || commonsRecord.rights,
    scanWidth: record.scanWidth ?? commonsRecord.scanWidth,
    scanHeight: record.scanHeight ?? commonsRecord.scanHeight,
  };
}

function buildWork(
  record: LibraryRecord,
  dailyWork: CuratedDailyWork | undefined,
  { content, resolveArtistId, classifyWork, placeIds }: WorkInputs,
): Work {
  const { artistNames, depictedLocation, isBlackAndWhite, ...recordFields } = record;
  const metrics = content.imageMetrics[record.id];
  const imageFields: Pick<Work, 'colour' | 'thumbHash'> = {
    colour: isBlackAndWhite ? 'blackAndWhite' : (metrics?.colour ?? null),
    thumbHash: metrics?.thumbHash ?? null,
  };

  if (dailyWork) {
    const { imageFile, placeId, ...curatedFields } = dailyWork;
    return {
      ...recordFields,
      ...imageFields,
      ...curatedFields,
      // The place is absent when its inventory is missing or has dropped it.
      placeId: placeId && placeIds.has(placeId) ? placeId : null,
      bundled: true,
    };
  }
  return {
    ...recordFields,
    ...imageFields,
    ...classifyWork(record),
    artistIds: [...new Set(artistNames.map(resolveArtistId))],
    bundled: false,
  };
}

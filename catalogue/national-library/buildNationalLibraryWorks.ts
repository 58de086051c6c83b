import type { Work } from '../../src/domain/catalogue/work';
import type { ArtistRegistry } from '../artists/artistRegistry';
import type { CommonsRecord } from '../curated/commonsRecords';
import type { CuratedContent } from '../curated/curatedContent';
import type { CuratedDailyWork } from '../curated/dailyWorks';
import type { PlaceIdResolver } from '../places/placeIdResolver';
import type { SourceWorkRecord } from '../works/sourceWorkRecord';
import { isPlaceholderTitle } from './isPlaceholderTitle';
import { createScanRecord } from './scanRecord';

interface WorkInputs {
  records: SourceWorkRecord[];
  content: Pick<CuratedContent, 'dailyWorks' | 'imageMetrics' | 'commonsRecords'>;
  resolveArtistId: ArtistRegistry['resolveArtistId'];
  classifyWork(
    record: SourceWorkRecord,
  ): Pick<Work, 'canton' | 'themes' | 'placeId' | 'settlement'>;
  resolvePlaceId: PlaceIdResolver;
}

/** A field comes from the curated daily work, else the source record, else Commons. */
export function buildNationalLibraryWorks(inputs: WorkInputs): Work[] {
  const { dailyWorks, commonsRecords } = inputs.content;
  const dailyWorksById = new Map(dailyWorks.map((dailyWork) => [dailyWork.id, dailyWork]));
  const recordIds = new Set(inputs.records.map((record) => record.id));
  const curatedOnlyRecords = dailyWorks
    .filter(({ id }) => !recordIds.has(id))
    .map(({ id, commonsFileName }) => createScanRecord(id, commonsFileName));

  return [...inputs.records, ...curatedOnlyRecords].map((sourceRecord) => {
    const commonsRecord = commonsRecords[sourceRecord.id];
    const record = commonsRecord ? completeRecord(sourceRecord, commonsRecord) : sourceRecord;
    const title =
      [sourceRecord.title, commonsRecord?.title ?? ''].find((text) => !isPlaceholderTitle(text)) ??
      '';
    return buildWork({ ...record, title }, dailyWorksById.get(record.id), inputs);
  });
}

function completeRecord(record: SourceWorkRecord, commonsRecord: CommonsRecord): SourceWorkRecord {
  return {
    ...record,
    artistNames: record.artistNames.length > 0 ? record.artistNames : commonsRecord.artistNames,
    date: record.date ?? commonsRecord.date,
    catalogueText: record.catalogueText || commonsRecord.catalogueText,
    rights: record.rights || commonsRecord.rights,
    scanWidth: record.scanWidth ?? commonsRecord.scanWidth,
    scanHeight: record.scanHeight ?? commonsRecord.scanHeight,
  };
}

function buildWork(
  record: SourceWorkRecord,
  dailyWork: CuratedDailyWork | undefined,
  { content, resolveArtistId, classifyWork, resolvePlaceId }: WorkInputs,
): Work {
  const { artistNames, depictedLocation, isBlackAndWhite, ...recordFields } = record;
  const metrics = content.imageMetrics[record.id];
  const imageFields: Pick<Work, 'colour' | 'thumbHash' | 'bundled' | 'hasCaption'> = {
    colour: isBlackAndWhite ? 'blackAndWhite' : (metrics?.colour ?? null),
    thumbHash: metrics?.thumbHash ?? null,
    bundled: dailyWork !== undefined,
    hasCaption: dailyWork?.hasCaption ?? false,
  };

  if (dailyWork) {
    const { imageFile, hasCaption, placeId, ...curatedFields } = dailyWork;
    return {
      ...recordFields,
      ...imageFields,
      ...curatedFields,
      placeId: resolvePlaceId(placeId),
    };
  }
  return {
    ...recordFields,
    ...imageFields,
    ...classifyWork(record),
    artistIds: [...new Set(artistNames.map(resolveArtistId))],
  };
}

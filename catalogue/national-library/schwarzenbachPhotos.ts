import type { WorkDate } from '../../src/domain/catalogue/workDate';
import { isKnownPerson } from '../artists/personName';
import { parseCsv } from '../csv';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';
import { parsePartialDates } from '../works/partialDate';
import type { SourceWorkRecord } from '../works/sourceWorkRecord';
import { parseJourney } from './parseJourney';
import { decodeFileName } from './scanFileName';
import { createScanRecord, parseWorkId } from './scanRecord';

const COLUMNS = [
  'id_sla',
  'title',
  'date',
  'date_normalised',
  'travel',
  'photographer',
  'characteristics',
  'comments_1',
  'captions_1',
  'captions_2',
  'url_helveticarchives',
  'url_wikimedia',
  'url_emanuscripta',
] as const;

const VALUE_SEPARATOR = '¦';

/** Only the rows published on e-manuscripta are free of copyright. */
export function parseSchwarzenbachPhotos(bytes: Uint8Array): SourceWorkRecord[] {
  return parseCsv(bytes, COLUMNS, SOURCE_FILE_NAMES.schwarzenbach)
    .filter((row) => row.url_emanuscripta && row.url_wikimedia)
    .map(convertRow);
}

function convertRow(row: Record<(typeof COLUMNS)[number], string>): SourceWorkRecord {
  const scanRecord = createScanRecord(
    parseWorkId(row.url_helveticarchives),
    decodeFileName(row.url_wikimedia).replace(/^.*?\/File:/, ''),
  );
  const title = formatTitle(row.title);
  return {
    ...scanRecord,
    ...parseJourney(row.travel),
    date: parsePhotoDate(row.date, row.date_normalised),
    // A cell without a lower-case letter is empty or holds a field label, such as `ID`.
    title: /\p{Ll}/u.test(title) ? title : scanRecord.title,
    shelfMark: row.id_sla,
    artistNames: row.photographer.split(VALUE_SEPARATOR).filter(isKnownPerson),
    technique: row.characteristics,
    isBlackAndWhite: row.characteristics.includes('schwarz-weiss'),
    rights: findRightsStatement([row.captions_1, row.captions_2]),
    catalogueText: formatDescription(row.comments_1),
  };
}

/** Removes the location that Swiss titles repeat at the end, and a colon without a subject. */
function formatTitle(cell: string): string {
  return cell.trim().replace(/, Schweiz, [^,]+$|:$/, '');
}

/** `isoInterval` is an ISO 8601 date or interval of any precision, such as `1939-06/1940`. */
function parsePhotoDate(dateText: string, isoInterval: string): WorkDate | null {
  const [start, end] = parsePartialDates(isoInterval);
  if (!start) return null;
  // The interval of `bis 1935` is `1935/1935`, so only `dateText` has the qualifier.
  return dateText.startsWith('bis ') ? { ...start, qualifier: 'until' } : { ...start, end };
}

/** The statement is a value of the first caption column when the photograph has no caption. */
function findRightsStatement(captionCells: string[]): string {
  const values = captionCells.flatMap((cell) => cell.split(VALUE_SEPARATOR));
  return values.find((value) => value.includes('gemeinfrei')) ?? '';
}

/** The cell reads `<remark> | <description>`. The result has the description on its first line. */
function formatDescription(cell: string): string {
  return cell
    .split('|')
    .map((part) => part.trim())
    .filter(Boolean)
    .reverse()
    .join('\n');
}

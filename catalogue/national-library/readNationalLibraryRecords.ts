import { SOURCE_FILE_NAMES, type SourceFiles } from '../sources/sourceFiles';
import type { SourceWorkRecord } from '../works/sourceWorkRecord';
import { parseGugelmannRecords } from './gugelmannRecords';
import { parseScanList, parseScanSizes } from './scanList';
import { parseSchwarzenbachPhotos } from './schwarzenbachPhotos';

/** Full records precede the scan list, so they take precedence when an id or a file occurs twice. */
const PARSERS_BY_FILE_NAME = {
  [SOURCE_FILE_NAMES.gugelmann]: parseGugelmannRecords,
  [SOURCE_FILE_NAMES.schwarzenbach]: parseSchwarzenbachPhotos,
  [SOURCE_FILE_NAMES.scans]: parseScanList,
};

export const RECORD_FILE_NAMES = Object.keys(PARSERS_BY_FILE_NAME);

/** Returns one record for each work with a scan of its own, from the files that are present. */
export function readNationalLibraryRecords(files: SourceFiles): SourceWorkRecord[] {
  const records = Object.entries(PARSERS_BY_FILE_NAME).flatMap(([fileName, parseRecords]) => {
    const bytes = files.get(fileName);
    return bytes ? parseRecords(bytes) : [];
  });
  // The vignettes of a sheet can have records of their own that all point to the sheet's scan.
  const uniqueRecords = removeDuplicates(removeDuplicates(records, 'id'), 'commonsFileName');

  const scanSizeBytes = files.get(SOURCE_FILE_NAMES.scanSizes);
  const scanSizes = scanSizeBytes && parseScanSizes(scanSizeBytes);
  return uniqueRecords.map((record) => ({ ...record, ...scanSizes?.get(record.id) }));
}

function removeDuplicates(
  records: SourceWorkRecord[],
  key: 'id' | 'commonsFileName',
): SourceWorkRecord[] {
  const firstRecords = new Map<string, SourceWorkRecord>();
  for (const record of records) {
    if (!firstRecords.has(record[key])) firstRecords.set(record[key], record);
  }
  return [...firstRecords.values()];
}

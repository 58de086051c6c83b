import { NATIONAL_LIBRARY } from '../../src/domain/catalogue/holdingCollection';
import type { SourceWorkRecord } from '../works/sourceWorkRecord';
import { parseScanFileName } from './scanFileName';

/** Creates a record with the fields that a scan's file name contains. */
export function createScanRecord(id: string, commonsFileName: string): SourceWorkRecord {
  const fileNameFields = parseScanFileName(commonsFileName);
  return {
    id,
    ...fileNameFields,
    institutionId: NATIONAL_LIBRARY.id,
    date: null,
    // This label names the photographer. Gugelmann and van Berchem are named as collectors.
    artistNames: fileNameFields.source === 'spelterini' ? ['Eduard Spelterini'] : [],
    technique: '',
    dimensions: '',
    rights: '',
    catalogueText: '',
    depictedLocation: '',
    isBlackAndWhite: false,
    commonsFileName,
    scanWidth: null,
    scanHeight: null,
  };
}

/** Returns the work id for the URL of a HelveticArchives record page. */
export function parseWorkId(recordUrl: string): string {
  const recordId = new URL(recordUrl).searchParams.get('ID');
  if (!recordId) throw new Error(`Record URL has no ID parameter: ${recordUrl}`);
  return `nb-${recordId}`;
}

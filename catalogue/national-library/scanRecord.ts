import type { Work } from '../../src/domain/catalogue/work';
import { parseScanFileName } from './scanFileName';
import { UNDATED } from './gugelmannDate';

/** What the library's files say about a work, before artists are resolved and fields derived. */
export interface LibraryRecord extends Omit<
  Work,
  'artistIds' | 'canton' | 'placeId' | 'themes' | 'colour' | 'thumbHash' | 'bundled'
> {
  /** As the source spells them. The principal artist is first. */
  artistNames: string[];
  depictedLocation: string;
  isBlackAndWhite: boolean;
}

/** Creates a record with the fields that a scan's file name contains. */
export function createLibraryRecord(id: string, commonsFileName: string): LibraryRecord {
  const fileNameFields = parseScanFileName(commonsFileName);
  return {
    id,
    ...fileNameFields,
    ...UNDATED,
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

import type { Work } from '../../src/domain/catalogue/work';
import { parseCsv } from '../csv';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';
import type { SourceWorkRecord } from '../works/sourceWorkRecord';
import { decodeFileName } from './scanFileName';
import { createScanRecord } from './scanRecord';

type ScanSize = Pick<Work, 'scanWidth' | 'scanHeight'>;

/** Returns the National Library's rows that name a file. The list also covers other institutions. */
export function parseScanList(bytes: Uint8Array): SourceWorkRecord[] {
  return parseCsv(bytes, ['id', 'image'], SOURCE_FILE_NAMES.scans)
    .filter((row) => row.id.startsWith('nb-'))
    .flatMap((row) => {
      const fileName = extractFileName(row.image);
      return fileName ? [createScanRecord(row.id, fileName)] : [];
    });
}

/** Returns pixel sizes by work id, which is the last segment of a row's image URL. */
export function parseScanSizes(bytes: Uint8Array): Map<string, ScanSize> {
  const rows = parseCsv(bytes, ['image', 'width', 'height'], SOURCE_FILE_NAMES.scanSizes);
  return new Map(
    rows.map(({ image, width, height }) => [
      image.slice(image.lastIndexOf('/') + 1),
      { scanWidth: Number(width) || null, scanHeight: Number(height) || null },
    ]),
  );
}

function extractFileName(imageUrl: string): string | null {
  // The match ends at the first extension, because a query or a second URL can follow it.
  const fileName = new URL(imageUrl).searchParams
    .get('title')
    ?.match(/^Special:Redirect\/file\/(.+?\.tiff?)/)?.[1];
  // Some names are percent-encoded twice.
  return fileName ? decodeFileName(fileName) : null;
}

import type { CommonsRecord } from '../curated/commonsRecords';
import { parseCommonsArtists } from './commonsArtists';
import { parseCommonsDate } from './commonsDate';
import { extractText } from './commonsText';

export const METADATA_KEYS = [
  'ObjectName',
  'ImageDescription',
  'Artist',
  'DateTimeOriginal',
  'LicenseShortName',
] as const;

/** The `extmetadata` of a file. The values of `METADATA_KEYS` are HTML. */
type CommonsMetadata = Record<string, { value: unknown }>;

/** The National Library's descriptions read `<title>; <details>`. A longer first part is prose. */
const DESCRIPTION_TITLE_PATTERN = /^[^;\n]{1,200}(?=;)/;

export function parseCommonsRecord(
  metadata: CommonsMetadata,
): Omit<CommonsRecord, 'scanWidth' | 'scanHeight'> {
  const readField = (key: (typeof METADATA_KEYS)[number]): string =>
    extractText(String(metadata[key]?.value ?? ''));

  const description = readField('ImageDescription');
  const title = selectTitle(readField('ObjectName'), description);
  const startsWithTitle = `${description};`.startsWith(`${title};`);
  return {
    title,
    artistNames: parseCommonsArtists(readField('Artist')),
    date: parseCommonsDate(readField('DateTimeOriginal')),
    catalogueText: startsWithTitle ? description.slice(title.length + 1).trim() : description,
    rights: readField('LicenseShortName'),
  };
}

function selectTitle(objectName: string, description: string): string {
  const [title] = objectName.split('\n');
  // For a page without a title, Commons returns the file name as `ObjectName`.
  if (title && !title.startsWith('CH-NB')) return title;
  return description.match(DESCRIPTION_TITLE_PATTERN)?.[0].trim() ?? '';
}

import type { Work } from '../../src/domain/catalogue/work';

const HOLDING_COLLECTIONS_BY_LABEL: Record<string, Pick<Work, 'source' | 'kind'>> = {
  'Collection Gugelmann': { source: 'gugelmann', kind: 'artwork' },
  'Grafiken Orts- und Landschaftsansichten': { source: 'swissViews', kind: 'artwork' },
  'Collection Max van Berchem': { source: 'vanBerchem', kind: 'photo' },
  'Eduard Spelterini': { source: 'spelterini', kind: 'photo' },
  'Annemarie Schwarzenbach': { source: 'schwarzenbach', kind: 'photo' },
};

/** Parses `CH-NB - [<title> - ]<holding collection> - <shelf mark>.<extension>`. */
export function parseScanFileName(
  fileName: string,
): Pick<Work, 'kind' | 'title' | 'source' | 'shelfMark'> {
  const parts = fileName.replace(/\.\w+$/, '').split(' - ');
  const holdingCollection = HOLDING_COLLECTIONS_BY_LABEL[parts.at(-2) ?? ''];
  // Matching the prefix drops stray characters, as in `auGS-GUGE-83-23-4`.
  const shelfMark = parts.at(-1)?.match(/(?:GS|EAD|SLA).+/)?.[0];
  if (!holdingCollection || !shelfMark) {
    throw new Error(`Scan file name lacks a known holding collection or shelf mark: ${fileName}`);
  }
  const title = repairPunctuation(restoreTitle(parts.slice(1, -2).join(' - ')));
  return { ...holdingCollection, title, shelfMark };
}

/** Commons forbids `:/[]` in a file name, so the upload replaced each with a hyphen. */
export function buildScanFileName(commonsTitle: string): string {
  return `${commonsTitle.replace(/[:/[\]]/g, '-')}.tif`;
}

/** Decodes a file name from a Commons URL. MediaWiki treats underscores as spaces. */
export function decodeFileName(encodedFileName: string): string {
  return decodeURIComponent(encodedFileName).replaceAll('_', ' ');
}

/** Restores the brackets and colons of a title. A replaced slash looks like a real hyphen. */
function restoreTitle(fileNameTitle: string): string {
  return (
    fileNameTitle
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/^-((?:(?! -).)+)-$/, '[$1]')
      .replace(/(?<=^| )-(\S.*?)-(?=$|[ ,])/g, '[$1]')
      // A hyphen before a conjunction shortens a German compound: `Zucht- und Strafhaus`.
      .replace(/(?<=\p{L})- (?!und |u\. |oder |& )/gu, ': ')
  );
}

/** Repairs `St„ Pierre`, `Kirche,vue partielle` and the hyphen of an unpaired bracket. */
function repairPunctuation(title: string): string {
  return title
    .replace(/(?<=\bSte?)„/g, '.')
    .replace(/,(?=\p{L})/gu, ', ')
    .replace(/-$/, '');
}

import type { WorkDate } from '../../src/domain/catalogue/workDate';
import { LANGUAGES } from '../../src/domain/language';
import { normalizeText } from '../../src/domain/search/normalizeText';
import { parseJson } from '../json';
import type { PaintingRecord } from '../paintings/paintingRecord';
import { SOURCE_FILE_NAMES, type SourceFiles } from '../sources/sourceFiles';
import { artworkSchema, type WikidataArtwork } from './artworkSchema';
import { parseFileNameTitle } from './fileNameTitle';
import { parseGenres, parseMaterials } from './vocabulary';

const PLACEHOLDER_LABEL = 'Untitled';

/** Returns no records when the source is missing. */
export function readWikidataRecords(files: SourceFiles): PaintingRecord[] {
  const fileName = SOURCE_FILE_NAMES.wikidata;
  const bytes = files.get(fileName);
  return bytes ? parseJson(bytes, artworkSchema.array(), fileName).map(createRecord) : [];
}

function createRecord(artwork: WikidataArtwork): PaintingRecord {
  const title = selectTitle(artwork);
  return {
    id: `wd-${artwork.id}`,
    source: 'wikidata',
    title,
    labels: selectLabels(artwork, title),
    creator: createCreator(artwork),
    date: createDate(artwork),
    holderLabels: artwork.collections,
    shelfMark: artwork.inventoryNumber ?? '',
    heightCm: artwork.heightCm ?? undefined,
    widthCm: artwork.widthCm ?? undefined,
    materials: parseMaterials(artwork.materials),
    genres: parseGenres(artwork.genres),
    depictedLabels: artwork.depicts,
    commonsFileName: artwork.commonsFileName,
    scanWidth: artwork.imageWidth,
    scanHeight: artwork.imageHeight,
  };
}

function selectTitle(artwork: WikidataArtwork): string {
  const { mul, en, de, fr, it } = artwork.labels;
  return (
    [artwork.originalTitle, mul, en, de, fr, it].find(
      (text) => text && text !== PLACEHOLDER_LABEL,
    ) ??
    parseFileNameTitle(artwork) ??
    PLACEHOLDER_LABEL
  );
}

function selectLabels({ labels }: WikidataArtwork, title: string): PaintingRecord['labels'] {
  const entries = LANGUAGES.map(
    (language) => [language, labels[language] ?? labels.mul ?? title] as const,
  );
  return Object.fromEntries(
    entries.filter(
      ([, label]) => normalizeText(label) !== normalizeText(title) && isCompleteLabel(label),
    ),
  );
}

function isCompleteLabel(label: string): boolean {
  return label !== PLACEHOLDER_LABEL && !label.endsWith('…');
}

function createCreator({ creator }: WikidataArtwork): PaintingRecord['creator'] {
  if (!creator) return null;
  const { id, ...facts } = creator;
  return { ...facts, wikidataId: id };
}

function createDate({ year, yearPrecision = 'year' }: WikidataArtwork): WorkDate | null {
  if (year === null) return null;
  switch (yearPrecision) {
    case 'year':
      return { year };
    case 'decade':
      return createYearRange(Math.floor(year / 10) * 10, 10);
    case 'century':
      // In Wikidata, every year from 1801 to 1900 stands for the 19th century.
      return createYearRange(Math.floor((year - 1) / 100) * 100, 100);
  }
}

function createYearRange(firstYear: number, yearCount: number): WorkDate {
  return { year: firstYear, end: { year: firstYear + yearCount - 1 } };
}

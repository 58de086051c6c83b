import type { WikidataArtwork } from './artworkSchema';
import type { Statement, StatementIndex } from './statementIndex';

/** The fields whose values are items, which a record names by their labels. */
export const LABELLED_FIELDS = ['collection', 'material', 'genre', 'depicts'] as const;

const COPYRIGHT_TERM_YEARS = 70;

/** The values of `wikibase:timePrecision`, finest first. A month or a day counts as a year. */
const TIME_PRECISIONS = [
  { name: 'year', minValue: 9, maxErrorYears: 0 },
  { name: 'decade', minValue: 8, maxErrorYears: 9 },
  { name: 'century', minValue: 7, maxErrorYears: 99 },
] as const;

/** English comes first, because the vocabularies and the table of holders match English labels. */
const LABEL_LANGUAGES = ['en', 'mul', 'de', 'fr', 'it'];

/** Of several titles, the English one is usually a translation. */
const TITLE_LANGUAGES = ['mul', 'de', 'fr', 'it', 'en'];

interface RecordedYear {
  year: number;
  precision: (typeof TIME_PRECISIONS)[number];
}

/** True when the painting names a creator, and every creator's copyright has certainly expired. */
export function isPublicDomain(id: string, index: StatementIndex, currentYear: number): boolean {
  const hasCopyrightExpired = (creatorId: string): boolean => {
    const latestDeathYears = listYears(index.listStatements(creatorId, 'death')).map(
      ({ year, precision }) => year + precision.maxErrorYears,
    );
    return (
      latestDeathYears.length > 0 &&
      Math.max(...latestDeathYears) + COPYRIGHT_TERM_YEARS < currentYear
    );
  };
  const creatorIds = index.listValues(id, 'creator');
  return creatorIds.length > 0 && creatorIds.every(hasCopyrightExpired);
}

/** Returns null for a painting without an image. */
export function buildArtwork(id: string, index: StatementIndex): WikidataArtwork | null {
  const [imageUrl] = index.listValues(id, 'image');
  if (!imageUrl) return null;

  const [creatorId] = index.listValues(id, 'creator');
  const [inception] = listYears(index.listStatements(id, 'inception'));
  const listLabels = (field: (typeof LABELLED_FIELDS)[number]): string[] =>
    index.listValues(id, field).flatMap((itemId) => selectLabel(itemId, index) ?? []);
  return {
    id,
    labels: indexByLanguage(index.listStatements(id, 'label')),
    originalTitle: selectText(index.listStatements(id, 'title'), TITLE_LANGUAGES),
    creator: creatorId ? buildCreator(creatorId, index) : null,
    year: inception?.year ?? null,
    yearPrecision: inception?.precision.name ?? 'year',
    inventoryNumber: selectInventoryNumber(id, index),
    heightCm: selectLengthCm(index.listValues(id, 'height')),
    widthCm: selectLengthCm(index.listValues(id, 'width')),
    collections: listLabels('collection'),
    materials: listLabels('material'),
    genres: listLabels('genre'),
    depicts: listLabels('depicts'),
    commonsFileName: decodeURIComponent(imageUrl.slice(imageUrl.lastIndexOf('/') + 1)),
    // Wikidata does not have an image's size.
    imageWidth: null,
    imageHeight: null,
  };
}

function buildCreator(id: string, index: StatementIndex): WikidataArtwork['creator'] {
  const name = selectLabel(id, index);
  if (!name) return null;

  const sikartId = index.listValues(id, 'sikartId').find((value) => /^\d+$/.test(value));
  return {
    id,
    sikartId: sikartId ? Number(sikartId) : null,
    name,
    birthYear: selectExactYear(index.listStatements(id, 'birth')),
    deathYear: selectExactYear(index.listStatements(id, 'death')),
  };
}

function indexByLanguage(texts: Statement[]): Record<string, string> {
  return Object.fromEntries(texts.map(({ language, value }) => [language, value]));
}

function selectText(texts: Statement[], preferredLanguages: string[]): string | null {
  const textsByLanguage = indexByLanguage(texts);
  return preferredLanguages.map((language) => textsByLanguage[language]).find(Boolean) ?? null;
}

function selectLabel(id: string, index: StatementIndex): string | null {
  return selectText(index.listStatements(id, 'label'), LABEL_LANGUAGES);
}

/** Returns the most precise years first. A time that is vaguer than a century is omitted. */
function listYears(times: Statement[]): RecordedYear[] {
  return times
    .flatMap(({ value, precision: precisionValue = 0 }) => {
      const precision = TIME_PRECISIONS.find(({ minValue }) => precisionValue >= minValue);
      return precision ? { year: Number.parseInt(value, 10), precision } : [];
    })
    .sort((first, second) => second.precision.minValue - first.precision.minValue);
}

function selectExactYear(times: Statement[]): number | null {
  return listYears(times).find(({ precision }) => precision.name === 'year')?.year ?? null;
}

/** Of several lengths, the smallest is the one without the frame. */
function selectLengthCm(lengthsInMetres: string[]): number | null {
  const lengthsCm = lengthsInMetres
    .map((metres) => Number((Number(metres) * 100).toFixed(2)))
    .filter((lengthCm) => lengthCm > 0);
  return lengthsCm.length > 0 ? Math.min(...lengthsCm) : null;
}

/** Returns null when the current holders have several numbers, since the app shows one holder. */
function selectInventoryNumber(id: string, index: StatementIndex): string | null {
  const holderIds = index.listValues(id, 'collection');
  const currentNumbers = index
    .listStatements(id, 'inventoryNumber')
    .filter(({ holder }) => !holder || holderIds.includes(holder))
    .map(({ value }) => value);
  const [inventoryNumber = null, ...otherNumbers] = new Set(currentNumbers);
  return otherNumbers.length === 0 ? inventoryNumber : null;
}

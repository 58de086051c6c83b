import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';
import { readWikidataRecords } from './readWikidataRecords';

function readRecord(overrides) {
  const artwork = {
    id: 'Q1',
    labels: { en: 'The Test' },
    originalTitle: null,
    creator: null,
    year: null,
    collections: [],
    inventoryNumber: null,
    heightCm: null,
    widthCm: null,
    materials: [],
    genres: [],
    depicts: [],
    commonsFileName: 'Test.jpg',
    imageWidth: null,
    imageHeight: null,
    ...overrides,
  };
  const bytes = Buffer.from(JSON.stringify([artwork]));
  return readWikidataRecords(new Map([[SOURCE_FILE_NAMES.wikidata, bytes]]))[0];
}

it('returns no records when the file is missing', () => {
  expect(readWikidataRecords(new Map())).toEqual([]);
});

it('names the file and the field of an invalid record', () => {
  expect(() => readRecord({ heightCm: -1 })).toThrow(/wikidata-artworks.json is invalid.*heightCm/);
});

it.each([
  [{ originalTitle: 'Die Probe' }, 'Die Probe'],
  [{ labels: { en: 'The Test', mul: 'Probatio' } }, 'Probatio'],
  [{ labels: { it: 'La prova' } }, 'La prova'],
])('selects the title of %j', (fields, expectedTitle) => {
  expect(readRecord(fields).title).toBe(expectedTitle);
});

it.each([
  ['Muster - Abend am See - 1910.jpeg', 'Abend am See'],
  ['Anna Muster - Abend am See, um 1858-63.png', 'Abend am See'],
  ['Muster - Katalog, VIII-163.png', 'Untitled'],
  ['Anna Muster 021.jpg', 'Untitled'],
  ['Abend am See - Anna Muster.jpg', 'Untitled'],
])('titles an untitled work with the file "%s" as "%s"', (commonsFileName, expectedTitle) => {
  const creator = { id: 'Q2', name: 'Anna Muster', birthYear: null, deathYear: null };

  const record = readRecord({ labels: { en: 'Untitled' }, creator, commonsFileName });

  expect(record.title).toBe(expectedTitle);
});

it('keeps the labels that differ from the title', () => {
  const record = readRecord({
    originalTitle: 'Die Probe',
    labels: { de: 'die Probe', fr: 'Essai' },
  });

  expect(record.labels).toEqual({ fr: 'Essai' });
});

it.each(['Untitled', 'Die Pr…'])('drops the incomplete label "%s"', (en) => {
  expect(readRecord({ originalTitle: 'Die Probe', labels: { en } }).labels).toEqual({});
});

it.each([
  [1884, undefined, { year: 1884 }],
  [1884, 'decade', { year: 1880, end: { year: 1889 } }],
  [1900, 'century', { year: 1800, end: { year: 1899 } }],
])('reads the year %i with the precision %s', (year, yearPrecision, expectedDate) => {
  expect(readRecord({ year, yearPrecision }).date).toEqual(expectedDate);
});

it('maps materials to the vocabulary, and omits unknown ones', () => {
  const record = readRecord({ materials: ['poplar wood', 'panel', 'oil paint', 'paint'] });

  expect(record.materials).toEqual(['oil', 'wood']);
});

it('does not count a self-portrait as a second genre', () => {
  expect(readRecord({ genres: ['self-portrait'] }).genres).toEqual(['selfPortrait']);
});

it('passes on both ids of the creator', () => {
  const creator = { id: 'Q2', sikartId: 3, name: 'Anna Muster', birthYear: null, deathYear: null };

  expect(readRecord({ creator }).creator).toMatchObject({ wikidataId: 'Q2', sikartId: 3 });
});

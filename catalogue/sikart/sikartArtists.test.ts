import { createFakeReporter } from '../../test/builders/catalogueFixtures';
import { parseSikartArtists } from './sikartArtists';

function buildRecord(overrides = {}) {
  return {
    ID: 7,
    PERMALINK: 'https://recherche.sik-isea.ch/sik:person-7',
    NACHNAME_VORNAME: 'Muster, Anna',
    PERSONENART: 'Person',
    VITAZEILE: 'Malerin',
    STARTDATUM_TYP: 'Geburtsdatum',
    STARTDATUM: '1.2.1750',
    ENDDATUM_TYP: 'Todesdatum',
    ENDDATUM: '3.4.1820',
    STARTORT: 'Testwil',
    ENDORT: 'Testwil',
    ...overrides,
  };
}

function parseRecords(records, reporter = createFakeReporter()) {
  return parseSikartArtists(Buffer.from(JSON.stringify({ result: { records } })), reporter);
}

function parseRecord(overrides = {}) {
  return parseRecords([buildRecord(overrides)])[0];
}

it('converts a record', () => {
  expect(parseRecord()).toEqual({
    id: 'sik-7',
    sikartId: 7,
    name: 'Anna Muster',
    birthYear: 1750,
    deathYear: 1820,
    places: ['Testwil'],
    bio: 'Malerin',
    mergedIds: [],
    otherNames: [],
  });
});

it.each([
  ['um 1820', 1820],
  ['vor 3.4.1820', 1820],
  ['3.4.1820 / 4.4.1820', 1820],
  ['vor 1820', null],
  ['nach 1820', null],
  ['zwischen 1820 und 1825', null],
  [null, null],
])('reads the date "%s" as the year %s', (dateText, expectedYear) => {
  expect(parseRecord({ ENDDATUM: dateText }).deathYear).toBe(expectedYear);
});

it('does not parse another date type as the birth date', () => {
  expect(parseRecord({ STARTDATUM_TYP: 'Ersterwähnung' }).birthYear).toBeNull();
});

it('drops life years that contradict each other', () => {
  expect(parseRecord({ STARTDATUM: '1850' })).toMatchObject({ birthYear: null, deathYear: null });
});

it("keeps the word order of a group's name", () => {
  const { name } = parseRecord({ PERSONENART: 'Gruppe', NACHNAME_VORNAME: 'Rot, Gelb & Blau' });

  expect(name).toBe('Rot, Gelb & Blau');
});

it("has no sikartId when the permalink is not a person's URL", () => {
  expect(parseRecord({ PERMALINK: 'https://example.org/group-7' }).sikartId).toBeNull();
});

describe.each([
  ['is invalid', null, 'ID must be'],
  ['repeats an id', 7, 'duplicate ID 7'],
])('a record that %s', (_description, id, expectedReason) => {
  const records = [buildRecord(), buildRecord({ ID: id, NACHNAME_VORNAME: 'Beispiel, Hans' })];

  it('is skipped', () => {
    expect(parseRecords(records)).toMatchObject([{ name: 'Anna Muster' }]);
  });

  it('is reported', () => {
    const reporter = createFakeReporter();

    parseRecords(records, reporter);

    expect(reporter.messages).toEqual([
      expect.stringContaining(`record 1 of sikart-artists.json: ${expectedReason}`),
    ]);
  });
});

it.each([
  ['Muster, Nanette', 'Nanette Muster'],
  ['Mustère, Anna (Annette)', 'Anna Mustère'],
])('reads the summary "%s" as the common name', (summary, expectedName) => {
  expect(parseRecord({ VITAZEILE: summary })).toMatchObject({
    name: expectedName,
    otherNames: ['Anna Muster'],
    bio: '',
  });
});

it('keeps a summary of two occupations', () => {
  expect(parseRecord({ VITAZEILE: 'Malerin, Grafikerin' }).bio).toBe('Malerin, Grafikerin');
});

it('merges two records with the same name and day of birth', () => {
  const records = [buildRecord(), buildRecord({ ID: 8, NACHNAME_VORNAME: 'Mustér, Anna' })];

  expect(parseRecords(records)).toMatchObject([{ id: 'sik-7', mergedIds: ['sik-8'] }]);
});

it('merges two records with the same Wikidata id', () => {
  const WIKIDATA = 'http://www.wikidata.org/entity/Q5';
  const records = [buildRecord({ WIKIDATA }), buildRecord({ ID: 8, STARTDATUM: null, WIKIDATA })];

  expect(parseRecords(records)).toMatchObject([{ id: 'sik-7', mergedIds: ['wd-Q5', 'sik-8'] }]);
});

it('keeps two persons with the same name and year of birth apart', () => {
  const records = [buildRecord(), buildRecord({ ID: 8, STARTDATUM: '5.6.1750' })];

  expect(parseRecords(records)).toHaveLength(2);
});

import { buildPlace } from '../../test/builders/catalogueBuilders';
import { buildCuratedDailyWork } from '../../test/builders/catalogueFixtures';
import { createPlaceIdResolver } from '../places/placeIdResolver';
import { buildNationalLibraryWorks } from './buildNationalLibraryWorks';
import { createScanRecord } from './scanRecord';

const COMMONS_RECORD = {
  title: 'Testwil am See',
  artistNames: ['Commons'],
  date: { year: 1801 },
  catalogueText: 'Ein Boot.',
  rights: 'Public domain',
  scanWidth: 40,
  scanHeight: 30,
};

function buildRecord(overrides = {}) {
  return {
    ...createScanRecord('nb-1', 'CH-NB - Collection Gugelmann - GS-1.tif'),
    ...overrides,
  };
}

function buildTestWorks(records, content = {}) {
  return buildNationalLibraryWorks({
    records,
    content: { dailyWorks: [], imageMetrics: {}, commonsRecords: {}, ...content },
    resolveArtistId: (name) => `id-${name}`,
    classifyWork: ({ title }) => ({
      canton: title.includes('Testwil') ? 'BE' : null,
      themes: [],
      placeId: null,
    }),
    resolvePlaceId: createPlaceIdResolver([buildPlace({ id: 'kgs-1' })]),
  });
}

describe('a Commons record', () => {
  const commonsRecords = { 'nb-1': COMMONS_RECORD };

  it('fills empty fields', () => {
    const { artistNames, ...expectedFields } = COMMONS_RECORD;

    const [work] = buildTestWorks([buildRecord()], { commonsRecords });

    expect(work).toMatchObject({ ...expectedFields, artistIds: ['id-Commons'] });
  });

  it('does not overwrite fields of the source record', () => {
    const sourceFields = {
      title: 'Mühle',
      date: { year: 1790, qualifier: 'before' },
      catalogueText: 'Ein Rad.',
      rights: 'Gemeinfrei',
    };
    const record = buildRecord({ ...sourceFields, artistNames: ['Source'] });

    const [work] = buildTestWorks([record], { commonsRecords });

    expect(work).toMatchObject({ ...sourceFields, artistIds: ['id-Source'] });
  });

  it('is an input of the classification', () => {
    expect(buildTestWorks([buildRecord()], { commonsRecords })[0].canton).toBe('BE');
  });
});

describe('a provisional inventory number in the title field', () => {
  it.each([
    [{}, ''],
    [{ 'nb-1': { ...COMMONS_RECORD, title: 'Prov. 99' } }, ''],
    [{ 'nb-1': COMMONS_RECORD }, COMMONS_RECORD.title],
  ])('counts as no title (case %#)', (commonsRecords, expectedTitle) => {
    const [work] = buildTestWorks([buildRecord({ title: 'Prov. 99' })], { commonsRecords });

    expect(work.title).toBe(expectedTitle);
  });
});

describe('a daily work', () => {
  it('exists without a source record', () => {
    const works = buildTestWorks([], { dailyWorks: [buildCuratedDailyWork()] });

    expect(works).toMatchObject([{ id: 'nb-1', shelfMark: 'GS-GUGE-TEST-1', bundled: true }]);
  });

  it("combines its curated facts with the source's description", () => {
    const record = buildRecord({ title: 'Mühle', catalogueText: 'Ein Rad.' });

    const works = buildTestWorks([record], { dailyWorks: [buildCuratedDailyWork()] });

    expect(works).toMatchObject([{ title: 'Testansicht', catalogueText: 'Ein Rad.' }]);
  });

  it.each([
    ['kgs-1', 'kgs-1'],
    ['kgs-2', null],
  ])('links to %s only if the catalogue has that place', (placeId, expectedPlaceId) => {
    const [work] = buildTestWorks([], { dailyWorks: [buildCuratedDailyWork({ placeId })] });

    expect(work.placeId).toBe(expectedPlaceId);
  });
});

describe('the colour', () => {
  const imageMetrics = { 'nb-1': { colour: 'brown', thumbHash: 'AAAA' } };

  it('is null for an unmeasured work', () => {
    expect(buildTestWorks([buildRecord()])[0].colour).toBeNull();
  });

  it('is the measured one', () => {
    expect(buildTestWorks([buildRecord()], { imageMetrics })[0].colour).toBe('brown');
  });

  it('is black and white when the record says so', () => {
    const [work] = buildTestWorks([buildRecord({ isBlackAndWhite: true })], { imageMetrics });

    expect(work.colour).toBe('blackAndWhite');
  });
});

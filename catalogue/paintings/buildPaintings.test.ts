import { buildPlace } from '../../test/builders/catalogueBuilders';
import { createPlaceIdResolver } from '../places/placeIdResolver';
import { buildPaintings } from './buildPaintings';

const FEATURED_WORK = {
  id: 'wd-Q1',
  imageFile: 'paintings/test.jpg',
  source: 'wikidata',
  title: 'Curated title',
  placeId: null,
  commonsFileName: 'First.jpg',
};

function buildTestPaintings(records, featuredWork = FEATURED_WORK) {
  return buildPaintings({
    records,
    content: { featuredWorks: [featuredWork], imageMetrics: { 'wd-Q1': { colour: 'red' } } },
    paletteColours: new Map([
      ['wd-Q1', 'blue'],
      ['wd-Q2', 'green'],
    ]),
    resolveCreatorId: () => 'sik-1',
    resolveInstitutionId: () => null,
    classifyPainting: () => ({ canton: null, placeId: null, themes: [] }),
    resolvePlaceId: createPlaceIdResolver([buildPlace({ id: 'kgs-2', mergedIds: ['kgs-1'] })]),
  });
}

it.each([
  ['id', { id: 'wd-Q1', commonsFileName: 'Second.jpg' }],
  ['Commons file', { id: 'wd-Q2', commonsFileName: 'First.jpg' }],
])('replaces the record that has the %s of a featured work', (_field, record) => {
  expect(buildTestPaintings([record])).toMatchObject([{ title: 'Curated title', bundled: true }]);
});

it('keeps another version that has the title of a featured work', () => {
  const works = buildTestPaintings([
    { id: 'wd-Q2', title: 'Curated title', commonsFileName: 'Second.jpg' },
  ]);

  expect(works).toMatchObject([{ id: 'wd-Q1' }, { id: 'wd-Q2', bundled: false }]);
});

it("prefers the measured image's colour to the palette's", () => {
  expect(buildTestPaintings([])[0].colour).toBe('red');
});

it("uses the palette's colour for a work without a measured image", () => {
  expect(buildTestPaintings([{ id: 'wd-Q2', commonsFileName: 'Second.jpg' }])[1].colour).toBe(
    'green',
  );
});

it('drops a depicted place that the catalogue lacks', () => {
  expect(buildTestPaintings([], { ...FEATURED_WORK, placeId: 'isos-1' })[0].placeId).toBeNull();
});

it('follows the merged id of a depicted place', () => {
  expect(buildTestPaintings([], { ...FEATURED_WORK, placeId: 'kgs-1' })[0].placeId).toBe('kgs-2');
});

it('links a work that only Commons describes to its file page', () => {
  const [work] = buildTestPaintings([], { ...FEATURED_WORK, source: 'commons' });

  expect(work.recordUrl).toBe('https://commons.wikimedia.org/wiki/File:First.jpg');
});

import { getDayHours } from '../../src/domain/catalogue/openingHours';
import { listPlaceIds, PLACE_CATEGORIES } from '../../src/domain/catalogue/place';
import { createFakeReporter } from '../../test/builders/catalogueFixtures';
import { buildIsosArchive, buildKgsArchive } from '../../test/builders/inventoryArchives';
import { buildExtract } from '../../test/builders/openStreetMapExtract';
import { readCuratedContent } from '../curated/curatedContent';
import { listTourStops } from '../curated/tourContent';
import { CONTENT_DIRECTORY } from '../directories';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';
import { buildPlaces } from './buildPlaces';

const EINSIEDELN_NUMBER = 4774;
const CHILLON_NUMBER = 6544;
const ARCHIVES = {
  kgs: buildKgsArchive([
    { objectNumber: 1 },
    { objectNumber: EINSIEDELN_NUMBER, typeCodes: ['111'] },
    { objectNumber: CHILLON_NUMBER, rawDescription: 'Burg am See' },
  ]),
  isos: buildIsosArchive([{ siteNumber: 1 }]),
};

const content = readCuratedContent(CONTENT_DIRECTORY);

function buildFromSources(
  sources: Partial<Record<'isos' | 'kgs' | 'openStreetMap', Uint8Array>>,
  inputs: Partial<Parameters<typeof buildPlaces>[0]> = {},
  reporter = createFakeReporter(),
) {
  const files = new Map(
    Object.entries(sources).map(([key, bytes]) => [
      SOURCE_FILE_NAMES[key as keyof typeof sources],
      bytes,
    ]),
  );
  return buildPlaces(
    { files, content, isDownloaded: true, transportStops: [], ...inputs },
    reporter,
  );
}

async function buildPlaceById(placeId: string, { isDownloaded = true } = {}) {
  const { places } = await buildFromSources(ARCHIVES, { isDownloaded });
  return places.find((place) => place.id === placeId);
}

describe('buildPlaces', () => {
  it('returns the date of each inventory', async () => {
    const { sourceDates } = await buildFromSources(ARCHIVES);

    expect(sourceDates).toEqual({ kgs: '2026-12-01', isos: '2026-11-15' });
  });

  it('categorizes an object by the table when its types give no category', async () => {
    const place = await buildPlaceById(`kgs-${EINSIEDELN_NUMBER}`);

    expect(place).toMatchObject({ name: 'Kloster Einsiedeln', category: 'monastery' });
  });

  it('gives a tour stop its curated name and the description of the inventory', async () => {
    const place = await buildPlaceById(`kgs-${CHILLON_NUMBER}`);

    expect(place).toMatchObject({ name: 'Château de Chillon', description: 'Burg am See' });
  });

  it.each([
    ['isos-1', false, true],
    ['isos-1', true, false],
    ['kgs-1', false, false],
  ])(
    'for %s with isDownloaded %s sets isApproximate to %s',
    async (placeId, isDownloaded, expected) => {
      expect(await buildPlaceById(placeId, { isDownloaded })).toMatchObject({
        isApproximate: expected,
      });
    },
  );

  it('reports a skipped record', async () => {
    const sites = Array.from({ length: 100 }, (_, siteNumber) => ({ siteNumber }));
    const isos = buildIsosArchive([...sites, { siteNumber: 100, name: '' }]);
    const reporter = createFakeReporter();

    await buildFromSources({ isos }, {}, reporter);

    expect(reporter.messages).toEqual([expect.stringContaining('Skipped record isos-100')]);
  });

  it('names a truncated archive', async () => {
    const archives = { ...ARCHIVES, kgs: ARCHIVES.kgs.subarray(0, -30) };

    await expect(buildFromSources(archives)).rejects.toThrow('kgs-inventory.xtf.zip is invalid');
  });

  it('has the museums of the bundled works without any source', async () => {
    const { places } = await buildFromSources({});

    expect(places).toContainEqual(
      expect.objectContaining({ name: 'Kirchner Museum Davos', isArtMuseum: true }),
    );
  });

  it('has places in all six categories without any archive', async () => {
    const { places } = await buildFromSources({});

    expect(new Set(places.map((place) => place.category))).toEqual(new Set(PLACE_CATEGORIES));
  });
});

describe('buildPlaces with OpenStreetMap', () => {
  const KGS_POINT = { lat: 46.95108, lng: 7.43863 };
  const CASTLE_ROW = { r: 'burgen-schloesser', id: 'w2', name: 'Schloss Testberg' };
  const IMAGE = {
    page: 'https://commons.wikimedia.org/wiki/File:Museum.jpg',
    by: 'Muster',
    lic: 'CC0',
    w: 400,
    h: 300,
  };
  const EMPTY_PLACE_CONTENT = {
    names: {},
    joins: {},
    corrections: {},
    artMuseumIds: [],
    castleMuseumIds: [],
    wellKnownIds: [],
    requiredPlaces: [],
  };

  async function buildSites(rows, objects = [{ objectNumber: 1 }], placeContent = {}) {
    const { places } = await buildFromSources(
      {
        kgs: buildKgsArchive(objects),
        openStreetMap: buildExtract(rows.map((row) => ({ ...KGS_POINT, ...row }))),
      },
      { content: { ...content, tours: [], places: { ...EMPTY_PLACE_CONTENT, ...placeContent } } },
    );
    return places;
  }

  it('makes one place of a listed castle, its castle row and its museum', async () => {
    const places = await buildSites([
      CASTLE_ROW,
      { name: 'Museum Schloss Testberg', web: 'https://example.ch/' },
    ]);

    expect(places).toMatchObject([
      {
        id: 'kgs-1',
        name: 'Schloss Testberg',
        categories: ['castle', 'museum'],
        mergedIds: ['osm-n1', 'osm-w2'],
        website: 'https://example.ch/',
      },
    ]);
  });

  it('keeps two buildings of one museum separate', async () => {
    const places = await buildSites([
      { name: 'Kunstmuseum' },
      { id: 'n2', name: 'Kunstmuseum Neubau' },
    ]);

    expect(places.map(listPlaceIds)).toEqual([['osm-n1'], ['osm-n2'], ['kgs-1']]);
  });

  it.each([
    ['another section', { r: 'zoos' }],
    ['an unlisted castle without a website or hours', { ...CASTLE_ROW, name: 'Ruine Waldegg' }],
  ])('omits a row of %s', async (_description, row) => {
    expect(await buildSites([row])).toMatchObject([{ id: 'kgs-1' }]);
  });

  it('applies a curated join', async () => {
    const places = await buildSites([{}], undefined, { joins: { 'kgs-1': ['osm-n1'] } });

    expect(places.map(listPlaceIds)).toEqual([['kgs-1', 'osm-n1']]);
  });

  it('applies a curated separation', async () => {
    const places = await buildSites([{ name: 'Schloss Testberg' }], undefined, {
      joins: { 'kgs-1': [] },
    });

    expect(places.map(listPlaceIds)).toEqual([['osm-n1'], ['kgs-1']]);
  });

  it("applies a curated name and keeps the source's for the search", async () => {
    const [museum] = await buildSites([{}], undefined, { names: { 'osm-n1': ['Musée Muster'] } });

    expect(museum).toMatchObject({ name: 'Musée Muster', alternativeNames: ['Museum Muster'] });
  });

  it.each([{ municipality: 'Köniz' }, { website: 'https://example.org/' }, { photograph: null }])(
    'applies the curated correction %j',
    async (fields) => {
      const row = { web: 'https://example.ch/', img: IMAGE };
      const corrections = { 'osm-n1': { reason: 'The source is wrong.', ...fields } };

      const [museum] = await buildSites([row], undefined, { corrections });

      expect(museum).toMatchObject(fields);
    },
  );

  it.each([
    ['2027-01-09', 'closed'],
    ['2027-05-08', 'unknown'],
    ['2027-07-10', 'open'],
  ])('applies corrected hours, by which %s is %s', async (date, expectedStatus) => {
    const hours = 'Jun-Sep 10:00-17:00; May "varies by year"';
    const corrections = { 'osm-n1': { reason: 'The season is missing.', hours } };

    const [museum] = await buildSites([{ hours: '10:00-17:00' }], undefined, { corrections });

    expect(getDayHours(museum.openingHours, date).status).toBe(expectedStatus);
  });

  it('ranks a well-known place above one with visitor information', async () => {
    const rows = [{}, { id: 'n2', web: 'https://example.ch/', hours: '10:00-17:00' }];

    const [first, second] = await buildSites(rows, undefined, { wellKnownIds: ['osm-n1'] });

    expect(first.prominence).toBeGreaterThan(second.prominence);
  });

  describe("with a museum's collection in KGS", () => {
    const objects = [
      { objectNumber: 1, rawDescription: 'Sammlung des Museums Muster', typeCodes: ['223'] },
    ];

    it("gives the museum the object's id but not its name", async () => {
      expect(await buildSites([{}], objects)).toMatchObject([
        { id: 'kgs-1', mergedIds: ['osm-n1'], name: 'Museum Muster' },
      ]);
    });

    it('keeps an id to which the content refers', async () => {
      const places = await buildSites([{}], objects, { artMuseumIds: ['osm-n1'] });

      expect(places).toMatchObject([{ id: 'osm-n1', mergedIds: ['kgs-1'], isArtMuseum: true }]);
    });
  });
});

describe('the category table', () => {
  it('overrides no place twice and no tour stop', () => {
    const placeIds = [...content.placeOverrides, ...listTourStops(content.tours)].map(
      ({ id }) => id,
    );

    expect(placeIds).toEqual([...new Set(placeIds)]);
  });
});

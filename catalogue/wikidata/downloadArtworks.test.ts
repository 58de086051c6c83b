import { createFakeReporter, FAST_REQUEST_POLICY } from '../../test/builders/catalogueFixtures';
import {
  buildImage,
  buildLength,
  buildTime,
  createFakeWikidata,
} from '../../test/fakes/fakeWikidata';
import { startLoopbackServer } from '../../test/loopbackServer';
import { downloadArtworks } from './downloadArtworks';

const CURRENT_YEAR = new Date().getFullYear();
const SWITZERLAND = 'wd:Q39';
const SWISS_MUSEUM = 'wd:Q10';
const FOREIGN_MUSEUM = 'wd:Q11';
const SWISS_TOWN = 'wd:Q12';
const UNKNOWN_VALUE = '<http://www.wikidata.org/.well-known/genid/1f>';

const ARTIST = { labels: { en: 'Test Artist' }, P569: buildTime(1850), P570: buildTime(1918) };
const PAINTING = {
  P31: 'wd:Q3305213',
  P18: buildImage('Test.jpg'),
  P170: 'wd:Q2',
  P195: SWISS_MUSEUM,
};
const OTHER_ITEMS = {
  Q10: { labels: { en: 'Swiss Museum', de: 'Schweizer Museum' }, P17: SWITZERLAND },
  Q11: { labels: { fr: 'Musée étranger' }, P17: 'wd:Q142' },
  Q12: { labels: { en: 'Thun' }, P17: SWITZERLAND },
  Q13: { labels: { en: 'oil paint' } },
  Q14: { labels: { en: 'canvas' } },
  Q15: { labels: { en: 'landscape painting' }, P279: 'wd:Q3305213' },
};

function buildFormerValue(value: string) {
  return { value, qualifiers: { P582: buildTime(1950).value } };
}

async function downloadItems(itemsById) {
  const url = await startLoopbackServer(createFakeWikidata(itemsById));
  const endpoint = { url, contact: 'test@example.org', policy: FAST_REQUEST_POLICY };
  return JSON.parse(
    Buffer.from(await downloadArtworks(endpoint, 0, createFakeReporter())).toString(),
  );
}

async function downloadPainting({ painting = {}, artist = {} }) {
  const artworks = await downloadItems({
    ...OTHER_ITEMS,
    Q1: { ...PAINTING, ...painting },
    Q2: { ...ARTIST, ...artist },
  });
  return artworks.find(({ id }) => id === 'Q1');
}

describe('the selection', () => {
  const heldAbroad = { P195: FOREIGN_MUSEUM };
  const resident = { P551: SWISS_TOWN };
  const sikartArtist = { P781: '"4000055"' };

  it.each([
    ['held in Switzerland', {}],
    ['of a subclass', { painting: { P31: 'wd:Q15' } }],
    ['abroad by a Swiss citizen', { painting: heldAbroad, artist: { P27: SWITZERLAND } }],
    ['abroad by an artist of Swiss birth', { painting: heldAbroad, artist: { P19: SWISS_TOWN } }],
    ['by a resident without a holder', { painting: { P195: [] }, artist: resident }],
    ['by a SIKART artist without a holder', { painting: { P195: [] }, artist: sikartArtist }],
    [
      'by a SIKART artist that is no longer abroad',
      { painting: { P195: buildFormerValue(FOREIGN_MUSEUM) }, artist: sikartArtist },
    ],
    ['whose artist died 71 years ago', { artist: { P570: buildTime(CURRENT_YEAR - 71) } }],
    ['whose artist died in the 16th century', { artist: { P570: buildTime(1550, 'century') } }],
  ])('includes a painting %s', async (_case, items) => {
    expect(await downloadPainting(items)).toBeDefined();
  });

  it.each([
    ['of another class', { painting: { P31: 'wd:Q860861' } }],
    ['without an image', { painting: { P18: [] } }],
    ['with an unknown image', { painting: { P18: UNKNOWN_VALUE } }],
    ['abroad by a foreign artist', { painting: heldAbroad }],
    ['abroad by a foreign SIKART artist', { painting: heldAbroad, artist: sikartArtist }],
    ['abroad by a foreign resident', { painting: heldAbroad, artist: resident }],
    ['that left its Swiss holder', { painting: { P195: buildFormerValue(SWISS_MUSEUM) } }],
    [
      'with a deprecated Swiss holder',
      { painting: { P195: { value: SWISS_MUSEUM, rank: 'deprecated' } } },
    ],
    ['by an unknown artist', { painting: { P170: UNKNOWN_VALUE } }],
    ['whose artist has no date of death', { artist: { P570: [] } }],
    ['whose second artist has no date of death', { painting: { P170: ['wd:Q2', 'wd:Q5'] } }],
    ['whose artist died 70 years ago', { artist: { P570: buildTime(CURRENT_YEAR - 70) } }],
    ['whose artist died in the 20th century', { artist: { P570: buildTime(1901, 'century') } }],
  ])('excludes a work %s', async (_case, items) => {
    expect(await downloadPainting(items)).toBeUndefined();
  });

  it('is fetched whole when it exceeds one batch', async () => {
    const paintings = Array.from({ length: 450 }, (_, index) => [`Q${1000 + index}`, PAINTING]);
    const items = { Q2: ARTIST, Q10: OTHER_ITEMS.Q10, ...Object.fromEntries(paintings) };

    expect(await downloadItems(items)).toHaveLength(450);
  });
});

describe('a record', () => {
  it('has every field of the painting and its artist', async () => {
    const artwork = await downloadPainting({
      painting: {
        labels: { de: 'See', en: 'Lake', fr: 'Lac', it: 'Lago', mul: 'Lacus', nl: 'Meer' },
        P1476: ['"The Lake"@en', '"Der See"@de'],
        P18: buildImage('Zürich + See, 100%.jpg'),
        P571: buildTime(1905),
        P217: '"G 12"',
        P2048: buildLength(80.2),
        P2049: buildLength(100),
        P186: ['wd:Q13', 'wd:Q14'],
        P136: 'wd:Q15',
        P180: SWISS_TOWN,
      },
      artist: { P781: '"4000055"' },
    });

    expect(artwork).toEqual({
      id: 'Q1',
      labels: { de: 'See', en: 'Lake', fr: 'Lac', it: 'Lago', mul: 'Lacus' },
      originalTitle: 'Der See',
      creator: {
        id: 'Q2',
        sikartId: 4000055,
        name: 'Test Artist',
        birthYear: 1850,
        deathYear: 1918,
      },
      year: 1905,
      yearPrecision: 'year',
      inventoryNumber: 'G 12',
      heightCm: 80.2,
      widthCm: 100,
      collections: ['Swiss Museum'],
      materials: ['oil paint', 'canvas'],
      genres: ['landscape painting'],
      depicts: ['Thun'],
      commonsFileName: 'Zürich + See, 100%.jpg',
      imageWidth: null,
      imageHeight: null,
    });
  });

  it.each([
    ['day', { year: 1880, yearPrecision: 'year' }],
    ['decade', { year: 1880, yearPrecision: 'decade' }],
    ['century', { year: 1880, yearPrecision: 'century' }],
    ['millennium', { year: null }],
  ])('reads a date with the precision %s as %j', async (precision, expectedFields) => {
    const painting = { P571: buildTime(1880, precision) };

    expect(await downloadPainting({ painting })).toMatchObject(expectedFields);
  });

  it.each([
    ['the preferred', [buildTime(1881), { ...buildTime(1888), rank: 'preferred' }]],
    [
      'the one that is not deprecated',
      [{ ...buildTime(1881), rank: 'deprecated' }, buildTime(1888)],
    ],
    ['the more precise', [buildTime(1880, 'decade'), buildTime(1888)]],
  ])('has, of two dates, %s', async (_case, P571) => {
    expect(await downloadPainting({ painting: { P571 } })).toMatchObject({ year: 1888 });
  });

  it('has no birth year when only the decade is known', async () => {
    const { creator } = await downloadPainting({ artist: { P569: buildTime(1850, 'decade') } });

    expect(creator.birthYear).toBeNull();
  });

  it.each([
    [318, 'mm', 31.8],
    [1.1, 'm', 110],
    [10, 'inch', 25.4],
  ])('converts %d %s to %d cm', async (amount, unit, heightCm) => {
    const painting = { P2048: buildLength(amount, unit) };

    expect(await downloadPainting({ painting })).toMatchObject({ heightCm });
  });

  it('has the smaller of two heights', async () => {
    const painting = { P2048: [buildLength(110), buildLength(90)] };

    expect(await downloadPainting({ painting })).toMatchObject({ heightCm: 90 });
  });

  it.each([
    ['a former holder', buildFormerValue(FOREIGN_MUSEUM)],
    ["Blazegraph's unknown value", UNKNOWN_VALUE],
    ["QLever's unknown value", '_:unknown'],
  ])('omits %s from the collections', async (_case, statement) => {
    const { collections } = await downloadPainting({
      painting: { P195: [statement, SWISS_MUSEUM] },
    });

    expect(collections).toEqual(['Swiss Museum']);
  });

  it('names a holder without an English label in another language', async () => {
    const painting = { P195: [SWISS_MUSEUM, FOREIGN_MUSEUM] };

    expect((await downloadPainting({ painting })).collections).toContain('Musée étranger');
  });

  it.each([
    ['a former', buildFormerValue(FOREIGN_MUSEUM), 'B 2'],
    ['a current', FOREIGN_MUSEUM, null],
  ])(
    'selects the inventory number beside that of %s second holder',
    async (_case, secondHolder, inventoryNumber) => {
      const painting = {
        P195: [secondHolder, SWISS_MUSEUM],
        P217: [
          { value: '"A 1"', qualifiers: { P195: FOREIGN_MUSEUM } },
          { value: '"B 2"', qualifiers: { P195: SWISS_MUSEUM } },
        ],
      };

      expect(await downloadPainting({ painting })).toMatchObject({ inventoryNumber });
    },
  );
});

import fc from 'fast-check';

import {
  buildInstitution,
  buildPainting,
  buildArtist,
  buildPlace,
  buildWork,
} from '../../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../../test/database/openTestCatalogue';
import type { Work } from '../../../domain/catalogue/work';
import { PAGE_SIZE, type WorkQuery } from '../../../domain/search/workQuery';
import type { Database } from '../../database';
import { searchWorks } from './searchWorks';

const ARTIST = buildArtist({ id: 'sik-1', name: 'Anna Muster', birthYear: 1723, deathYear: 1786 });

/** The works get the ids `nb-0`, `nb-1` and so on. */
function openWorks(overrides: Partial<Work>[]) {
  const works = overrides.map((fields, index) => buildWork({ id: `nb-${index}`, ...fields }));
  return openTestCatalogue({ works, artists: [ARTIST] });
}

async function searchIds(database: Database, query: Partial<WorkQuery>, pageIndex = 0) {
  const page = await searchWorks(database, { text: '', filters: {}, ...query }, pageIndex);
  return page.items.map((work) => work.id);
}

describe('searchWorks text', () => {
  it.each([
    ['a municipality', 'Davos'],
    ['an artist', 'Muster'],
  ])('does not correct the name of %s without works', async (_owner, text) => {
    const database = await openTestCatalogue({
      works: [buildWork({ title: 'Münster, davor ein Brunnen' })],
      artists: [ARTIST],
      places: [buildPlace({ municipality: 'Davos' })],
    });

    expect(await searchIds(database, { text })).toEqual([]);
  });

  it('reports the correction when the filters exclude all of its matches', async () => {
    const database = await openWorks([{ title: 'Grindelwald', kind: 'photo' }]);

    const page = await searchWorks(
      database,
      { kind: 'artwork', text: 'grindelwlad', filters: {} },
      0,
    );

    expect(page).toMatchObject({ totalCount: 0, correctedText: 'grindelwald' });
  });

  it('matches a whole place name to the start of a title word, but not of a synonym', async () => {
    const database = await openWorks([{ title: 'Kirche' }, { title: 'Churer Tor' }]);

    expect(await searchIds(database, { text: 'Chur' })).toEqual(['nb-1']);
  });

  it.each(['Wasserfall', 'waterfalls', 'cascade', 'cascata'])(
    'finds a theme by %j',
    async (text) => {
      const database = await openWorks([{}, { title: 'Staubbach', themes: ['waterfalls'] }]);

      expect(await searchIds(database, { text })).toEqual(['nb-1']);
    },
  );

  it('matches words in different fields', async () => {
    const database = await openWorks([
      { title: 'Bern' },
      { title: 'Thun', artistIds: ['sik-1'] },
      { title: 'Bern', artistIds: ['sik-1'] },
    ]);

    expect(await searchIds(database, { text: 'muster bern' })).toEqual(['nb-2']);
  });

  it.each<[string, Partial<Work>]>([
    ['camel', { catalogueText: 'Zwei Kamele' }],
    ['grigioni', { canton: 'GR' }],
    ['etching', { technique: 'Umrissradierung' }],
    ['spelterini', { source: 'spelterini' }],
    ['Gorges and caves', { themes: ['gorges'] }],
    ['1820', { date: { year: 1820 } }],
    ['EAD-77', { shelfMark: 'EAD-77' }],
  ])('matches %j to %j', async (text, fields) => {
    const database = await openWorks([{}, fields]);

    expect(await searchIds(database, { text })).toEqual(['nb-1']);
  });

  it('splits a compound at a noun that another record has', async () => {
    const database = await openWorks([{ title: 'Kaminfeger' }, { title: 'Feger' }]);

    expect(await searchIds(database, { text: 'feger' })).toEqual(['nb-1', 'nb-0']);
  });

  it('does not correct a word that only the filters exclude', async () => {
    const database = await openWorks([
      { title: 'Baden', canton: 'AG' },
      { title: 'Laden', canton: 'BE' },
    ]);

    const page = await searchWorks(database, { text: 'baden', filters: { canton: 'BE' } }, 0);

    expect(page).toEqual({ items: [], totalCount: 0, correctedText: null });
  });
});

describe('searchWorks order', () => {
  it('lists bundled works first and untitled works last', async () => {
    const database = await openWorks([{ title: '' }, {}, { bundled: true }]);

    expect(await searchIds(database, {})).toEqual(['nb-2', 'nb-1', 'nb-0']);
  });

  it('lists a repeated title after the distinct ones', async () => {
    const database = await openWorks([{ title: 'Thun' }, { title: 'Thun' }, { title: 'Spiez' }]);

    expect(await searchIds(database, {})).toEqual(['nb-0', 'nb-2', 'nb-1']);
  });

  it('ranks a bundled work first among the title matches', async () => {
    const database = await openWorks([
      { title: 'Testwil' },
      { title: 'Testwil, Schloss', bundled: true },
    ]);

    expect(await searchIds(database, { text: 'testwil' })).toEqual(['nb-1', 'nb-0']);
  });

  it('ranks the exact title, a title word, a theme and the catalogue text in that order', async () => {
    const database = await openWorks([
      { catalogueText: 'Hinten eine Brücke', bundled: true },
      { themes: ['bridges'] },
      { title: 'Brücke bei Testwil' },
      { title: 'Die Brücke' },
    ]);

    expect(await searchIds(database, { text: 'brücke' })).toEqual(['nb-3', 'nb-2', 'nb-1', 'nb-0']);
  });
});

describe('searchWorks filters', () => {
  it.each<[Partial<WorkQuery>, Partial<Work>]>([
    [{ kind: 'photo' }, { kind: 'photo' }],
    [{ filters: { artistId: 'sik-1' } }, { artistIds: ['sik-2', 'sik-1'] }],
    [{ filters: { century: 19 } }, { date: { year: 1795, end: { year: 1805 } } }],
    [{ filters: { canton: 'BE' } }, { canton: 'BE' }],
    [{ filters: { colour: 'blue' } }, { colour: 'blue' }],
    [{ filters: { theme: 'history' } }, { themes: ['lakes', 'history'] }],
  ])('applies %j', async (query, fields) => {
    const database = await openWorks([{}, fields]);

    expect(await searchIds(database, query)).toEqual(['nb-1']);
  });

  it('combines the text and the filters with AND', async () => {
    const database = await openWorks([
      { title: 'Thun', canton: 'BE', colour: 'green' },
      { title: 'Thun', canton: 'ZH', colour: 'blue' },
      { title: 'Spiez', canton: 'BE', colour: 'blue' },
      { title: 'Thun', canton: 'BE', colour: 'blue' },
    ]);

    const ids = await searchIds(database, {
      text: 'thun',
      filters: { canton: 'BE', colour: 'blue' },
    });

    expect(ids).toEqual(['nb-3']);
  });

  it("lists an undated work under its artist's century, still undated", async () => {
    const database = await openWorks([{}, { artistIds: ['sik-1'] }]);

    const page = await searchWorks(database, { text: '', filters: { century: 18 } }, 0);

    expect(page.items).toMatchObject([{ id: 'nb-1', date: null }]);
  });
});

describe('searchWorks paging', () => {
  it.each([
    [0, 40],
    [1, 5],
    [2, 0],
  ])(
    'returns page %i with %i items, the total and the correction',
    async (pageIndex, itemCount) => {
      const database = await openWorks(Array(45).fill({ title: 'Grindelwald' }));

      const page = await searchWorks(database, { text: 'grindelwlad', filters: {} }, pageIndex);

      expect(page).toMatchObject({ totalCount: 45, correctedText: 'grindelwald' });
      expect(page.items).toHaveLength(itemCount);
    },
  );

  it('neither repeats nor skips a work', async () => {
    const title = fc.constantFrom('Bern', 'Vue de Berne', 'Bernhard', 'Bern von Osten');
    const titleLists = fc.array(title, { minLength: 41, maxLength: 130 });

    const property = fc.asyncProperty(
      titleLists,
      fc.constantFrom('', 'b', 'bern'),
      async (titles, text) => {
        const database = await openWorks(titles.map((title) => ({ title })));
        const ids = [];
        for (let pageIndex = 0; pageIndex * PAGE_SIZE < titles.length; pageIndex++) {
          ids.push(...(await searchIds(database, { text }, pageIndex)));
        }
        expect(ids.sort()).toEqual(titles.map((_, index) => `nb-${index}`).sort());
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

it.each([
  ['a year inside a short range', '1937', { date: { year: 1936, end: { year: 1938 } } }],
  ['the municipality of its place', 'Veytaux', { placeId: 'kgs-1' }],
])('finds a work by %s', async (_description, text, fields) => {
  const database = await openTestCatalogue({
    works: [buildWork({ id: 'nb-1', ...fields })],
    places: [buildPlace({ id: 'kgs-1', municipality: 'Veytaux' })],
  });

  expect(await searchIds(database, { text })).toEqual(['nb-1']);
});

it('ranks the works in the canton of a named town above a namesake', async () => {
  const database = await openTestCatalogue({
    works: [
      buildWork({ id: 'nb-1', title: 'St. Moritz', canton: 'VS' }),
      buildWork({ id: 'nb-2', title: 'St. Moritz im Winter', canton: 'GR' }),
    ],
    places: [buildPlace({ municipality: 'St. Moritz', canton: 'GR' })],
  });

  expect(await searchIds(database, { text: 'St. Moritz' })).toEqual(['nb-2', 'nb-1']);
});

it("finds a work by the translated suffix of its artist's name", async () => {
  const artists = ['der Ältere', 'der Jüngere'].map((suffix, index) =>
    buildArtist({ id: `sik-${index}`, name: `Hans Holbein (${suffix})` }),
  );
  const works = artists.map(({ id }, index) => buildWork({ id: `nb-${index}`, artistIds: [id] }));
  const database = await openTestCatalogue({ works, artists });

  expect(await searchIds(database, { text: 'holbein the younger' })).toEqual(['nb-1']);
});

it("does not split a holder's name into nouns", async () => {
  const database = await openTestCatalogue({
    works: [buildPainting({ institutionId: 'sprengel' })],
    institutions: [buildInstitution({ id: 'sprengel', name: 'Sprengel Museum' })],
  });

  expect(await searchIds(database, { text: 'engel' })).toEqual([]);
});

it("keeps a photograph's location when it drops a word", async () => {
  const titles = ['USA, Savannah: Hafen', 'USA, Savannah: Kirche', 'Kongo: Markt'];
  const database = await openWorks(titles.map((title) => ({ title, kind: 'photo' })));

  expect(await searchIds(database, { text: 'savannah markt' })).toEqual(['nb-0', 'nb-1']);
});

import fc from 'fast-check';

import { buildArtist, buildPlace, buildWork } from '../../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../../test/database/openTestCatalogue';
import type { Database } from '../../database';
import { searchArtists } from './searchArtists';
import { searchPlaces } from './searchPlaces';
import { searchWorks } from './searchWorks';

/** Each name becomes a work, an artist and a place, whose ids end in the name's index. */
function openCatalogueWithNames(names: string[]) {
  return openTestCatalogue({
    works: names.map((title, index) => buildWork({ id: `nb-${index}`, title })),
    artists: names.map((name, index) => buildArtist({ id: `sik-${index}`, name })),
    places: names.map((name, index) =>
      buildPlace({ id: `kgs-${index}`, category: 'townscape', name }),
    ),
  });
}

async function searchRecords(database: Database, recordType: string, text: string) {
  if (recordType === 'places') {
    const { placeIds, correctedText } = await searchPlaces(database, text);
    return { ids: placeIds, correctedText };
  }
  const { items, correctedText } =
    recordType === 'works'
      ? await searchWorks(database, { text, filters: {} }, 0)
      : await searchArtists(database, text, 0);
  return { ids: items.map((item) => item.id), correctedText };
}

function createNameSearch(recordType: string) {
  return async (names: string[], text: string) => {
    const database = await openCatalogueWithNames(names);
    const { ids, correctedText } = await searchRecords(database, recordType, text);
    return { names: ids.map((id) => names[Number(id.split('-')[1])]), correctedText };
  };
}

describe.each(['works', 'places'])('vocabulary of %s', (recordType) => {
  const searchNames = createNameSearch(recordType);

  it.each([
    ['St. Gallen', 'Sankt Gallen'],
    ['st-gall', 'Sankt Gallen'],
    ['saint maurice', 'St-Maurice'],
    ['Geneva', 'Genf'],
    ['Ginevra', 'Vue de Genève'],
    ['Genf', 'Genève'],
    ['lake of lucerne', 'Vierwaldstättersee'],
    ['lago di thun', 'Thunersee'],
    ['chillon castle', 'Château de Chillon'],
    ['thuner see', 'Thunersee'],
    ['thunersee', 'Thuner-See'],
    ['gletscher', 'Rheinwaldgletscher'],
    ['simmental', 'Simmenthal'],
  ])('matches %j to %j without a correction', async (text, name) => {
    const result = await searchNames(['Hinterwil', name], text);

    expect(result).toEqual({ names: [name], correctedText: null });
  });

  it('ranks a whole word above an alias, and an alias above a prefix', async () => {
    const result = await searchNames(['Sittenbild', 'Sion', 'Sitten'], 'sitten');

    expect(result.names).toEqual(['Sitten', 'Sion', 'Sittenbild']);
  });
});

it.each([
  ['Zurigo', 'Maria Zürcher'],
  ['mountain', 'Fritz Rosenberg'],
])("does not translate %j into the person's name %j", async (text, name) => {
  expect((await createNameSearch('artists')([name], text)).names).toEqual([]);
});

describe.each(['works', 'artists', 'places'])('search of %s', (recordType) => {
  const searchNames = createNameSearch(recordType);

  it.each([
    ['zurich', 'Zürich'],
    ['zuerich', 'Zürich'],
    ['ZÜRICH', 'Zürich'],
    ['Zu\u0308rich', 'Zürich'],
    ['Öschinen', 'Oeschinen'],
    ['schloß', 'Schloss'],
    ['coeur', 'Sacré-Cœur'],
    ["chateau d'oex", "Château-d'Oex"],
    ['view of lausanne', 'Lausanne'],
    ['lory gabriel', 'Gabriel Lory'],
    ['gabriel lo', 'Gabriel Lory'],
    ['au', 'Halbinsel Au'],
  ])('matches %j to %j without a correction', async (text, name) => {
    const result = await searchNames(['Hinterwil', name], text);

    expect(result).toEqual({ names: [name], correctedText: null });
  });

  it.each([
    ['castle', 'Freiburg'],
    ['valley', 'Portal'],
    ['castle', 'Burgerbibliothek'],
    ['thun spiez', 'Bern'],
  ])('does not match %j to %j', async (text, name) => {
    const result = await searchNames([name], text);

    expect(result.names).toEqual([]);
  });

  it.each([
    ['transposed letters', 'grindelwlad'],
    ['a missing letter', 'grindlwald'],
    ['an extra letter', 'grindellwald'],
    ['an error in an incomplete word', 'grnidelw'],
  ])('corrects %s', async (_description, text) => {
    const result = await searchNames(['Hinterwil', 'Grindelwald'], text);

    expect(result).toEqual({ names: ['Grindelwald'], correctedText: 'grindelwald' });
  });

  it('corrects the first letter of a prominent name', async () => {
    const result = await searchNames(Array(3).fill('Grindelwald'), 'frindelwald');

    expect(result.correctedText).toBe('grindelwald');
  });

  it('chooses the correction that matches together with the other words', async () => {
    const result = await searchNames(['Baden', 'Baden Nord', 'Boden Probe'], 'probe bxden');

    expect(result).toEqual({ names: ['Boden Probe'], correctedText: 'probe boden' });
  });

  it.each([
    ['unknown words', 'old spiez sunset'],
    ['the most common word', 'panorama spiez'],
  ])('omits %s when no record has all words', async (_description, text) => {
    const result = await searchNames(['Spiez', 'Panorama Nord', 'Panorama Ost'], text);

    expect(result).toEqual({ names: ['Spiez'], correctedText: 'spiez' });
  });

  it.each(['grnidelwlad', 'thx', '1821'])('does not correct %j', async (text) => {
    const result = await searchNames(['Grindelwald', 'Thun 1820'], text);

    expect(result).toEqual({ names: [], correctedText: null });
  });

  it.each(['"', '*', '🏔'])('has no result for %j, which has no word', async (text) => {
    expect((await searchNames(['Bern', 'Thun'], text)).names).toEqual([]);
  });

  it.each(['', '  '])('lists everything for the blank text %j', async (text) => {
    const result = await searchNames(['Bern', 'Thun'], text);

    expect(result.names).toEqual(['Bern', 'Thun']);
  });

  it('raises no error for any string', async () => {
    const database = await openCatalogueWithNames(['Bern', 'Zürich']);
    const syntax = fc.constantFrom(
      ...'"\'*^:-+(){}%\\ \0\ud800',
      'AND',
      'NOT',
      'NEAR',
      'name',
      'ü',
    );
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: syntax }),
      fc.string({ size: 'xlarge' }),
    );

    const property = fc.asyncProperty(texts, async (text) => {
      await expect(searchRecords(database, recordType, text)).resolves.toHaveProperty('ids');
    });

    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

import { buildArtist, buildPlace, buildWork } from '../../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../../test/database/openTestCatalogue';
import { searchPlaces } from './searchPlaces';
import { searchWorks } from './searchWorks';

const ARTIST = buildArtist({ id: 'sik-1', name: 'Albert Anker' });

/** Each of `towns` has three views, which makes its name prominent. */
async function searchTitles(text, { towns = [], titles = [], placeNames = towns }) {
  const allTitles = [...towns.flatMap((town) => Array(3).fill(town)), ...titles];
  const database = await openTestCatalogue({
    works: [
      ...allTitles.map((title, index) => buildWork({ id: `nb-${index}`, title })),
      buildWork({ id: 'nb-999', title: 'Strickendes Kind', artistIds: [ARTIST.id] }),
    ],
    artists: [ARTIST],
    places: placeNames.map((name, index) =>
      buildPlace({ id: `isos-${index}`, category: 'townscape', name }),
    ),
  });
  const { items, correctedText } = await searchWorks(database, { text, filters: {} }, 0);
  return { titles: [...new Set(items.map((work) => work.title))], correctedText };
}

describe('a word one edit from a prominent name', () => {
  it.each([
    ['Bren', 'Bern', 'Brennerei'],
    ['Berm', 'Bern', 'Bermatingen'],
    ['Soin', 'Sion', 'Soins du foyer'],
  ])('corrects %s to %s although it begins a rare word', async (text, town, title) => {
    const result = await searchTitles(text, { towns: [town], titles: [title] });

    expect(result).toEqual({ titles: [town], correctedText: town.toLowerCase() });
  });

  it.each([
    ['Cuhr', 'Chur', 'Er fuhr ab'],
    ['Oltn', 'Olten', 'Olon'],
    ['Aarrau', 'Aarau', 'Aargau'],
  ])('corrects %s to %s, not to a more frequent word', async (text, town, title) => {
    const result = await searchTitles(text, { towns: [town], titles: Array(5).fill(title) });

    expect(result.titles).toEqual([town]);
  });

  it('corrects to a town that has only places', async () => {
    const database = await openTestCatalogue({
      works: [buildWork({ title: 'Olon' })],
      places: [1, 2, 3].map((number) => buildPlace({ id: `kgs-${number}`, municipality: 'Olten' })),
    });

    const page = await searchWorks(database, { text: 'Oltn', filters: {} }, 0);

    expect(page).toMatchObject({ totalCount: 0, correctedText: 'olten' });
  });

  it('corrects a name of three letters', async () => {
    expect((await searchTitles('Zgu', { towns: ['Zug'] })).titles).toEqual(['Zug']);
  });

  it.each([
    ['a whole word of a title', 'Fern', { towns: ['Bern'], titles: ['Fern'] }, 'Fern'],
    [
      'the start of another prominent name',
      'Thus',
      { towns: ['Thun', 'Thun', 'Thusis'] },
      'Thusis',
    ],
  ])('keeps %s', async (_description, text, catalogue, expectedTitle) => {
    const result = await searchTitles(text, catalogue);

    expect(result).toEqual({ titles: [expectedTitle], correctedText: null });
  });
});

it.each([
  ['StMoritz', 'St. Moritz'],
  ['LeLocle', 'Le Locle'],
  ['LaChauxdeFonds', 'La Chaux-de-Fonds'],
  ['Lu\u200bzern', 'Luzern'],
])('finds %j as the town %s', async (text, town) => {
  expect((await searchTitles(text, { towns: [town, 'Bern'] })).titles).toEqual([town]);
});

describe('a query whose words no record has together', () => {
  it.each([
    ['Zürich Altstadt', 'Zürich', 'Zürich', 'Altstadt'],
    ['Basel Bahnhof', 'Basel', 'Basel', 'Bahnhof'],
    ['Yverdon-les-Bains', 'Yverdon-les-Bains', 'Yverdon', 'Les Bains'],
    ['Bad Ragaz', 'Bad Ragaz', 'Ragaz', 'Bad'],
  ])('keeps the town of %s', async (text, placeName, town, title) => {
    const result = await searchTitles(text, {
      towns: [town],
      titles: [title],
      placeNames: [placeName],
    });

    expect(result.titles).toEqual([town]);
  });

  it('corrects an indexed word to a name before it drops one', async () => {
    const result = await searchTitles('Fern Münster', {
      towns: ['Bern'],
      titles: ['Fern', 'Bern, Münster'],
    });

    expect(result.titles).toEqual(['Bern, Münster']);
  });

  it('keeps the artist', async () => {
    const result = await searchTitles('Dampfer Anker', { titles: ['Dampfer'] });

    expect(result).toEqual({ titles: ['Strickendes Kind'], correctedText: 'anker' });
  });

  it.each([
    ['a town without works', 'Ascona Dampfer'],
    ['one of two names', 'Anker Bern'],
  ])('has no result instead of dropping %s', async (_description, text) => {
    const result = await searchTitles(text, {
      towns: ['Bern'],
      titles: ['Dampfer'],
      placeNames: ['Ascona'],
    });

    expect(result.titles).toEqual([]);
  });

  it('finds a place by its postal address', async () => {
    const castle = buildPlace({ id: 'kgs-1', name: 'Château de Chillon', municipality: 'Veytaux' });
    const database = await openTestCatalogue({ places: [castle, buildPlace({ id: 'kgs-2' })] });

    const result = await searchPlaces(
      database,
      'Château de Chillon, Avenue de Chillon 21, 1820 Veytaux',
    );

    expect(result.placeIds).toEqual([castle.id]);
  });
});

it('does not change the first letter to reach a rare word', async () => {
  const database = await openTestCatalogue({
    places: [buildPlace({ name: 'Kloster St. Gallenberg' })],
  });

  expect((await searchPlaces(database, 'Ballenberg')).placeIds).toEqual([]);
});

import { buildArtist, buildWork } from '../../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../../test/database/openTestCatalogue';
import { countFilterOptions, listArtistFilterOptions, listCenturies } from './filterCounts';

function openCatalogue() {
  return openTestCatalogue({
    artists: [
      buildArtist({ id: 'sik-1' }),
      buildArtist({ id: 'sik-2' }),
      buildArtist({ id: 'sik-3' }),
    ],
    works: [
      buildWork({
        id: 'nb-1',
        title: 'Grindelwald',
        canton: 'BE',
        colour: 'blue',
        themes: ['lakes', 'boats'],
        date: { year: 1790, end: { year: 1810 } },
        artistIds: ['sik-1', 'sik-2'],
      }),
      buildWork({
        id: 'nb-2',
        canton: 'BE',
        colour: 'green',
        themes: ['lakes'],
        date: { year: 1820 },
        artistIds: ['sik-2'],
      }),
      buildWork({ id: 'nb-3', canton: 'ZH', colour: 'blue', artistIds: ['sik-3'] }),
      buildWork({ id: 'nb-4' }),
    ],
  });
}

describe('countFilterOptions', () => {
  it.each([
    ['canton', { BE: 2, ZH: 1 }],
    ['colour', { blue: 2, green: 1 }],
    ['theme', { lakes: 2, boats: 1 }],
    ['century', { 18: 1, 19: 2 }],
  ] as const)('counts works by %s', async (filterName, expectedCounts) => {
    const database = await openCatalogue();

    const counts = await countFilterOptions(database, { text: '', filters: {} }, filterName);

    expect(counts).toEqual(expectedCounts);
  });

  it('applies the other filters but not the counted one', async () => {
    const database = await openCatalogue();

    const counts = await countFilterOptions(
      database,
      { text: '', filters: { canton: 'BE', colour: 'blue' } },
      'canton',
    );

    expect(counts).toEqual({ BE: 1, ZH: 1 });
  });

  it('counts the matches of the corrected text', async () => {
    const database = await openCatalogue();

    const counts = await countFilterOptions(
      database,
      { text: 'grindelwlad', filters: {} },
      'canton',
    );

    expect(counts).toEqual({ BE: 1 });
  });
});

describe('listArtistFilterOptions', () => {
  it.each([
    ['Koenig', 'Franz König'],
    ['Fuessli', 'Heinrich Füssli'],
    ['Fussil', 'Heinrich Füssli'],
  ])('matches %s to %s', async (artistText, expectedName) => {
    const artists = ['Franz König', 'Heinrich Füssli'].map((name, index) =>
      buildArtist({ id: `sik-${index}`, name }),
    );
    const works = [buildWork({ artistIds: artists.map((artist) => artist.id) })];
    const database = await openTestCatalogue({ works, artists });

    const { rows } = await listArtistFilterOptions(database, { text: '', filters: {} }, artistText);

    expect(rows.map((artist) => artist.name)).toEqual([expectedName]);
  });

  it('lists artists by their work count under the other filters', async () => {
    const database = await openCatalogue();

    const { rows: artists } = await listArtistFilterOptions(database, {
      text: '',
      filters: { artistId: 'sik-1', canton: 'BE' },
    });

    expect(artists).toMatchObject([
      { id: 'sik-2', workCount: 2 },
      { id: 'sik-1', workCount: 1 },
    ]);
  });
});

describe('listCenturies', () => {
  it('lists the centuries that have works', async () => {
    const database = await openCatalogue();

    expect(await listCenturies(database)).toEqual([18, 19]);
  });
});

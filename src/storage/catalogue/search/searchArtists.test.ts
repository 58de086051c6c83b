import { buildArtist, buildWork } from '../../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../../test/database/openTestCatalogue';
import { searchArtists } from './searchArtists';

describe('searchArtists', () => {
  it('lists artists with works first, and the others by name', async () => {
    const database = await openTestCatalogue({
      artists: [
        buildArtist({ id: 'sik-1', name: 'Fritz' }),
        buildArtist({ id: 'sik-2', name: 'Émile' }),
        buildArtist({ id: 'sik-3', name: 'Zita' }),
      ],
      works: [buildWork({ artistIds: ['sik-3'] })],
    });

    const page = await searchArtists(database, '', 0);

    expect(page.items).toMatchObject([
      { name: 'Zita', workCount: 1 },
      { name: 'Émile', workCount: 0 },
      { name: 'Fritz', workCount: 0 },
    ]);
  });

  it('finds an artist by a birthplace in another language', async () => {
    const database = await openTestCatalogue({
      artists: [buildArtist({ id: 'sik-1' }), buildArtist({ id: 'sik-2', places: ['Genève'] })],
    });

    const page = await searchArtists(database, 'Genf', 0);

    expect(page.items).toMatchObject([{ id: 'sik-2' }]);
  });

  it('returns the artists after the 40th on the second page', async () => {
    const artists = Array.from({ length: 41 }, (_, index) => buildArtist({ id: `sik-${index}` }));
    const database = await openTestCatalogue({ artists });

    const page = await searchArtists(database, 'muster', 1);

    expect(page).toMatchObject({ items: [{ id: 'sik-40' }], totalCount: 41 });
  });
});

import { buildArtist } from '../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../test/database/openTestCatalogue';
import { getArtist } from './artistRepository';

describe('getArtist', () => {
  it('returns every field of the artist', async () => {
    const artist = buildArtist({ birthYear: 1750, places: ['Bern', 'Genève'], bio: 'Malerin.' });
    const database = await openTestCatalogue({ artists: [artist] });

    expect(await getArtist(database, artist.id)).toEqual(artist);
  });

  it('resolves the id of a merged record', async () => {
    const artist = buildArtist({ mergedIds: ['wd-Q5'] });
    const database = await openTestCatalogue({ artists: [artist] });

    expect(await getArtist(database, 'wd-Q5')).toEqual(artist);
  });

  it('returns null for an unknown id', async () => {
    const database = await openTestCatalogue({ artists: [buildArtist()] });

    expect(await getArtist(database, 'sik-404')).toBeNull();
  });
});

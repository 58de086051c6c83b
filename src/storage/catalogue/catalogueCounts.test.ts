import { buildArtist, buildPlace, buildWork } from '../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../test/database/openTestCatalogue';
import { getCatalogueCounts } from './catalogueCounts';

describe('getCatalogueCounts', () => {
  it('counts each type of record', async () => {
    const database = await openTestCatalogue({
      works: [
        buildWork({ id: 'nb-1', colour: 'blue' }),
        buildWork({ id: 'nb-2' }),
        buildWork({ id: 'nb-3', kind: 'photo' }),
      ],
      artists: [buildArtist()],
      places: [buildPlace()],
    });

    expect(await getCatalogueCounts(database)).toEqual({
      artworkCount: 2,
      photoCount: 1,
      artistCount: 1,
      placeCount: 1,
    });
  });
});

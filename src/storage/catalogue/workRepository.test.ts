import { buildArtist, buildWork } from '../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../test/database/openTestCatalogue';
import { getWork, getWorkSummaries, listWorksByPlaces } from './workRepository';

describe('getWork', () => {
  it('returns every field of the work, and its artists in order', async () => {
    const work = buildWork({
      title: 'Vue "d\'été"',
      artistIds: ['sik-2', 'sik-1'],
      themes: ['lakes'],
      bundled: true,
    });
    const database = await openTestCatalogue({
      works: [work],
      artists: [
        buildArtist({ id: 'sik-1', name: 'Anna' }),
        buildArtist({ id: 'sik-2', name: 'Beat', birthYear: 1750 }),
      ],
    });

    expect(await getWork(database, work.id)).toEqual({
      ...work,
      artistName: 'Beat',
      institution: null,
      artists: [
        { id: 'sik-2', name: 'Beat', birthYear: 1750, deathYear: null },
        { id: 'sik-1', name: 'Anna', birthYear: null, deathYear: null },
      ],
    });
  });

  it('returns null for an unknown id', async () => {
    const database = await openTestCatalogue({ works: [buildWork()] });

    expect(await getWork(database, 'nb-404')).toBeNull();
  });
});

describe('getWorkSummaries', () => {
  it('keeps the order of the ids and omits unknown ones', async () => {
    const database = await openTestCatalogue({
      works: [buildWork({ id: 'nb-1' }), buildWork({ id: 'nb-2' })],
    });

    const works = await getWorkSummaries(database, ['nb-2', 'nb-404', 'nb-1']);

    expect(works).toMatchObject([{ id: 'nb-2' }, { id: 'nb-1' }]);
  });

  it('accepts 5,000 ids', async () => {
    const ids = Array.from({ length: 5000 }, (_, index) => `nb-${index}`);
    const database = await openTestCatalogue({ works: ids.map((id) => buildWork({ id })) });

    expect(await getWorkSummaries(database, ids)).toHaveLength(5000);
  });
});

describe('listWorksByPlaces', () => {
  it('lists the works of the places, the oldest first and undated ones last', async () => {
    const database = await openTestCatalogue({
      works: [
        buildWork({ id: 'nb-1', placeId: 'kgs-1' }),
        buildWork({ id: 'nb-2', placeId: 'kgs-1', date: { year: 1900 } }),
        buildWork({ id: 'nb-3', placeId: 'kgs-2', date: { year: 1780, qualifier: 'before' } }),
        buildWork({ id: 'nb-4', placeId: 'kgs-3', date: { year: 1700 } }),
      ],
    });

    const works = await listWorksByPlaces(database, ['kgs-1', 'kgs-2']);

    expect(works.map((work) => work.id)).toEqual(['nb-3', 'nb-2', 'nb-1']);
  });
});

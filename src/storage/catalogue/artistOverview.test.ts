import {
  buildArtist,
  buildInstitution,
  buildPainting,
  buildPlace,
} from '../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../test/database/openTestCatalogue';
import { getArtistOverview } from './artistOverview';

async function getOverview(workFields) {
  const catalogue = await openTestCatalogue({
    works: workFields.map((fields, index) =>
      buildPainting({ id: `wd-Q${index}`, artistIds: ['sik-1'], ...fields }),
    ),
    artists: [buildArtist({ id: 'sik-1' })],
    institutions: [
      buildInstitution({ id: 'aarau', placeId: 'kgs-1' }),
      buildInstitution({ id: 'zurich', placeId: 'kgs-2' }),
      buildInstitution({ id: 'loan', placeId: 'osm-n2' }),
      buildInstitution({ id: 'foreign' }),
    ],
    places: [buildPlace({ id: 'kgs-1' }), buildPlace({ id: 'kgs-2', mergedIds: ['osm-n2'] })],
  });
  return getArtistOverview(catalogue, 'sik-1');
}

it('counts the works per place, the largest count first', async () => {
  const { holderPlaces } = await getOverview(
    ['aarau', 'zurich', 'loan'].map((institutionId) => ({ institutionId })),
  );

  expect(holderPlaces).toMatchObject([
    { id: 'kgs-2', workCount: 2 },
    { id: 'kgs-1', workCount: 1 },
  ]);
});

it.each([
  ['a holder without a place', { institutionId: 'foreign' }],
  ['the work of another artist', { institutionId: 'aarau', artistIds: [] }],
])('lists no place for %s', async (_description, fields) => {
  expect((await getOverview([fields])).holderPlaces).toEqual([]);
});

it('lists the journeys in chronological order', async () => {
  const { journeys } = await getOverview([{ journey: 'africa' }, {}, { journey: 'spain' }]);

  expect(journeys).toEqual(['spain', 'africa']);
});

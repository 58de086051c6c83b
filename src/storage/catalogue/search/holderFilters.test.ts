import {
  buildInstitution,
  buildPainting,
  buildPlace,
  buildWork,
} from '../../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../../test/database/openTestCatalogue';
import { getWork } from '../workRepository';
import { searchWorks } from './searchWorks';

const museum = buildInstitution({ placeId: 'kgs-1' });
const loan = buildInstitution({ id: 'loan', name: 'Sammlung Muster', placeId: 'kgs-1' });
let catalogue;

beforeAll(async () => {
  catalogue = await openTestCatalogue({
    works: [
      buildWork({ id: 'nb-1' }),
      buildPainting({ id: 'wd-Q1', labels: { it: 'Il taglialegna' }, materials: ['canvas'] }),
      buildPainting({ id: 'wd-Q2', institutionId: loan.id, genres: ['selfPortrait'] }),
    ],
    institutions: [museum, loan],
    places: [buildPlace({ id: 'kgs-1', mergedIds: ['osm-n1'] })],
  });
});

async function searchIds(text, filters = {}) {
  const { items } = await searchWorks(catalogue, { text, filters }, 0);
  return items.map(({ id }) => id);
}

it.each([
  [{ holderId: museum.id }, ['wd-Q1']],
  [{ holderId: 'gugelmann' }, ['nb-1']],
  [{ holderPlaceId: 'kgs-1' }, ['wd-Q1', 'wd-Q2']],
  [{ holderPlaceId: 'osm-n1' }, ['wd-Q1', 'wd-Q2']],
])('filters by %j', async (filters, expectedIds) => {
  expect(await searchIds('', filters)).toEqual(expectedIds);
});

it.each([
  ['label', 'taglialegna', 'wd-Q1'],
  ['material', 'Leinwand', 'wd-Q1'],
  ['genre', 'autoritratto', 'wd-Q2'],
  ['holder', 'Sammlung Muster', 'wd-Q2'],
])('finds a painting by its %s', async (_field, text, expectedId) => {
  expect(await searchIds(text)).toEqual([expectedId]);
});

it('returns a work with its institution', async () => {
  expect((await getWork(catalogue, 'wd-Q2')).institution).toEqual(loan);
});

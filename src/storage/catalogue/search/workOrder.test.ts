import { buildWork } from '../../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../../test/database/openTestCatalogue';
import { countFilterOptions } from './filterCounts';
import { searchWorks } from './searchWorks';

let catalogue;

beforeAll(async () => {
  catalogue = await openTestCatalogue({
    works: [
      buildWork({ id: 'undated', title: 'Basar', date: null }),
      buildWork({
        id: 'range',
        title: 'Basar in Herat',
        date: { year: 1939, end: { year: 1940 } },
        journey: 'afghanistan',
        country: 'AF',
      }),
      buildWork({
        id: 'october',
        title: 'Basar in Isfahan',
        date: { year: 1933, month: 10 },
        journey: 'firstPersia',
        country: 'IR',
      }),
      buildWork({
        id: 'may',
        title: 'Sils',
        date: { year: 1933, month: 5 },
        journey: 'switzerland',
      }),
    ],
  });
});

async function searchIds(query) {
  const { items } = await searchWorks(catalogue, { text: '', filters: {}, ...query }, 0);
  return items.map(({ id }) => id);
}

it.each([
  ['oldest', ['may', 'october', 'range', 'undated']],
  ['newest', ['range', 'october', 'may', 'undated']],
  ['journey', ['october', 'range', 'may', 'undated']],
])('sorts in the order %s', async (order, expectedIds) => {
  expect(await searchIds({ order })).toEqual(expectedIds);
});

it('sorts matches by date before match quality', async () => {
  expect(await searchIds({ text: 'Basar', order: 'oldest' })).toEqual([
    'october',
    'range',
    'undated',
  ]);
});

it('sorts the leading works and the others separately', async () => {
  const ids = await searchIds({ order: 'oldest', leadingWorkIds: ['undated', 'range'] });

  expect(ids).toEqual(['range', 'undated', 'may', 'october']);
});

it.each([
  [{ decade: 1930 }, ['range', 'october', 'may']],
  [{ decade: 1940 }, ['range']],
  [{ country: 'IR' }, ['october']],
  [{ journey: 'afghanistan' }, ['range']],
])('filters by %j', async (filters, expectedIds) => {
  expect(await searchIds({ filters })).toEqual(expectedIds);
});

it.each([
  ['decade', { 1930: 3, 1940: 1 }],
  ['country', { AF: 1, IR: 1 }],
  ['journey', { afghanistan: 1, firstPersia: 1, switzerland: 1 }],
  ['holderId', { nb: 4, gugelmann: 4 }],
] as const)('counts the options of %s', async (filterName, expectedCounts) => {
  const workCounts = await countFilterOptions(catalogue, { text: '', filters: {} }, filterName);

  expect(workCounts).toEqual(expectedCounts);
});

import { buildWorkDetail } from '../../../../test/builders/catalogueBuilders';
import { createI18n } from '../../../i18n/createI18n';
import { insertHeadings } from './workHeadings';

const { t } = createI18n('en');
const items = [
  buildWorkDetail({ id: 'a', date: { year: 1930 }, journey: 'spain' }),
  buildWorkDetail({ id: 'b', date: { year: 1939, end: { year: 1940 } }, journey: 'africa' }),
  buildWorkDetail({ id: 'c', date: { year: 1940 }, journey: 'africa' }),
  buildWorkDetail({ id: 'd', date: null }),
];

it.each([
  ['oldest', 24, ['1930–1939', 'a', 'b', '1940–1949', 'c', 'Undated', 'd']],
  ['oldest', 23, ['a', 'b', 'c', 'd']],
  ['relevance', 24, ['a', 'b', 'c', 'd']],
  [
    'journey',
    4,
    ['Journey to Spain', 'a', 'Journey to Africa', 'b', 'c', 'Other photographs', 'd'],
  ],
] as const)(
  'in the order %s, with %i works in total, returns %j',
  (order, totalCount, expectedItems) => {
    const gridItems = insertHeadings({ items, totalCount, correctedText: null }, order, t);

    expect(gridItems.map((item) => (typeof item === 'string' ? item : item.id))).toEqual(
      expectedItems,
    );
  },
);

it('lists "before 1800" under the 1790s', () => {
  const work = buildWorkDetail({ date: { year: 1800, qualifier: 'before' } });

  const [heading] = insertHeadings(
    { items: [work], totalCount: 24, correctedText: null },
    'oldest',
    t,
  );

  expect(heading).toBe('1790–1799');
});

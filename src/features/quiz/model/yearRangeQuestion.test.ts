import { buildWorkDetail } from '../../../../test/builders/catalogueBuilders';
import { buildYearRangeQuestion } from './yearRangeQuestion';

describe('buildYearRangeQuestion', () => {
  it.each([
    [1790, 1790, { yearFrom: 1790, yearTo: 1799 }],
    [1791, 1799, { yearFrom: 1790, yearTo: 1799 }],
    [1799, 1800, { yearFrom: 1790, yearTo: 1809 }],
  ])('rounds the date %i–%i to whole decades', (yearFrom, yearTo, expectedRange) => {
    const work = buildWorkDetail({ date: { year: yearFrom, end: { year: yearTo } } });

    const { options, correctIndex } = buildYearRangeQuestion(work, () => 0.5);

    expect(options[correctIndex]).toEqual(expectedRange);
  });

  it.each([
    ['no date', {}],
    ['only an earliest year', { date: { year: 1790, qualifier: 'from' } }],
    ['only a latest year', { date: { year: 1790, qualifier: 'until' } }],
    ['a date that spans three decades', { date: { year: 1789, end: { year: 1800 } } }],
    ['the year in its title', { date: { year: 1806 }, title: 'Der Brand von 1806' }],
    ['the century in its title', { date: { year: 1790 }, title: 'Testwil im 18. Jh.' }],
  ])('returns null for a work with %s', (_description, overrides) => {
    expect(buildYearRangeQuestion(buildWorkDetail(overrides), () => 0.5)).toBeNull();
  });
});

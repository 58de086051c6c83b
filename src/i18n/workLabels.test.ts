import { buildArtist, buildWorkDetail } from '../../test/builders/catalogueBuilders';
import { createI18n } from './createI18n';
import { formatLifeDates, formatWorkTitle, formatWorkYears } from './workLabels';

const { t } = createI18n('en');

describe('formatWorkTitle', () => {
  it('labels an untitled work by its collection, canton and shelf mark', () => {
    const work = buildWorkDetail({ title: '', canton: 'GE', shelfMark: 'GS-TEST-7' });

    expect(formatWorkTitle(work, t)).toBe('Gugelmann Collection, Geneva, GS-TEST-7');
  });
});

describe('formatWorkYears', () => {
  it.each([
    [1790, 1797, '1790–1797'],
    [1790, 1790, '1790'],
    [null, 1790, 'before 1790'],
    [1790, null, '1790 or later'],
    [null, null, ''],
  ])('formats yearFrom %s and yearTo %s as "%s"', (yearFrom, yearTo, expectedText) => {
    expect(formatWorkYears({ yearFrom, yearTo }, t)).toBe(expectedText);
  });
});

describe('formatLifeDates', () => {
  it.each([
    [1723, 1786, '1723–1786'],
    [1934, null, 'born 1934'],
    [null, 1528, 'died 1528'],
    [null, null, ''],
  ])('formats birthYear %s and deathYear %s as "%s"', (birthYear, deathYear, expectedText) => {
    expect(formatLifeDates(buildArtist({ birthYear, deathYear }), t)).toBe(expectedText);
  });
});

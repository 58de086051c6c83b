import { buildArtist, buildWorkDetail } from '../../test/builders/catalogueBuilders';
import { createI18n } from './createI18n';
import {
  formatArtistName,
  formatFullByline,
  formatLifeDates,
  formatWorkTitle,
  formatWorkDate,
} from './workLabels';

const { t } = createI18n('en');

describe('formatArtistName', () => {
  it.each([
    ['en', 'Hans Muster (der Jüngere)', 'Hans Muster (the Younger)'],
    ['fr', 'Hans Muster (der Ältere)', 'Hans Muster (l’Ancien)'],
    ['it', 'Hans Muster (fils)', 'Hans Muster (figlio)'],
    ['en', 'Hans Muster (II.)', 'Hans Muster (II.)'],
  ])('in %s, formats %s as %s', (language, name, expectedName) => {
    expect(formatArtistName(name, createI18n(language).t)).toBe(expectedName);
  });
});

describe('formatWorkTitle', () => {
  it.each([
    ['GE', 'Untitled view, canton of Geneva'],
    [null, 'Untitled, Gugelmann Collection'],
  ])('labels an untitled work of canton %s as "%s"', (canton, expectedLabel) => {
    expect(formatWorkTitle(buildWorkDetail({ title: '', canton }), t)).toBe(expectedLabel);
  });
});

describe('formatWorkDate', () => {
  it.each([
    [{ year: 1790 }, '1790'],
    [{ year: 1790, end: { year: 1797 } }, '1790–1797'],
    [{ year: 1790, end: { year: 1790 } }, '1790'],
    [{ year: 1941, month: 12, end: { year: 1942, month: 1 } }, 'December 1941–January 1942'],
    [{ year: 1935, qualifier: 'until' }, 'until 1935'],
    [{ year: 1806, qualifier: 'about' }, 'about 1806'],
    [{ year: 1824, month: 7, qualifier: 'before' }, 'before July 1824'],
    [{ year: 1790, qualifier: 'from' }, '1790 or later'],
    [null, ''],
  ])('formats %j as "%s"', (date, expectedText) => {
    expect(formatWorkDate(date, t)).toBe(expectedText);
  });

  it.each([
    ['de', '2. Mai 1804'],
    ['en', '2 May 1804'],
    ['fr', '2 mai 1804'],
    ['it', '2 maggio 1804'],
  ])('formats a day in %s as "%s"', (language, expectedText) => {
    expect(formatWorkDate({ year: 1804, month: 5, day: 2 }, createI18n(language).t)).toBe(
      expectedText,
    );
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

describe('formatFullByline', () => {
  it.each([
    ['Anna Muster', { year: 1790 }, 'Anna Muster, 1790'],
    ['Anna Muster', null, 'Anna Muster, undated'],
    ['', null, 'Undated'],
  ])('formats the artist "%s" and the date %j', (artistName, date, expectedText) => {
    expect(formatFullByline({ artistName, date }, createI18n('en').t)).toBe(expectedText);
  });
});

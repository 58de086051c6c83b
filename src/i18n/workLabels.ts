import type { TFunction } from 'i18next';

import type { ArtistReference } from '../domain/catalogue/artist';
import type { WorkSummary } from '../domain/catalogue/work';
import type { PartialDate, WorkDate } from '../domain/catalogue/workDate';
import { WORK_SOURCES } from '../domain/catalogue/workSource';

/** Keyed by the suffix that distinguishes namesakes, as in `Gabriel Lory (père)`. */
const NAME_SUFFIX_KEYS: Record<string, 'elder' | 'younger' | 'father' | 'son' | 'school'> = {
  'der Ältere': 'elder',
  'der Jüngere': 'younger',
  Vater: 'elder',
  Sohn: 'younger',
  père: 'father',
  fils: 'son',
  Schule: 'school',
};

/** Translates the suffix of `name`: `Hans Holbein (the Younger)`. */
export function formatArtistName(name: string, t: TFunction): string {
  return name.replace(/\((.*?)\)/g, (match, suffix: string) => {
    const key = NAME_SUFFIX_KEYS[suffix];
    return key ? `(${t(`artist.nameSuffixes.${key}`)})` : match;
  });
}

/** Returns the title, or a label with the canton or holding collection of an untitled work. */
export function formatWorkTitle(work: WorkSummary, t: TFunction): string {
  if (work.title) return work.title;
  const { publisher, nameKey = publisher.nameKey } = WORK_SOURCES[work.source];
  return work.canton
    ? t('work.untitled.view', { canton: t(`audioGuide.script.cantons.${work.canton}`) })
    : t('work.untitled.work', { holdingCollection: t(nameKey) });
}

function formatPartialDate({ year, month, day }: PartialDate, t: TFunction): string {
  if (!month) return String(year);
  const monthAndYear = `${t('common.date.months', { returnObjects: true })[month - 1]} ${year}`;
  return day ? t('common.date.day', { day, monthAndYear }) : monthAndYear;
}

/** Returns, for example, `1790–1797` or `before July 1824`, and an empty string for null. */
export function formatWorkDate(date: WorkDate | null, t: TFunction): string {
  if (!date) return '';
  const startText = formatPartialDate(date, t);
  const endText = formatPartialDate(date.end ?? date, t);
  const text = startText === endText ? startText : `${startText}–${endText}`;
  return date.qualifier ? t(`common.date.${date.qualifier}`, { date: text }) : text;
}

/** Returns the principal artist and the date, whichever are recorded. */
export function formatWorkByline(work: WorkSummary, t: TFunction): string {
  return [formatArtistName(work.artistName, t), formatWorkDate(work.date, t)]
    .filter(Boolean)
    .join(', ');
}

/** Like `formatWorkByline`, but states that a work is undated. For a work that is shown alone. */
export function formatFullByline(work: WorkSummary, t: TFunction): string {
  if (work.date) return formatWorkByline(work, t);
  const artistName = formatArtistName(work.artistName, t);
  return artistName ? `${artistName}, ${t('work.citation.undated')}` : t('work.undated');
}

/** Returns an empty string when neither year is recorded. */
export function formatLifeDates({ birthYear, deathYear }: ArtistReference, t: TFunction): string {
  if (birthYear === null) {
    return deathYear === null ? '' : t('common.years.died', { year: deathYear });
  }
  return deathYear === null
    ? t('common.years.born', { year: birthYear })
    : `${birthYear}–${deathYear}`;
}

/** Returns, for example, `1790–1799`. */
export function formatDecade(firstYear: number): string {
  return `${firstYear}–${firstYear + 9}`;
}

import type { TFunction } from 'i18next';

import type { ArtistReference } from '../domain/catalogue/artist';
import type { WorkSummary } from '../domain/catalogue/work';

/** Returns the title, or the collection, canton and shelf mark of an untitled work. */
export function formatWorkTitle(work: WorkSummary, t: TFunction): string {
  if (work.title) return work.title;
  const cantonName = work.canton && t(`vocabulary.cantons.${work.canton}`);
  return [t(`vocabulary.workSources.${work.source}`), cantonName, work.shelfMark]
    .filter(Boolean)
    .join(', ');
}

/** Returns an empty string for an undated work. */
export function formatWorkYears(
  { yearFrom, yearTo }: Pick<WorkSummary, 'yearFrom' | 'yearTo'>,
  t: TFunction,
): string {
  if (yearFrom === null) return yearTo === null ? '' : t('common.years.before', { year: yearTo });
  if (yearTo === null) return t('common.years.from', { year: yearFrom });
  return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`;
}

/** Returns the principal artist and the years, whichever are recorded. */
export function formatWorkByline(work: WorkSummary, t: TFunction): string {
  return [work.artistName, formatWorkYears(work, t)].filter(Boolean).join(', ');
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

import type { TFunction } from 'i18next';

import type { Work } from '../../../../domain/catalogue/work';

/** As the catalogue writes them. */
// prettier-ignore
const MONTH_NAMES = [
  'Januar', 'Februar', 'März', 'April', 'Mai', 'Juni',
  'Juli', 'August', 'September', 'Oktober', 'November', 'Dezember',
] as const;

/** `dateText` has the qualifiers and the month, which the year fields lack. */
function formatSingleYear(year: number, dateText: string, t: TFunction): string {
  if (dateText.startsWith('bis ')) return t('audioGuide.script.date.latest', { year });
  if (dateText.startsWith('um ')) return t('audioGuide.script.date.approximate', { year });
  const [monthName, otherMonthName] = MONTH_NAMES.filter((name) => dateText.includes(name));
  if (!monthName || otherMonthName) return t('audioGuide.script.date.year', { year });
  const month = t(`audioGuide.script.months.${monthName}`);
  return t('audioGuide.script.date.month', { month, year });
}

/** Completes "The catalogue dates it …". Returns an empty string for an undated work. */
export function formatDatePhrase({ dateText, yearFrom, yearTo }: Work, t: TFunction): string {
  if (yearTo === null) {
    return yearFrom === null ? '' : t('audioGuide.script.date.earliest', { year: yearFrom });
  }
  if (yearFrom === null) {
    // `vor Juli 1824` includes a part of 1824.
    const bound = dateText === `vor ${yearTo}` ? 'before' : 'latest';
    return t(`audioGuide.script.date.${bound}`, { year: yearTo });
  }
  return yearFrom === yearTo
    ? formatSingleYear(yearFrom, dateText, t)
    : t('audioGuide.script.date.range', { yearFrom, yearTo });
}

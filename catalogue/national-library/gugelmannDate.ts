import type { Work } from '../../src/domain/catalogue/work';

export type WorkDate = Pick<Work, 'dateText' | 'yearFrom' | 'yearTo'>;

export const UNDATED: WorkDate = { dateText: '', yearFrom: null, yearTo: null };

const MONTH_FORMAT = new Intl.DateTimeFormat('de-CH', { month: 'long', timeZone: 'UTC' });

/** Formats `YYYY`, `YYYYMM` or `YYYYMMDD` in the catalogue's language. */
export function formatCompactDate(digits: string): string {
  const year = digits.slice(0, 4);
  const month = Number(digits.slice(4, 6));
  const day = Number(digits.slice(6, 8));
  if (!month) return year;

  const monthAndYear = `${MONTH_FORMAT.format(Date.UTC(2000, month - 1))} ${year}`;
  return day ? `${day}. ${monthAndYear}` : monthAndYear;
}

/** Parses `exakt: <date>`, `von: <date>, bis: <date>`, `vor: <date>` and `ab: <date>`. */
export function parseLibraryDate(text: string): WorkDate {
  const [firstDate, lastDate] = text.match(/\d{4,8}/g) ?? [];
  if (!firstDate) return UNDATED;

  const dateText = formatCompactDate(firstDate);
  const year = Number(firstDate.slice(0, 4));
  if (text.startsWith('exakt:')) return { dateText, yearFrom: year, yearTo: year };
  if (text.startsWith('vor:')) return { dateText: `vor ${dateText}`, yearFrom: null, yearTo: year };
  if (text.startsWith('ab:')) return { dateText: `ab ${dateText}`, yearFrom: year, yearTo: null };
  if (text.startsWith('von:') && lastDate) {
    return {
      dateText: `${dateText}–${formatCompactDate(lastDate)}`,
      yearFrom: year,
      yearTo: Number(lastDate.slice(0, 4)),
    };
  }
  throw new Error(`Unsupported date format: ${text}`);
}

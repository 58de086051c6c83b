import type { Language } from '../domain/language';
import type { IsoDate } from '../domain/time/zurichTime';

const DATE_STYLES = {
  /** 7 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Thursday, 7 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Thu 7 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 7 January */
  dayAndMonth: { day: 'numeric', month: 'long' },
  month: { month: 'long' },
  weekday: { weekday: 'long' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Creating a formatter takes much longer than using it.
const dateFormats: Record<string, Intl.DateTimeFormat> = {};
const numberFormats: Record<string, Intl.NumberFormat> = {};

/** Returns the locale that formats `language` with Swiss date and number conventions. */
export function getSwissLocale(language: Language): string {
  return `${language}-CH`;
}

export function formatDate(
  date: IsoDate,
  language: Language,
  style: keyof typeof DATE_STYLES = 'long',
): string {
  // An ISO date parses as midnight UTC, which is the previous day in a western time zone.
  const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
  const cacheKey = `${language}/${style}`;
  dateFormats[cacheKey] ??= new Intl.DateTimeFormat(getSwissLocale(language), options);
  return dateFormats[cacheKey].format(new Date(date));
}

export function formatNumber(value: number, language: Language): string {
  numberFormats[language] ??= new Intl.NumberFormat(getSwissLocale(language));
  return numberFormats[language].format(value);
}

/** Returns `items` in the alphabetical order of their labels in `language`. */
export function sortByLabel<Item extends { label: string }>(
  items: readonly Item[],
  language: Language,
): Item[] {
  const collator = new Intl.Collator(language);
  return [...items].sort((first, second) => collator.compare(first.label, second.label));
}

import type { PartialDate } from '../../src/domain/catalogue/workDate';

/** Returns each `YYYY`, `YYYY-MM` or `YYYY-MM-DD` in `text`. The hyphens are optional. */
export function parsePartialDates(text: string): PartialDate[] {
  return [...text.matchAll(/(\d{4})-?(\d\d)?-?(\d\d)?/g)].map(([, year, month, day]) => ({
    year: Number(year),
    month: Number(month) || undefined,
    day: Number(day) || undefined,
  }));
}

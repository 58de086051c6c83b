export const DATE_QUALIFIERS = ['about', 'before', 'until', 'from'] as const;

/** A date with year, month or day precision. `month` is 1 for January. */
export interface PartialDate {
  year: number;
  month?: number;
  day?: number;
}

/** A single date, or the start of a range when `end` is set. */
export interface WorkDate extends PartialDate {
  end?: PartialDate;
  /** `before` excludes the date; `until` and `from` include it. */
  qualifier?: (typeof DATE_QUALIFIERS)[number];
}

/** Returns the year under which `date` is sorted and grouped: 1799 for "before 1800". */
export function getSortYear({ year, month, qualifier }: WorkDate): number {
  return qualifier === 'before' && !month ? year - 1 : year;
}

/** A bound is null when `date` is null or open on that side. */
export function getYearBounds(date: WorkDate | null): Record<'yearFrom' | 'yearTo', number | null> {
  if (!date) return { yearFrom: null, yearTo: null };
  return {
    yearFrom: date.qualifier === 'before' || date.qualifier === 'until' ? null : date.year,
    yearTo: date.qualifier === 'from' ? null : (date.end ?? date).year,
  };
}

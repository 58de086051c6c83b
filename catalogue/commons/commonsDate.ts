import type { WorkDate } from '../../src/domain/catalogue/workDate';
import { parsePartialDates } from '../works/partialDate';

/** Commons renders a bare year in a century template as `1,817th century`. */
const YEAR_AS_CENTURY_PATTERN =
  /\b(\d)[,.'’ ]?(\d{3}) ?(?:st|nd|rd|th|\.) (?:century|Jahrhundert)/g;
const CENTURY_PATTERN = /\b(1\d|20) ?(?:th|\.)(?=.*(?:century|Jahrhundert|Jh\.))/g;
const ISO_DATE_PATTERN = /\b1\d{3}(?:-(?:0[1-9]|1[0-2])(?:-\d\d)?)?(?!\d)/g;

/** Parses the English or German text of a Commons date. A year from 2000 is the scan's date. */
export function parseCommonsDate(commonsText: string): WorkDate | null {
  const text = commonsText.replace(/\bdate QS:\S*/g, '').replace(YEAR_AS_CENTURY_PATTERN, '$1$2');
  const dates = text.match(ISO_DATE_PATTERN)?.flatMap(parsePartialDates) ?? [];
  if (!dates[0]) return parseCenturies(text);

  const years = dates.map(({ year }) => year);
  const yearFrom = Math.min(...years);
  const isDecade = /\d0(s|er)\b/.test(text);
  const yearTo = Math.max(...years) + (isDecade ? 9 : 0);
  const date: WorkDate = yearFrom === yearTo ? dates[0] : { year: yearFrom, end: { year: yearTo } };

  if (/^(before|vor)\b/i.test(text)) return { ...date, qualifier: 'before' };
  if (/^(until|bis)\b/i.test(text)) return { ...date, qualifier: 'until' };
  // The National Library's upload wrote its `ab` (from) as `after`.
  if (!date.end && /^(after|from|nach|ab|seit)\b/i.test(text))
    return { ...date, qualifier: 'from' };
  return /\b(circa|ca|um|etwa)\b/i.test(text) ? { ...date, qualifier: 'about' } : date;
}

function parseCenturies(text: string): WorkDate | null {
  const centuries = [...text.matchAll(CENTURY_PATTERN)].map((match) => Number(match[1]));
  if (centuries.length === 0) return null;
  return {
    year: (Math.min(...centuries) - 1) * 100,
    end: { year: Math.max(...centuries) * 100 - 1 },
  };
}

import { formatCompactDate, UNDATED, type WorkDate } from '../national-library/gugelmannDate';

/** Commons renders a bare year in a century template as `1,817th century`. */
const YEAR_AS_CENTURY_PATTERN =
  /\b(\d)[,.'’ ]?(\d{3}) ?(?:st|nd|rd|th|\.) (?:century|Jahrhundert)/g;
const CENTURY_PATTERN = /\b(1\d|20) ?(?:th|\.)(?=.*(?:century|Jahrhundert|Jh\.))/g;
const ISO_DATE_PATTERN = /\b1\d{3}(?:-(?:0[1-9]|1[0-2])(?:-\d\d)?)?(?!\d)/g;

/** Parses the English or German text of a Commons date. A year from 2000 is the scan's date. */
export function parseCommonsDate(commonsText: string): WorkDate {
  const text = commonsText.replace(/\bdate QS:\S*/g, '').replace(YEAR_AS_CENTURY_PATTERN, '$1$2');
  const dates = text.match(ISO_DATE_PATTERN);
  if (!dates) return parseCenturies(text);

  const years = dates.map((date) => Number(date.slice(0, 4)));
  const yearFrom = Math.min(...years);
  const isDecade = /\d0(s|er)\b/.test(text);
  const yearTo = Math.max(...years) + (isDecade ? 9 : 0);
  const dateText =
    yearFrom === yearTo ? formatCompactDate(dates[0].replaceAll('-', '')) : `${yearFrom}–${yearTo}`;

  if (/^(before|until|vor|bis)\b/i.test(text)) {
    return { dateText: `vor ${dateText}`, yearFrom: null, yearTo };
  }
  // The library's upload wrote its `ab` (from) as `after`.
  if (yearFrom === yearTo && /^(after|from|nach|ab|seit)\b/i.test(text)) {
    return { dateText: `ab ${dateText}`, yearFrom, yearTo: null };
  }
  const isApproximate = /\b(circa|ca|um|etwa)\b/i.test(text);
  return { dateText: isApproximate ? `um ${dateText}` : dateText, yearFrom, yearTo };
}

function parseCenturies(text: string): WorkDate {
  const centuries = [...text.matchAll(CENTURY_PATTERN)].map((match) => Number(match[1]));
  if (centuries.length === 0) return UNDATED;
  return {
    dateText: `${centuries.join('./')}. Jahrhundert`,
    yearFrom: (Math.min(...centuries) - 1) * 100,
    yearTo: Math.max(...centuries) * 100 - 1,
  };
}

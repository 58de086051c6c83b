import type { PartialDate, WorkDate } from '../../src/domain/catalogue/workDate';
import { parsePartialDates } from '../works/partialDate';

const CENTURY_PATTERN = /^(1\d|20)$/;
const DATE_PATTERN = /^1\d{3}(-?(0[1-9]|1[0-2])(-?[0-3]\d)?)?$/;

/** Accepts an empty cell, `YYYY[MM[DD]]`, and the ordinal number of a century. */
export function isSupportedDate(cell: string): boolean {
  return cell === '' || DATE_PATTERN.test(cell) || CENTURY_PATTERN.test(cell);
}

/** Returns null when both cells are empty or one is unsupported. */
export function parseExportDate(startCell: string, endCell: string): WorkDate | null {
  if (!isSupportedDate(startCell) || !isSupportedDate(endCell)) return null;
  const start = parseBound(startCell, 0);
  const end = parseBound(endCell || startCell, 99);
  if (!end) return null;
  return start ? { ...start, end } : { ...end, qualifier: 'until' };
}

/** A century becomes its year number `yearInCentury`, counted from 0. */
function parseBound(cell: string, yearInCentury: number): PartialDate | null {
  if (CENTURY_PATTERN.test(cell)) return { year: (Number(cell) - 1) * 100 + yearInCentury };
  return parsePartialDates(cell)[0] ?? null;
}

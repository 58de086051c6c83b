import type { WorkDetail } from '../../../domain/catalogue/work';
import { getYearBounds } from '../../../domain/catalogue/workDate';
import { OPTION_COUNT, type Question, type YearRange } from './question';
import { getRandomIndex, type RandomFunction } from './random';

const YEARS_PER_DECADE = 10;

/** Above MAX_RANGE_LENGTH years, the distractor ranges are implausible. */
const MAX_RANGE_LENGTH = 20;

function getDecadeStart(year: number): number {
  return year - (year % YEARS_PER_DECADE);
}

/**
 * Offers consecutive ranges of equal length, one of which is the decades that the work's date
 * spans. Returns null when the date is open-ended or too long, or the title contains a number.
 */
export function buildYearRangeQuestion(
  work: WorkDetail,
  random: RandomFunction,
): Question<'yearRange', YearRange> | null {
  const { yearFrom: firstYear, yearTo: lastYear } = getYearBounds(work.date);
  if (firstYear === null || lastYear === null || /\d/.test(work.title)) return null;
  const correctYearFrom = getDecadeStart(firstYear);
  const rangeLength = getDecadeStart(lastYear) + YEARS_PER_DECADE - correctYearFrom;
  if (rangeLength > MAX_RANGE_LENGTH) return null;

  const correctIndex = getRandomIndex(OPTION_COUNT, random);
  const options = Array.from({ length: OPTION_COUNT }, (_, index) => {
    const yearFrom = correctYearFrom + (index - correctIndex) * rangeLength;
    return { yearFrom, yearTo: yearFrom + rangeLength - 1 };
  });
  return { type: 'yearRange', work, options, correctIndex };
}

import type { Artist } from '../../src/domain/catalogue/artist';
import type { Work } from '../../src/domain/catalogue/work';
import { getSortYear, getYearBounds } from '../../src/domain/catalogue/workDate';
import { CENTURIES } from '../../src/domain/search/filterMasks';

const ADULT_AGE = 18;

function getCentury(year: number): number {
  return Math.floor(year / 100) + 1;
}

/** With one bound unknown, only the century of the other is certain. */
function listCenturiesBetween(firstYear: number | null, lastYear: number | null): number[] {
  const bounds = [firstYear, lastYear].filter((year) => year !== null).map(getCentury);
  return CENTURIES.filter(
    (century) => century >= Math.min(...bounds) && century <= Math.max(...bounds),
  );
}

/** Returns the centuries of the work's date, or those of its artists' adult lives when undated. */
export function listWorkCenturies(
  { date }: Pick<Work, 'date'>,
  artists: readonly Pick<Artist, 'birthYear' | 'deathYear'>[],
): number[] {
  if (date?.qualifier === 'before') return [getCentury(getSortYear(date))];
  const { yearFrom, yearTo } = getYearBounds(date);
  if (date) return listCenturiesBetween(yearFrom, yearTo);

  const centuries = artists.flatMap(({ birthYear, deathYear }) =>
    listCenturiesBetween(birthYear === null ? null : birthYear + ADULT_AGE, deathYear),
  );
  return CENTURIES.filter((century) => centuries.includes(century));
}

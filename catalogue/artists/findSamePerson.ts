import type { ArtistReference } from '../../src/domain/catalogue/artist';
import { normalizeText } from '../../src/domain/search/normalizeText';

type Person = Omit<ArtistReference, 'id'>;

/** Sources differ by this many years in an approximate year of birth or death. */
const MAX_YEAR_DIFFERENCE = 5;

/** Returns undefined unless exactly one of `candidates` matches `person`. */
export function findSamePerson<Candidate extends Person>(
  person: Person,
  candidates: Candidate[],
): Candidate | undefined {
  const matches = candidates.filter((candidate) => isSamePerson(person, candidate));
  return matches.length === 1 ? matches[0] : undefined;
}

/**
 * Requires equal surnames, and either all given names and one life year, or one given name and both
 * life years.
 */
function isSamePerson(left: Person, right: Person): boolean {
  const equalYearCount = listYearDifferences(left, right).filter((years) => years === 0).length;
  if (equalYearCount === 0 || hasConflictingLifeYears(left, right)) return false;

  const leftName = splitName(left.name);
  const rightName = splitName(right.name);
  if (leftName.surname !== rightName.surname) return false;
  if (leftName.givenNames.join() === rightName.givenNames.join()) return true;
  return (
    equalYearCount === 2 &&
    leftName.givenNames.some((givenName) => rightName.givenNames.includes(givenName))
  );
}

export function hasConflictingLifeYears(left: Person, right: Person): boolean {
  return listYearDifferences(left, right).some((years) => years > MAX_YEAR_DIFFERENCE);
}

/** Omits a life year that either person lacks. */
function listYearDifferences(left: Person, right: Person): number[] {
  return (['birthYear', 'deathYear'] as const).flatMap((field) => {
    const [leftYear, rightYear] = [left[field], right[field]];
    return leftYear === null || rightYear === null ? [] : Math.abs(leftYear - rightYear);
  });
}

/** Equates spelling variants: `Töpffer` and `Toepffer`, `Caspar` and `Kaspar`, `Byss` and `Bys`. */
function splitName(name: string): { givenNames: string[]; surname: string | undefined } {
  const words = normalizeText(name.replace(/\(.*\)/, ''))
    .replace(/([aou])e/g, '$1')
    .replaceAll('c', 'k')
    .replace(/(.)\1/g, '$1')
    .split(' ');
  return { givenNames: words.slice(0, -1), surname: words.at(-1) };
}

import type { Artist } from '../src/domain/catalogue/artist';
import type { Institution } from '../src/domain/catalogue/institution';
import type { Place } from '../src/domain/catalogue/place';
import type { Work } from '../src/domain/catalogue/work';
import { getYearBounds } from '../src/domain/catalogue/workDate';
import { isHoldingCollectionId } from '../src/domain/catalogue/workSource';

/** A count below the minimum means that a source was truncated or changed its format. */
export const MIN_RECORD_COUNTS = {
  prints: 6122,
  paintings: 2000,
  photographs: 3475,
  artists: 2221,
};

interface CatalogueRecords {
  works: Work[];
  artists: Artist[];
  places: Place[];
  institutions: Institution[];
}

/** Throws an error that lists every problem. `hasAllSources` enables the minimum counts. */
export function validateCatalogue(
  { works, artists, places, institutions }: CatalogueRecords,
  { hasAllSources }: { hasAllSources: boolean },
): void {
  const ids = new Set<string>();
  const problems: string[] = [];
  const recordIds = [...works, ...artists, ...places, ...institutions].map((record) => record.id);
  const mergedIds = [...artists, ...places].flatMap((record) => record.mergedIds);
  for (const id of [...recordIds, ...mergedIds]) {
    if (ids.has(id)) problems.push(`Duplicate id ${id}`);
    ids.add(id);
  }
  problems.push(...works.flatMap((work) => findWorkProblems(work, ids)));
  if (hasAllSources) problems.push(...findCountProblems(works, artists));

  if (problems.length > 0) throw new Error(['Invalid catalogue:', ...problems].join('\n- '));
}

function findWorkProblems(work: Work, knownIds: ReadonlySet<string>): string[] {
  const { id, artistIds, placeId, institutionId } = work;
  const { yearFrom, yearTo } = getYearBounds(work.date);
  const problems = [...artistIds, placeId, institutionId]
    .filter((referencedId) => referencedId !== null && !knownIds.has(referencedId))
    .map((referencedId) => `${id} refers to the unknown id ${referencedId}`);
  if (yearFrom !== null && yearTo !== null && yearFrom > yearTo) {
    problems.push(`${id} has yearFrom ${yearFrom} after yearTo ${yearTo}`);
  }
  return problems;
}

function findCountProblems(works: Work[], artists: Artist[]): string[] {
  const artworkCount = works.filter((work) => work.kind === 'artwork').length;
  const paintingCount = works.filter((work) => !isHoldingCollectionId(work.source)).length;
  const counts = [
    ['prints', artworkCount - paintingCount],
    ['paintings', paintingCount],
    ['photographs', works.length - artworkCount],
    ['artists', artists.length],
  ] as const;
  return counts
    .filter(([kind, count]) => count < MIN_RECORD_COUNTS[kind])
    .map(([kind, count]) => `Expected at least ${MIN_RECORD_COUNTS[kind]} ${kind}, got ${count}`);
}

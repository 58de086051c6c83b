import type { PlaceSummary } from '../../../domain/catalogue/place';
import type { WorkSummary } from '../../../domain/catalogue/work';
import { interleaveGroups } from '../../../domain/interleaveGroups';
import { moveMatchesToFront } from '../../../domain/moveMatchesToFront';
import { listPlaceIdsWithin } from '../../../storage/catalogue/places/nearbyPlaceIds';
import { listWorksByPlaces } from '../../../storage/catalogue/workRepository';
import type { SqlExecutor } from '../../../storage/database';

/** Includes the views of a museum's town. */
const NEARBY_RADIUS_KM = 1.5;
const MAX_WORK_COUNT = 10;

interface NearbyWorksOptions {
  stopPlaces: readonly PlaceSummary[];
  /** These come first for each stop, because their images need no connection. */
  bundledWorkIds: ReadonlySet<string>;
}

/** Interleaves the works by stop, so that one stop cannot take all of `MAX_WORK_COUNT`. */
export async function listNearbyWorks(
  catalogue: SqlExecutor,
  { stopPlaces, bundledWorkIds }: NearbyWorksOptions,
): Promise<WorkSummary[]> {
  const candidates: { work: WorkSummary; stopPlace: PlaceSummary }[] = [];
  for (const stopPlace of stopPlaces) {
    const nearbyPlaceIds = await listPlaceIdsWithin(catalogue, stopPlace, NEARBY_RADIUS_KM);
    const works = await listWorksByPlaces(catalogue, nearbyPlaceIds);
    const orderedWorks = moveMatchesToFront(works, (work) => bundledWorkIds.has(work.id));
    candidates.push(...orderedWorks.slice(0, MAX_WORK_COUNT).map((work) => ({ work, stopPlace })));
  }

  const interleaved = interleaveGroups(candidates, ({ stopPlace }) => stopPlace);
  const worksById = new Map(interleaved.map(({ work }) => [work.id, work]));
  return [...worksById.values()].slice(0, MAX_WORK_COUNT);
}

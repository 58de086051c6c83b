import { listPlaceIds, type Place } from './place';
import type { BundledSnapshot } from './snapshot';
import type { WorkDetail } from './work';

type BundledWorkLists = Pick<BundledSnapshot, 'dailyWorks' | 'featuredWorks'>;

export function listBundledWorks({ dailyWorks, featuredWorks }: BundledWorkLists): WorkDetail[] {
  return [...dailyWorks, ...featuredWorks];
}

export function findBundledWork(
  snapshot: BundledWorkLists,
  workId: string,
): WorkDetail | undefined {
  return listBundledWorks(snapshot).find((work) => work.id === workId);
}

/** Returns the featured works of the institutions that `place` houses. */
export function listFeaturedWorksByPlace(
  { featuredWorks }: BundledWorkLists,
  place: Place,
): WorkDetail[] {
  const placeIds = listPlaceIds(place);
  return featuredWorks.filter((work) => placeIds.some((id) => id === work.institution?.placeId));
}

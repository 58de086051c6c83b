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

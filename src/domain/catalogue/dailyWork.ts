import { countDaysBetween, type IsoDate } from '../time/zurichTime';
import type { WorkDetail } from './work';

const ROTATION_START_DATE: IsoDate = '2024-01-01';

export function getDailyWorkIndex(zurichDate: IsoDate, workCount: number): number {
  const dayCount = countDaysBetween(ROTATION_START_DATE, zurichDate);
  // The second modulo keeps the index non-negative when the device clock precedes the start date.
  return ((dayCount % workCount) + workCount) % workCount;
}

/** Rotates through `items`, one a day. Returns undefined when `items` is empty. */
export function getDailyItem<Item>(items: readonly Item[], zurichDate: IsoDate): Item | undefined {
  return items[getDailyWorkIndex(zurichDate, items.length)];
}

/** Returns the work that Today and both widgets show on `zurichDate`. */
export function getDailyWork(dailyWorks: readonly WorkDetail[], zurichDate: IsoDate): WorkDetail {
  const work = getDailyItem(dailyWorks, zurichDate);
  if (!work) {
    throw new Error(`No daily work for ${zurichDate}: dailyWorks.length is ${dailyWorks.length}`);
  }
  return work;
}

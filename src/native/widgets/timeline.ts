import { getDailyWork } from '../../domain/catalogue/dailyWork';
import type { WorkDetail } from '../../domain/catalogue/work';
import { addDays, getZurichDate, getZurichInstant } from '../../domain/time/zurichTime';

const TIMELINE_DAY_COUNT = 60;
/** Today and one week. An iOS widget has about 30 MB of memory for the images of all its entries. */
const IMAGE_DAY_COUNT = 8;

export interface TimelineEntry {
  startTime: Date;
  /** Null in the last entry, so that an expired timeline does not keep showing an old work. */
  work: WorkDetail | null;
  /** False when the entry shows only the title and the artist. */
  hasImage: boolean;
}

/** Returns an entry for `now`, followed by one for each coming Zurich midnight. */
export function buildWidgetTimeline(dailyWorks: readonly WorkDetail[], now: Date): TimelineEntry[] {
  const today = getZurichDate(now);
  return Array.from({ length: TIMELINE_DAY_COUNT + 1 }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    return {
      startTime: dayIndex === 0 ? now : getZurichInstant(date, 0),
      work: dayIndex < TIMELINE_DAY_COUNT ? getDailyWork(dailyWorks, date) : null,
      hasImage: dayIndex < IMAGE_DAY_COUNT,
    };
  });
}

/** Receives the completed part of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** An operation on fewer items is too short for a progress indicator, and reports nothing. */
const MIN_REPORT_INTERVAL = 200;
const MAX_REPORT_COUNT = 50;

/** Returns a function that wraps a list. Iterating over the wrapped lists reports the progress. */
export function createProgressTracker(
  totalCount: number,
  onProgress?: ProgressListener,
): <Item>(items: Iterable<Item>) => Iterable<Item> {
  const reportInterval = Math.max(MIN_REPORT_INTERVAL, Math.ceil(totalCount / MAX_REPORT_COUNT));
  let completedCount = 0;
  return function* trackProgress(items) {
    for (const item of items) {
      yield item;
      completedCount += 1;
      if (completedCount % reportInterval === 0) onProgress?.(completedCount / totalCount);
    }
  };
}

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Maps `items` in order, yielding to the event loop before each time slice, so that touches and
 * renders run during a long computation.
 */
export async function mapInTimeSlices<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndTime = 0;
  for (const item of items) {
    if (performance.now() >= sliceEndTime) {
      await yieldToEventLoop();
      sliceEndTime = performance.now() + TIME_SLICE_MS;
    }
    results.push(mapItem(item));
  }
  return results;
}

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/**
 * Maps `items` in order, yielding to the event loop after each time slice, so that touches and
 * renders run during a long computation.
 */
export async function mapInTimeSlices<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = performance.now();
  for (const item of items) {
    results.push(mapItem(item));
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
  }
  return results;
}

// Each yield of the real module waits at least 1 ms for a timer, and a property test yields
// thousands of times. `setImmediate` has no delay, and still lets a timeout fire.
jest.mock('../../src/domain/time/mapInTimeSlices', () => {
  const { setImmediate: yieldToEventLoop } = jest.requireActual('node:timers/promises');
  return {
    yieldToEventLoop,
    async mapInTimeSlices<Item, Result>(items: Iterable<Item>, mapItem: (item: Item) => Result) {
      await yieldToEventLoop();
      return Array.from(items, (item) => mapItem(item));
    },
  };
});

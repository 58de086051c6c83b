import { getScrollOffset } from './scrollOffset';

describe('getScrollOffset', () => {
  it.each([
    ['stays at the top for an early sentence', { y: 50, height: 100 }, 0],
    ['leaves a third of the free space above the sentence', { y: 1000, height: 100 }, 900],
    ['shows the start of a sentence that exceeds the viewport', { y: 1000, height: 600 }, 1000],
  ])('%s', (_, sentence, expectedOffset) => {
    expect(getScrollOffset(sentence, 400)).toBe(expectedOffset);
  });
});

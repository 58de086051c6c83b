export interface VerticalExtent {
  y: number;
  height: number;
}

/** The fraction of the unused viewport height that is above the sentence. */
const LEADING_SPACE_FRACTION = 1 / 3;

/** Returns the offset that shows all of `sentence`, or its start if it exceeds the viewport. */
export function getScrollOffset(sentence: VerticalExtent, viewportHeight: number): number {
  const freeHeight = Math.max(0, viewportHeight - sentence.height);
  return Math.max(0, sentence.y - freeHeight * LEADING_SPACE_FRACTION);
}

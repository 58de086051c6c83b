export const SKIP_SECONDS = 15;

/** About 150 words a minute. Speech engines report neither a duration nor a position. */
const CHARACTERS_PER_SECOND = 15;

export type SkipDirection = 'backward' | 'forward';

export function estimateDurationMs(text: string, speed: number): number {
  return (1000 * text.length) / (CHARACTERS_PER_SECOND * speed);
}

/**
 * Returns the index of the sentence whose start is nearest to `SKIP_SECONDS` from the start of
 * `currentIndex`. It moves at least one sentence, and never to one whose duration is 0. The result
 * is `currentIndex` when `direction` has no such sentence.
 */
export function findSkipTarget(
  durationsMs: readonly number[],
  currentIndex: number,
  direction: SkipDirection,
): number {
  const sign = direction === 'forward' ? 1 : -1;
  const getStartMs = (index: number): number =>
    durationsMs.slice(0, index).reduce((sum, durationMs) => sum + durationMs, 0);
  const targetMs = getStartMs(currentIndex) + sign * SKIP_SECONDS * 1000;
  const getErrorMs = (index: number): number => Math.abs(getStartMs(index) - targetMs);

  const [nearestIndex = currentIndex] = durationsMs
    .map((_, index) => index)
    .filter((index) => durationsMs[index] !== 0 && Math.sign(index - currentIndex) === sign)
    .sort((first, second) => getErrorMs(first) - getErrorMs(second));
  return nearestIndex;
}

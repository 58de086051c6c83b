export const SKIP_SECONDS = 15;

/** About 150 words a minute. Speech engines report neither a duration nor a position. */
const CHARACTERS_PER_SECOND = 15;

export type SkipDirection = 'backward' | 'forward';

export function estimateDurationMs(text: string, speed: number): number {
  return (1000 * text.length) / (CHARACTERS_PER_SECOND * speed);
}

/**
 * Returns the index of the sentence whose start is nearest to `SKIP_SECONDS` from the playback
 * position, which is `elapsedMs` into sentence `currentIndex`. It never selects a sentence of
 * duration 0. Forward from the last sentence, the result is `durationsMs.length`.
 */
export function findSkipTarget(
  durationsMs: readonly number[],
  currentIndex: number,
  elapsedMs: number,
  direction: SkipDirection,
): number {
  const isForward = direction === 'forward';
  const getStartMs = (index: number): number =>
    durationsMs.slice(0, index).reduce((sum, durationMs) => sum + durationMs, 0);
  // A slow voice can exceed the estimated duration.
  const positionMs = Math.min(getStartMs(currentIndex) + elapsedMs, getStartMs(currentIndex + 1));
  const targetMs = positionMs + (isForward ? 1 : -1) * SKIP_SECONDS * 1000;
  const getErrorMs = (index: number): number => Math.abs(getStartMs(index) - targetMs);

  const [nearestIndex] = durationsMs
    .map((_, index) => index)
    .filter((index) => durationsMs[index] !== 0)
    .filter((index) => (isForward ? index > currentIndex : index <= currentIndex))
    .sort((first, second) => getErrorMs(first) - getErrorMs(second));
  return nearestIndex ?? (isForward ? durationsMs.length : currentIndex);
}

import { estimateDurationMs, findSkipTarget } from './seek';

describe('estimateDurationMs', () => {
  it.each([
    [1, 3000],
    [1.5, 2000],
    [0.75, 4000],
  ])('estimates 45 characters at speed %d as %d ms', (speed, expectedMs) => {
    expect(estimateDurationMs('x'.repeat(45), speed)).toBe(expectedMs);
  });
});

describe('findSkipTarget', () => {
  it.each([
    ['moves 15 s forward', [5, 5, 5, 5, 5], 0, 'forward', 3],
    ['moves 15 s backward', [5, 5, 5, 5, 5], 4, 'backward', 1],
    ['selects the nearest sentence start', [6, 7, 9, 5], 0, 'forward', 2],
    ['moves at least one sentence', [60, 5], 0, 'forward', 1],
    ['stops at the first sentence', [2, 2, 2], 2, 'backward', 0],
    ['moves past the last sentence', [5, 5], 1, 'forward', 2],
    ['passes over a sentence of duration 0', [15, 0, 5], 0, 'forward', 2],
  ])('%s', (_, durationsSeconds, currentIndex, direction, expectedIndex) => {
    const durationsMs = durationsSeconds.map((seconds) => seconds * 1000);

    expect(findSkipTarget(durationsMs, currentIndex, 0, direction)).toBe(expectedIndex);
  });

  it.each([
    [
      'passes a sentence that starts in 1 s',
      [12.8, 4.6, 2.5, 7.1, 5.8, 3.1],
      0,
      11.7,
      'forward',
      4,
    ],
    ['restarts a sentence that began 14 s ago', [18, 15], 1, 14, 'backward', 1],
    ['limits the position to the end of the sentence', [5, 5, 5, 5, 5, 5], 0, 60, 'forward', 4],
  ])('%s', (_, durationsSeconds, currentIndex, elapsedSeconds, direction, expectedIndex) => {
    const durationsMs = durationsSeconds.map((seconds) => seconds * 1000);

    expect(findSkipTarget(durationsMs, currentIndex, elapsedSeconds * 1000, direction)).toBe(
      expectedIndex,
    );
  });
});

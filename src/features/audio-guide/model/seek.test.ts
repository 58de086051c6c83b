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
    ['stays at the last sentence', [5, 5], 1, 'forward', 1],
    ['passes over a sentence of duration 0', [15, 0, 5], 0, 'forward', 2],
  ])('%s', (_, durationsSeconds, currentIndex, direction, expectedIndex) => {
    const durationsMs = durationsSeconds.map((seconds) => seconds * 1000);

    expect(findSkipTarget(durationsMs, currentIndex, direction)).toBe(expectedIndex);
  });
});

import { getGridColumnCount } from './gridLayout';

describe('getGridColumnCount', () => {
  it.each([
    { windowWidth: 320, fontScale: 1, expectedCount: 2 },
    { windowWidth: 440, fontScale: 0.85, expectedCount: 2 },
    { windowWidth: 390, fontScale: 2, expectedCount: 1 },
    { windowWidth: 820, fontScale: 1, expectedCount: 3 },
    { windowWidth: 1180, fontScale: 1, expectedCount: 5 },
  ])(
    'returns $expectedCount at $windowWidth pt and font scale $fontScale',
    ({ windowWidth, fontScale, expectedCount }) => {
      expect(getGridColumnCount(windowWidth, fontScale)).toBe(expectedCount);
    },
  );
});

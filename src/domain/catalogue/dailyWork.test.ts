import { getDailyWorkIndex } from './dailyWork';

describe('getDailyWorkIndex', () => {
  it.each([
    ['2024-01-01', 0],
    ['2024-04-30', 120],
    ['2024-05-01', 0],
    ['2023-12-31', 120],
  ])('returns for %s the index %i of 121 works', (date, expectedIndex) => {
    expect(getDailyWorkIndex(date, 121)).toBe(expectedIndex);
  });
});

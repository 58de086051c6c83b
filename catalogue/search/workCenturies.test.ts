import { listWorkCenturies } from './workCenturies';

const UNDATED_WORK = { yearFrom: null, yearTo: null };

describe('listWorkCenturies', () => {
  it.each([
    [1799, 1799, [18]],
    [1800, 1800, [19]],
    [1790, 1805, [18, 19]],
    [1820, null, [19]],
    [null, 1800, [18]],
  ])('maps the years %s to %s to %j', (yearFrom, yearTo, expectedCenturies) => {
    expect(listWorkCenturies({ yearFrom, yearTo }, [])).toEqual(expectedCenturies);
  });

  it.each([
    [1763, 1840, [18, 19]],
    [1784, 1846, [19]],
    [1750, null, [18]],
    [null, 1830, [19]],
    [null, null, []],
  ])(
    'maps an undated work by an artist of %s to %s to %j',
    (birthYear, deathYear, expectedCenturies) => {
      expect(listWorkCenturies(UNDATED_WORK, [{ birthYear, deathYear }])).toEqual(
        expectedCenturies,
      );
    },
  );

  it("ignores the artist's life when the work is dated", () => {
    const artist = { birthYear: 1763, deathYear: 1840 };

    expect(listWorkCenturies({ yearFrom: 1790, yearTo: 1790 }, [artist])).toEqual([18]);
  });
});

import { listWorkCenturies } from './workCenturies';

const UNDATED_WORK = { date: null };

describe('listWorkCenturies', () => {
  it.each([
    [{ year: 1799 }, [18]],
    [{ year: 1800 }, [19]],
    [{ year: 1790, end: { year: 1805 } }, [18, 19]],
    [{ year: 1820, qualifier: 'from' }, [19]],
    [{ year: 1800, qualifier: 'before' }, [18]],
    [{ year: 1800, month: 7, qualifier: 'before' }, [19]],
    [{ year: 1800, qualifier: 'until' }, [19]],
  ])('maps the date %j to %j', (date, expectedCenturies) => {
    expect(listWorkCenturies({ date }, [])).toEqual(expectedCenturies);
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

    expect(listWorkCenturies({ date: { year: 1790 } }, [artist])).toEqual([18]);
  });
});

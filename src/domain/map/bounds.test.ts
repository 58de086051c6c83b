import { getBounds, SWITZERLAND_BOUNDS } from './bounds';
import { getDistanceKm } from './coordinates';

describe('getBounds', () => {
  it('returns the whole country for no points', () => {
    expect(getBounds([], 1)).toBe(SWITZERLAND_BOUNDS);
  });

  it('returns west, south, east and north', () => {
    const points = [
      { lat: 47, lon: 7 },
      { lat: 46, lon: 9 },
      { lat: 46.5, lon: 8 },
    ];

    expect(getBounds(points, 1)).toEqual([7, 46, 9, 47]);
  });

  it('extends a single point by half of minSpanKm in each direction', () => {
    const point = { lat: 46.8, lon: 8.2 };

    const [west, south, east, north] = getBounds([point], 4);

    for (const edge of [{ lon: west }, { lat: south }, { lon: east }, { lat: north }]) {
      expect(getDistanceKm(point, { ...point, ...edge })).toBeCloseTo(2, 1);
    }
  });
});

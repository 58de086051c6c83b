import fc from 'fast-check';

import { findShortestOrder, getRouteLengthKm } from './shortestOrder';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 50 };

const pointArbitrary = fc.record({
  lat: fc.integer({ min: 4580, max: 4780 }).map((value) => value / 100),
  lon: fc.integer({ min: 600, max: 1050 }).map((value) => value / 100),
});

function buildPoints(latitudes) {
  return latitudes.map((lat) => ({ lat, lon: 8 }));
}

function listPermutations(items) {
  if (items.length === 0) return [[]];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

describe('findShortestOrder', () => {
  it.each([
    [[], []],
    [[46], [46]],
    [
      [46, 47, 46.5],
      [46, 46.5, 47],
    ],
    // The nearest neighbour, 46.6, is the wrong second point.
    [
      [46.5, 46.6, 47.5, 46.3],
      [46.5, 46.3, 46.6, 47.5],
    ],
  ])('orders the latitudes %j as %j', (latitudes, expectedLatitudes) => {
    expect(findShortestOrder(buildPoints(latitudes))).toEqual(buildPoints(expectedLatitudes));
  });

  it.each([[[46.5, 46, 47]], [[46.5, 47, 46]]])(
    'keeps %j, which ties with another order',
    (latitudes) => {
      expect(findShortestOrder(buildPoints(latitudes))).toEqual(buildPoints(latitudes));
    },
  );

  it('matches an exhaustive search on up to 8 points', () => {
    const property = fc.property(
      pointArbitrary,
      fc.array(pointArbitrary, { maxLength: 7 }),
      (first, others) => {
        const lengthsKm = listPermutations(others).map((order) =>
          getRouteLengthKm([first, ...order]),
        );

        const route = findShortestOrder([first, ...others]);

        expect(getRouteLengthKm(route)).toBeCloseTo(Math.min(...lengthsKm), 2);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns each of 20 points once, with the first still first', () => {
    const property = fc.property(
      fc.array(pointArbitrary, { minLength: 20, maxLength: 20 }),
      (points) => {
        const route = findShortestOrder(points.map((point, index) => ({ ...point, index })));

        const indexes = route.map((point) => point.index);
        expect(indexes[0]).toBe(0);
        expect(indexes.toSorted((first, second) => first - second)).toEqual([...points.keys()]);
      },
    );

    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5 });
  });
});

describe('getRouteLengthKm', () => {
  it('sums the legs without a return to the start', () => {
    expect(getRouteLengthKm(buildPoints([46, 47, 46.5]))).toBeCloseTo(166.8, 1);
  });
});

import fc from 'fast-check';

import { buildOpeningHours, buildPlace } from '../../../../test/builders/catalogueBuilders';
import { buildStops, buildThreeStopPlan } from '../../../../test/builders/dayPlanFixtures';
import { buildBreak, buildEndpoint } from '../../../../test/builders/libraryBuilders';
import { reorderStops } from '../../../domain/library/planEdits';
import { buildSchedule, getRouteLengthKm } from '../../../domain/planning/schedule';
import { hasHoursConflict } from '../../../domain/planning/stopHours';
import { findShortestRoute } from './shortestRoute';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 100 };

const coordinateArbitraries = {
  lat: fc.integer({ min: 4650, max: 4680 }).map((value) => value / 100),
  lon: fc.integer({ min: 750, max: 790 }).map((value) => value / 100),
};
const placeArbitrary = fc.record({
  ...coordinateArbitraries,
  openingHours: fc.constantFrom(
    null,
    buildOpeningHours([[540, 900]]),
    buildOpeningHours([[720, 1320]]),
  ),
});
const endpointArbitrary = fc.option(fc.record(coordinateArbitraries).map(buildEndpoint), {
  freq: 2,
});

/** The plan visits `kgs-<n>` as `stop-<n>`, with one place for each of `placeFields`. */
function buildRoute(placeFields, overrides = {}) {
  const places = placeFields.map((fields, index) =>
    buildPlace({ id: `kgs-${index + 1}`, lon: 7.5, ...fields }),
  );
  const stops = buildStops(...places.map((_, index) => index + 1));
  return { places, plan: buildThreeStopPlan({ stops, ...overrides }) };
}

function buildMeridianRoute(latitudes, overrides = {}) {
  return buildRoute(
    latitudes.map((lat) => ({ lat })),
    overrides,
  );
}

function findStopIds({ plan, places }) {
  return findShortestRoute(plan, buildSchedule(plan, places));
}

function listPermutations(items) {
  if (items.length === 0) return [[]];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

it.each([[[]], [[46]], [[46, 46.5, 47]], [[46.5, 46, 47]], [[46.5, 47, 46]]])(
  'finds no shorter order for the latitudes %j',
  async (latitudes) => {
    expect(await findStopIds(buildMeridianRoute(latitudes))).toBeNull();
  },
);

it('skips the nearest neighbour when that gives a shorter route', async () => {
  const route = buildMeridianRoute([46.5, 46.6, 47.5, 46.3]);

  expect(await findStopIds(route)).toEqual(['stop-1', 'stop-4', 'stop-2', 'stop-3']);
});

it('moves the first stop when the plan has an origin', async () => {
  const route = buildMeridianRoute([46.7, 46.5], { origin: buildEndpoint({ lat: 46.4 }) });

  expect(await findStopIds(route)).toEqual(['stop-2', 'stop-1']);
});

it('ends near the destination', async () => {
  const route = buildMeridianRoute([46.5, 46.4, 46.8], { destination: buildEndpoint({ lat: 46 }) });

  expect(await findStopIds(route)).toEqual(['stop-1', 'stop-3', 'stop-2']);
});

it.each(['break', 'custom'])('keeps the index of a stop of kind %s', async (kind) => {
  const stops = buildStops(1, 2, 3).toSpliced(2, 0, buildBreak({ id: 'fixed', kind }));

  const stopIds = await findStopIds(buildMeridianRoute([46.5, 46.7, 46.6], { stops }));

  expect(stopIds).toEqual(['stop-1', 'stop-3', 'fixed', 'stop-2']);
});

it('rejects a shorter order that reaches a place before it opens', async () => {
  const afternoonMuseum = { lat: 46.6, openingHours: buildOpeningHours([[720, 1020]]) };

  const stopIds = await findStopIds(buildRoute([{ lat: 46.5 }, { lat: 46.7 }, afternoonMuseum]));

  expect(stopIds).toBeNull();
});

it('moves a place that is closed in any order', async () => {
  const closedMuseum = { lat: 46.6, openingHours: buildOpeningHours([]) };

  const stopIds = await findStopIds(buildRoute([{ lat: 46.5 }, { lat: 46.7 }, closedMuseum]));

  expect(stopIds).toEqual(['stop-1', 'stop-3', 'stop-2']);
});

it('matches an exhaustive search of the orders that add no conflict', async () => {
  const property = fc.asyncProperty(
    fc.array(placeArbitrary, { minLength: 3, maxLength: 6 }),
    fc.record({ origin: endpointArbitrary, destination: endpointArbitrary }),
    async (placeFields, endpoints) => {
      const { plan, places } = buildRoute(placeFields, endpoints);
      const listConflicts = ({ stops }) => stops.filter(hasHoursConflict).map(({ id }) => id);
      const initialConflicts = listConflicts(buildSchedule(plan, places));
      const lengthsKm = listPermutations(plan.stops)
        .filter((stops) => plan.origin || stops[0] === plan.stops[0])
        .map((stops) => buildSchedule({ ...plan, stops }, places))
        .filter((schedule) => listConflicts(schedule).every((id) => initialConflicts.includes(id)))
        .map(getRouteLengthKm);

      const stopIds = await findStopIds({ plan, places });

      const schedule = buildSchedule({ ...plan, ...reorderStops(stopIds ?? [])(plan) }, places);
      expect(getRouteLengthKm(schedule)).toBeCloseTo(Math.min(...lengthsKm), 2);
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('returns each of 20 stops once', async () => {
  const route = buildRoute(fc.sample(placeArbitrary, { seed: 5, numRuns: 20 }), {
    date: '2027-05-17',
  });

  const stopIds = await findStopIds(route);

  expect(stopIds.toSorted()).toEqual(route.plan.stops.map(({ id }) => id).toSorted());
});

import type { PortableDayPlan } from '../../src/domain/library/dayPlan';
import { buildPlace } from './catalogueBuilders';
import { buildDayPlan, buildStop } from './libraryBuilders';

/** On one meridian, each 10 km or 15 minutes of travel from the next. */
export const PLAN_PLACES = [
  buildPlace({ id: 'kgs-1', name: 'Burg Eins', lat: 46.5 }),
  buildPlace({ id: 'kgs-2', name: 'Burg Zwei', lat: 46.59 }),
  buildPlace({ id: 'kgs-3', name: 'Burg Drei', lat: 46.68 }),
];

/** Returns a checked 90-minute stop `stop-<n>` at `kgs-<n>` for each number. */
export function buildStops(...placeNumbers: number[]) {
  return placeNumbers.map((number) =>
    buildStop({ id: `stop-${number}`, placeId: `kgs-${number}` }),
  );
}

/** `plan-1` visits `PLAN_PLACES` at 09:00, 10:45 and 12:30 on a summer day (UTC+2). */
export function buildThreeStopPlan(overrides: Partial<PortableDayPlan> = {}) {
  return buildDayPlan({ date: '2027-05-15', stops: buildStops(1, 2, 3), ...overrides });
}

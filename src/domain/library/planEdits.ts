import { sortByKeys } from '../sortByKeys';
import type { DayPlanInput, DayPlanStopInput } from './dayPlan';
import { COUNT_LIMITS, INTEGER_LIMITS } from './limits';

const DEFAULT_DURATION_MINUTES = 90;
export const DURATION_STEP_MINUTES = 15;
export const MAX_DURATION_MINUTES = INTEGER_LIMITS.stopDurationMin.max;

/**
 * Computes changes from the stored plan, not from the rendered one, so that an edit made before
 * the previous one has rendered does not overwrite it.
 */
export type PlanEdit = (plan: DayPlanInput) => Partial<Omit<DayPlanInput, 'id'>>;

export function createStop(
  id: string,
  placeId: string,
  durationMin: number = DEFAULT_DURATION_MINUTES,
): DayPlanStopInput {
  return {
    id,
    kind: 'place',
    placeId,
    title: '',
    note: '',
    durationMin,
    selected: true,
  };
}

export function isPlanFull({ stops }: DayPlanInput): boolean {
  return stops.length >= COUNT_LIMITS.dayPlanStops;
}

/** Changes nothing when the plan already has a stop with the same id. */
export function appendStop(stop: DayPlanStopInput): PlanEdit {
  return ({ stops }) => (stops.some(({ id }) => id === stop.id) ? {} : { stops: [...stops, stop] });
}

export function removeStop(stopId: string): PlanEdit {
  return ({ stops }) => ({ stops: stops.filter((stop) => stop.id !== stopId) });
}

/** Inserts `stop` at its index in `previousPlan`, with the durations of its legs. */
function restoreStop(previousPlan: DayPlanInput, stop: DayPlanStopInput): PlanEdit {
  const index = previousPlan.stops.indexOf(stop);
  return ({ stops, legDurations }) => ({
    stops: [...stops.slice(0, index), stop, ...stops.slice(index)],
    legDurations: [...legDurations, ...previousPlan.legDurations],
  });
}

/** Returns an edit for each stop with a note or title that is not among `remainingStops`. */
export function listStopRestorations(
  previousPlan: DayPlanInput,
  remainingStops: DayPlanStopInput[],
): PlanEdit[] {
  return previousPlan.stops
    .filter((stop) => stop.note !== '' || stop.title !== '')
    .filter((stop) => !remainingStops.some(({ id }) => id === stop.id))
    .map((stop) => restoreStop(previousPlan, stop));
}

function updateStop(
  stopId: string,
  getChanges: (stop: DayPlanStopInput) => Partial<DayPlanStopInput>,
): PlanEdit {
  return ({ stops }) => ({
    stops: stops.map((stop) => (stop.id === stopId ? { ...stop, ...getChanges(stop) } : stop)),
  });
}

export function toggleStopSelection(stopId: string): PlanEdit {
  return updateStop(stopId, ({ selected }) => ({ selected: !selected }));
}

export function changeStopDuration(stopId: string, deltaMinutes: number): PlanEdit {
  return updateStop(stopId, ({ durationMin }) => ({
    durationMin: Math.min(
      Math.max(durationMin + deltaMinutes, DURATION_STEP_MINUTES),
      MAX_DURATION_MINUTES,
    ),
  }));
}

/** A stop that `orderedStopIds` omits, because it was added since, moves to the end. */
export function reorderStops(orderedStopIds: string[]): PlanEdit {
  return ({ stops }) => ({ stops: sortByKeys(stops, orderedStopIds, (stop) => stop.id) });
}

import { sortByKeys } from '../sortByKeys';
import type { DayPlanInput, DayPlanStopInput, Leg } from './dayPlan';
import { COUNT_LIMITS, INTEGER_LIMITS } from './limits';
import { isSameLeg } from './planLegs';

const DEFAULT_DURATION_MINUTES = 90;
const DEFAULT_USER_STOP_MINUTES = 60;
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

export function createUserStop(
  id: string,
  kind: 'break' | 'custom',
  title: string,
): DayPlanStopInput {
  const durationMin = DEFAULT_USER_STOP_MINUTES;
  return { id, kind, placeId: null, title, note: '', durationMin, selected: true };
}

export function isPlanFull({ stops }: DayPlanInput): boolean {
  return stops.length >= COUNT_LIMITS.dayPlanStops;
}

/** Changes nothing when the plan already has a stop with the same id. */
export function appendStop(stop: DayPlanStopInput): PlanEdit {
  return ({ stops }) => (stops.some(({ id }) => id === stop.id) ? {} : { stops: [...stops, stop] });
}

export function insertStop(stop: DayPlanStopInput, index: number): PlanEdit {
  return ({ stops }) => ({ stops: [...stops.slice(0, index), stop, ...stops.slice(index)] });
}

export function removeStop(stopId: string): PlanEdit {
  return ({ stops }) => ({ stops: stops.filter((stop) => stop.id !== stopId) });
}

/** Inserts `stop` at its index in `previousPlan`, with the durations of its legs. */
function restoreStop(previousPlan: DayPlanInput, stop: DayPlanStopInput): PlanEdit {
  return (plan) => ({
    ...insertStop(stop, previousPlan.stops.indexOf(stop))(plan),
    legDurations: [...plan.legDurations, ...previousPlan.legDurations],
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

export function setStopTexts(
  stopId: string,
  texts: Pick<DayPlanStopInput, 'title' | 'note'>,
): PlanEdit {
  return updateStop(stopId, () => texts);
}

/** A `durationMin` of null restores the estimate. */
export function setLegDuration({ fromId, toId }: Leg, durationMin: number | null): PlanEdit {
  return ({ legDurations }) => ({
    legDurations: [
      ...legDurations.filter((leg) => !isSameLeg(leg, { fromId, toId })),
      ...(durationMin === null ? [] : [{ fromId, toId, durationMin }]),
    ],
  });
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

/** Returns to the order of `previousPlan`, with the durations of its legs. */
export function restoreStopOrder(previousPlan: DayPlanInput): PlanEdit {
  return (plan) => ({
    ...reorderStops(previousPlan.stops.map((stop) => stop.id))(plan),
    legDurations: [...plan.legDurations, ...previousPlan.legDurations],
  });
}

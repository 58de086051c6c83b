import type { DayPlanStopInput, LegDuration, PlanEndpoint, PortableDayPlan } from './dayPlan';
import { assertCount, assertInteger, assertIsoDate, parseText } from './limits';
import { selectCurrentLegDurations } from './planLegs';

function validateStop(stop: DayPlanStopInput): DayPlanStopInput {
  const { id, kind, placeId, durationMin, selected } = stop;
  assertInteger('stopDurationMin', durationMin);
  if ((kind === 'place') !== (placeId !== null)) {
    throw new RangeError(`placeId ${placeId} is invalid for a stop of kind ${kind}`);
  }
  const title = kind === 'place' ? '' : parseText('stopTitle', stop.title);
  return {
    id,
    kind,
    placeId,
    title,
    note: parseText('stopNote', stop.note),
    durationMin,
    selected,
  };
}

function validateLegDuration({ fromId, toId, durationMin }: LegDuration): LegDuration {
  assertInteger('legDurationMin', durationMin);
  return { fromId, toId, durationMin };
}

function copyEndpoint({ number, name, lat, lon }: PlanEndpoint): PlanEndpoint {
  return { number, name, lat, lon };
}

/**
 * Returns `plan` as it is stored: without the durations of legs that no longer exist, and without
 * extra fields of its stops, such as an event id or a start time. Throws `TextLengthError`,
 * `CapacityError` or `RangeError`.
 */
export function validatePlan(plan: PortableDayPlan): PortableDayPlan {
  const stops = [...new Map(plan.stops.map((stop) => [stop.id, validateStop(stop)])).values()];
  assertCount('dayPlanStops', stops.length);
  assertCount('eventSearchDates', plan.eventSearchDates.length);
  assertIsoDate(plan.date);
  assertInteger('startMinuteOfDay', plan.startMinuteOfDay);
  return {
    ...plan,
    title: parseText('dayPlanTitle', plan.title),
    stops,
    origin: plan.origin && copyEndpoint(plan.origin),
    destination: plan.destination && copyEndpoint(plan.destination),
    legDurations: selectCurrentLegDurations({ ...plan, stops }).map(validateLegDuration),
  };
}

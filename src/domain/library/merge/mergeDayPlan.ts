import type { DayPlanStopInput, PortableDayPlan } from '../dayPlan';
import { COUNT_LIMITS } from '../limits';
import { selectCurrentLegDurations } from '../planLegs';
import { mergeItems, subtractItems } from './mergeItems';
import { mergeNames } from './mergeTexts';
import { sortVersions, type Resolution } from './resolution';

function buildOverflow(plan: PortableDayPlan, stops: DayPlanStopInput[]): PortableDayPlan | null {
  if (stops.length === 0) return null;
  return { ...plan, stops, legDurations: [], tourId: null, eventSearchDates: [] };
}

/** Lists the titles and endpoint names of `older` that `newer` replaces. */
function listDroppedNames(newer: PortableDayPlan, older: PortableDayPlan): string[] {
  const namePairs = [
    [newer.title, older.title],
    [newer.origin?.name, older.origin?.name],
    [newer.destination?.name, older.destination?.name],
    ...newer.stops.map(({ id, title }) => [
      title,
      older.stops.find((stop) => stop.id === id)?.title,
    ]),
  ];
  return namePairs.flatMap(
    ([newerName = '', olderName = '']) => mergeNames(newerName, olderName).droppedNames,
  );
}

export function mergeDayPlan(
  local: PortableDayPlan,
  imported: PortableDayPlan,
): Resolution<PortableDayPlan> {
  const { newer, older, isImportedNewer } = sortVersions(local, imported);
  const stops = mergeItems('stopNote', local.stops, imported.stops, {
    maxCount: COUNT_LIMITS.dayPlanStops,
    isImportedNewer,
  });
  const eventSearchDates = new Set([...local.eventSearchDates, ...imported.eventSearchDates]);
  const plan = {
    ...newer,
    title: mergeNames(newer.title, older.title).name,
    stops: stops.items,
    origin: newer.origin ?? older.origin,
    destination: newer.destination ?? older.destination,
    legDurations: [...newer.legDurations, ...older.legDurations],
    tourId: newer.tourId ?? older.tourId,
    eventSearchDates: [...eventSearchDates].slice(0, COUNT_LIMITS.eventSearchDates),
  };
  return {
    record: { ...plan, legDurations: selectCurrentLegDurations(plan) },
    overflow: buildOverflow(plan, stops.overflowItems),
    hasJoinedTexts: stops.hasJoinedTexts,
    droppedNames: listDroppedNames(newer, older),
  };
}

export function subtractDayPlan(
  overflow: PortableDayPlan,
  other: PortableDayPlan,
): PortableDayPlan | null {
  return buildOverflow(overflow, subtractItems(overflow.stops, other.stops));
}

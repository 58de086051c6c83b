import type { TFunction } from 'i18next';

import type { DayPlan } from '../../../domain/library/dayPlan';
import {
  getExportableStops,
  type Schedule,
  type ScheduledStop,
} from '../../../domain/planning/schedule';
import { buildEventInput, compareFields } from './eventContent';
import { listStoredEvents } from './stopEvents';

/** `unknown` applies to an export by format version 1, which did not record what it wrote. */
export type SyncStatus = 'notExported' | 'unknown' | 'outdated' | 'hasObsoleteEvents' | 'upToDate';

/** Compares the plan with its last export. It does not read the calendar, so needs no permission. */
export function getSyncStatus(plan: DayPlan, schedule: Schedule, t: TFunction): SyncStatus {
  const storedEvents = listStoredEvents(plan);
  if (storedEvents.length === 0) return 'notExported';
  const stops = getExportableStops(schedule);
  const writtenEventsByStopId = new Map(
    storedEvents.map(({ stopId, writtenEvent }) => [stopId, writtenEvent]),
  );

  function isWritten(stop: ScheduledStop): boolean {
    const written = writtenEventsByStopId.get(stop.id);
    if (!written) return false;
    return Object.values(compareFields(buildEventInput(plan.id, stop, t), written)).every(Boolean);
  }

  if (stops.some(({ id }) => writtenEventsByStopId.get(id) === null)) return 'unknown';
  if (!stops.every(isWritten)) return 'outdated';
  return storedEvents.length > stops.length ? 'hasObsoleteEvents' : 'upToDate';
}

import type { TFunction } from 'i18next';

import appIdentity from '../../../domain/appIdentity.json';
import type { WrittenEvent } from '../../../domain/library/dayPlan';
import type { ScheduledStop } from '../../../domain/planning/schedule';
import { formatPlaceLocation } from '../../../i18n/placeLabels';
import { formatStopName } from '../../../i18n/planLabels';
import type { CalendarEventInput } from '../../../services/calendar';

const MARKER_PREFIX = `[${appIdentity.linkScheme}:`;

/** Returns the text in an event's notes that proves that the app created it for this stop. */
export function buildEventMarker(planId: string, stopId: string): string {
  return `${MARKER_PREFIX}${planId}/${stopId}]`;
}

/** Returns the stop id in the marker of `planId`, or undefined when `notes` has none. */
export function parseMarkerStopId(notes: string, planId: string): string | undefined {
  return notes.split(`${MARKER_PREFIX}${planId}/`)[1]?.match(/^(.+?)]/)?.[1];
}

export function containsAnyMarker(text: string): boolean {
  return text.includes(MARKER_PREFIX);
}

export function buildEventInput(
  planId: string,
  stop: ScheduledStop,
  t: TFunction,
): CalendarEventInput {
  const { place } = stop;
  const noteLines = [
    stop.note,
    t('dayPlanner.calendar.eventNote', { appName: t('common.appName') }),
    buildEventMarker(planId, stop.id),
  ];
  return {
    title: formatStopName(stop, t),
    location: place ? `${place.name}, ${formatPlaceLocation(place)}` : '',
    notes: noteLines.filter(Boolean).join('\n'),
    startDate: stop.start,
    endDate: stop.end,
  };
}

export function serializeEventInput(
  calendarId: string,
  { startDate, endDate, ...texts }: CalendarEventInput,
): WrittenEvent {
  return { calendarId, ...texts, startAt: startDate.toISOString(), endAt: endDate.toISOString() };
}

/** Returns, for each field, whether `event` equals `written`. */
export function compareFields(
  event: CalendarEventInput,
  written: WrittenEvent,
): Record<'title' | 'location' | 'notes' | 'times', boolean> {
  return {
    title: event.title === written.title,
    location: event.location === written.location,
    notes: event.notes === written.notes,
    times:
      event.startDate.getTime() === Date.parse(written.startAt) &&
      event.endDate.getTime() === Date.parse(written.endAt),
  };
}

/** A three-way merge by line. A deleted marker is restored, because a restored plan needs it. */
function mergeNotes(currentNotes: string, writtenNotes: string, plannedNotes: string): string {
  if (currentNotes === writtenNotes) return plannedNotes;
  const writtenLines = writtenNotes.split('\n').filter(Boolean);
  const plannedLines = plannedNotes.split('\n').filter(Boolean);
  const retainedLines = currentNotes
    .split(/\r?\n/)
    .filter((line) => plannedLines.includes(line) || !writtenLines.includes(line));
  const addedLines = plannedLines.filter((line) =>
    containsAnyMarker(line)
      ? !currentNotes.includes(line)
      : !writtenLines.includes(line) && !retainedLines.includes(line),
  );
  return [...retainedLines, ...addedLines].join('\n').trim();
}

/** Returns `planned` with the texts that the user has changed in `current` since `written`. */
export function mergeUserEdits(
  current: CalendarEventInput,
  written: WrittenEvent,
  planned: CalendarEventInput,
): CalendarEventInput {
  return {
    ...planned,
    title: current.title === written.title ? planned.title : current.title,
    location: current.location === written.location ? planned.location : current.location,
    notes: mergeNotes(current.notes, written.notes, planned.notes),
  };
}

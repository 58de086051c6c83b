import type { TransportStop } from '../domain/catalogue/transportStop';
import type { Language } from '../domain/language';
import { formatMinuteOfDay } from '../domain/time/minuteOfDay';
import type { IsoDate } from '../domain/time/zurichTime';

// Neither provider documents its link format.

interface Journey {
  origin: Pick<TransportStop, 'number'>;
  destination: Pick<TransportStop, 'number'>;
  date: IsoDate;
  /** The minute of the day in Swiss time, from 0 to 1439. */
  departureMinute: number;
}

export function buildJourneyTimetableUrl(
  { origin, destination, date, departureMinute }: Journey,
  language: Language,
): string {
  const stops = `_I${origin.number}~_I${destination.number}`;
  const time = formatMinuteOfDay(departureMinute).replace(':', '_');
  return `https://www.sbb.ch/${language}?stops=${stops}&day=${date}&time=${time}&moment=dep`;
}

/** The page asks for the origin. No SBB link with only a destination is known. */
export function buildStopTimetableUrl(destination: Pick<TransportStop, 'name'>): string {
  return `https://search.ch/fahrplan/?to=${encodeURIComponent(destination.name)}`;
}

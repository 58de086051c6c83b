import { JOURNEY_IDS, type JourneyId } from '../../src/domain/catalogue/annotations/journey';
import type { WorkAnnotations } from '../../src/domain/catalogue/annotations/workAnnotations';

const JOURNEY_PREFIXES: Record<JourneyId, string> = {
  spain: 'Spanienreise',
  france: 'Frankreichreise',
  firstPersia: 'Erste Persienreise',
  secondPersia: 'Zweite Persienreise',
  thirdPersia: 'Dritte Persienreise',
  londonParis: 'London / Parisreise',
  mallorca: 'Mallorcareise',
  firstUsa: 'Erste USA-Reise',
  moscow: 'Moskaureise',
  secondUsa: 'Zweite USA-Reise',
  austria: 'Österreich',
  prague: 'Pragreise',
  afghanistan: 'Afghanistanreise',
  africa: 'Afrikareise',
  switzerland: 'Schweiz',
};

/** Parses a cell of the `travel` column. Returns no fields for a value such as `unklar`. */
export function parseJourney(
  cell: string,
): Pick<WorkAnnotations, 'journey' | 'isJourneyUncertain'> {
  const journey = JOURNEY_IDS.find((id) => cell.startsWith(JOURNEY_PREFIXES[id]));
  return journey ? { journey, isJourneyUncertain: cell.endsWith('?') || undefined } : {};
}

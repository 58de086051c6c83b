import type { LocalizedText } from '../language';
import type { IsoDate } from '../time/zurichTime';
import type { PlaceCategory } from './place';

/** An inclusive range of months within one year. January is 1. */
export interface TourSeason {
  firstMonth: number;
  lastMonth: number;
}

interface TourStopDetails {
  /** One sentence. */
  text: LocalizedText;
  durationMin: number;
  /** From the previous stop, on foot or by public transport. The first stop has none. */
  travelMin?: number;
}

/** A curated one-day route. Its texts and durations are model-written. */
export interface Tour {
  id: string;
  /** The main category of the stops, or the kind of works that the tour follows. */
  theme: PlaceCategory | 'prints' | 'paintings';
  titleByLang: LocalizedText;
  introByLang: LocalizedText;
  /** The bundled work that illustrates the tour. */
  coverWorkId: string | null;
  startMinuteOfDay: number;
  /** Null when no stop is known to close for a part of the year. */
  season: TourSeason | null;
  /** Place ids in visiting order. */
  stopIds: string[];
  /** Has an entry for each id in `stopIds`. */
  stopDetails: Record<string, TourStopDetails>;
}

export function isInSeason(date: IsoDate, season: TourSeason | null): boolean {
  const month = new Date(date).getUTCMonth() + 1;
  return !season || (season.firstMonth <= month && month <= season.lastMonth);
}

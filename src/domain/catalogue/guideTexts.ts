import { listPlaceIds, type Place } from './place';

export interface PlaceText {
  sentences: string[];
  /** The id of an article of the Historical Dictionary of Switzerland. */
  historicalDictionaryId: string | null;
}

/** Model-written texts in one language. Every string is exactly one sentence. */
export interface GuideTexts {
  /** By the id of a bundled work. `significance` says why a featured work matters. */
  works: Record<string, { description: string[]; significance?: string[]; lookingPrompt: string }>;
  /** Two sentences, by the id of an artist of a daily work. */
  artists: Record<string, string[]>;
  /** By place id. */
  places: Record<string, PlaceText>;
  /** By `TechniqueId`. */
  techniques: Record<string, string>;
}

export function findPlaceText({ places }: GuideTexts, place: Place): PlaceText | undefined {
  return listPlaceIds(place)
    .map((id) => places[id])
    .find(Boolean);
}

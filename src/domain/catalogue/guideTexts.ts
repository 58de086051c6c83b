/** Model-written texts in one language. Every string is exactly one sentence. */
export interface GuideTexts {
  /** By the id of a bundled work. `significance` says why a featured work matters. */
  works: Record<string, { description: string[]; significance?: string[]; lookingPrompt: string }>;
  /** Two sentences, by the id of an artist of a daily work. */
  artists: Record<string, string[]>;
  /** By place id. `historicalDictionaryId` is an article of the Historical Dictionary of Switzerland. */
  places: Record<string, { sentences: string[]; historicalDictionaryId: string | null }>;
  /** By `TechniqueId`. */
  techniques: Record<string, string>;
}

import type { LocalizedText } from '../language';
import type { PlaceCategory } from './place';

/** A curated one-day route. Its texts are model-written. */
export interface Tour {
  id: string;
  /** The main category of the stops, or `prints` for a tour that follows the prints. */
  theme: PlaceCategory | 'prints';
  titleByLang: LocalizedText;
  introByLang: LocalizedText;
  /** The daily work that illustrates the tour. */
  coverWorkId: string | null;
  /** Place ids in visiting order. */
  stopIds: string[];
  /** One sentence for each id in `stopIds`. */
  stopTexts: Record<string, LocalizedText>;
}

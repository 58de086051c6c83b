import type { ExhibitionContent } from '../library/records';

/** A curated exhibition of bundled works, in one language. Its texts are model-written. */
export interface Story extends ExhibitionContent {
  id: string;
}

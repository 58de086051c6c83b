import type { LocalizedText } from '../../language';
import type { GenreId } from './genre';
import type { MaterialId } from './material';

/** What museums record about a work. A field is absent where it is not recorded. */
export interface PaintingFacts {
  /** The work's name in each language in which it differs from `title`. */
  labels?: Partial<LocalizedText>;
  heightCm?: number;
  widthCm?: number;
  materials?: MaterialId[];
  genres?: GenreId[];
  /** The owner and the photographer, which the publisher requires beside the image. */
  creditLine?: string;
  /** Set where the publisher's page cannot be derived from the work's other fields. */
  recordUrl?: string;
}

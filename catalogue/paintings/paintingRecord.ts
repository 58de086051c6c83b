import type { PaintingFacts } from '../../src/domain/catalogue/paintings/paintingFacts';
import type { Work } from '../../src/domain/catalogue/work';
import type { Creator } from '../artists/artistRegistry';

type RecordedField =
  'id' | 'source' | 'title' | 'date' | 'shelfMark' | 'commonsFileName' | 'scanWidth' | 'scanHeight';

/** A painting before its creator and holder are resolved and its subject is derived. */
export interface PaintingRecord extends PaintingFacts, Pick<Work, RecordedField> {
  creator: Creator | null;
  holderLabels: string[];
  /** What the painting shows, in English. */
  depictedLabels: string[];
}

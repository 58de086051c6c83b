import type { Artist } from '../catalogue/artist';
import type { Place } from '../catalogue/place';
import type { Work, WorkSummary } from '../catalogue/work';
import type { SearchText } from './searchText';

export interface SnapshotWork extends Work, WorkSummary, SearchText {
  /** 0 with a bundled image, else 1 with a title, else 2. */
  browseTier: number;
  /** The number of words in the title, without stop words. */
  titleWordCount: number;
  centuryMask: number;
  themeMask: number;
}

export interface SnapshotArtist extends Artist, SearchText {
  workCount: number;
}

export interface SnapshotPlace extends Place, SearchText {}

import type { Artist } from '../catalogue/artist';
import type { CantonCode } from '../catalogue/canton';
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

/** An institution or a holding collection. */
export interface SnapshotHolder extends SearchText {
  id: string;
}

/** A spelling by which a query names a town, a region or an artist. */
export interface SnapshotName {
  /** One normalized word: `hodler`, `locle` or `lelocle`. */
  spelling: string;
  /** The normalized words to search for: `le locle` for `lelocle`. */
  text: string;
  /** Set when the name is that of municipalities in only one canton. */
  canton?: CantonCode;
  /** The number of works and places with the name. */
  recordCount: number;
  /** The keys by which a misspelling finds a prominent name. Empty for any other name. */
  deletions: string[];
}

import type { Artist } from '../artist';
import type { Place } from '../place';
import type { Work, WorkSummary } from '../work';
import type { SearchText } from './searchText';

export interface SnapshotWork extends Work, WorkSummary, SearchText {}

export interface SnapshotArtist extends Artist, SearchText {
  workCount: number;
}

export interface SnapshotPlace extends Place, SearchText {}

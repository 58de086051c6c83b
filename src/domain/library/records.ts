import type { IsoDate } from '../time/zurichTime';

/** An instant as `Date.prototype.toISOString` formats it. These strings sort chronologically. */
export type IsoTimestamp = string;

export interface Favourite {
  workId: string;
  createdAt: IsoTimestamp;
}

export interface Collection {
  id: string;
  name: string;
  /** In insertion order, without duplicates. */
  workIds: string[];
  createdAt: IsoTimestamp;
  updatedAt: IsoTimestamp;
}

export interface WorkNote {
  workId: string;
  note: string;
}

export interface Exhibition {
  id: string;
  title: string;
  intro: string;
  /** In presentation order, without duplicates. */
  workIds: string[];
  /** One item for each work that has a note, in the order of `workIds`. */
  workNotes: WorkNote[];
  createdAt: IsoTimestamp;
  updatedAt: IsoTimestamp;
}

/** What an exhibition presents, without its identity and timestamps. */
export type ExhibitionContent = Pick<Exhibition, 'title' | 'intro' | 'workIds' | 'workNotes'>;

/** The fields of a journal entry that the editor supplies. */
export interface JournalEntryInput {
  id: string;
  date: IsoDate;
  workId: string | null;
  placeId: string | null;
  text: string;
}

export interface JournalEntry extends JournalEntryInput {
  /** The editor's text while it exceeds the limit. `text` is then the last valid text. */
  draftText: string | null;
  createdAt: IsoTimestamp;
  updatedAt: IsoTimestamp;
}

/** A deleted or emptied journal entry. Its `text` can exceed the limit. */
export interface TrashedJournalEntry extends JournalEntryInput {
  trashId: number;
  createdAt: IsoTimestamp;
  deletedAt: IsoTimestamp;
}

export interface WishlistItem {
  placeId: string;
  /** An empty string when there is no note. */
  note: string;
  addedAt: IsoTimestamp;
  updatedAt: IsoTimestamp;
}

export interface HistoryEntry {
  workId: string;
  viewedAt: IsoTimestamp;
}

export interface QuizResult {
  id: string;
  score: number;
  completedAt: IsoTimestamp;
}

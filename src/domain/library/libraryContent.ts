import type { PortableDayPlan } from './dayPlan';
import type {
  Collection,
  Exhibition,
  Favourite,
  HistoryEntry,
  JournalEntry,
  QuizResult,
  WishlistItem,
} from './records';

/** Everything that a backup holds. Each list has its newest record first. */
export interface LibraryContent {
  favourites: Favourite[];
  collections: Collection[];
  exhibitions: Exhibition[];
  journalEntries: JournalEntry[];
  wishlistItems: WishlistItem[];
  dayPlans: PortableDayPlan[];
  quizResults: QuizResult[];
  historyEntries: HistoryEntry[];
}

export type LibrarySection = keyof LibraryContent;

export const LIBRARY_SECTIONS: readonly LibrarySection[] = [
  'favourites',
  'collections',
  'exhibitions',
  'journalEntries',
  'wishlistItems',
  'dayPlans',
  'quizResults',
  'historyEntries',
];

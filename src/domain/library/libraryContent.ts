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

export type SectionRecord<Section extends LibrarySection> = LibraryContent[Section][number];

const KEY_GETTERS: { [Section in LibrarySection]: (record: SectionRecord<Section>) => string } = {
  favourites: (record) => record.workId,
  collections: (record) => record.id,
  exhibitions: (record) => record.id,
  journalEntries: (record) => record.id,
  wishlistItems: (record) => record.placeId,
  dayPlans: (record) => record.id,
  quizResults: (record) => record.id,
  historyEntries: (record) => record.workId,
};

/** Returns the value that is unique within `section`. */
export function getRecordKey<Section extends LibrarySection>(
  section: Section,
  record: SectionRecord<Section>,
): string {
  return KEY_GETTERS[section](record);
}

export function countRecords(content: Record<LibrarySection, unknown[]>): number {
  return LIBRARY_SECTIONS.reduce((count, section) => count + content[section].length, 0);
}

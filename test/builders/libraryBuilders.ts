import type { DayPlanStopInput, PortableDayPlan } from '../../src/domain/library/dayPlan';
import type { LibraryContent } from '../../src/domain/library/libraryContent';
import type {
  Collection,
  Exhibition,
  JournalEntry,
  WishlistItem,
} from '../../src/domain/library/records';

export const EARLIER_TIME = new Date('2026-05-01T08:00:00Z');
export const LATER_TIME = new Date('2026-05-02T08:00:00Z');

const TIMESTAMPS = { createdAt: EARLIER_TIME.toISOString(), updatedAt: EARLIER_TIME.toISOString() };

/** Returns `nb-1` to `nb-<count>`. */
export function buildWorkIds(count: number) {
  return Array.from({ length: count }, (_, index) => `nb-${index + 1}`);
}

export function buildCollection(overrides: Partial<Collection> = {}): Collection {
  return { id: 'collection-1', name: 'Lakes', workIds: [], ...TIMESTAMPS, ...overrides };
}

export function buildExhibition(overrides: Partial<Exhibition> = {}): Exhibition {
  return { id: 'exhibition-1', title: 'Ice', intro: '', workIds: [], ...TIMESTAMPS, ...overrides };
}

export function buildJournalEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    id: 'entry-1',
    date: '2026-05-01',
    workId: null,
    placeId: null,
    text: 'Mist on the lake.',
    draftText: null,
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildWishlistItem(overrides: Partial<WishlistItem> = {}): WishlistItem {
  const addedAt = EARLIER_TIME.toISOString();
  return { placeId: 'kgs-1', note: '', addedAt, updatedAt: addedAt, ...overrides };
}

export function buildStop(overrides: Partial<DayPlanStopInput> = {}): DayPlanStopInput {
  return { id: 'stop-1', placeId: 'kgs-1', durationMin: 90, selected: true, ...overrides };
}

export function buildDayPlan(overrides: Partial<PortableDayPlan> = {}): PortableDayPlan {
  return {
    id: 'plan-1',
    title: '',
    date: '2026-05-09',
    startMinuteOfDay: 540,
    stops: [buildStop()],
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildLibraryContent(overrides: Partial<LibraryContent> = {}): LibraryContent {
  return {
    favourites: [],
    collections: [],
    exhibitions: [],
    journalEntries: [],
    wishlistItems: [],
    dayPlans: [],
    quizResults: [],
    historyEntries: [],
    ...overrides,
  };
}

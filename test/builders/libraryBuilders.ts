import type {
  DayPlanStopInput,
  PlanEndpoint,
  PortableDayPlan,
} from '../../src/domain/library/dayPlan';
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
  return {
    id: 'exhibition-1',
    title: 'Ice',
    intro: '',
    workIds: [],
    workNotes: [],
    ...TIMESTAMPS,
    ...overrides,
  };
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
  return {
    id: 'stop-1',
    kind: 'place',
    placeId: 'kgs-1',
    title: '',
    note: '',
    durationMin: 90,
    selected: true,
    ...overrides,
  };
}

export function buildBreak(overrides: Partial<DayPlanStopInput> = {}) {
  return buildStop({ id: 'break-1', kind: 'break', placeId: null, title: 'Lunch', ...overrides });
}

export function buildEndpoint(overrides: Partial<PlanEndpoint> = {}): PlanEndpoint {
  return { number: 8500001, name: 'Seedorf, Post', lat: 46.4, lon: 7.5, ...overrides };
}

export function buildDayPlan(overrides: Partial<PortableDayPlan> = {}): PortableDayPlan {
  return {
    id: 'plan-1',
    title: '',
    date: '2026-05-09',
    startMinuteOfDay: 540,
    stops: [buildStop()],
    origin: null,
    destination: null,
    legDurations: [],
    tourId: null,
    eventSearchDates: [],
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

import {
  buildCollection,
  buildDayPlan,
  buildExhibition,
  buildJournalEntry,
  buildLibraryContent,
  buildStop,
  buildWishlistItem,
  buildWorkIds,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../test/builders/libraryBuilders';
import type { LibraryContent, LibrarySection } from './libraryContent';
import { mergeLibraries } from './mergeLibraries';

const NO_CHANGES = { added: [], updated: [], skippedCount: 0 };
const NEWER = { updatedAt: LATER_TIME.toISOString() };

function mergeRecords<Section extends LibrarySection>(
  section: Section,
  local: LibraryContent[Section],
  imported: LibraryContent[Section],
) {
  return mergeLibraries(
    buildLibraryContent({ [section]: local }),
    buildLibraryContent({ [section]: imported }),
  )[section];
}

describe('journal entries', () => {
  it('takes a newer imported version', () => {
    const imported = buildJournalEntry({ text: 'Imported', ...NEWER });

    const changes = mergeRecords('journalEntries', [buildJournalEntry()], [imported]);

    expect(changes.updated).toEqual([imported]);
  });

  it.each([
    ['is newer', NEWER],
    ['has the same timestamp', {}],
  ])('keeps a local version that %s', (_, overrides) => {
    const imported = buildJournalEntry({ text: 'Imported' });

    const changes = mergeRecords('journalEntries', [buildJournalEntry(overrides)], [imported]);

    expect(changes).toEqual(NO_CHANGES);
  });
});

describe('wishlist items', () => {
  it('takes the newer of two notes', () => {
    const local = buildWishlistItem({ note: 'By boat' });
    const imported = buildWishlistItem({ note: 'By train', ...NEWER });

    const changes = mergeRecords('wishlistItems', [local], [imported]);

    expect(changes.updated).toEqual([imported]);
  });

  it('takes an imported note when the newer local item has none', () => {
    const imported = buildWishlistItem({ note: 'By boat' });

    const changes = mergeRecords('wishlistItems', [buildWishlistItem(NEWER)], [imported]);

    expect(changes.updated).toEqual([imported]);
  });

  it('keeps a local note when the newer imported item has none', () => {
    const local = buildWishlistItem({ note: 'By boat' });

    const changes = mergeRecords('wishlistItems', [local], [buildWishlistItem(NEWER)]);

    expect(changes).toEqual(NO_CHANGES);
  });
});

describe('collections', () => {
  it('keeps the local works when the imported version is newer', () => {
    const local = buildCollection({ workIds: ['nb-1', 'nb-2'] });
    const imported = buildCollection({ name: 'Imported', workIds: ['nb-3', 'nb-2'], ...NEWER });

    const changes = mergeRecords('collections', [local], [imported]);

    expect(changes.updated).toEqual([{ ...imported, workIds: ['nb-3', 'nb-2', 'nb-1'] }]);
  });

  it('appends the works of an older imported version without taking its name', () => {
    const local = buildCollection({ workIds: ['nb-1'], ...NEWER });
    const imported = buildCollection({ name: 'Imported', workIds: ['nb-2'] });

    const changes = mergeRecords('collections', [local], [imported]);

    expect(changes.updated).toEqual([{ ...local, workIds: ['nb-1', 'nb-2'] }]);
  });

  it('skips and counts the imported works that exceed the limit', () => {
    const local = buildCollection({ workIds: buildWorkIds(499) });
    const imported = buildCollection({ workIds: ['nb-901', 'nb-902', 'nb-903'], ...NEWER });

    const changes = mergeRecords('collections', [local], [imported]);

    expect(changes).toMatchObject({
      updated: [{ workIds: ['nb-901', ...local.workIds] }],
      skippedCount: 2,
    });
  });
});

describe('exhibitions', () => {
  it('takes the order of a newer imported version and appends the local works', () => {
    const local = buildExhibition({ workIds: ['nb-1', 'nb-2', 'nb-3'] });
    const imported = buildExhibition({ workIds: ['nb-3', 'nb-2'], ...NEWER });

    const changes = mergeRecords('exhibitions', [local], [imported]);

    expect(changes.updated).toMatchObject([{ workIds: ['nb-3', 'nb-2', 'nb-1'] }]);
  });

  it('adds no work from an older imported version', () => {
    const imported = buildExhibition({ workIds: ['nb-1'] });

    const changes = mergeRecords('exhibitions', [buildExhibition(NEWER)], [imported]);

    expect(changes).toEqual(NO_CHANGES);
  });
});

describe('day plans', () => {
  it('takes the stops of a newer imported version and appends the local stops', () => {
    const localStop = buildStop({ id: 'stop-2' });
    const local = buildDayPlan({ stops: [localStop, buildStop()] });
    const imported = buildDayPlan({ stops: [buildStop({ durationMin: 30 })], ...NEWER });

    const changes = mergeRecords('dayPlans', [local], [imported]);

    expect(changes.updated).toMatchObject([{ stops: [...imported.stops, localStop] }]);
  });

  it('adds no stop from an older imported version', () => {
    const local = buildDayPlan({ stops: [], ...NEWER });

    const changes = mergeRecords('dayPlans', [local], [buildDayPlan()]);

    expect(changes).toEqual(NO_CHANGES);
  });
});

describe('history', () => {
  it('fills only the free capacity', () => {
    const local = buildWorkIds(49).map((workId) => ({ workId, viewedAt: EARLIER_TIME.toJSON() }));
    const imported = ['nb-91', 'nb-92'].map((workId) => ({
      workId,
      viewedAt: LATER_TIME.toJSON(),
    }));

    const changes = mergeRecords('historyEntries', local, imported);

    expect(changes.added).toMatchObject([{ workId: 'nb-91' }]);
  });
});

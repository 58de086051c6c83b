import {
  buildBreak,
  buildCollection,
  buildDayPlan,
  buildEndpoint,
  buildExhibition,
  buildJournalEntry,
  buildLibraryContent,
  buildStop,
  buildWishlistItem,
  buildWorkIds,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../../test/builders/libraryBuilders';
import type { LibraryContent, LibrarySection } from '../libraryContent';
import { mergeLibraries } from './mergeLibraries';

const NO_CHANGES = { added: [], updated: [], conflicts: [] };
const NEWER = { updatedAt: LATER_TIME.toISOString() };

async function mergeRecords<Section extends LibrarySection>(
  section: Section,
  local: LibraryContent[Section],
  imported: LibraryContent[Section],
) {
  const changes = await mergeLibraries(
    buildLibraryContent({ [section]: local }),
    buildLibraryContent({ [section]: imported }),
  );
  return changes[section];
}

describe('journal entries', () => {
  it('keeps a local paragraph when the newer version has only another date', async () => {
    const local = buildJournalEntry({ text: 'Mist on the lake.\n\nThen snow.' });
    const imported = buildJournalEntry({ date: '2026-12-24', ...NEWER });

    const changes = await mergeRecords('journalEntries', [local], [imported]);

    expect(changes).toEqual({ ...NO_CHANGES, updated: [{ ...imported, text: local.text }] });
  });

  it.each([
    ['newer', NEWER, {}],
    ['older', {}, NEWER],
    ['as old', {}, {}],
  ])('joins and reports two texts when the local one is %s', async (_, localTime, importedTime) => {
    const local = buildJournalEntry({ text: 'Mist', ...localTime });
    const imported = buildJournalEntry({ text: 'Snow', ...importedTime });

    const { conflicts } = await mergeRecords('journalEntries', [local], [imported]);

    expect(conflicts).toMatchObject([
      { record: { text: 'Mist\n\n* * *\n\nSnow' }, hasJoinedTexts: true },
    ]);
  });

  it.each([
    ['text', { text: 'a'.repeat(5000) }],
    ['draft', { draftText: 'a'.repeat(5001) }],
  ])('adds a %s that does not fit as a second entry', async (_, overrides) => {
    const imported = buildJournalEntry(overrides);

    const changes = await mergeRecords('journalEntries', [buildJournalEntry()], [imported]);

    expect(changes).toMatchObject({ added: [{ ...imported, id: 'entry-1~2' }], updated: [] });
  });

  describe.each(['workId', 'placeId'])('with another %s on each side', (key) => {
    const older = buildJournalEntry({ [key]: 'id-1' });
    const newer = buildJournalEntry({ [key]: 'id-2', ...NEWER });

    it.each([
      ['local', older, newer],
      ['imported', newer, older],
    ])('reports an older %s version as a second entry', async (_, local, imported) => {
      const { conflicts } = await mergeRecords('journalEntries', [local], [imported]);

      expect(conflicts).toMatchObject([
        { record: { ...older, id: 'entry-1~2' }, isOverflow: true },
      ]);
    });
  });
});

describe('wishlist items', () => {
  it('takes an imported note when the newer local item has none', async () => {
    const imported = buildWishlistItem({ note: 'By boat' });

    const changes = await mergeRecords('wishlistItems', [buildWishlistItem(NEWER)], [imported]);

    expect(changes.updated).toMatchObject([{ note: 'By boat' }]);
  });

  it('adds a note that does not fit as a journal entry on its place', async () => {
    const [local, imported] = ['a', 'b'].map((letter) =>
      buildLibraryContent({ wishlistItems: [buildWishlistItem({ note: letter.repeat(600) })] }),
    );

    const { journalEntries } = await mergeLibraries(local, imported);

    expect(journalEntries.added).toMatchObject([{ placeId: 'kgs-1', text: 'b'.repeat(600) }]);
  });
});

describe('collections', () => {
  it('takes the order of a newer imported version and appends the local works', async () => {
    const local = buildCollection({ workIds: ['nb-1', 'nb-2'] });
    const imported = buildCollection({ workIds: ['nb-3', 'nb-2'], ...NEWER });

    const changes = await mergeRecords('collections', [local], [imported]);

    expect(changes.updated).toEqual([{ ...imported, workIds: ['nb-3', 'nb-2', 'nb-1'] }]);
  });

  it('keeps the newer name and reports the other', async () => {
    const imported = buildCollection({ name: 'Rivers', ...NEWER });

    const { conflicts } = await mergeRecords('collections', [buildCollection()], [imported]);

    expect(conflicts).toMatchObject([{ record: { name: 'Rivers' }, droppedNames: ['Lakes'] }]);
  });

  it('adds the works that exceed the limit as a second collection', async () => {
    const local = buildCollection({ workIds: buildWorkIds(499) });
    const imported = buildCollection({ workIds: ['nb-901', 'nb-902', 'nb-903'] });

    const changes = await mergeRecords('collections', [local], [imported]);

    expect(changes).toMatchObject({
      updated: [{ workIds: [...local.workIds, 'nb-901'] }],
      added: [{ name: 'Lakes', workIds: ['nb-902', 'nb-903'] }],
    });
  });
});

describe('exhibitions', () => {
  it('keeps the local intro when the newer version has only another work', async () => {
    const imported = buildExhibition({ workIds: ['nb-1'], ...NEWER });

    const changes = await mergeRecords(
      'exhibitions',
      [buildExhibition({ intro: 'Winter' })],
      [imported],
    );

    expect(changes.updated).toEqual([{ ...imported, intro: 'Winter' }]);
  });

  it('adds a work of an older version with its note', async () => {
    const works = { workIds: ['nb-1'], workNotes: [{ workId: 'nb-1', note: 'Mist' }] };

    const changes = await mergeRecords(
      'exhibitions',
      [buildExhibition(NEWER)],
      [buildExhibition(works)],
    );

    expect(changes.updated).toMatchObject([works]);
  });
});

describe('day plans', () => {
  it('takes the stops of a newer imported version and appends the local stops', async () => {
    const localStop = buildStop({ id: 'stop-2' });
    const local = buildDayPlan({ stops: [localStop, buildStop()] });
    const imported = buildDayPlan({ stops: [buildStop({ durationMin: 30 })], ...NEWER });

    const changes = await mergeRecords('dayPlans', [local], [imported]);

    expect(changes.updated).toMatchObject([{ stops: [...imported.stops, localStop] }]);
  });

  it('takes every field that only an older version has', async () => {
    const imported = buildDayPlan({
      title: 'Saturday',
      stops: [buildStop({ note: 'Booked' }), buildBreak()],
      origin: buildEndpoint(),
      legDurations: [{ fromId: 'endpoint-8500001', toId: 'stop-1', durationMin: 25 }],
      tourId: 'tour-1',
      eventSearchDates: ['2026-05-02'],
    });

    const changes = await mergeRecords('dayPlans', [buildDayPlan(NEWER)], [imported]);

    expect(changes.updated).toEqual([{ ...imported, ...NEWER }]);
  });
});

describe('history', () => {
  it('fills only the free capacity', async () => {
    const local = buildWorkIds(49).map((workId) => ({ workId, viewedAt: EARLIER_TIME.toJSON() }));
    const imported = ['nb-91', 'nb-92'].map((workId) => ({
      workId,
      viewedAt: LATER_TIME.toJSON(),
    }));

    const changes = await mergeRecords('historyEntries', local, imported);

    expect(changes.added).toMatchObject([{ workId: 'nb-91' }]);
  });
});

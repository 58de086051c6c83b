import type { DayPlanInput } from '../../src/domain/library/dayPlan';
import { COUNT_LIMITS, TEXT_LIMITS, type TextField } from '../../src/domain/library/limits';
import type { JournalEntryInput } from '../../src/domain/library/records';
import { getWorkNote } from '../../src/domain/library/workNotes';
import type { Database } from '../../src/storage/database';
import {
  addWorkToCollection,
  renameCollection,
} from '../../src/storage/library/collectionRepository';
import { updateDayPlan } from '../../src/storage/library/dayPlanRepository';
import {
  addWorkToExhibition,
  getExhibition,
  removeWorkFromExhibition,
  setExhibitionWorkNote,
  updateExhibitionTexts,
} from '../../src/storage/library/exhibitionRepository';
import {
  getJournalEntry,
  saveJournalDraft,
  saveJournalEntry,
} from '../../src/storage/library/journalRepository';
import { moveEntryToTrash } from '../../src/storage/library/journalTrashRepository';
import { getWishlistItem, setWishlistNote } from '../../src/storage/library/wishlistRepository';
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
} from './libraryBuilders';

export const TEXT_EDIT_MODES = ['append', 'replace', 'replaceWithLongText', 'erase'] as const;

interface EditContext {
  database: Database;
  now: Date;
  /** Unique to this edit. */
  token: string;
  textEditMode: (typeof TEXT_EDIT_MODES)[number];
}

/** The library that `LIBRARY_EDITS` change. Each of its lists has room for one more item. */
export const NEARLY_FULL_LIBRARY = buildLibraryContent({
  collections: [buildCollection({ workIds: buildWorkIds(COUNT_LIMITS.collectionWorks - 1) })],
  exhibitions: [buildExhibition({ workIds: buildWorkIds(COUNT_LIMITS.exhibitionWorks - 1) })],
  journalEntries: [buildJournalEntry()],
  wishlistItems: [buildWishlistItem()],
  dayPlans: [
    buildDayPlan({
      stops: [
        buildBreak(),
        ...buildWorkIds(COUNT_LIMITS.dayPlanStops - 2).map((id) => buildStop({ id })),
      ],
    }),
  ],
});

/** Two long texts exceed the limit of `field` together. */
function editText({ token, textEditMode }: EditContext, field: TextField, text = '') {
  const { max } = TEXT_LIMITS[field];
  return {
    append: `${text} ${token}`,
    replace: token,
    replaceWithLongText: token.padEnd(max * 0.6, '.'),
    erase: '',
  }[textEditMode];
}

async function readEntry({ database }: EditContext) {
  return (await getJournalEntry(database, 'entry-1')) ?? buildJournalEntry({ text: '' });
}

async function editEntry(context: EditContext, changes: Partial<JournalEntryInput>) {
  const entry = await readEntry(context);
  await saveJournalEntry(context.database, { ...entry, ...changes }, context.now);
}

async function readExhibition({ database }: EditContext) {
  return (await getExhibition(database, 'exhibition-1')) ?? buildExhibition();
}

function editPlan(
  { database, now }: EditContext,
  edit: (plan: DayPlanInput) => Partial<DayPlanInput>,
) {
  return updateDayPlan(database, 'plan-1', edit, now);
}

export const LIBRARY_EDITS = {
  renameCollection: ({ database, token, now }) =>
    renameCollection(database, 'collection-1', token, now),
  addCollectionWork: ({ database, token, now }) =>
    addWorkToCollection(database, 'collection-1', token, now),
  addExhibitionWork: ({ database, token, now }) =>
    addWorkToExhibition(database, 'exhibition-1', token, now),
  removeExhibitionWork: ({ database, now }) =>
    removeWorkFromExhibition(database, 'exhibition-1', 'nb-1', now),
  async renameExhibition(context) {
    const { intro } = await readExhibition(context);
    await updateExhibitionTexts(
      context.database,
      'exhibition-1',
      { title: context.token, intro },
      context.now,
    );
  },
  async editExhibitionIntro(context) {
    const intro = editText(context, 'exhibitionIntro', (await readExhibition(context)).intro);
    await updateExhibitionTexts(
      context.database,
      'exhibition-1',
      { title: 'Ice', intro },
      context.now,
    );
  },
  async editWorkNote(context) {
    const note = editText(
      context,
      'exhibitionWorkNote',
      getWorkNote(await readExhibition(context), 'nb-1'),
    );
    await setExhibitionWorkNote(
      context.database,
      'exhibition-1',
      { workId: 'nb-1', note },
      context.now,
    );
  },
  async editJournalText(context) {
    const entry = await readEntry(context);
    await saveJournalEntry(
      context.database,
      { ...entry, text: editText(context, 'journalText', entry.text) },
      context.now,
    );
  },
  async exceedJournalLimit(context) {
    const text = context.token.padEnd(TEXT_LIMITS.journalText.max + 1, '.');
    await saveJournalDraft(context.database, { ...(await readEntry(context)), text }, context.now);
  },
  changeJournalDate: (context) => editEntry(context, { date: '2026-12-24' }),
  linkJournalWork: (context) => editEntry(context, { workId: context.token }),
  linkJournalPlace: (context) => editEntry(context, { placeId: context.token }),
  deleteJournalEntry: ({ database, now }) => moveEntryToTrash(database, 'entry-1', now),
  async editWishlistNote(context) {
    const item = await getWishlistItem(context.database, 'kgs-1');
    await setWishlistNote(
      context.database,
      'kgs-1',
      editText(context, 'wishlistNote', item?.note),
      context.now,
    );
  },
  renamePlan: (context) => editPlan(context, () => ({ title: context.token })),
  setOrigin: (context) =>
    editPlan(context, () => ({ origin: buildEndpoint({ name: context.token }) })),
  addStop: (context) =>
    editPlan(context, ({ stops }) => ({ stops: [buildBreak({ id: context.token }), ...stops] })),
  removeFirstStop: (context) => editPlan(context, ({ stops }) => ({ stops: stops.slice(1) })),
  renameFirstStop: (context) =>
    editPlan(context, ({ stops: [stop = buildBreak(), ...otherStops] }) => ({
      stops: [{ ...stop, title: context.token }, ...otherStops],
    })),
  editFirstStopNote: (context) =>
    editPlan(context, ({ stops: [stop = buildBreak(), ...otherStops] }) => ({
      stops: [{ ...stop, note: editText(context, 'stopNote', stop.note) }, ...otherStops],
    })),
} satisfies Record<string, (context: EditContext) => Promise<void>>;

import type { PortableDayPlan } from './dayPlan';
import type { LibraryContent, LibrarySection } from './libraryContent';
import { COUNT_LIMITS } from './limits';
import type { Collection, Exhibition, HistoryEntry, IsoTimestamp, WishlistItem } from './records';

export interface SectionChanges<Item> {
  added: Item[];
  updated: Item[];
  /** The number of the backup's works or stops that a limit excluded. */
  skippedCount: number;
}

export type LibraryChanges = {
  [Section in LibrarySection]: SectionChanges<LibraryContent[Section][number]>;
};

/** The result for a record that both sides have. Without `replacement` the local one remains. */
interface Resolution<Item> {
  replacement?: Item;
  skippedCount?: number;
}

function mergeSection<Item>(
  localItems: Item[],
  importedItems: Item[],
  key: keyof Item,
  resolveConflict: (local: Item, imported: Item) => Resolution<Item>,
): SectionChanges<Item> {
  const localItemsByKey = new Map(localItems.map((item) => [item[key], item]));
  const changes: SectionChanges<Item> = { added: [], updated: [], skippedCount: 0 };
  for (const imported of importedItems) {
    const local = localItemsByKey.get(imported[key]);
    if (local === undefined) {
      changes.added.push(imported);
      continue;
    }
    const { replacement, skippedCount = 0 } = resolveConflict(local, imported);
    if (replacement) changes.updated.push(replacement);
    changes.skippedCount += skippedCount;
  }
  return changes;
}

/** Returns every local id and as many imported ids as `maxCount` allows, in the imported order. */
function mergeIds(
  localIds: string[],
  importedIds: string[],
  maxCount: number,
): { ids: string[]; skippedCount: number } {
  const retainedIds = new Set(localIds);
  for (const id of importedIds) {
    if (retainedIds.size < maxCount) retainedIds.add(id);
  }
  const allIds = [...new Set([...importedIds, ...localIds])];
  return {
    ids: allIds.filter((id) => retainedIds.has(id)),
    skippedCount: allIds.length - retainedIds.size,
  };
}

function keepLocalRecord(): Resolution<never> {
  return {};
}

function keepNewerRecord<Item extends { updatedAt: IsoTimestamp }>(
  local: Item,
  imported: Item,
): Resolution<Item> {
  return imported.updatedAt > local.updatedAt ? { replacement: imported } : {};
}

/** Adding the same place on a second phone creates a newer item, which must not erase a note. */
function mergeWishlistItem(local: WishlistItem, imported: WishlistItem): Resolution<WishlistItem> {
  if (imported.note === '') return {};
  return local.note === '' ? { replacement: imported } : keepNewerRecord(local, imported);
}

/** A collection is a set, like the favourites, so an older version also contributes its works. */
function mergeCollection(local: Collection, imported: Collection): Resolution<Collection> {
  const { ids, skippedCount } = mergeIds(
    local.workIds,
    imported.workIds,
    COUNT_LIMITS.collectionWorks,
  );
  if (imported.updatedAt > local.updatedAt) {
    return { replacement: { ...imported, workIds: ids }, skippedCount };
  }
  if (ids.length === local.workIds.length) return { skippedCount };
  const workIds = [...new Set([...local.workIds, ...ids])];
  return { replacement: { ...local, workIds }, skippedCount };
}

function mergeExhibition(local: Exhibition, imported: Exhibition): Resolution<Exhibition> {
  if (imported.updatedAt <= local.updatedAt) return {};
  const { ids, skippedCount } = mergeIds(
    local.workIds,
    imported.workIds,
    COUNT_LIMITS.exhibitionWorks,
  );
  return { replacement: { ...imported, workIds: ids }, skippedCount };
}

function mergeDayPlan(
  local: PortableDayPlan,
  imported: PortableDayPlan,
): Resolution<PortableDayPlan> {
  if (imported.updatedAt <= local.updatedAt) return {};
  const { ids, skippedCount } = mergeIds(
    local.stops.map((stop) => stop.id),
    imported.stops.map((stop) => stop.id),
    COUNT_LIMITS.dayPlanStops,
  );
  const stopsById = new Map([...local.stops, ...imported.stops].map((stop) => [stop.id, stop]));
  const stops = ids.flatMap((id) => stopsById.get(id) ?? []);
  return { replacement: { ...imported, stops }, skippedCount };
}

/** Imported views use only the free capacity, so that they evict no local view. */
function mergeHistory(
  localEntries: HistoryEntry[],
  importedEntries: HistoryEntry[],
): SectionChanges<HistoryEntry> {
  const changes = mergeSection(localEntries, importedEntries, 'workId', (local, imported) =>
    imported.viewedAt > local.viewedAt ? { replacement: imported } : {},
  );
  const freeCount = COUNT_LIMITS.historyEntries - localEntries.length;
  return { ...changes, added: changes.added.slice(0, freeCount) };
}

/** Returns the records to write so that `local` includes `imported`. Nothing is deleted. */
export function mergeLibraries(local: LibraryContent, imported: LibraryContent): LibraryChanges {
  return {
    favourites: mergeSection(local.favourites, imported.favourites, 'workId', keepLocalRecord),
    collections: mergeSection(local.collections, imported.collections, 'id', mergeCollection),
    exhibitions: mergeSection(local.exhibitions, imported.exhibitions, 'id', mergeExhibition),
    journalEntries: mergeSection(
      local.journalEntries,
      imported.journalEntries,
      'id',
      keepNewerRecord,
    ),
    wishlistItems: mergeSection(
      local.wishlistItems,
      imported.wishlistItems,
      'placeId',
      mergeWishlistItem,
    ),
    dayPlans: mergeSection(local.dayPlans, imported.dayPlans, 'id', mergeDayPlan),
    quizResults: mergeSection(local.quizResults, imported.quizResults, 'id', keepLocalRecord),
    historyEntries: mergeHistory(local.historyEntries, imported.historyEntries),
  };
}

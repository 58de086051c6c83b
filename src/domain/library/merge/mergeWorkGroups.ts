import { COUNT_LIMITS } from '../limits';
import type { Collection, Exhibition } from '../records';
import { getWorkNote } from '../workNotes';
import { mergeIds, mergeItems, subtractItems } from './mergeItems';
import { mergeNames, mergeTexts, subtractText } from './mergeTexts';
import { sortVersions, type Resolution } from './resolution';

interface WorkItem {
  id: string;
  note: string;
}

function buildCollectionOverflow(collection: Collection, workIds: string[]): Collection | null {
  return workIds.length > 0 ? { ...collection, workIds } : null;
}

export function mergeCollection(local: Collection, imported: Collection): Resolution<Collection> {
  const { newer, older, isImportedNewer } = sortVersions(local, imported);
  const { name, droppedNames } = mergeNames(newer.name, older.name);
  const { ids, overflowIds } = mergeIds(local.workIds, imported.workIds, {
    maxCount: COUNT_LIMITS.collectionWorks,
    isImportedNewer,
  });
  const record = { ...newer, name, workIds: ids };
  return { record, overflow: buildCollectionOverflow(record, overflowIds), droppedNames };
}

export function subtractCollection(overflow: Collection, other: Collection): Collection | null {
  const workIds = overflow.workIds.filter((workId) => !other.workIds.includes(workId));
  return buildCollectionOverflow(overflow, workIds);
}

function listWorkItems(exhibition: Exhibition): WorkItem[] {
  return exhibition.workIds.map((id) => ({ id, note: getWorkNote(exhibition, id) }));
}

function getWorkFields(items: WorkItem[]): Pick<Exhibition, 'workIds' | 'workNotes'> {
  return {
    workIds: items.map(({ id }) => id),
    workNotes: items
      .filter(({ note }) => note !== '')
      .map(({ id, note }) => ({ workId: id, note })),
  };
}

function buildExhibitionOverflow(
  exhibition: Exhibition,
  intro: string,
  items: WorkItem[],
): Exhibition | null {
  return intro !== '' || items.length > 0
    ? { ...exhibition, intro, ...getWorkFields(items) }
    : null;
}

export function mergeExhibition(local: Exhibition, imported: Exhibition): Resolution<Exhibition> {
  const { newer, older, isImportedNewer } = sortVersions(local, imported);
  const { name: title, droppedNames } = mergeNames(newer.title, older.title);
  const intro = mergeTexts('exhibitionIntro', local.intro, imported.intro);
  const works = mergeItems('exhibitionWorkNote', listWorkItems(local), listWorkItems(imported), {
    maxCount: COUNT_LIMITS.exhibitionWorks,
    isImportedNewer,
  });
  const record = { ...newer, title, intro: intro.text, ...getWorkFields(works.items) };
  return {
    record,
    overflow: buildExhibitionOverflow(record, intro.overflowText, works.overflowItems),
    hasJoinedTexts: intro.isJoined || works.hasJoinedTexts,
    droppedNames,
  };
}

export function subtractExhibition(overflow: Exhibition, other: Exhibition): Exhibition | null {
  const items = subtractItems(listWorkItems(overflow), listWorkItems(other));
  return buildExhibitionOverflow(overflow, subtractText(overflow.intro, other.intro), items);
}

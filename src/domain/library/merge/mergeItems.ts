import { sortByKeys } from '../../sortByKeys';
import type { TextField } from '../limits';
import { mergeTexts, subtractText } from './mergeTexts';

/** A work of an exhibition or a stop of a day plan. */
interface Item {
  id: string;
  title?: string;
  note: string;
}

interface ListOptions {
  maxCount: number;
  /** The newer side decides the order, and the other fields of an item that both sides have. */
  isImportedNewer: boolean;
}

/** Returns every local id and as many imported ids as `maxCount` allows. */
export function mergeIds(
  localIds: string[],
  importedIds: string[],
  { maxCount, isImportedNewer }: ListOptions,
): { ids: string[]; overflowIds: string[] } {
  const allIds = [...new Set([...localIds, ...importedIds])];
  const ids = allIds.slice(0, maxCount);
  return {
    ids: isImportedNewer ? sortByKeys(ids, importedIds, (id) => id) : ids,
    overflowIds: allIds.slice(maxCount),
  };
}

/** An imported item overflows when the list, or the note of its local version, is at its limit. */
export function mergeItems<ListItem extends Item>(
  noteField: TextField,
  localItems: ListItem[],
  importedItems: ListItem[],
  options: ListOptions,
): { items: ListItem[]; overflowItems: ListItem[]; hasJoinedTexts: boolean } {
  const itemsById = new Map(localItems.map((item) => [item.id, item]));
  const importedIds = importedItems.map((item) => item.id);
  const { ids, overflowIds } = mergeIds([...itemsById.keys()], importedIds, options);
  const overflowItems = importedItems.filter((item) => overflowIds.includes(item.id));
  let hasJoinedTexts = false;

  for (const imported of importedItems) {
    const local = itemsById.get(imported.id) ?? { ...imported, note: '' };
    const { text, overflowText, isJoined } = mergeTexts(noteField, local.note, imported.note);
    itemsById.set(imported.id, { ...(options.isImportedNewer ? imported : local), note: text });
    if (overflowText !== '') overflowItems.push({ ...imported, note: overflowText });
    hasJoinedTexts ||= isJoined;
  }
  return { items: ids.flatMap((id) => itemsById.get(id) ?? []), overflowItems, hasJoinedTexts };
}

/** Returns the `items` that `otherItems` lacks, or has without their title or note. */
export function subtractItems<ListItem extends Item>(
  items: ListItem[],
  otherItems: ListItem[],
): ListItem[] {
  return items.filter(
    ({ id, title, note }) =>
      !otherItems.some(
        (other) =>
          other.id === id && other.title === title && subtractText(note, other.note) === '',
      ),
  );
}

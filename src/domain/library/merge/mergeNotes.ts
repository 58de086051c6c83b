import type { JournalEntry, WishlistItem } from '../records';
import { mergeTexts, subtractText } from './mergeTexts';
import { sortVersions, type Resolution } from './resolution';

type EntryTexts = Pick<JournalEntry, 'text' | 'draftText'>;

/** The text that the editor shows. */
function getFullText({ text, draftText }: EntryTexts): string {
  return draftText ?? text;
}

/** A `fullText` that one of `versions` holds as a draft stays a draft. */
function selectEntryTexts(fullText: string, versions: EntryTexts[]): EntryTexts {
  const version = versions.find((texts) => getFullText(texts) === fullText);
  return { text: version?.text ?? fullText, draftText: version?.draftText ?? null };
}

export function mergeJournalEntry(
  local: JournalEntry,
  imported: JournalEntry,
): Resolution<JournalEntry> {
  const { newer, older } = sortVersions(local, imported);
  const merged = mergeTexts('journalText', getFullText(local), getFullText(imported));
  return {
    record: {
      ...newer,
      workId: newer.workId ?? older.workId,
      placeId: newer.placeId ?? older.placeId,
      ...selectEntryTexts(merged.text, [local, imported]),
    },
    overflow: merged.overflowText === '' ? null : imported,
    hasJoinedTexts: merged.isJoined,
  };
}

export function subtractJournalEntry(
  overflow: JournalEntry,
  other: JournalEntry,
): JournalEntry | null {
  return subtractText(getFullText(overflow), getFullText(other)) === '' ? null : overflow;
}

function convertNoteToEntry({ placeId, note, updatedAt }: WishlistItem): JournalEntry {
  return {
    id: `wishlist-${placeId}`,
    date: updatedAt.slice(0, 10),
    workId: null,
    placeId,
    text: note,
    draftText: null,
    createdAt: updatedAt,
    updatedAt,
  };
}

/** A place is on the wishlist only once, so a note overflows into a journal entry on that place. */
export function mergeWishlistItem(
  local: WishlistItem,
  imported: WishlistItem,
): Resolution<WishlistItem, JournalEntry> {
  const { text, overflowText, isJoined } = mergeTexts('wishlistNote', local.note, imported.note);
  return {
    record: { ...sortVersions(local, imported).newer, note: text },
    overflow: overflowText === '' ? null : convertNoteToEntry({ ...imported, note: overflowText }),
    hasJoinedTexts: isJoined,
  };
}

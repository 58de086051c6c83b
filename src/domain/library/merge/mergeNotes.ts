import { getFullText } from '../journalText';
import type { JournalEntry, WishlistItem } from '../records';
import { mergeTexts, subtractText } from './mergeTexts';
import { sortVersions, type Resolution } from './resolution';

type EntryTexts = Pick<JournalEntry, 'text' | 'draftText'>;

/** A `fullText` that one of `versions` holds as a draft stays a draft. */
function selectEntryTexts(fullText: string, versions: EntryTexts[]): EntryTexts {
  const version = versions.find((texts) => getFullText(texts) === fullText);
  return { text: version?.text ?? fullText, draftText: version?.draftText ?? null };
}

function hasLinksOf(entry: JournalEntry, { workId, placeId }: JournalEntry): boolean {
  return (
    (workId === null || workId === entry.workId) && (placeId === null || placeId === entry.placeId)
  );
}

/** A version overflows whole when the result has no room for its text, its work or its place. */
export function mergeJournalEntry(
  local: JournalEntry,
  imported: JournalEntry,
): Resolution<JournalEntry> {
  const merged = mergeTexts('journalText', getFullText(local), getFullText(imported));
  if (merged.overflowText !== '') return { record: local, overflow: imported };

  const { newer, older } = sortVersions(local, imported);
  const record = {
    ...newer,
    workId: newer.workId ?? older.workId,
    placeId: newer.placeId ?? older.placeId,
    ...selectEntryTexts(merged.text, [local, imported]),
  };
  return {
    record,
    overflow: hasLinksOf(record, older) ? null : older,
    hasJoinedTexts: merged.isJoined,
  };
}

export function subtractJournalEntry(
  overflow: JournalEntry,
  other: JournalEntry,
): JournalEntry | null {
  const isTextContained = subtractText(getFullText(overflow), getFullText(other)) === '';
  return isTextContained && hasLinksOf(other, overflow) ? null : overflow;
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

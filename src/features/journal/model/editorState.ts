import type { JournalEntryInput } from '../../../domain/library/records';

export interface EditorState {
  isNew: boolean;
  initialEntry: JournalEntryInput;
  entry: JournalEntryInput;
  /** The text before the current run of deletions, so that holding backspace erases it whole. */
  textBeforeDeletions: string;
  /** The texts that were erased in this editor. Each save copies them to the trash. */
  erasedTexts: string[];
}

/** Typing over a selection of the whole text leaves one character. */
const ERASED_TEXT_PATTERN = /^\s*\S?\s*$/u;
const MULTIPLE_WORDS_PATTERN = /\S\s+\S/;

export function createEditorState(entry: JournalEntryInput, isNew: boolean): EditorState {
  return { isNew, initialEntry: entry, entry, textBeforeDeletions: entry.text, erasedTexts: [] };
}

/** Erasing a single word that was just typed is a correction. */
function shouldTrashErasedText({ initialEntry, textBeforeDeletions: text }: EditorState): boolean {
  return (
    MULTIPLE_WORDS_PATTERN.test(text) ||
    (initialEntry.text !== '' && text.includes(initialEntry.text))
  );
}

export function applyEntryChanges(
  state: EditorState,
  changes: Partial<JournalEntryInput>,
): EditorState {
  const entry = { ...state.entry, ...changes };
  if (entry.text === state.entry.text) return { ...state, entry };
  if (entry.text.length >= state.entry.text.length)
    return { ...state, entry, textBeforeDeletions: entry.text };
  if (!ERASED_TEXT_PATTERN.test(entry.text) || !shouldTrashErasedText(state))
    return { ...state, entry };
  const erasedTexts = [...state.erasedTexts, state.textBeforeDeletions];
  return { ...state, entry, textBeforeDeletions: entry.text, erasedTexts };
}

/** True for an emptied entry, and for a new one with neither a text nor a selected subject. */
export function isEntryBlank({ isNew, initialEntry, entry }: EditorState): boolean {
  if (entry.text.trim() !== '') return false;
  if (!isNew) return initialEntry.text !== '';
  const subjectId = entry.workId ?? entry.placeId;
  return subjectId === null || subjectId === (initialEntry.workId ?? initialEntry.placeId);
}

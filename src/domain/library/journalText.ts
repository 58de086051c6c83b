import type { JournalEntry } from './records';

/** Returns the text that the editor shows, which can exceed the length limit. */
export function getFullText({ text, draftText }: Pick<JournalEntry, 'text' | 'draftText'>): string {
  return draftText ?? text;
}

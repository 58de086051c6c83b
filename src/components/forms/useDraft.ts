import { useState } from 'react';

import { useLibraryMutation, useLibraryQuery } from '../../queries/libraryQuery';
import {
  getDraftsByKey,
  saveDraft,
  type DraftChange,
  type DraftTexts,
} from '../../storage/library/draftRepository';
import { useAutosave } from './useAutosave';

interface Draft {
  /** Null when the form has no unsaved input. */
  texts: DraftTexts | null;
  /** True until the input of an earlier launch is edited or discarded. */
  isRestored: boolean;
  setTexts: (texts: DraftTexts) => void;
  discardTexts: () => void;
}

/** Holds the unsaved input of the form that `key` identifies, and autosaves it to `library.db`. */
export function useDraft(key: string): Draft {
  const storedTexts = useLibraryQuery(['drafts', 'list'], getDraftsByKey).data?.get(key) ?? null;
  // After a failure the input is still on screen, and saving the form reports the cause.
  const { mutateAsync } = useLibraryMutation('drafts', saveDraft, { suppressesErrorAlert: true });
  const { autosaver } = useAutosave<DraftChange>(mutateAsync);
  const [lastChange, setLastChange] = useState<DraftChange | null>(null);
  const isEdited = lastChange?.key === key;
  const texts = isEdited ? lastChange.texts : storedTexts;

  function setTexts(newTexts: DraftTexts | null): void {
    const change = { key, texts: newTexts };
    setLastChange(change);
    autosaver.scheduleSave(change);
  }

  function discardTexts(): void {
    if (texts === null) return;
    setTexts(null);
    void autosaver.flushChange();
  }

  return { texts, isRestored: !isEdited && texts !== null, setTexts, discardTexts };
}

import { useState } from 'react';

import type { Draft } from '../../domain/library/draft';
import { useLibraryMutation, useLibraryQuery } from '../../queries/libraryQuery';
import { getDraftsByKey, saveDraft, type DraftChange } from '../../storage/library/draftRepository';
import { useAutosave } from './useAutosave';

interface DraftState {
  /** Null when the form has no unsaved input. */
  draft: Draft | null;
  /** True until the input of an earlier launch is edited or discarded. */
  isRestored: boolean;
  setDraft: (draft: Draft) => void;
  discardDraft: () => void;
}

/** Holds the unsaved input of the form that `key` identifies, and autosaves it to `library.db`. */
export function useDraft(key: string): DraftState {
  const storedDraft = useLibraryQuery(['drafts', 'list'], getDraftsByKey).data?.get(key) ?? null;
  // After a failure the input is still on screen, and saving the form reports the cause.
  const { mutateAsync } = useLibraryMutation('drafts', saveDraft, { suppressesErrorAlert: true });
  const { autosaver } = useAutosave<DraftChange>(mutateAsync);
  const [lastChange, setLastChange] = useState<DraftChange | null>(null);
  const isEdited = lastChange?.key === key;
  const draft = isEdited ? lastChange.draft : storedDraft;

  function setDraft(newDraft: Draft | null): void {
    const change = { key, draft: newDraft };
    setLastChange(change);
    autosaver.scheduleSave(change);
  }

  function discardDraft(): void {
    if (draft === null) return;
    setDraft(null);
    void autosaver.flushChange();
  }

  return { draft, isRestored: !isEdited && draft !== null, setDraft, discardDraft };
}

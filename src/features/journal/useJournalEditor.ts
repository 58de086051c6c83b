import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { JournalEntry, JournalEntryInput } from '../../domain/library/records';
import type { IsoDate } from '../../domain/time/zurichTime';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDestructiveConfirmation } from '../../hooks/useDestructiveConfirmation';
import type { JournalEntryParams } from '../../hooks/useOpenJournalEntry';
import {
  useDeleteJournalEntryMutation,
  useSaveJournalEntryMutation,
  type JournalEntryChange,
} from '../../queries/journal';
import { useZurichDate } from '../../services/useZurichDate';
import { useAutosave } from './useAutosave';

interface JournalEditor {
  entry: JournalEntryInput;
  hasSaveFailed: boolean;
  updateEntry: (changes: Partial<JournalEntryInput>) => void;
  retrySave: () => void;
  /** Asks first, and closes the editor. */
  deleteEntry: () => void;
}

function getEditableFields(entry: JournalEntry): JournalEntryInput {
  const { id, date, workId, placeId, text, draftText } = entry;
  return { id, date, workId, placeId, text: draftText ?? text };
}

function buildNewEntry(params: JournalEntryParams, date: IsoDate): JournalEntryInput {
  const { entryId, workId = null, placeId = null } = params;
  return { id: entryId, date, workId, placeId, text: '' };
}

function hasSameContent(first: JournalEntryInput, second: JournalEntryInput): boolean {
  return (
    first.text.trim() === second.text.trim() &&
    first.date === second.date &&
    first.workId === second.workId &&
    first.placeId === second.placeId
  );
}

/** Holds the editor's copy of an entry, and saves each change. */
export function useJournalEditor(
  params: JournalEntryParams,
  storedEntry: JournalEntry | null,
): JournalEditor {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const today = useZurichDate();
  const requestConfirmation = useDestructiveConfirmation();
  const saveMutation = useSaveJournalEntryMutation();
  const deleteMutation = useDeleteJournalEntryMutation();
  const { autosaver, status } = useAutosave<JournalEntryChange>(saveMutation.mutateAsync);
  const [isNew] = useState(storedEntry === null);
  const [initialEntry] = useState(() =>
    storedEntry ? getEditableFields(storedEntry) : buildNewEntry(params, today),
  );
  const [entry, setEntry] = useState(initialEntry);

  function updateEntry(changes: Partial<JournalEntryInput>): void {
    const updatedEntry = { ...entry, ...changes };
    const isBlank = isNew && hasSameContent(updatedEntry, initialEntry);
    setEntry(updatedEntry);
    autosaver.scheduleSave({ entry: updatedEntry, isBlank });
  }

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('journal.deleteTitle'),
      message: t('journal.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    // A save that ran after the deletion would create the entry again.
    await autosaver.flushChange();
    deleteMutation.mutate(entry.id, {
      onSuccess() {
        autosaver.discardChange();
        closeScreen();
      },
    });
  }

  return {
    entry,
    hasSaveFailed: status === 'failed',
    updateEntry,
    retrySave: autosaver.flushChange,
    deleteEntry,
  };
}

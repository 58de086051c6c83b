import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAutosave } from '../../components/forms/useAutosave';
import { getFullText } from '../../domain/library/journalText';
import type { JournalEntry, JournalEntryInput } from '../../domain/library/records';
import { RETENTION_DAYS } from '../../domain/library/retention';
import type { IsoDate } from '../../domain/time/zurichTime';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDestructiveConfirmation } from '../../hooks/useDestructiveConfirmation';
import type { JournalEntryParams } from '../../hooks/useOpenJournalEntry';
import {
  useDeleteJournalEntryMutation,
  useSaveJournalEntryMutation,
  type JournalEntryChange,
} from '../../queries/journal';
import { useServices } from '../../services/services';
import { getDeviceDate } from './model/deviceDate';
import { applyEntryChanges, createEditorState, isEntryBlank } from './model/editorState';
import { useSaveBeforeClose } from './useSaveBeforeClose';

interface JournalEditor {
  entry: JournalEntryInput;
  hasSaveFailed: boolean;
  updateEntry: (changes: Partial<JournalEntryInput>) => void;
  retrySave: () => void;
  /** Requests confirmation, moves the entry to the trash and closes the editor. */
  deleteEntry: () => void;
}

function getEditableFields(entry: JournalEntry): JournalEntryInput {
  const { id, date, workId, placeId } = entry;
  return { id, date, workId, placeId, text: getFullText(entry) };
}

function buildNewEntry(params: JournalEntryParams, date: IsoDate): JournalEntryInput {
  const { entryId, workId = null, placeId = null } = params;
  return { id: entryId, date, workId, placeId, text: '' };
}

/** Holds the editor's copy of an entry, and saves each change. */
export function useJournalEditor(
  params: JournalEntryParams,
  storedEntry: JournalEntry | null,
): JournalEditor {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { clock } = useServices();
  const requestConfirmation = useDestructiveConfirmation();
  const saveMutation = useSaveJournalEntryMutation();
  const deleteMutation = useDeleteJournalEntryMutation();
  const { autosaver, status } = useAutosave<JournalEntryChange>(saveMutation.mutateAsync);
  const [state, setState] = useState(() =>
    storedEntry
      ? createEditorState(getEditableFields(storedEntry), false)
      : createEditorState(buildNewEntry(params, getDeviceDate(clock.getCurrentTime())), true),
  );
  const { entry } = state;
  useSaveBeforeClose(status !== 'saved', autosaver.flushChange);

  function updateEntry(changes: Partial<JournalEntryInput>): void {
    const nextState = applyEntryChanges(state, changes);
    setState(nextState);
    autosaver.scheduleSave({ ...nextState, isBlank: isEntryBlank(nextState) });
  }

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('journal.deleteTitle'),
      message: t('journal.deleteMessage', { dayCount: RETENTION_DAYS }),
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

import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { TrashedJournalEntry } from '../../../domain/library/records';
import { useLibraryMutation, useLibraryQuery } from '../../../queries/libraryQuery';
import { useServices } from '../../../services/services';
import {
  deleteTrashedEntries,
  listTrashedEntries,
  restoreTrashedEntry,
} from '../../../storage/library/journalTrashRepository';

export function useTrashQuery(options?: {
  enabled: boolean;
}): UseQueryResult<TrashedJournalEntry[]> {
  const { clock } = useServices();
  return useLibraryQuery(
    ['journalEntries', 'list', 'trash'],
    (library) => listTrashedEntries(library, clock.getCurrentTime()),
    options,
  );
}

export function useRestoreEntryMutation(): UseMutationResult<void, Error, number> {
  const { device } = useServices();
  return useLibraryMutation('journalEntries', (library, trashId: number, now) =>
    restoreTrashedEntry(library, { trashId, unusedId: device.createUuid() }, now),
  );
}

export function useDeleteTrashedEntriesMutation(): UseMutationResult<void, Error, number[]> {
  return useLibraryMutation('journalEntries', deleteTrashedEntries);
}

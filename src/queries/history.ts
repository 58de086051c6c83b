import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { HistoryEntry } from '../domain/library/records';
import {
  clearHistory,
  listHistoryEntries,
  recordView,
  removeHistoryEntries,
} from '../storage/library/historyRepository';
import { useLibraryMutation, useLibraryQuery } from './libraryQuery';

export function useHistoryQuery(): UseQueryResult<HistoryEntry[]> {
  return useLibraryQuery(['historyEntries', 'list'], listHistoryEntries);
}

export function useRecordViewMutation(): UseMutationResult<void, Error, string> {
  // The user did not ask for this write, so its failure does not interrupt them.
  return useLibraryMutation('historyEntries', recordView, { suppressesErrorAlert: true });
}

export function useRemoveHistoryEntriesMutation(): UseMutationResult<void, Error, string[]> {
  return useLibraryMutation('historyEntries', removeHistoryEntries);
}

export function useClearHistoryMutation(): UseMutationResult<void, Error, void> {
  return useLibraryMutation('historyEntries', clearHistory);
}

import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import { getFullText } from '../domain/library/journalText';
import { validateText } from '../domain/library/limits';
import type { JournalEntry, JournalEntryInput } from '../domain/library/records';
import type { Database } from '../storage/database';
import {
  deleteJournalEntry,
  getJournalEntry,
  listJournalEntries,
  listJournalEntriesByPlace,
  listJournalEntriesByWork,
  saveJournalDraft,
  saveJournalEntry,
} from '../storage/library/journalRepository';
import { copyEntryToTrash, moveEntryToTrash } from '../storage/library/journalTrashRepository';
import { useLibraryMutation, useLibraryQuery, usePagedLibraryQuery } from './libraryQuery';

export type JournalSubject = { workId: string } | { placeId: string };

type SubjectKey = 'placeId' | 'workId';

export interface JournalEntryChange {
  entry: JournalEntryInput;
  /** A blank entry is not stored. */
  isBlank: boolean;
  /** Earlier texts of the entry, for the trash. */
  erasedTexts: string[];
}

/** The loaded pages as one list, newest first. While disabled, a write causes no refetch. */
export function useJournalQuery(options: {
  enabled: boolean;
}): UseInfiniteQueryResult<JournalEntry[]> {
  return usePagedLibraryQuery(['journalEntries', 'list'], listJournalEntries, options);
}

export function useSubjectJournalQuery(
  subject: JournalSubject,
  mergedIds: string[],
): UseQueryResult<JournalEntry[]> {
  return useLibraryQuery(['journalEntries', 'list', subject, mergedIds], (library) =>
    'workId' in subject
      ? listJournalEntriesByWork(library, subject.workId)
      : listJournalEntriesByPlace(library, [subject.placeId, ...mergedIds]),
  );
}

/** `storedEntry` is null for a new entry. */
export function useJournalEntryQuery(
  entryId: string,
): UseQueryResult<{ storedEntry: JournalEntry | null }> {
  return useLibraryQuery(
    ['journalEntries', 'record', entryId],
    async (library) => ({ storedEntry: await getJournalEntry(library, entryId) }),
    // The editor copies the first result. A cached, outdated one would overwrite newer text.
    { gcTime: 0 },
  );
}

/** Stores text past the limit as a draft. */
function saveEntryOrDraft(library: Database, entry: JournalEntryInput, now: Date): Promise<void> {
  return validateText('journalText', entry.text).violation
    ? saveJournalDraft(library, entry, now)
    : saveJournalEntry(library, entry, now);
}

/** The editor reports a failure without an alert. */
export function useSaveJournalEntryMutation(): UseMutationResult<void, Error, JournalEntryChange> {
  return useLibraryMutation(
    'journalEntries',
    async (library, { entry, isBlank, erasedTexts }: JournalEntryChange, now) => {
      // The copies come first, so that a failure in between loses no text.
      for (const text of erasedTexts) await copyEntryToTrash(library, { ...entry, text }, now);
      await (isBlank
        ? deleteJournalEntry(library, entry.id)
        : saveEntryOrDraft(library, entry, now));
    },
    { suppressesErrorAlert: true },
  );
}

/** Reads the entry again, because a list can still hold the text from before the last edit. */
export function useUnlinkJournalSubjectMutation(
  entryId: string,
): UseMutationResult<void, Error, SubjectKey> {
  return useLibraryMutation('journalEntries', async (library, subjectKey: SubjectKey, now) => {
    const entry = await getJournalEntry(library, entryId);
    if (!entry) return;
    const text = getFullText(entry);
    await saveEntryOrDraft(library, { ...entry, text, [subjectKey]: null }, now);
  });
}

export function useDeleteJournalEntryMutation(): UseMutationResult<void, Error, string> {
  return useLibraryMutation('journalEntries', moveEntryToTrash);
}

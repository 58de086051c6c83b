import { useEffect } from 'react';

import { getRetentionCutoff } from '../domain/library/retention';
import { useServices } from '../services/services';
import type { Database } from '../storage/database';
import { deleteDraftsBefore } from '../storage/library/draftRepository';
import { deleteTrashedEntriesBefore } from '../storage/library/journalTrashRepository';
import { useDatabases } from './databases';

async function deleteExpiredRows(library: Database, now: Date): Promise<void> {
  const cutoff = getRetentionCutoff(now);
  await deleteTrashedEntriesBefore(library, cutoff);
  await deleteDraftsBefore(library, cutoff);
}

/** Deletes the expired drafts and trashed journal entries, once per launch. */
export function useRetentionCleanup(): void {
  const { clock, logError } = useServices();
  const { getLibrary } = useDatabases();
  useEffect(() => {
    getLibrary()
      .then((library) => deleteExpiredRows(library, clock.getCurrentTime()))
      .catch((error: unknown) => logError('deleteExpiredRows', error));
  }, [clock, getLibrary, logError]);
}

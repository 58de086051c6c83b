import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { LibraryChanges } from '../../domain/library/merge/mergeLibraries';
import type { ProgressListener } from '../../domain/progress';
import { useDatabases } from '../../queries/databases';
import { queryKeys } from '../../queries/queryKeys';
import { useServices } from '../../services/services';
import { exportBackup, importBackup } from '../../storage/library/backup';

type ExportTarget = 'directory' | 'shareSheet';

type BackupMutation<Data, Variables> = UseMutationResult<Data, Error, Variables> & {
  /** From 0 to 1 while a long operation is pending, otherwise null. */
  progress: number | null;
};

function useBackupMutation<Data, Variables>(
  runOperation: (variables: Variables, onProgress: ProgressListener) => Promise<Data>,
  onSuccess?: () => Promise<void>,
): BackupMutation<Data, Variables> {
  const [progress, setProgress] = useState<number | null>(null);
  const mutation = useMutation({
    mutationFn: (variables: Variables) => runOperation(variables, setProgress),
    onSuccess,
    onSettled: () => setProgress(null),
    // The result of an import refers to every imported record.
    gcTime: 0,
    meta: { suppressesErrorAlert: true },
  });
  return { ...mutation, progress };
}

/** The data is the saved file's name, or null when the file was shared or the user cancelled. */
export function useExportBackupMutation(): BackupMutation<string | null, ExportTarget> {
  const { backupFiles, clock } = useServices();
  const { getLibrary } = useDatabases();
  return useBackupMutation(async (target, onProgress) => {
    const file = await exportBackup(await getLibrary(), clock.getCurrentTime(), onProgress);
    if (target === 'shareSheet') {
      await backupFiles.shareFile(file);
      return null;
    }
    return (await backupFiles.saveFile(file)) === 'saved' ? file.name : null;
  });
}

/** The data is null when the user cancelled the file picker. */
export function useImportBackupMutation(): BackupMutation<LibraryChanges | null, void> {
  const { backupFiles } = useServices();
  const { getLibrary } = useDatabases();
  const queryClient = useQueryClient();
  return useBackupMutation(
    async (_, onProgress) => {
      const library = await getLibrary();
      const file = await backupFiles.pickFile();
      return file && importBackup(library, file, onProgress);
    },
    () => queryClient.invalidateQueries({ queryKey: queryKeys.library() }),
  );
}

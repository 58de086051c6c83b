import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { LibraryChanges } from '../../domain/library/mergeLibraries';
import { useDatabases } from '../../queries/databases';
import { queryKeys } from '../../queries/queryKeys';
import { useServices } from '../../services/services';
import { exportBackup, importBackup } from '../../storage/library/backup';

type ExportTarget = 'directory' | 'shareSheet';

/** The data is the saved file's name, or null when the file was shared or the user cancelled. */
export function useExportBackupMutation(): UseMutationResult<string | null, Error, ExportTarget> {
  const { backupFiles, clock } = useServices();
  const { getLibrary } = useDatabases();
  return useMutation({
    async mutationFn(target) {
      const file = await exportBackup(await getLibrary(), clock.getCurrentTime());
      if (target === 'shareSheet') {
        await backupFiles.shareFile(file);
        return null;
      }
      return (await backupFiles.saveFile(file)) === 'saved' ? file.name : null;
    },
    meta: { suppressesErrorAlert: true },
  });
}

/** The data is null when the user cancelled the file picker. */
export function useImportBackupMutation(): UseMutationResult<LibraryChanges | null, Error, void> {
  const { backupFiles } = useServices();
  const { getLibrary } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const library = await getLibrary();
      const file = await backupFiles.pickFile();
      return file && importBackup(library, file);
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.library() }),
    meta: { suppressesErrorAlert: true },
  });
}

import {
  BACKUP_MIME_TYPE,
  type BackupFile,
  type BackupFiles,
  type PickedFile,
} from '../src/services/backupFiles';

async function downloadFile({ name, text }: BackupFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: BACKUP_MIME_TYPE }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** Sharing and saving both become a browser download. */
export function createPreviewBackupFiles(): BackupFiles {
  return {
    shareFile: downloadFile,
    async saveFile(file) {
      await downloadFile(file);
      return 'saved';
    },
    pickFile,
  };
}

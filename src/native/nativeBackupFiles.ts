import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { BACKUP_MIME_TYPE, type BackupFiles } from '../services/backupFiles';

/** The codes with which the directory picker rejects on iOS and on Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

export function createNativeBackupFiles(): BackupFiles {
  return {
    async shareFile({ name, text }) {
      // An Android app can read the file after the sheet closes, so the next export deletes it.
      const directory = new Directory(Paths.cache, 'shared-backup');
      if (directory.exists) directory.delete();
      directory.create();
      const file = new File(directory, name);
      file.write(text);
      await shareAsync(file.uri, { mimeType: BACKUP_MIME_TYPE, UTI: 'public.json' });
    },

    async saveFile({ name, text }) {
      const directory = await pickDirectory();
      if (!directory) return 'cancelled';
      const file = directory.createFile(name, BACKUP_MIME_TYPE);
      try {
        file.write(text);
      } catch (error) {
        // The user would mistake a truncated file for a backup.
        file.delete();
        throw error;
      }
      return 'saved';
    },

    async pickFile() {
      // Mail and cloud apps often report a JSON file as application/octet-stream.
      const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      // Despite its type, `size` is null on Android when the provider cannot report it.
      return file && { sizeBytes: file.size ?? 0, readText: () => file.text() };
    },
  };
}

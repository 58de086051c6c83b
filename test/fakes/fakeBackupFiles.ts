import type { BackupFile, BackupFiles, PickedFile } from '../../src/services/backupFiles';

export function buildPickedFile(text: string): PickedFile {
  return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

/** The file picker is cancelled unless a test gives `pickFile` a result. */
export function createFakeBackupFiles() {
  return {
    shareFile: jest.fn<Promise<void>, [BackupFile]>(async () => undefined),
    saveFile: jest.fn<Promise<'saved' | 'cancelled'>, [BackupFile]>(async () => 'saved'),
    pickFile: jest.fn<Promise<PickedFile | null>, []>(async () => null),
  } satisfies BackupFiles;
}

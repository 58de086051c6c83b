import { serializeBackup } from '../../src/domain/library/backupFormat';
import type { LibraryContent } from '../../src/domain/library/libraryContent';
import type { BackupFile, BackupFiles, PickedFile } from '../../src/services/backupFiles';
import { buildLibraryContent, LATER_TIME } from '../builders/libraryBuilders';

export function buildPickedFile(text: string): PickedFile {
  return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

/** A backup of `sections` whose size is not reported. */
export function buildPickedBackup(sections: Partial<LibraryContent>): PickedFile {
  return {
    sizeBytes: 0,
    readText: () => serializeBackup(buildLibraryContent(sections), LATER_TIME),
  };
}

/** The file picker is cancelled unless a test gives `pickFile` a result. */
export function createFakeBackupFiles() {
  return {
    shareFile: jest.fn<Promise<void>, [BackupFile]>(async () => undefined),
    saveFile: jest.fn<Promise<'saved' | 'cancelled'>, [BackupFile]>(async () => 'saved'),
    pickFile: jest.fn<Promise<PickedFile | null>, []>(async () => null),
  } satisfies BackupFiles;
}

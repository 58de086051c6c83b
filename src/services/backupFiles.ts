export const BACKUP_MIME_TYPE = 'application/json';

export interface BackupFile {
  name: string;
  text: string;
}

export interface PickedFile {
  /** 0 when the file's provider does not report a size. */
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Resolves when the share sheet closes. The system does not report whether the file was sent. */
  shareFile(file: BackupFile): Promise<void>;
  /** Asks the user for a directory and creates the file there. Never overwrites a file. */
  saveFile(file: BackupFile): Promise<'saved' | 'cancelled'>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

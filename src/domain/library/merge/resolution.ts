import type { IsoTimestamp } from '../records';

/** The result of merging two versions of a record. */
export interface Resolution<LibraryRecord, Overflow = LibraryRecord> {
  record: LibraryRecord;
  /** The content that would exceed the limits of `record`. */
  overflow?: Overflow | null;
  hasJoinedTexts?: boolean;
  droppedNames?: string[];
}

/** The local version wins a tie. */
export function sortVersions<LibraryRecord extends { updatedAt: IsoTimestamp }>(
  local: LibraryRecord,
  imported: LibraryRecord,
): { newer: LibraryRecord; older: LibraryRecord; isImportedNewer: boolean } {
  return imported.updatedAt > local.updatedAt
    ? { newer: imported, older: local, isImportedNewer: true }
    : { newer: local, older: imported, isImportedNewer: false };
}

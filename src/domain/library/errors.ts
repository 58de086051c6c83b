export type LibraryUnavailableReason = 'unreadable' | 'storage' | 'newerVersion';

/** `library.db` cannot be used. The file is neither repaired nor replaced. */
export class LibraryUnavailableError extends Error {
  override readonly name = 'LibraryUnavailableError';

  constructor(
    readonly reason: LibraryUnavailableReason,
    detail: string,
  ) {
    super(`Library database is unavailable (${reason}): ${detail}`);
  }
}

/** A text has fewer or more code points than its limit allows. */
export class TextLengthError extends Error {
  override readonly name = 'TextLengthError';

  constructor(
    readonly field: string,
    readonly length: number,
    limit: { min: number; max: number },
  ) {
    super(`${field} must have ${limit.min} to ${limit.max} code points, got ${length}`);
  }
}

/** A collection, exhibition or day plan would hold more than `maxCount` items. */
export class CapacityError extends Error {
  override readonly name = 'CapacityError';

  constructor(
    readonly field: string,
    readonly maxCount: number,
    count: number,
  ) {
    super(`${field} must have at most ${maxCount} items, got ${count}`);
  }
}

export class RecordNotFoundError extends Error {
  override readonly name = 'RecordNotFoundError';

  constructor(recordType: string, id: string) {
    super(`No ${recordType} has id ${id}`);
  }
}

export type BackupErrorReason = 'malformed' | 'unknownFormat' | 'newerVersion' | 'tooLarge';

/** A backup file cannot be imported. */
export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly reason: BackupErrorReason,
    detail: string,
  ) {
    super(`Backup is invalid (${reason}): ${detail}`);
  }
}

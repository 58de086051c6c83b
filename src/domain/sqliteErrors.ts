// The SQLite bindings report result codes in different fields, but all pass on the message.

const CORRUPTION_PATTERN =
  /malformed|corrupt|not a database|unsupported file format|vtable constructor failed|invalid fts5 file format|fts5: missing row/i;

const STORAGE_PATTERN = /disk is full|disk I\/O error|unable to open database file/i;

/** The content of the file is invalid, so repeating the statement cannot succeed. */
export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(error));
}

/** The file system refused an operation. That says nothing about the content of the file. */
export function isStorageError(error: unknown): boolean {
  return STORAGE_PATTERN.test(String(error));
}

import { type } from 'arktype';

import { BackupError } from './errors';
import { LIBRARY_SECTIONS, type LibraryContent } from './libraryContent';
import { getLibraryContentSchema } from './libraryContentSchema';
import { MAX_BACKUP_MEGABYTES } from './limits';
import { BACKUP_VERSION, upgradeBackup } from './upgradeBackup';

const FORMAT_NAME = 'swiss-art-museum-guide-backup';
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
const TIMESTAMP_WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `expected at most ${MAX_BACKUP_BYTES} bytes, got ${sizeBytes}`,
    );
  }
}

/** Some JSON tools rewrite a timestamp with another UTC offset, separator or precision. */
function reviveTimestamp(key: string, value: unknown): unknown {
  const isTimestamp =
    typeof value === 'string' && key.endsWith('At') && TIMESTAMP_WITH_OFFSET.test(value);
  return isTimestamp ? new Date(value.replace(' ', 'T')).toJSON() : value;
}

function parseJson(text: string): unknown {
  try {
    // `trimStart` also removes a byte order mark.
    return JSON.parse(text.trimStart(), reviveTimestamp);
  } catch (error) {
    const isMalformedBackup = text.includes(FORMAT_NAME) || text.trim() === '';
    throw new BackupError(isMalformedBackup ? 'malformed' : 'unknownFormat', String(error));
  }
}

function assertValidContent(library: unknown): asserts library is LibraryContent {
  const schema = getLibraryContentSchema();
  // Unlike `assert`, `allows` stops at the first of what can be millions of errors.
  if (schema.allows(library)) return;
  const section = LIBRARY_SECTIONS.find((key) => !schema.pick(key).allows(library));
  throw new BackupError('malformed', `library.${section} is missing or has an invalid record`);
}

/** Returns the validated content of a backup file, or throws `BackupError`. */
export function parseBackup(text: string): LibraryContent {
  const formatSchema = type({ format: type.unit(FORMAT_NAME) });
  const headerSchema = type({ version: 'number.integer >= 1', 'library?': 'unknown' });

  const json = parseJson(text);
  if (!formatSchema.allows(json))
    throw new BackupError('unknownFormat', `format must be ${FORMAT_NAME}`);

  const header = headerSchema(json);
  if (header instanceof type.errors) throw new BackupError('malformed', header.summary);
  if (header.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `expected version ${BACKUP_VERSION}, got ${header.version}`,
    );
  }

  const library = upgradeBackup(header.library, header.version);
  assertValidContent(library);
  return library;
}

/** Throws `BackupError` instead of returning a text that an import would reject. */
export function serializeBackup(library: LibraryContent, exportedAt: Date): string {
  assertValidContent(library);
  const text = JSON.stringify({
    format: FORMAT_NAME,
    version: BACKUP_VERSION,
    exportedAt,
    library,
  });
  assertBackupSize(new TextEncoder().encode(text).length);
  return text;
}

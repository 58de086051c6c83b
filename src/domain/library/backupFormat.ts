import { type } from 'arktype';

import type { ProgressListener } from '../progress';
import { mapInTimeSlices, yieldToEventLoop } from '../time/mapInTimeSlices';
import { BackupError } from './errors';
import { LIBRARY_SECTIONS, type LibraryContent } from './libraryContent';
import { MAX_BACKUP_MEGABYTES } from './limits';
import { BACKUP_VERSION, upgradeBackup } from './upgradeBackup';
import { validateContent } from './validateContent';

const FORMAT_NAME = 'swiss-art-museum-guide-backup';
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
/** A valid file has at most one object or array per 25 bytes. Millions more would fill the heap. */
const MAX_BRACKET_COUNT = MAX_BACKUP_BYTES / 25;
const BRACKET_LIMIT_DETAIL = `expected at most ${MAX_BRACKET_COUNT} opening brackets`;

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `expected at most ${MAX_BACKUP_BYTES} bytes, got ${sizeBytes}`,
    );
  }
}

function exceedsBracketLimit(text: string): boolean {
  const openingBracket = /[[{]/g;
  for (let count = 1; openingBracket.test(text); count += 1) {
    if (count > MAX_BRACKET_COUNT) return true;
  }
  return false;
}

/** Rejects a file of an unknown format without parsing it. */
async function parseJson(text: string): Promise<unknown> {
  if (text.trim() === '') throw new BackupError('malformed', 'the file is empty');
  if (!text.includes(FORMAT_NAME))
    throw new BackupError('unknownFormat', `the file does not contain ${FORMAT_NAME}`);
  if (exceedsBracketLimit(text)) throw new BackupError('malformed', BRACKET_LIMIT_DETAIL);
  await yieldToEventLoop();
  try {
    // `trimStart` also removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch (error) {
    throw new BackupError('malformed', String(error));
  }
}

/** Returns the validated content of a backup file, or rejects with `BackupError`. */
export async function parseBackup(
  text: string,
  onProgress?: ProgressListener,
): Promise<LibraryContent> {
  const formatSchema = type({ format: type.unit(FORMAT_NAME) });
  const headerSchema = type({ version: 'number.integer >= 1', 'library?': 'unknown' });

  const json = await parseJson(text);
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

  upgradeBackup(header.library, header.version);
  return validateContent(header.library, onProgress);
}

/** Yields the file's JSON with at most one record in each chunk. */
function* generateChunks(library: LibraryContent, exportedAt: Date): Generator<string> {
  yield `{"format":"${FORMAT_NAME}","version":${BACKUP_VERSION},`;
  yield `"exportedAt":"${exportedAt.toISOString()}","library":{`;
  for (const [sectionIndex, section] of LIBRARY_SECTIONS.entries()) {
    yield `${sectionIndex > 0 ? ',' : ''}"${section}":[`;
    for (const [index, record] of library[section].entries()) {
      yield `${index > 0 ? ',' : ''}${JSON.stringify(record)}`;
    }
    yield ']';
  }
  yield '}}';
}

/** Rejects with `BackupError` instead of returning a text that is too large to import. */
export async function serializeBackup(library: LibraryContent, exportedAt: Date): Promise<string> {
  const encoder = new TextEncoder();
  let sizeBytes = 0;
  const chunks = await mapInTimeSlices(generateChunks(library, exportedAt), (chunk) => {
    sizeBytes += encoder.encode(chunk).length;
    assertBackupSize(sizeBytes);
    return chunk;
  });
  const text = chunks.join('');
  await yieldToEventLoop();
  if (exceedsBracketLimit(text)) throw new BackupError('tooLarge', BRACKET_LIMIT_DETAIL);
  return text;
}

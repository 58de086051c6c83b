import { createProgressTracker, type ProgressListener } from '../progress';
import { mapInTimeSlices } from '../time/mapInTimeSlices';
import { BackupError } from './errors';
import {
  countRecords,
  getRecordKey,
  LIBRARY_SECTIONS,
  type LibraryContent,
  type LibrarySection,
  type SectionRecord,
} from './libraryContent';
import { isValidRecord } from './libraryContentSchema';
import { COUNT_LIMITS } from './limits';
import { isJsonObject } from './upgradeBackup';

const TIMESTAMP_WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:?\d\d)$/;

function createSectionError(section: LibrarySection): BackupError {
  return new BackupError('malformed', `library.${section} is missing or has an invalid record`);
}

function assertSections(library: unknown): asserts library is Record<LibrarySection, unknown[]> {
  for (const section of LIBRARY_SECTIONS) {
    if (!isJsonObject(library) || !Array.isArray(library[section]))
      throw createSectionError(section);
  }
}

/** Some JSON tools rewrite a timestamp with another UTC offset, separator or precision. */
function normalizeTimestamps(record: unknown): unknown {
  if (!isJsonObject(record)) return record;
  const entries = Object.entries(record).map(([key, value]) =>
    typeof value === 'string' && key.endsWith('At') && TIMESTAMP_WITH_OFFSET.test(value)
      ? [key, new Date(value.replace(' ', 'T').replace(/(\d\d)(\d\d)$/, '$1:$2')).toJSON()]
      : [key, value],
  );
  return Object.fromEntries(entries);
}

function validateRecord<Section extends LibrarySection>(
  section: Section,
  record: unknown,
): SectionRecord<Section> {
  if (isValidRecord(section, record)) return record;
  const normalizedRecord = normalizeTimestamps(record);
  if (isValidRecord(section, normalizedRecord)) return normalizedRecord;
  throw createSectionError(section);
}

/** Returns `library` with canonical timestamps, or rejects with `BackupError` at the first defect. */
export async function validateContent(
  library: unknown,
  onProgress?: ProgressListener,
): Promise<LibraryContent> {
  assertSections(library);
  if (library.historyEntries.length > COUNT_LIMITS.historyEntries)
    throw createSectionError('historyEntries');
  const trackProgress = createProgressTracker(countRecords(library), onProgress);

  const validateSection = <Section extends LibrarySection>(
    section: Section,
  ): Promise<SectionRecord<Section>[]> => {
    const keys = new Set<string>();
    return mapInTimeSlices(trackProgress(library[section]), (value) => {
      const record = validateRecord(section, value);
      const key = getRecordKey(section, record);
      if (keys.has(key)) throw createSectionError(section);
      keys.add(key);
      return record;
    });
  };

  return {
    favourites: await validateSection('favourites'),
    collections: await validateSection('collections'),
    exhibitions: await validateSection('exhibitions'),
    journalEntries: await validateSection('journalEntries'),
    wishlistItems: await validateSection('wishlistItems'),
    dayPlans: await validateSection('dayPlans'),
    quizResults: await validateSection('quizResults'),
    historyEntries: await validateSection('historyEntries'),
  };
}
